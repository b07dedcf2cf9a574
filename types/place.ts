import type { Instant } from './model';

export type PlaceKind = 'member' | 'group' | 'note' | 'message' | 'journal' | 'poll' | 'front';

/** A record that search or the catch-up lists, with what it takes to open it. */
export type Place = {
  kind: PlaceKind;
  id: string;
  at: Instant;
  /** Who wrote it, or whose front or profile it is. */
  memberId: string | null;
  /** Of a message. */
  channelId: string | null;
  /** A name, a title, a question or a message's channel. */
  title: string | null;
};
