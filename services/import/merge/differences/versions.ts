/**
 * A record's version is a token for each of its facts: a hash of which fact it is, then a hash of
 * its value. So a link knows what its file said without holding any of the words.
 */
import { paletteColor } from '@/constants/palette';
import { RECORDS, SINGLE_RECORDS } from '@/services/records/registry';
import { type Collection, COLLECTIONS } from '@/types/import-link';
import type { Pace } from '@/utils/pace';

import { aspectsOf } from './aspects';
import type { Aspect, Fact, KeyOf, Values } from './facts';
import type { Incoming, IncomingEntry } from '../../incoming';
import { comparable, standInNames } from '../../names';

export type Versions = Record<Collection, string[]> & {
  systemProfile: string | null;
  /** The same for the same file, however it was saved. */
  fingerprint: number;
};

const NAME_LENGTH = 3;
const TOKEN_LENGTH = 8;
const DIGITS = Uint8Array.from(
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_',
  (digit) => digit.charCodeAt(0),
);

// FNV-1a. Tokens are stored, so a change to any of this would list declined differences again.
const mix = (hash: number, part: number): number => Math.imul(hash ^ part, 0x01000193);

function hashOf(value: Fact['value'], seed = 0x811c9dc5): number {
  if (value === true) return seed;
  if (typeof value === 'number') return mix(mix(seed, value % 2 ** 24), value / 2 ** 24);
  let hash = seed;
  for (let index = 0; index < value.length; index++) hash = mix(hash, value.charCodeAt(index));
  return hash;
}

function token(name: number, value: number): string {
  const digit = (hash: number, shift: number): number =>
    DIGITS[((hash ^ (hash >>> 15)) >>> shift) & 63]!;
  return String.fromCharCode(
    digit(name, 0),
    digit(name, 6),
    digit(name, 12),
    digit(value, 0),
    digit(value, 6),
    digit(value, 12),
    digit(value, 18),
    digit(value, 24),
  );
}

export function tokenOf(aspect: string, { item, value }: Pick<Fact, 'item' | 'value'>): string {
  return token(hashOf(item, hashOf(aspect)), hashOf(value));
}

const TIMES = hashOf('times');
export const PRIMARY_TOKEN = tokenOf('isPrimary', { item: '', value: true });

export function timesToken(
  { members }: Incoming,
  { member, startAt, endAt }: IncomingEntry,
): string {
  return token(TIMES, hashOf(members[member]!.key, hashOf(endAt ?? 0, hashOf(startAt))));
}

/** What an earlier file said of a record. */
export class Remembered {
  private readonly tokens = new Set<string>();
  private readonly names = new Set<string>();

  constructor(version: string | null) {
    for (let at = 0; version && at < version.length; at += TOKEN_LENGTH) {
      this.tokens.add(version.slice(at, at + TOKEN_LENGTH));
      this.names.add(version.slice(at, at + NAME_LENGTH));
    }
  }

  said(factToken: string): boolean {
    return this.tokens.has(factToken);
  }

  /** Whether it gave this fact any value. */
  spokeOf(factToken: string): boolean {
    return this.names.has(factToken.slice(0, NAME_LENGTH));
  }
}

/** Gives a record without what Porch made up for it while reading, which is no word of the file. */
export function withoutMadeUp(
  incoming: Incoming,
  collection: Collection,
): (record: Values, index: number) => Values {
  if (incoming.own) return (record) => record;
  const standIns = standInNames();
  const { fileTime } = incoming;
  return (record, index) => {
    let said = record;
    if (collection === 'members' && said.color === paletteColor(index))
      said = { ...said, color: null };
    if (typeof said.name === 'string' && standIns.has(comparable(said.name)))
      said = { ...said, name: null };
    if (said.createdAt === fileTime) said = { ...said, createdAt: null, updatedAt: null };
    return said;
  };
}

function versionOf(aspects: Aspect[], record: Values, keyOf: KeyOf): string {
  let version = '';
  for (const aspect of aspects) {
    for (const fact of aspect.read(record, keyOf)) version += tokenOf(aspect.name, fact);
  }
  return version;
}

async function workOutVersions(incoming: Incoming, pace: Pace): Promise<Versions> {
  const keyOf: KeyOf = ({ collection, target }) => incoming[collection][target as number]!.key;
  const { systemProfile, own, members, fileTime } = incoming;
  const lists = {} as Record<Collection, string[]>;
  let fingerprint = members.reduce((sum, { key }) => (sum + hashOf(key)) | 0, hashOf(fileTime));

  for (const collection of COLLECTIONS) {
    const aspects = aspectsOf(RECORDS[collection]);
    const said = withoutMadeUp(incoming, collection);
    const ofEntry = (entry: IncomingEntry): string =>
      timesToken(incoming, entry) +
      (entry.isPrimary ? PRIMARY_TOKEN : '') +
      (entry.status || entry.notes ? versionOf(aspects, entry, keyOf) : '');
    fingerprint = mix(fingerprint, incoming[collection].length);
    // Our own export is always compared with what is here.
    lists[collection] = await pace.map<Values, string>(
      own ? [] : incoming[collection],
      (record, index) => {
        const version =
          collection === 'frontEntries'
            ? ofEntry(record as IncomingEntry)
            : versionOf(aspects, said(record, index), keyOf);
        fingerprint = (fingerprint + hashOf(version)) | 0;
        return version;
      },
    );
  }
  const profile =
    systemProfile && versionOf(aspectsOf(SINGLE_RECORDS.systemProfile), systemProfile, keyOf);
  return { ...lists, systemProfile: profile, fingerprint: hashOf(profile ?? '', fingerprint) };
}

// A file is planned again for each choice.
const known = new WeakMap<Incoming, Versions>();

export async function versionsOf(incoming: Incoming, pace: Pace): Promise<Versions> {
  const versions = known.get(incoming) ?? (await workOutVersions(incoming, pace));
  known.set(incoming, versions);
  return versions;
}
