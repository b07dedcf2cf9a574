import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppliedFilter } from '@/components/front/applied-filter';
import { NewEntrySheet } from '@/components/front/new-entry-sheet';
import { GroupFilterChip } from '@/components/groups/group-filter-chip';
import { OverlapsOffer } from '@/components/overlaps/overlaps-offer';
import { Chip } from '@/components/ui/controls/chip';
import { IconButton } from '@/components/ui/controls/icon-button';
import { EmptyState } from '@/components/ui/display/empty-state';
import { SearchField } from '@/components/ui/fields/search-field';
import { Sideways } from '@/components/ui/layout/sideways';
import { Stack } from '@/components/ui/layout/stack';
import { useData } from '@/hooks/use-data';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import { useMembers } from '@/hooks/use-members';
import { useOpenOverlay } from '@/hooks/use-overlay';
import { useSettled } from '@/hooks/use-settled';
import { hasNotSureEntries } from '@/services/history/history.service';
import type { Instant } from '@/types/model';
import { dayAround } from '@/utils/history-days';
import { NOT_SURE_ID } from '@/utils/not-sure';

import { FrontAtSheet } from './front-at-sheet';
import { JumpSheet } from './jump-sheet';
import { MemberFilterChip } from './member-filter-chip';
import { TimelineList } from './timeline-list';

/** One member or one group: choosing either lets go of the other. */
type Whose = { memberId?: string | null; groupId?: string | null };

/** The whole system's history, with the ways to find something in it. */
export function Timeline(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { isCramped } = useLayout();
  const open = useOpenOverlay();
  const [typed, setTyped] = useState('');
  const [whose, setWhose] = useState<Whose>({});
  const [lastDay, setLastDay] = useState<Instant>();
  const member = useMembers().byId.get(whose.memberId ?? '');
  const hasNotSure = useData(hasNotSureEntries).data;
  const groupId = whose.groupId ?? undefined;
  const search = useSettled(typed.trim());
  const until = lastDay !== undefined && t('history.jump.until', { date: format.date(lastDay) });
  const isFiltered = Boolean(search || member || groupId || until);

  function jump(day: Instant): void {
    setLastDay(dayAround(day).to > Date.now() ? undefined : day);
  }

  function showAll(): void {
    setTyped('');
    setWhose({});
    setLastDay(undefined);
  }

  const chips = (
    <>
      <Chip
        icon="time-outline"
        label={t('history.at.title')}
        onPress={() => open(<FrontAtSheet onJump={jump} />)}
      />
      {hasNotSure && member?.id !== NOT_SURE_ID && (
        <Chip
          icon="help-circle-outline"
          label={t('front.notSure.name')}
          onPress={() => setWhose({ memberId: NOT_SURE_ID })}
        />
      )}
      <MemberFilterChip member={member} onChange={(memberId) => setWhose({ memberId })} />
      <GroupFilterChip groupId={groupId ?? null} onChange={(id) => setWhose({ groupId: id })} />
    </>
  );

  return (
    <TimelineList
      filter={{
        memberId: member?.id,
        groupId,
        search,
        to: lastDay === undefined ? undefined : dayAround(lastDay).to,
      }}
      header={
        <Stack gap="sm">
          <Stack row gap="sm">
            <Stack grow>
              <SearchField label={t('history.search')} value={typed} onChange={setTyped} />
            </Stack>
            <IconButton
              icon="calendar-outline"
              label={t('history.jump.title')}
              onPress={() => open(<JumpSheet initial={lastDay} onJump={jump} />)}
            />
          </Stack>
          {isCramped ? (
            <Stack wrap gap="sm">
              {chips}
            </Stack>
          ) : (
            <Sideways>{chips}</Sideways>
          )}
          {until && <AppliedFilter name={until} onRemove={() => setLastDay(undefined)} />}
        </Stack>
      }
      offer={<OverlapsOffer />}
      empty={
        isFiltered ? (
          <EmptyState
            icon="search-outline"
            message={t('history.noMatches')}
            action={{ label: t('history.clearFilters'), onPress: showAll }}
          />
        ) : (
          <EmptyState
            icon="time-outline"
            message={t('history.empty')}
            action={{ label: t('front.entry.add'), onPress: () => open(<NewEntrySheet />) }}
          />
        )
      }
    />
  );
}
