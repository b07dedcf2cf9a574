import { foldedStart } from './markdown/fold';

const EXCERPT = { characters: 160, lines: 6 };
/** How much of what they share leads up to the difference. */
const LEAD = 40;

/** A few lines of two texts, from just before where they part. Their starts could look the same. */
export function differingExcerpts(a: string, b: string): [string, string] {
  let shared = 0;
  while (shared < a.length && a[shared] === b[shared]) shared++;
  const lead = a.slice(Math.max(0, shared - LEAD), shared);
  // From the start of a word.
  const from = shared <= LEAD ? 0 : shared - lead.length + lead.search(/\s|$/);

  const excerpt = (text: string): string => {
    const rest = text.slice(from).trimStart();
    const start = foldedStart(rest, EXCERPT);
    return (from > 0 ? '…' : '') + start + (start.length < rest.length ? '…' : '');
  };
  return [excerpt(a), excerpt(b)];
}
