import { type ReactElement, useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MemberRow } from '@/components/members/member-row';
import { Chip } from '@/components/ui/controls/chip';
import { IconButton } from '@/components/ui/controls/icon-button';
import { EmptyState } from '@/components/ui/display/empty-state';
import { SearchField } from '@/components/ui/fields/search-field';
import { Stack } from '@/components/ui/layout/stack';
import { List } from '@/components/ui/screens/list';
import { ScreenFrame } from '@/components/ui/screens/screen-frame';
import { useMembers } from '@/hooks/use-members';
import type { MemberSummary } from '@/types/model';
import { searchMatcher } from '@/utils/text';

const SHELVES = ['active', 'customFronts', 'archived'] as const;
type Shelf = (typeof SHELVES)[number];

function shelfOf({ archived, isCustomFront }: MemberSummary): Shelf {
  if (archived) return 'archived';
  return isCustomFront ? 'customFronts' : 'active';
}

export function MembersScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const members = useMembers();
  const [search, setSearch] = useState('');
  const [shelf, setShelf] = useState<Shelf>('active');

  const everyone = members.data ?? [];
  const matches = searchMatcher(search);
  const shown = everyone.filter(
    (member) => shelfOf(member) === shelf && matches(member.name, member.pronouns),
  );
  const count = everyone.filter((member) => shelfOf(member) === 'active').length;
  const isCustomFront = shelf === 'customFronts';
  const add = (): void => navigate('MemberEditor', { isCustomFront });
  const firstAction = {
    label: t(isCustomFront ? 'members.addCustomFront' : 'members.createFirst'),
    onPress: add,
  };

  return (
    <ScreenFrame
      eyebrow={t('members.count', { count })}
      title={t('members.title')}
      actions={
        <>
          <IconButton
            icon="folder-outline"
            label={t('members.groups')}
            onPress={() => navigate('Groups')}
          />
          <IconButton
            variant="primary"
            icon="add"
            label={t(isCustomFront ? 'members.addCustomFront' : 'members.add')}
            onPress={add}
          />
        </>
      }
    >
      <List
        query={members}
        data={shown}
        keyExtractor={(member) => member.id}
        renderItem={({ item }) => (
          <MemberRow
            member={item}
            onPress={() => navigate('MemberProfile', { memberId: item.id })}
          />
        )}
        header={
          <>
            <SearchField label={t('members.search')} value={search} onChange={setSearch} />
            <Stack wrap gap="sm" role="radiogroup" aria-label={t('members.show')}>
              {SHELVES.map((name) => (
                <Chip
                  key={name}
                  role="radio"
                  label={t(`members.filter.${name}`)}
                  selected={name === shelf}
                  onPress={() => setShelf(name)}
                />
              ))}
            </Stack>
          </>
        }
        empty={
          search ? (
            <EmptyState icon="search-outline" message={t('common.noMatches')} />
          ) : (
            <EmptyState
              icon="people-outline"
              message={t(`members.empty.${shelf}`)}
              action={shelf === 'archived' ? undefined : firstAction}
            />
          )
        }
      />
    </ScreenFrame>
  );
}
