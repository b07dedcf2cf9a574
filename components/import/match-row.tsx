import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { MemberAvatar } from '@/components/members/member-avatar';
import { MemberPicker } from '@/components/members/member-picker';
import { Button } from '@/components/ui/controls/button';
import { Row } from '@/components/ui/controls/row';
import { Stack } from '@/components/ui/layout/stack';
import { SPACE } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { useMembers } from '@/hooks/use-members';
import { useOpenOverlay } from '@/hooks/use-overlay';
import type { MemberOutcome } from '@/services/import/preview';
import type { ImportFlow } from '@/store/import-flow';

type Props = {
  flow: ImportFlow;
  member: MemberOutcome;
  /** What was chosen for them, which shows before the plan has caught up. */
  chosen: string | null | undefined;
};

const withPronouns = (member: { name: string; pronouns: string | null }): string =>
  member.pronouns ? `${member.name} (${member.pronouns})` : member.name;

/** One member of the file and who they are here. A tap points them at someone else. */
export function MatchRow({ flow, member, chosen }: Props): ReactElement {
  const { t } = useTranslation();
  const open = useOpenOverlay();
  const { isCramped } = useLayout();
  const { byId } = useMembers();
  const target = chosen === undefined ? member.target : chosen === null ? null : byId.get(chosen);
  const name = withPronouns(member);
  const pointAt = (id: string | null): void => flow.answer('memberTargets', member.index, id);

  const isByLink = member.matchedBy === 'link' && chosen === undefined;
  const canUndo = Boolean(target) && !isByLink;

  function outcome(): string {
    if (member.staysOut) return t(`importChoices.match.${member.staysOut}`);
    if (!target) return t(member.hasNamesake ? 'importMatches.namesake' : 'importMatches.new');
    const here = withPronouns(target);
    if (here === name && chosen === undefined) {
      return t(isByLink ? 'importMatches.byLink' : 'importMatches.byName');
    }
    return t(isByLink ? 'importMatches.importedBefore' : 'importMatches.same', {
      name: here,
    });
  }

  const { needsChecking, moves } = member;
  const details = [
    outcome(),
    target?.archived && t('importChoices.match.archived'),
    needsChecking && chosen === undefined && t(`importChoices.match.${needsChecking}`),
    moves && t('importChoices.match.moves', { ...moves, name: moves.from.name }),
  ];

  const pick = (): void =>
    open(
      <MemberPicker
        title={t('importMatches.whoIs', { name })}
        noneLabel={t('importMatches.addAsNew')}
        value={target?.id ?? null}
        onPick={pointAt}
      />,
    );

  return (
    <Stack row={!isCramped} gap="none">
      <Stack grow={!isCramped}>
        <Row
          label={name}
          detail={details.filter(Boolean).join('. ')}
          leading={<MemberAvatar member={{ ...member, photoUri: null }} size={36} />}
          trailing={canUndo ? false : undefined}
          onPress={pick}
        />
      </Stack>
      {canUndo && (
        <View style={isCramped ? styles.below : styles.beside}>
          <Button
            small
            variant="secondary"
            label={t('importMatches.undo')}
            spokenLabel={t('importMatches.undoFor', { name })}
            onPress={() => pointAt(null)}
          />
        </View>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  beside: { paddingRight: SPACE.lg },
  below: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
});
