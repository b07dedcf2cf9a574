/** An instant in milliseconds since 1970, UTC. Exports write it as ISO text. */
export type Instant = number;

/** The span `[from, to)`. */
export type TimeRange = { from: Instant; to: Instant };

export type CustomField = { key: string; value: string; order: number };

export type Member = {
  id: string;
  name: string;
  pronouns: string | null;
  roles: string[];
  color: string;
  /** A path relative to the app's own folder, which moves between installs. */
  photoUri: string | null;
  description: string | null;
  helps: string | null;
  emoji: string | null;
  customFields: CustomField[];
  archived: boolean;
  favorite: boolean;
  isCustomFront: boolean;
  createdAt: Instant;
  importSource: string | null;
  externalId: string | null;
};

/** What a list, chip or picker needs to show a member. */
export type MemberSummary = Pick<
  Member,
  'id' | 'name' | 'pronouns' | 'color' | 'photoUri' | 'archived' | 'favorite' | 'isCustomFront'
> &
  Partial<Pick<Member, 'emoji'>>;

export type Group = {
  id: string;
  name: string;
  description: string | null;
  parentId: string | null;
  color: string | null;
  emoji: string | null;
  memberIds: string[];
  order: number;
};

export type SystemProfile = Pick<Member, 'description' | 'photoUri'> & { name: string | null };

export type FrontEntry = {
  id: string;
  memberId: string;
  startAt: Instant;
  endAt: Instant | null;
  isPrimary: boolean;
  status: string | null;
  notes: string | null;
};

export type Note = {
  id: string;
  authorId: string | null;
  /** Null means everyone. */
  toMemberId: string | null;
  body: string;
  pinned: boolean;
  readBy: string[];
  createdAt: Instant;
};

export type ChatChannel = { id: string; name: string };

export type ChatMessage = {
  id: string;
  channelId: string;
  memberId: string | null;
  body: string;
  createdAt: Instant;
  editedAt: Instant | null;
  /** The message that this one answers. */
  replyToId: string | null;
};

export type JournalEntry = {
  id: string;
  title: string;
  body: string;
  memberId: string | null;
  createdAt: Instant;
  updatedAt: Instant;
};

export type Poll = {
  id: string;
  question: string;
  description: string | null;
  options: { id: string; label: string }[];
  votes: { memberId: string; optionId: string; comment: string | null }[];
  closed: boolean;
  createdAt: Instant;
};

export type CrisisMessage = { body: string; updatedAt: Instant };

export type Reminder = {
  id: string;
  /** `HH:mm` on the phone's clock. */
  time: string;
  /** 1 is Monday and 7 is Sunday. */
  weekdays: number[];
  enabled: boolean;
};
