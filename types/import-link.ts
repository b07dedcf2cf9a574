/** The lists of records that an import can add to, under their names in the full export. */
export const COLLECTIONS = [
  'members',
  'groups',
  'frontEntries',
  'notes',
  'chatChannels',
  'chatMessages',
  'journalEntries',
  'polls',
  'reminders',
] as const;
export type Collection = (typeof COLLECTIONS)[number];

/** The source of links whose external id is a record's id in one of our own exports. */
export const OWN_SOURCE = 'porch';

/** What a link remembers besides its record. Release 1 wrote none of it. */
export type LinkMemory = {
  /** Which system's files it belongs to. */
  origin: number | null;
  outcome: LinkOutcome | null;
  /** Hashes of what the file last said, so that only what it changes is offered again. */
  version: string | null;
  /** Where a front that was running in the file was made to end. */
  guessedEnd: number | null;
};
export const NO_MEMORY = { origin: null, outcome: null, version: null, guessedEnd: null } as const;

/** Says which record here a record of a file became, or was found to be. */
export type ImportLink = LinkMemory & {
  key: string;
  /** Empty for a front entry of which nothing was stored. */
  recordId: string;
};

/** How a link came about. Stored, so the numbers never change. */
export const LINK_OUTCOME = {
  /** The record was here already. */
  found: 0,
  brought: 1,
  /** A front entry that came over running, so that any end it has is Porch's. */
  broughtRunning: 2,
  /** A later file no longer had the record, and the user has been told. */
  goneFromFile: 3,
} as const;
export type LinkOutcome = (typeof LINK_OUTCOME)[keyof typeof LINK_OUTCOME];
