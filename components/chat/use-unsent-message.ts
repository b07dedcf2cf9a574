import { useState } from 'react';

import { useActingMember } from '@/hooks/use-acting-member';
import type { MessageInput } from '@/services/together/chat.service';
import { readDraft, useDraft, writeDraft } from '@/store/drafts';

/** The first release kept only the text. */
type Stored = MessageInput | string;

export type UnsentMessage = {
  message: MessageInput;
  change: (changes: Partial<MessageInput>) => void;
  /** After sending. What was typed while it was being stored begins the next message. */
  clearSent: () => void;
};

/** What is in a channel's composer. Once it has words, its author holds through a switch. */
export function useUnsentMessage(channelId: string): UnsentMessage {
  const draftKey = `chat:${channelId}`;
  const stored = useDraft<Stored>(draftKey);
  const [actingId, setActingId] = useActingMember();
  const [blank, setBlank] = useState({ body: '', replyToId: null as string | null });
  const withAuthor = (draft: Stored | undefined): MessageInput =>
    typeof draft === 'object' ? draft : { ...blank, memberId: actingId, body: draft ?? blank.body };
  const message = withAuthor(stored);

  function change(changes: Partial<MessageInput>): void {
    const next = { ...withAuthor(readDraft(draftKey)), ...changes };
    const hasWords = next.body.trim() !== '';
    if (changes.memberId !== undefined) setActingId(changes.memberId);
    setBlank({ body: hasWords ? '' : next.body, replyToId: next.replyToId });
    writeDraft(draftKey, hasWords ? next : undefined);
  }

  function clearSent(): void {
    const { body } = withAuthor(readDraft(draftKey));
    const sent = message.body;
    change({ body: body.startsWith(sent) ? body.slice(sent.length) : body, replyToId: null });
  }

  return { message, change, clearSent };
}
