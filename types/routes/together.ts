import type { Instant } from '../model';
import type { PlaceKind } from '../place';

export type TogetherRoutes = {
  /** The whole board, what waits for one reader, one member's notes, or a single note. */
  Notes:
    | {
        readerId?: string | null;
        unreadOnly?: boolean;
        fromId?: string;
        toId?: string;
        noteId?: string;
      }
    | undefined;
  NoteEditor: { noteId?: string; toMemberId?: string } | undefined;
  Channels: undefined;
  Channel: { channelId: string; messageId?: string };
  Journal: { authorId: string } | undefined;
  JournalEntry: { entryId: string };
  JournalEditor: { entryId: string } | undefined;
  Polls: { voterId: string } | undefined;
  Poll: { pollId: string; voterId?: string };
  PollEditor: { pollId: string } | undefined;
  Search: { text?: string; kind?: PlaceKind } | undefined;
  CatchUp: { memberId?: string; since?: Instant } | undefined;
};
