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

/** Says which record here a record of a file became, or was found to be. */
export type ImportLink = {
  source: string;
  recordType: Collection;
  externalId: string;
  recordId: string;
};
