import type { Page } from '@/types/page';
import type { Place, PlaceKind } from '@/types/place';
import { Pace } from '@/utils/pace';
import { searchWords } from '@/utils/search-words';
import { shownStatus } from '@/utils/shown-status';
import { compareText, foldText } from '@/utils/text';

import type { Context } from '../context';
import { type Candidate, type Position, readCandidates } from './candidates';
import { findExcerpt } from './excerpt';
import { SOURCES } from './sources';

/** `excerpt` is Markdown with its spoilers already taken out. */
export type SearchHit = Place & { excerpt: string | null };
export type SearchSection = { kind: PlaceKind; hits: SearchHit[]; hasMore: boolean };

type Match = { candidate: Candidate; texts: string[] };

const PAGE_SIZE = 40;
const SHOWN_PER_KIND = 3;
const TOP: Position = [Number.MAX_SAFE_INTEGER, 0];

function holdsAll(texts: string[], words: string[]): boolean {
  const folded = foldText(texts.join('\n'));
  return words.every((word) => folded.includes(word));
}

/** The newest matches below `top`, until there are more than `enough`. */
async function findMatches(
  { db, signal }: Context,
  kind: PlaceKind,
  words: string[],
  { top, enough }: { top: Position; enough: number },
): Promise<Match[]> {
  const pace = new Pace({ signal });
  const matches: Match[] = [];
  for (let next: Position | null = top; next;) {
    const from: Position = next;
    const read = await db.read((session) => readCandidates(session, kind, words[0]!, from));
    await pace.breathe();
    for (const candidate of read.candidates) {
      const texts = candidate.texts.flat().filter((text) => text !== null);
      if (holdsAll(texts, words)) matches.push({ candidate, texts });
      if (matches.length > enough) return matches;
    }
    next = read.next;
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
  const {
    rowid: _rowid,
    texts: [first],
    ...place
  } = candidate;
  const isTitleSearched = SOURCES[kind].texts[0] === SOURCES[kind].title;
  const passages = texts.slice(isTitleSearched ? 1 : 0);
  if (kind === 'front' && typeof first === 'string') passages[0] = shownStatus(first);
  return { ...place, kind, excerpt: findExcerpt(passages, words) };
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

/** The first few results of each of these kinds that has any. */
export async function searchKinds(
  context: Context,
  kinds: PlaceKind[],
  text: string,
): Promise<SearchSection[]> {
  const sections: SearchSection[] = [];
  for (const kind of kinds) {
    const { items, next } = await readPage(context, { kind, text, size: SHOWN_PER_KIND }, null);
    if (items.length > 0) sections.push({ kind, hits: items, hasMore: next !== null });
  }
  return sections;
}
