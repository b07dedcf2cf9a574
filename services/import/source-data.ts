/**
 * The one shape that every reader of another app's file produces.
 *
 * A reader only translates. It hands over blank names, dead ids, backwards times and cycles as it
 * finds them: `normalise/` repairs, skips and reports those once, for all formats. A reader adds a
 * finding only for what it leaves out of this shape.
 *
 * Records refer to each other by the file's own ids. Optional fields may be absent or null.
 */
import type { Instant } from '@/types/model';
import type { Pace } from '@/utils/pace';
import type { PackedList } from '@/utils/packed-list';

import { Findings } from './findings';

export type ForeignFormat =
  | 'simply-plural'
  | 'pluralkit'
  | 'octocon'
  | 'plural-star'
  | 'ampersand'
  | 'pluralspace'
  | 'sheaf'
  | 'tupperbox'
  | 'prism'
  | 'ourcana'
  | 'hivemind'
  | 'plurallog'
  | 'lighthouse'
  | 'pluralport';

/** The record's id in the file, unique within its list. With null, its content is its key. */
type Id = string | null;
type Maybe<T> = T | null | undefined;

/** Stands for a member where the row gives no id at all. Such rows share one placeholder. */
export const UNKNOWN_MEMBER = '?';

/** A picture that is only unpacked when it is stored, so that one at a time is in memory. */
export type SourcePhoto = {
  /** As declared, or estimated. It decides whether the photo is too large to read. */
  sizeBytes: number;
  /** May throw, or give bytes that are no picture: the photo is then skipped and reported. */
  read(pace: Pace): Uint8Array | Promise<Uint8Array>;
};

/** Blank values are left out later. */
export type SourceField = { key: string; value: Maybe<string> };

export type SourceSystem = {
  name?: Maybe<string>;
  description?: Maybe<string>;
  photo?: Maybe<SourcePhoto>;
};

export type SourceMember = {
  id: Id;
  name: Maybe<string>;
  pronouns?: Maybe<string>;
  roles?: string[];
  /** From `asColor`. */
  color?: Maybe<string>;
  description?: Maybe<string>;
  helps?: Maybe<string>;
  emoji?: Maybe<string>;
  photo?: Maybe<SourcePhoto>;
  archived?: boolean;
  favorite?: boolean;
  isCustomFront?: boolean;
  /** Deleted in the source: comes over archived if anything names them, and is skipped if not. */
  deleted?: boolean;
  createdAt?: Maybe<Instant>;
  /** Ids of their groups, where the member lists them. It adds to the groups' own lists. */
  groups?: string[];
  /** The source's custom fields, in the source's order. */
  fields?: SourceField[];
  // These five follow the custom fields under our own labels, unless one there says the same.
  displayName?: Maybe<string>;
  birthday?: Maybe<string>;
  age?: Maybe<string>;
  tags?: string[];
  /** Each from `proxyTag`. */
  proxyTags?: string[];
  /** Fields that come after all others, such as the reason for archiving. */
  lastFields?: SourceField[];
};

/** Listed in the order in which they are to be shown. A child may come before its parent. */
export type SourceGroup = {
  id: Id;
  name: Maybe<string>;
  description?: Maybe<string>;
  color?: Maybe<string>;
  emoji?: Maybe<string>;
  /** Null at the top. An id that names no group is reported, so don't pass on a word for "top". */
  parent?: Maybe<string>;
  members?: string[];
};

/** One member's stretch at the front. Any order will do; file order settles ties. */
export type SourceInterval = {
  /** Where one row gives several entries, `<row id>:<member id>`. */
  id: Id;
  /** What comments call this entry's row, where that is not `id`. */
  row?: string;
  /** An id that names no member gets a placeholder. Null is skipped and reported. */
  member: string | null;
  start: Instant | null;
  /**
   * `open`: the source calls it current. `next-start`: it ends at the next later start among all
   * intervals, skipped ones too, and is open if there is none. Null: broken, so it is skipped.
   */
  end: Instant | 'open' | 'next-start' | null;
  /** Leave it out where the source has no flag or tier: overlap then decides. */
  primary?: boolean;
  /** Whole, however long. */
  status?: Maybe<string>;
  notes?: Maybe<string>;
};

/** Who fronts from `at` on. Any order will do; of two at one instant the later listed wins. */
export type SourceSwitch = {
  id?: Id;
  at: Instant | null;
  /** The first is primary. Empty ends all fronts. Repeats and dead ids are fine. */
  members: readonly string[];
  /** By position in `members`. A tier given here wins over the position. */
  details?: { primary?: boolean; notes?: Maybe<string> }[];
  /** Goes on the entries that this switch starts. */
  notes?: Maybe<string>;
};

/** Added to the notes of its row's entries by time, repeats once. Reported if there are none. */
export type SourceComment = {
  /** An interval's `row` or `id`, or a switch's `id`. */
  row: string | null;
  text: Maybe<string>;
  time?: Maybe<Instant>;
};

