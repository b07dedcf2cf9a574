import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupFilterChip } from '@/components/groups/group-filter-chip';
import { Chip } from '@/components/ui/controls/chip';
import { ChoiceRow } from '@/components/ui/controls/choice-row';
import { SearchField } from '@/components/ui/fields/search-field';
import { Card } from '@/components/ui/layout/card';
import { Stack } from '@/components/ui/layout/stack';
import { PickerSheet } from '@/components/ui/overlays/picker-sheet';
import type { MemberList } from '@/hooks/use-member-list';
import { useOpenOverlay } from '@/hooks/use-overlay';
import type { Ticks } from '@/hooks/use-ticks';
import { MEMBER_SORTS, SHELVES } from '@/utils/member-list';

import { ListMenu } from './list-menu';

// A system that fits on one screen has nothing to sort or filter.
const TOOLS_FROM = 8;

type Props = {
  list: MemberList;
  ticks: Ticks | null;
  onSelect: () => void;
  onJump: (() => void) | null;
};

/** What stands above the members: search, shelves, sorting, the group and “all shown”. */
export function ListControls({ list, ticks, onSelect, onJump }: Props): ReactElement {
  const { t } = useTranslation();
  const open = useOpenOverlay();
  const { choose, everyone } = list;
  const { search, shelf, sort, groupId } = list.choices;
  const hasTools = everyone.length >= TOOLS_FROM || sort !== 'name' || groupId !== null;
  const shownIds = list.shown.map(({ id }) => id);
  const areAllTicked = shownIds.every((id) => ticks?.ids.has(id));
  const sorting = { label: t('memberList.sort.title'), value: t(`memberList.sort.${sort}`) };

  const chooseSort = (): void =>
    open(
      <PickerSheet
        title={sorting.label}
        options={MEMBER_SORTS.map((value) => ({ value, label: t(`memberList.sort.${value}`) }))}
        value={sort}
        onPick={(picked) => choose({ sort: picked })}
      />,
    );

  return (
    <Stack gap="sm">
      <Stack row gap="sm">
        <Stack grow>
          <SearchField
            label={t('members.search')}
            value={search}
            onChange={(text) => choose({ search: text })}
          />
        </Stack>
        {!ticks && <ListMenu onSelect={everyone.length > 1 ? onSelect : null} />}
      </Stack>
      <Stack wrap gap="sm" role="radiogroup" aria-label={t('members.show')}>
        {SHELVES.map((name) => (
          <Chip
            key={name}
            role="radio"
            label={t(`members.filter.${name}`)}
            selected={name === shelf}
            onPress={() => choose({ shelf: name })}
          />
        ))}
      </Stack>
      {hasTools && (
        <Stack wrap gap="sm">
          <Chip
            icon="swap-vertical"
            label={sorting.value}
            spokenLabel={t('common.labelAndValue', sorting)}
            selected={sort !== 'name'}
            onPress={chooseSort}
          />
          <GroupFilterChip
            offersNoGroup
            groupId={groupId}
            onChange={(id) => choose({ groupId: id })}
          />
          {onJump && (
            <Chip
              label={t('memberList.letters')}
              spokenLabel={`${t('memberList.letters')}, ${t('memberList.jump')}`}
              onPress={onJump}
            />
          )}
        </Stack>
      )}
      {ticks && shownIds.length > 0 && (
        <Card flush>
          <ChoiceRow
            multiple
            label={t('memberList.select.allShown', { count: shownIds.length })}
            selected={areAllTicked}
            onPress={() => ticks.setAll(shownIds, !areAllTicked)}
          />
        </Card>
      )}
    </Stack>
  );
}
