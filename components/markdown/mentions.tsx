import { type ReactElement, useContext } from 'react';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDialog } from '@/components/ui/overlays/use-dialog';
import { useMembers } from '@/hooks/use-members';
import { CloseOverlayContext } from '@/hooks/use-overlay';
import type { ListedMember } from '@/services/members/member-list.service';
import { addToGroup } from '@/utils/group-by';
import { splitMentions } from '@/utils/markdown/mentions';

import { InlineLink } from './inline-link';

const NOBODY: ListedMember[] = [];
const indexes = new WeakMap<ListedMember[], Map<string, ListedMember[]>>();

/** Built once for all the texts on a screen. Names are in lower case. */
export function useMembersByName(): Map<string, ListedMember[]> {
  return indexByName(useMembers().data ?? NOBODY);
}

function indexByName(members: ListedMember[]): Map<string, ListedMember[]> {
  let index = indexes.get(members);
  if (!index) {
    indexes.set(members, (index = new Map()));
    for (const member of members) addToGroup(index, member.name.toLowerCase(), member);
  }
  return index;
}

/** Opens the profile of that name, and asks which where there are several. */
export function Mention({ name, children }: { name: string; children: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { choose } = useDialog();
  const closeSheet = useContext(CloseOverlayContext);
  const members = useMembersByName();

  async function openProfile(): Promise<void> {
    const namesakes = members.get(name.toLowerCase()) ?? [];
    const choices = namesakes.map(({ id, label }) => ({
      value: id,
      label,
      variant: 'secondary' as const,
    }));
    const memberId =
      choices.length > 1
        ? await choose({ title: t('markdown.which', { name }), choices })
        : choices[0]?.value;
    if (!memberId) return;
    closeSheet?.();
    navigation.dispatch(StackActions.push('MemberProfile', { memberId }));
  }

  return <InlineLink onPress={() => void openProfile()}>{children}</InlineLink>;
}

export function TextWithMentions({ text }: { text: string }): (ReactElement | string)[] {
  const members = useMembersByName();
  const pieces = splitMentions(text, (name) => members.has(name.toLowerCase()));
  return pieces.map(({ text: words, name }, index) =>
    name ? (
      <Mention key={index} name={name}>
        {words}
      </Mention>
    ) : (
      words
    ),
  );
}
