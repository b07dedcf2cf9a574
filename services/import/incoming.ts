/** A file's records once they are fit to be stored: what the merge compares and the writer writes. */
import type { Collection, ImportLink } from '@/types/import-link';
import type {
  ChatChannel,
  CrisisMessage,
  Instant,
  Member,
  Reminder,
  SafetyPlan,
} from '@/types/model';
import type { PortableSettings } from '@/types/settings';

import type { Finding } from './findings';
import type { ForeignFormat, SourceData, SourcePhoto } from './source-data';

/** Records refer to each other by their place in these lists, since ids are given only on writing. */
type Index = number;

/** `key` is the external id in the record's link, unique within its list. */
export type Keyed = { key: string };

export type IncomingMember = Keyed &
  Omit<Member, 'id' | 'photoUri'> & { photo: SourcePhoto | null };

export type IncomingGroup = Keyed & {
  name: string;
  description: string | null;
  color: string | null;
  order: number;
  parent: Index | null;
  members: Index[];
};

export type IncomingEntry = Keyed & {
  member: Index;
  startAt: Instant;
  endAt: Instant | null;
  isPrimary: boolean;
  status: string | null;
  notes: string | null;
};

export type IncomingNote = Keyed & {
  author: Index | null;
  to: Index | null;
  body: string;
  pinned: boolean;
  readBy: Index[];
  createdAt: Instant;
};

export type IncomingMessage = Keyed & {
  channel: Index;
  author: Index | null;
  body: string;
  createdAt: Instant;
  editedAt: Instant | null;
};

export type IncomingJournalEntry = Keyed & {
  author: Index | null;
  title: string;
  body: string;
  createdAt: Instant;
  updatedAt: Instant;
};

export type IncomingPoll = Keyed & {
  question: string;
  /** Only our own export has ids worth keeping. */
  options: { id: string | null; label: string }[];
  votes: { member: Index; option: Index }[];
  closed: boolean;
  createdAt: Instant;
};

export type IncomingRecords = {
  members: IncomingMember[];
  groups: IncomingGroup[];
  frontEntries: IncomingEntry[];
  notes: IncomingNote[];
  chatChannels: (Keyed & Omit<ChatChannel, 'id'>)[];
  chatMessages: IncomingMessage[];
  journalEntries: IncomingJournalEntry[];
  polls: IncomingPoll[];
  reminders: (Keyed & Omit<Reminder, 'id'>)[];
};

/** Links that our own export brings along: one source's keys for records of one list. */
export type CarriedLinks = Pick<ImportLink, 'source'> & {
  collection: Collection;
  links: (Keyed & { record: Index })[];
};

/** What only our own full export has. */
export type OwnParts = {
  links: CarriedLinks[];
  safetyPlan: SafetyPlan | null;
  crisisMessage: CrisisMessage | null;
  settings: PortableSettings | null;
};

export type Incoming = IncomingRecords & {
  format: ForeignFormat | 'porch';
  /** The source in the records' links. With `OWN_SOURCE`, their keys are our ids. */
  source: string;
  producer: string | null;
  /** When the file was exported, or else the latest time in it. */
  fileTime: Instant;
  marksCustomFronts: boolean;
  /** Photos for whoever has the member's key and no photo yet. */
  photoStep: (Keyed & { photo: SourcePhoto })[] | null;
  own: OwnParts | null;
  findings: Finding[];
};

/** What reading a file gives. Our own export needs no repairs, so it is `Incoming` at once. */
export type ReadFile = SourceData | Incoming;
