import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/display/app-text';
import { EmptyState } from '@/components/ui/display/empty-state';
import { SectionTitle } from '@/components/ui/layout/section-title';
import { Sideways } from '@/components/ui/layout/sideways';
import { Stack } from '@/components/ui/layout/stack';
import { List } from '@/components/ui/screens/list';
import { SPACE } from '@/constants/theme';
import { useData } from '@/hooks/use-data';
import { useLayout } from '@/hooks/use-layout';
import { useMembers } from '@/hooks/use-members';
import { useRecentFronters } from '@/hooks/use-recent-fronters';
import { listGroups } from '@/services/members/group.service';
import { membersOfBranch } from '@/utils/group-tree';

import { CustomFrontsHeading } from './custom-fronts-heading';
import { FirstMemberPrompt } from './first-member-prompt';
import { type GridFilter, GridFilters } from './grid-filters';
import { type GridRow, gridRows, isLargeSystem } from './grid-rows';
import { MemberTile } from './member-tile';
import { RecentRow } from './recent-row';
import { TileRow } from './tile-row';

const TILE_WIDTH = 100;
const NO_FILTER: GridFilter = { search: '', groupId: null };

type Props = { header: ReactNode; footer: ReactNode };

/** Everyone who can front, as tiles. Only the rows in view are drawn. */
export function MemberGrid({ header, footer }: Props): ReactElement {
  const { t } = useTranslation();
  const { textWidth, isCramped } = useLayout();
  const members = useMembers();
  const { data: groups = [] } = useData(listGroups);
  const recentIds = useRecentFronters();
  const [chosenFilter, setFilter] = useState(NO_FILTER);
  const [showsCustomFronts, setShowsCustomFronts] = useState(true);

  const isLarge = isLargeSystem(members.data ?? []);
  const filter = isLarge ? chosenFilter : NO_FILTER;
  const group = groups.find(({ id }) => id === filter.groupId);
  const columns = isCramped ? 1 : Math.floor(textWidth / TILE_WIDTH);
  const rows = members.data
    ? gridRows(members.data, {
        columns,
        search: filter.search,
        inGroup: group && membersOfBranch(groups, group.id),
        recentIds,
        showsCustomFronts,
      })
    : undefined;

  function renderRow(row: GridRow): ReactElement {
    switch (row.kind) {
      case 'tiles':
        return <TileRow members={row.members} columns={columns} />;
      case 'recent':
        return <RecentRow members={row.members} />;
      case 'customFrontTiles':
        return (
          <Sideways>
            {row.members.map((member) => (
              <MemberTile key={member.id} member={member} shape="pill" />
            ))}
          </Sideways>
        );
      case 'firstMember':
        return <FirstMemberPrompt />;
      case 'customFronts':
        return (
          <CustomFrontsHeading
            isOpen={showsCustomFronts}
            isEmpty={row.isEmpty}
            onToggle={() => setShowsCustomFronts(!showsCustomFronts)}
          />
        );
      case 'members':
        return (
          <Stack wrap gap="xs" style={styles.heading}>
            <SectionTitle title={t('members.title')} />
            <AppText variant="caption" tone="muted" style={styles.howTo}>
              {t('front.howTo')}
            </AppText>
          </Stack>
        );
    }
  }

  return (
    <List
      query={{ ...members, data: rows }}
      data={rows}
      getItemType={(row) => row.kind}
      renderItem={({ item }) => renderRow(item)}
      keyboardDismissMode="on-drag"
      header={
        (header || isLarge) && (
          <>
            {header}
            {isLarge && <GridFilters groups={groups} filter={filter} onChange={setFilter} />}
          </>
        )
      }
      ListFooterComponent={rows && <Stack style={styles.footer}>{footer}</Stack>}
      empty={
        <EmptyState
          icon="search-outline"
          message={t(filter.search.trim() ? 'common.noMatches' : 'front.emptyGroup')}
          action={{ label: t('front.showEveryone'), onPress: () => setFilter(NO_FILTER) }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between' },
  howTo: { paddingHorizontal: SPACE.xs },
  footer: { paddingTop: SPACE.lg },
});
