import type { PlaceKind } from '@/types/place';

export const KIND_TITLES = {
  member: 'members.title',
  group: 'groups.title',
  note: 'notes.title',
  message: 'chat.title',
  journal: 'journal.title',
  poll: 'polls.title',
  front: 'search.frontNotes',
} as const satisfies Record<PlaceKind, string>;