/** A comment that names no row, for whoever was fronting at `time`. */
export type SourceTimedComment = {
  id: Id;
  text: Maybe<string>;
  time: Instant | null;
  author?: Maybe<string>;
  /** The text with its author's name, for an entry's notes, which have no author of their own. */
  signedText?: Maybe<string>;
  reach: 'all-running' | 'first-running';
  /** What becomes of it when nobody was fronting. */
  otherwise: 'journal' | 'report';
};

/** A missing author or recipient becomes none. */
export type SourceNote = {
  id: Id;
  author?: Maybe<string>;
  to?: Maybe<string>;
  body: Maybe<string>;
  pinned?: boolean;
  readBy?: string[];
  createdAt?: Maybe<Instant>;
};

export type SourceChannel = { id: string; name: Maybe<string> };

/** Messages of one instant keep the order of this list. */
export type SourceMessage = {
  id: Id;
  /** A message whose channel is missing is skipped and reported. */
  channel: string | null;
  /** An id that names no member gets a placeholder. Null means no author. */
  member: string | null;
  body: Maybe<string>;
  createdAt: Instant | null;
  editedAt?: Maybe<Instant>;
  /** The id of the message that it answers, which may come later in the list. */
  replyTo?: Maybe<string>;
};

/** A missing member becomes no author. */
export type SourceJournalEntry = {
  id: Id;
  member?: Maybe<string>;
  title?: Maybe<string>;
  body: Maybe<string>;
  createdAt?: Maybe<Instant>;
  updatedAt?: Maybe<Instant>;
};

export type SourcePoll = {
  id: Id;
  question: Maybe<string>;
  description?: Maybe<string>;
  /** From `pollWording`: what stands for the question in a key made of content. */
  keyText?: Maybe<string>;
  /** An option's id only has to be unique within its poll. */
  options: { id: string; label: Maybe<string> }[];
  /** A member's first vote counts. Further ones, and those of dead ids, are reported. */
  votes: { member: string | null; option: string | null; comment?: Maybe<string> }[];
  closed?: boolean;
  /** The poll is closed if this has passed. */
  closesAt?: Maybe<Instant>;
  createdAt?: Maybe<Instant>;
};

/** From `addReminder`. It comes over switched off. */
export type SourceReminder = { id: Id; time: string; weekdays: number[] };

export type SourceData = {
  format: ForeignFormat;
  /** Whose ids these are, stored as `importSource`. The format, unless the file names its app. */
  source: string;
  /** The app that wrote an interchange file, for the preview. */
  producer: string | null;
  /** When the file was exported, if it says. */
  exportedAt: Instant | null;
  /**
   * `lasting`: the same in the next export. `file-only`: they only link records within this file.
   * `ours`: Porch wrote the file, and each `id` is just the id of the record that it came from.
   */
  ids: 'lasting' | 'file-only' | 'ours';
  /** Set where ids are unique only within one system. Keys then become `<systemId>/<id>`. */
  systemId: string | null;
  /** Whether the format tells custom fronts from members. If not, either can match by name. */
  marksCustomFronts: boolean;
  system: SourceSystem;
  members: SourceMember[];
  /** The custom fields that the file defines. Only those that someone has filled in have a home. */
  fieldNames: Set<string>;
  groups: SourceGroup[];
  intervals: SourceInterval[] | PackedList<SourceInterval>;
  switches: SourceSwitch[];
  /** Where intervals take over: the log's fronts end then, and later switches are reported. */
  switchesUntil: Instant | null;
  comments: SourceComment[];
  timedComments: SourceTimedComment[];
  notes: SourceNote[];
  channels: SourceChannel[];
  messages: SourceMessage[];
  journal: SourceJournalEntry[];
  polls: SourcePoll[];
  reminders: SourceReminder[];
  /**
   * Simply Plural's photo step: photos by member id, for members of this file or of an earlier
   * import who have none. Null for other files. A photo zip alone fills no other list.
   */
  photoStep: { member: string; photo: SourcePhoto }[] | null;
  findings: Findings;
};

/** Nothing yet, with lasting ids and no custom fronts. A reader fills in what its format has. */
export function createSourceData(
  format: ForeignFormat,
  known: Partial<SourceData> = {},
): SourceData {
  return {
    format,
    source: format,
    producer: null,
    exportedAt: null,
    ids: 'lasting',
    systemId: null,
    marksCustomFronts: false,
    system: {},
    members: [],
    fieldNames: new Set(),
    groups: [],
    intervals: [],
    switches: [],
    switchesUntil: null,
    comments: [],
    timedComments: [],
    notes: [],
    channels: [],
    messages: [],
    journal: [],
    polls: [],
    reminders: [],
    photoStep: null,
    findings: new Findings(),
    ...known,
  };
}
