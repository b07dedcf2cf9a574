import { type ReactElement, useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/controls/chip';
import { EmptyState } from '@/components/ui/display/empty-state';
import { SearchField } from '@/components/ui/fields/search-field';
import { Stack } from '@/components/ui/layout/stack';
import { List } from '@/components/ui/screens/list';
import { useData } from '@/hooks/use-data';
import { useTicks } from '@/hooks/use-ticks';
import { listGroups } from '@/services/members/group.service';
import { findDoubledGroups, unfoldedPart } from '@/utils/group-tree';
import { searchMatcher } from '@/utils/text';

import { GroupRow } from './group-row';

const SEARCH_FROM = 8;
const FOLDED_FROM = 30;

export function GroupTree({ onCreate }: { onCreate: () => void }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const query = useData(listGroups);
  const [search, setSearch] = useState('');
  const [areAllOpen, setAreAllOpen] = useState<boolean | null>(null);
  // Those that were opened or closed one by one since.
  const turned = useTicks();

  const tree = query.data ?? [];
  const opensByDefault = areAllOpen ?? tree.length < FOLDED_FROM;
  const isOpen = (id: string): boolean => opensByDefault !== turned.ids.has(id);
  const subgroupCounts = new Map<string, number>();
  for (const { parentId } of tree) {
    if (parentId) subgroupCounts.set(parentId, (subgroupCounts.get(parentId) ?? 0) + 1);
  }
  const isSearching = search.trim() !== '';
  const isFound = searchMatcher(search);
  const shown = isSearching
    ? tree.filter(({ name, emoji }) => isFound(name, emoji))
    : unfoldedPart(tree, isOpen);
  const isAnyOpen = shown.some(({ depth }) => depth > 0);
  const isLong = tree.length >= SEARCH_FROM || isSearching;
  const canFoldAll = isLong && subgroupCounts.size > 0;
  const doubledCount = findDoubledGroups(tree).length;

  const header = (
    <Stack gap="sm">
      {isLong && <SearchField label={t('groups.search')} value={search} onChange={setSearch} />}
      {!isSearching && (
        <Stack wrap gap="sm">
          {canFoldAll && (
            <Chip
              icon={isAnyOpen ? 'chevron-collapse-outline' : 'chevron-expand-outline'}
              label={t(isAnyOpen ? 'groups.foldAll' : 'groups.unfoldAll')}
              onPress={() => {
                setAreAllOpen(!isAnyOpen);
                turned.clear();
              }}
            />
          )}
          {doubledCount > 0 && (
            <Chip
              icon="git-merge-outline"
              label={t('groups.doubles.offer', { count: doubledCount })}
              onPress={() => navigate('DoubledGroups')}
            />
          )}
        </Stack>
      )}
    </Stack>
  );

  return (
    <List
      query={query}
      data={shown}
      keyExtractor={({ id }) => id}
      header={(isLong || doubledCount > 0) && header}
      renderItem={({ item }) => {
        const count = isSearching ? 0 : subgroupCounts.get(item.id);
        const toggle = (): void => turned.toggle(item.id);
        const fold = count ? { count, isOpen: isOpen(item.id), toggle } : undefined;
        return <GroupRow group={item} isResult={isSearching} fold={fold} />;
      }}
      empty={
        isSearching ? (
          <EmptyState icon="search-outline" message={t('common.noMatches')} />
        ) : (
          <EmptyState
            icon="folder-open-outline"
            message={t('groups.empty')}
            action={{ label: t('groups.first'), onPress: onCreate }}
          />
        )
      }
    />
  );
}
