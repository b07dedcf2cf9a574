import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppliedFilter } from '@/components/front/applied-filter';
import { NewEntrySheet } from '@/components/front/new-entry-sheet';
import { TimelineList } from '@/components/history/timeline-list';
import { OverlapsOffer } from '@/components/overlaps/overlaps-offer';
import { IconButton } from '@/components/ui/controls/icon-button';
import { EmptyState } from '@/components/ui/display/empty-state';
import { SearchField } from '@/components/ui/fields/search-field';
import { Stack } from '@/components/ui/layout/stack';
import { ScreenFrame } from '@/components/ui/screens/screen-frame';
import { useFormat } from '@/hooks/use-format';
import { useMembers } from '@/hooks/use-members';
import { useOpenOverlay } from '@/hooks/use-overlay';
import { useSettled } from '@/hooks/use-settled';
import type { ScreenProps } from '@/types/navigation';

export function MemberHistoryScreen({
  route,
  navigation,
}: ScreenProps<'MemberHistory'>): ReactElement {
  const { memberId, range } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpenOverlay();
  const member = useMembers().byId.get(memberId);
  const [typed, setTyped] = useState('');
  const search = useSettled(typed.trim());
  const add = {
    label: t('front.entry.add'),
    onPress: () => open(<NewEntrySheet memberId={memberId} />),
  };
  const days =
    range && [...new Set([range.from, range.to - 1].map((at) => format.date(at)))].join(' – ');

  function showAll(): void {
    setTyped('');
    navigation.setParams({ range: undefined });
  }

  return (
    <ScreenFrame
      eyebrow={t('members.history')}
      title={member?.label ?? t('navigation.history')}
      actions={<IconButton icon="add" {...add} />}
    >
      <TimelineList
        filter={{ memberId, search, ...range }}
        header={
          <Stack gap="sm">
            <SearchField label={t('history.search')} value={typed} onChange={setTyped} />
            {days && (
              <AppliedFilter
                name={days}
                onRemove={() => navigation.setParams({ range: undefined })}
              />
            )}
          </Stack>
        }
        offer={<OverlapsOffer memberId={memberId} />}
        empty={
          search || range ? (
            <EmptyState
              icon="search-outline"
              message={t('history.noMatches')}
              action={{ label: t('history.clearFilters'), onPress: showAll }}
            />
          ) : (
            <EmptyState icon="time-outline" message={t('history.member.empty')} action={add} />
          )
        }
      />
    </ScreenFrame>
  );
}
