import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';

import { Markdown } from '@/components/markdown/markdown';
import { MemberAvatar } from '@/components/members/member-avatar';
import { PLACE_ICONS, useOpenPlace } from '@/components/together/places';
import { Button } from '@/components/ui/controls/button';
import { Row } from '@/components/ui/controls/row';
import { AppText } from '@/components/ui/display/app-text';
import { Badge } from '@/components/ui/display/badge';
import { Card } from '@/components/ui/layout/card';
import { Stack } from '@/components/ui/layout/stack';
import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useMemberNames } from '@/hooks/use-member-names';
import { useMembers } from '@/hooks/use-members';
import type { CatchUpItem } from '@/services/catch-up/catch-up.service';
import { setNoteRead } from '@/services/together/note.service';
import { run } from '@/store/run-service';
import { plainText } from '@/utils/markdown/plain-text';
import { shownStatus } from '@/utils/shown-status';

type Props = { item: CatchUpItem; readerId: string | null };

/** What happened and when, as in "Note to Bo · 14:05". */
function useDetail({ kind, at, endAt, isPrimary, title, toMemberId }: CatchUpItem): string {
  const { t } = useTranslation();
  const format = useFormat();
  const { nameOf } = useMemberNames();
  const time = format.time(at);
  switch (kind) {
    case 'front': {
      const role = t(isPrimary ? 'catchUp.front' : 'front.role.coFront');
      if (endAt === null) return `${role} · ${t('catchUp.untilNow', { time })}`;
      return `${role} · ${time} – ${isSameDay(at, endAt) ? format.time(endAt) : format.dateTime(endAt)}`;
    }
    case 'note':
      return `${t(toMemberId ? 'catchUp.noteTo' : 'catchUp.noteToEveryone', { name: nameOf(toMemberId) })} · ${time}`;
    case 'message':
      return `${t('chat.title')} · ${title} · ${time}`;
    default:
      return `${t(kind === 'poll' ? 'polls.one' : 'journal.title')} · ${time}`;
  }
}

/** One thing that happened, readable in place. Its first row opens it where it lives. */
export function CatchUpCard({ item, readerId }: Props): ReactElement {
  const { t } = useTranslation();
  const openPlace = useOpenPlace(readerId ?? undefined);
  const { nameOf } = useMemberNames();
  const member = useMembers().byId.get(item.memberId ?? '');
  const detail = useDetail(item);
  const { kind, id, body, isWaiting } = item;
  const isFront = kind === 'front';
  const title = (isFront ? shownStatus : plainText)(item.title ?? '');
  const heading = isFront || kind === 'journal' ? title : '';

  return (
    <Card flush>
      <Row
        leading={isFront && <MemberAvatar member={member} size={36} />}
        icon={isFront ? undefined : PLACE_ICONS[kind]}
        label={kind === 'poll' ? title : nameOf(item.memberId)}
        detail={detail}
        onPress={() => openPlace(item)}
      />
      {Boolean(heading || body || isWaiting) && (
        <Stack gap="xs" style={styles.words}>
          {heading ? <AppText variant={isFront ? 'body' : 'strong'}>{heading}</AppText> : null}
          {body && kind === 'journal' ? (
            <AppText numberOfLines={4}>{plainText(body)}</AppText>
          ) : null}
          {body && kind !== 'journal' ? <Markdown text={body} /> : null}
          {isWaiting && (
            <Stack wrap gap="sm" style={styles.waiting}>
              <Badge
                icon={kind === 'note' ? 'mail-unread' : undefined}
                label={
                  kind === 'note'
                    ? t('notes.unread')
                    : t('polls.awaitsVote', { name: nameOf(readerId) })
                }
              />
              {kind === 'note' && readerId && (
                <Button
                  small
                  variant="secondary"
                  label={t('notes.markRead')}
                  onPress={() => run(setNoteRead, id, readerId, true)}
                />
              )}
            </Stack>
          )}
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  waiting: { justifyContent: 'space-between' },
});
