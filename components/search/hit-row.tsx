import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { MemberAvatar } from '@/components/members/member-avatar';
import { PLACE_ICONS, useOpenPlace } from '@/components/together/places';
import { Touchable } from '@/components/ui/controls/touchable';
import { AppText } from '@/components/ui/display/app-text';
import { IconTile } from '@/components/ui/display/icon-tile';
import { Stack } from '@/components/ui/layout/stack';
import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import { useMemberNames } from '@/hooks/use-member-names';
import { useMembers } from '@/hooks/use-members';
import type { SearchHit } from '@/services/search/search.service';
import { plainText } from '@/utils/markdown/plain-text';

import { Highlighted } from './highlighted';

const TITLE_LENGTH = 120;

/** A result's first line, and the smaller one that says where and when it is. */
function useHitWords({ kind, title, memberId, at }: SearchHit): { label: string; detail: string } {
  const { t } = useTranslation();
  const name = useMemberNames().nameOf(memberId);
  const member = useMembers().byId.get(memberId ?? '');
  const when = useFormat().dateTime(at);
  const written = plainText(title ?? '', TITLE_LENGTH);
  switch (kind) {
    case 'member':
      return { label: name, detail: member?.archived ? t('members.archived') : '' };
    case 'group':
      return { label: title ?? '', detail: '' };
    case 'message':
      return { label: name, detail: `${title} · ${when}` };
    case 'poll':
      return { label: written, detail: when };
    default:
      return written
        ? { label: written, detail: `${name} · ${when}` }
        : { label: name, detail: when };
  }
}

export function HitRow({ hit, words }: { hit: SearchHit; words: string[] }): ReactElement {
  const openPlace = useOpenPlace();
  const { isCramped } = useLayout();
  const member = useMembers().byId.get(hit.memberId ?? '');
  const { label, detail } = useHitWords(hit);
  const excerpt = plainText(hit.excerpt ?? '').replace(/\s+/g, ' ');

  return (
    <Touchable
      label={[label, excerpt, detail].filter(Boolean).join(', ')}
      onPress={() => openPlace(hit)}
      style={styles.row}
    >
      {!isCramped &&
        (member ? (
          <MemberAvatar member={member} size={36} />
        ) : (
          <IconTile name={PLACE_ICONS[hit.kind]} />
        ))}
      <Stack grow gap="none">
        <AppText variant="strong" numberOfLines={2}>
          <Highlighted text={label} words={words} />
        </AppText>
        {excerpt ? (
          <AppText size={14} numberOfLines={isCramped ? 4 : 2}>
            <Highlighted text={excerpt} words={words} size={14} />
          </AppText>
        ) : null}
        {detail ? (
          <AppText variant="caption" tone="muted">
            {detail}
          </AppText>
        ) : null}
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
  },
});
