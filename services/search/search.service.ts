import type { Page } from '@/types/page';
import type { Place, PlaceKind } from '@/types/place';
import { Pace } from '@/utils/pace';
import { searchWords } from '@/utils/search-words';
import { compareText, foldText } from '@/utils/text';

import type { Context } from '../context';
import { findExcerpt } from './excerpt';
import { SOURCES } from './sources';
import type { Session } from '../database/database';

/** `excerpt` is Markdown with its spoilers already taken out. */
export type SearchHit = Place & { excerpt: string | null };
export type SearchSection = { kind: PlaceKind; hits: SearchHit[]; hasMore: boolean };

/** A row's time and rowid. Rows are read from the highest down. */
type Position = [time: number, rowid: number];
type Candidate = Omit<Place, 'kind'> & {
  rowid: number;
  texts: (string | null | (string | null)[])[];
};
type Match = { candidate: Candidate; texts: string[] };

const PAGE_SIZE = 40;
const SHOWN_PER_KIND = 3;
const TOP: Position = [Number.MAX_SAFE_INTEGER, 0];
const BOTTOM: Position = [Number.MIN_SAFE_INTEGER, 0];

/** SQLite folds only ASCII, so any other text is let through to be judged here. */
function mayHold(column: string): string {
  return `instr(lower(${column}), ?) OR length(${column}) < octet_length(${column})`;
}

/** Of the next rows below `top`, those that may hold the word. `next` is null after the last. */
async function readCandidates(
  { rows }: Session,
  kind: PlaceKind,
  word: string,
  top: Position,
): Promise<{ candidates: Candidate[]; next: Position | null }> {
  const { table, time = 'rowid', texts, lists = [], rowsPerRead, ...shown } = SOURCES[kind];
  const below = `FROM ${table} WHERE (${time}, rowid) < (?, ?)`;
  const order = `ORDER BY ${time} DESC, rowid DESC`;
  const [next = null] = await rows<Position>(
    `SELECT ${time}, rowid ${below} ${order} LIMIT 1 OFFSET ${rowsPerRead - 1}`,
    top,
  );
  const found = await rows<[string]>(
    `SELECT json_object('id', id, 'rowid', rowid, 'at', ${time},
       'memberId', ${shown.memberId ?? 'NULL'}, 'channelId', ${shown.channelId ?? 'NULL'},
       'title', ${shown.title ?? 'NULL'},
       'texts', json_array(${[...texts, ...lists.map((list) => `json((${list}))`)].join()}))
     ${below} AND (${time}, rowid) >= (?, ?)
       AND (${lists.length > 0 ? 'true OR' : ''} ${texts.map(mayHold).join(' OR ')}) ${order}`,
    [...top, ...(next ?? BOTTOM), ...texts.map(() => word)],
  );
  return { candidates: found.map(([json]) => JSON.parse(json) as Candidate), next };
}

function holdsAll(texts: string[], words: string[]): boolean {
  const folded = foldText(texts.join('\n'));
  return words.every((word) => folded.includes(word));
}

/** The newest matches below `top`, until there are more than `enough`. */
async function findMatches(
  { db }: Context,
  kind: PlaceKind,
  words: string[],
  { top, enough }: { top: Position; enough: number },
): Promise<Match[]> {
  const pace = new Pace();
  const matches: Match[] = [];
  for (let next: Position | null = top; next;) {
    const from: Position = next;
    const read = await db.read((session) => readCandidates(session, kind, words[0]!, from));
    for (const candidate of read.candidates) {
      const texts = candidate.texts.flat().filter((text) => text !== null);
      if (holdsAll(texts, words)) matches.push({ candidate, texts });
      if (matches.length > enough) return matches;
    }
    next = read.next;
    await pace.breathe();
  }
  return matches;
}

/** Members and groups: all that match, by name, and first those whose name itself does. */
async function findByName(context: Context, kind: PlaceKind, words: string[]): Promise<Match[]> {
  const matches = await findMatches(context, kind, words, { top: TOP, enough: Infinity });
  const nameOf = ({ candidate }: Match): string => candidate.title ?? '';
  const named = new Set(matches.filter((match) => holdsAll([nameOf(match)], words)));
  return matches.sort(
    (a, b) => Number(named.has(b)) - Number(named.has(a)) || compareText(nameOf(a), nameOf(b)),
  );
}

function toHit(kind: PlaceKind, { candidate, texts }: Match, words: string[]): SearchHit {
  const { rowid: _rowid, texts: _texts, ...place } = candidate;
  const isTitleSearched = SOURCES[kind].texts[0] === SOURCES[kind].title;
  return { ...place, kind, excerpt: findExcerpt(texts.slice(isTitleSearched ? 1 : 0), words) };
}

async function readPage(
  context: Context,
  { kind, text, size }: { kind: PlaceKind; text: string; size: number },
  cursor: Position | null,
): Promise<Page<SearchHit, Position>> {
  const words = searchWords(text);
  if (words.length === 0) return { items: [], next: null };
  let matches: Match[];
  if (SOURCES[kind].time) {
    matches = await findMatches(context, kind, words, { top: cursor ?? TOP, enough: size });
  } else {
    const all = await findByName(context, kind, words);
    matches = all.slice(all.findIndex(({ candidate }) => candidate.rowid === cursor?.[1]) + 1);
  }
  const last = matches.length > size ? matches[size - 1]?.candidate : undefined;
  return {
    items: matches.slice(0, size).map((match) => toHit(kind, match, words)),
    next: last ? [last.at, last.rowid] : null,
  };
}

/** Every record of one kind that holds all the words, whatever their case and accents. */
export function searchKind(
  context: Context,
  filter: { kind: PlaceKind; text: string },
  cursor: Position | null,
): Promise<Page<SearchHit, Position>> {
  return readPage(context, { ...filter, size: PAGE_SIZE }, cursor);
}

/** The first few of each kind that has any. */
export async function searchEverything(context: Context, text: string): Promise<SearchSection[]> {
  const sections: SearchSection[] = [];
  for (const kind of Object.keys(SOURCES) as PlaceKind[]) {
    const { items, next } = await readPage(context, { kind, text, size: SHOWN_PER_KIND }, null);
    if (items.length > 0) sections.push({ kind, hits: items, hasMore: next !== null });
  }
  return sections;
}
