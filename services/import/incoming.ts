/** A file's records once they are fit to be stored: what the merge compares and the writer writes. */
import type * as schema from '@/services/database/schema';
import type { Collection, LinkMemory } from '@/types/import-link';
import type { CrisisMessage, Instant } from '@/types/model';
import type { SafetyPlan } from '@/types/safety-plan';
import type { PortableSettings } from '@/types/settings';
import type { LongList } from '@/utils/packed-list';

import type { Finding } from './findings';
import type { ForeignFormat, SourceData, SourcePhoto } from './source-data';

/** Records refer to each other by their place in these lists, since ids are given only on writing. */
type Index = number;

/** `key` is the external id in the record's link, unique within its list. */
export type Keyed = { key: string };

type NameOnImport<Key> = Key extends 'id'
  ? never
  : Key extends 'externalId'
    ? Key
    : Key extends `${infer Name}${'Id' | 'Uri'}`
      ? Name
      : Key;
type ValueOnImport<Key, Value> = Key extends 'photoUri'
  ? SourcePhoto | null
  : NameOnImport<Key> extends Key
    ? Value
    : Index | Extract<Value, null>;

/**
 * A table's row under each field's `incomingName`: `memberId` is `member`, a place in the list of
 * members, and `photoUri` is `photo`. So a new column fails to compile until it is given a value.
 */
type Imported<Table extends { $inferSelect: object }, Row = Table['$inferSelect']> = {
  [Key in keyof Row as NameOnImport<Key>]: ValueOnImport<Key, Row[Key]>;
};

export type IncomingMember = Keyed & Imported<typeof schema.members>;
export type IncomingGroup = Keyed & Imported<typeof schema.groups> & { members: Index[] };
export type IncomingEntry = Keyed & Imported<typeof schema.frontEntries>;
export type IncomingNote = Keyed & Imported<typeof schema.notes> & { readBy: Index[] };
export type IncomingMessage = Keyed & Imported<typeof schema.chatMessages>;
export type IncomingJournalEntry = Keyed & Imported<typeof schema.journalEntries>;
export type IncomingPoll = Keyed &
  Imported<typeof schema.polls> & {
    /** Only our own export has ids worth keeping. */
    options: ({ id: string | null } & Omit<
      Imported<typeof schema.pollOptions>,
      'poll' | 'order'
    >)[];
    /** A vote's `option` is a place in this poll's options. */
    votes: Omit<Imported<typeof schema.pollVotes>, 'poll'>[];
  };
export type IncomingSystemProfile = Imported<typeof schema.systemProfile>;

export type IncomingRecords = {
  members: IncomingMember[];
  groups: IncomingGroup[];
  frontEntries: LongList<IncomingEntry>;
  notes: IncomingNote[];
  chatChannels: (Keyed & Imported<typeof schema.chatChannels>)[];
  chatMessages: IncomingMessage[];
  journalEntries: IncomingJournalEntry[];
  polls: IncomingPoll[];
  reminders: (Keyed & Imported<typeof schema.reminders>)[];
};

export type ImportedFile = typeof schema.importFiles.$inferSelect;

/** One whose record was deleted has no place in the list, only the id that it had. */
export type CarriedLink = Keyed & LinkMemory & { record: Index | null; recordId: string | null };
/** There can be half a million, so they are made into objects only as they are needed. */
export type LinkBatch = { length: number; read(): CarriedLink[] };

/** Links that our own export brings along: one source's keys for records of one list. */
export type CarriedLinks = {
  source: string;
  collection: Collection;
  batches: LinkBatch[];
};

/** What only our own full export has. */
export type OwnParts = {
  links: CarriedLinks[];
  importedFiles?: ImportedFile[];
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
  /** The file does not say when it was exported. */
  isUndated?: boolean;
  /** Its history is a log of switches, and not entries with a start and an end. */
  isSwitchLog?: boolean;
  /** None of its entries says whether it is primary, so overlap has decided. */
  lacksRoles?: boolean;
  /** Its ids only tie its own records together, so keys are made of content. */
  lacksLastingIds?: boolean;
  systemProfile: IncomingSystemProfile | null;
  /** Photos for whoever has the member's key and no photo yet. */
  photoStep: (Keyed & { photo: SourcePhoto })[] | null;
  own: OwnParts | null;
  findings: Finding[];
};

/** What reading a file gives. Our own export needs no repairs, so it is `Incoming` at once. */
export type ReadFile = SourceData | Incoming;
