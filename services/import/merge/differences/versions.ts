/** What a file says of each of its records, as the tokens that links remember. */
import { paletteColor } from '@/constants/palette';
import { i18n } from '@/locales/i18n';
import { type RecordKind, RECORDS, SINGLE_RECORDS } from '@/services/records/registry';
import { type Collection, COLLECTIONS } from '@/types/import-link';
import { LANGUAGES } from '@/types/settings';
import type { Pace } from '@/utils/pace';

import { aspectsOf } from './aspects';
import type { Fact, KeyOf, Values } from './facts';
import { hashNumber, hashOf, toToken } from './tokens';
import type { Incoming, IncomingEntry } from '../../incoming';
import { comparable, standInNames } from '../../names';

export type Versions = Record<Collection, string[]> & {
  systemProfile: string | null;
  /** The same for the same file, however it was saved. */
  fingerprint: number;
  /**
   * Reading writes some words in the app's language, such as a poll's "Yes". So a file is also known
   * by its outline, which leaves out all text, under the language in which it was read.
   */
  outlines: { inThisLanguage: number; inOtherLanguages: number[] };
};

// An entry's member and times are one fact, which its role names.
const [PRIMARY, CO_FRONT] = [hashOf('primary'), hashOf('co-front')];

function hashTimes({ startAt, endAt }: IncomingEntry, memberHash: number): number {
  return hashNumber(endAt ?? 0, hashNumber(startAt, memberHash));
}

export function timesToken(
  { members }: Incoming,
  entry: IncomingEntry,
  isPrimary: boolean,
): string {
  return toToken(
    isPrimary ? PRIMARY : CO_FRONT,
    hashTimes(entry, hashOf(members[entry.member]!.key)),
  );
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

/** Makes one file's versions, and sums their hashes. */
class VersionMaker {
  outline: number;
  texts = 0;
  private readonly memberHashes: number[];
  /** Thousands of messages name the same few members and channels. */
  private readonly keyHashes = new Map<Fact['value'], number>();
  private readonly keyOf: KeyOf = ({ collection, target }) =>
    this.incoming[collection].at(target as number)!.key;

  constructor(private readonly incoming: Incoming) {
    this.memberHashes = incoming.members.map(({ key }) => hashOf(key));
    // The time of a file that gives none may be that of reading it.
    const exportedAt = incoming.isUndated ? 0 : incoming.fileTime;
    const counts = COLLECTIONS.map((collection) => incoming[collection].length).join();
    this.outline = this.memberHashes.reduce(
      (sum, hash) => (sum + hash) | 0,
      hashOf(counts, hashOf(exportedAt)),
    );
  }

  private hashOfKey(key: Fact['value']): number {
    let hash = this.keyHashes.get(key);
    if (hash === undefined) this.keyHashes.set(key, (hash = hashOf(key)));
    return hash;
  }

  ofRecords(kind: RecordKind): (record: Values, firstToken?: string) => string {
    let tokens: string[] = [];
    let all = 0;
    const add = (name: number, hash: number): void => {
      all = hashNumber(hash ^ name, all);
      tokens.push(toToken(name, hash));
    };
    const { keyOf } = this;
    const adders = aspectsOf(kind).map(({ name, kind: fieldKind, read, readValue }) => {
      const nameHash = hashOf(name);
      if (!readValue) {
        return (record: Values): void => {
          for (const { item, value } of read(record, keyOf))
            add(item ? hashOf(item, nameHash) : nameHash, hashOf(value));
        };
      }
      return (record: Values): void => {
        const value = readValue(record, keyOf);
        if (value !== null)
          add(nameHash, fieldKind === 'reference' ? this.hashOfKey(value) : hashOf(value));
      };
    });
    return (record, firstToken = '') => {
      tokens = [firstToken];
      all = 0;
      for (let place = 0; place < adders.length; place++) adders[place]!(record);
      this.texts = (this.texts + all) | 0;
      // Joining gives one flat string, where adding would keep two for each token.
      return tokens.join('');
    };
  }

  ofEntries(): (entry: IncomingEntry) => string {
    const ofWords = this.ofRecords(RECORDS.frontEntries);
    return (entry) => {
      const role = entry.isPrimary ? PRIMARY : CO_FRONT;
      const hash = hashTimes(entry, this.memberHashes[entry.member]!);
      this.outline = (this.outline + (hash ^ role)) | 0;
      return entry.status || entry.notes
        ? ofWords(entry, toToken(role, hash))
        : toToken(role, hash);
    };
  }
}

async function workOutVersions(incoming: Incoming, pace: Pace): Promise<Versions> {
  const maker = new VersionMaker(incoming);
  const lists = {} as Record<Collection, string[]>;
  for (const collection of COLLECTIONS) {
    // Our own export is always compared with what is here.
    if (incoming.own) lists[collection] = [];
    else if (collection === 'frontEntries')
      lists[collection] = await pace.map(incoming.frontEntries, maker.ofEntries());
    else {
      const [versionOf, said] = [
        maker.ofRecords(RECORDS[collection]),
        withoutMadeUp(incoming, collection),
      ];
      lists[collection] = await pace.map<Values, string>(incoming[collection], (record, index) =>
        versionOf(said(record, index)),
      );
    }
  }
  const systemProfile =
    incoming.systemProfile && maker.ofRecords(SINGLE_RECORDS.systemProfile)(incoming.systemProfile);
  const outlineIn = (language: string): number => hashOf(language, maker.outline);
  const others = LANGUAGES.filter((language) => language !== i18n.language);
  const outlines = {
    inThisLanguage: outlineIn(i18n.language),
    inOtherLanguages: others.map(outlineIn),
  };
  return { ...lists, systemProfile, fingerprint: hashOf(maker.texts, maker.outline), outlines };
}

// A file is planned again for each choice.
const known = new WeakMap<Incoming, Versions>();

export async function versionsOf(incoming: Incoming, pace: Pace): Promise<Versions> {
  const versions = known.get(incoming) ?? (await workOutVersions(incoming, pace));
  known.set(incoming, versions);
  return versions;
}
