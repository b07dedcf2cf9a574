import type { Token } from 'markdown-it';

import { SPOILER_MARK } from './spoilers';
import { GUARD } from './tokenize';

export type Inline =
  | { type: 'text'; text: string }
  | { type: 'code'; children: Inline[] }
  | { type: 'em' | 'strong' | 's'; marker: string; children: Inline[] }
  | { type: 'link'; address: string; children: Inline[] }
  | { type: 'picture'; address: string | null; children: Inline[] }
  | { type: 'spoiler'; number: number };

const MAX_DEPTH = 6;
const WEB_ADDRESS = /^https?:\/\/\S/i;
const HAS_WORD = /[\p{L}\p{N}]{2}|^[\p{L}\p{N}]$/u;
const NEEDS_ESCAPING = /[*_`~#>|[\].-]/;

/** Text and the spoilers in it. */
export function textRuns(text: string): Inline[] {
  return text
    .replaceAll(GUARD, '')
    .split(SPOILER_MARK)
    .map((piece, index): Inline =>
      index % 2 ? { type: 'spoiler', number: Number(piece) } : { type: 'text', text: piece },
    )
    .filter((run) => run.type !== 'text' || run.text !== '');
}

/** Neighbouring texts become one, so that a mention is found whole. */
function append(list: Inline[], runs: Inline[]): void {
  for (const run of runs) {
    const last = list.at(-1);
    if (run.type === 'text' && last?.type === 'text') last.text += run.text;
    else list.push(run);
  }
}

function endsWith(list: Inline[], end: string): boolean {
  const last = list.at(-1);
  return last?.type === 'text' && last.text.endsWith(end);
}

/** A single * or _ around no word is part of a face, such as *o_o* and the like. */
function isFace(marker: string, children: Inline[]): boolean {
  return (
    marker.length === 1 && children.every((run) => run.type === 'text' && !HAS_WORD.test(run.text))
  );
}

function closed(open: Token, children: Inline[]): Inline[] {
  if (open.type === 'link_open') {
    const address = String(open.attrGet('href'));
    if (WEB_ADDRESS.test(address)) return [{ type: 'link', address, children }];
    const isBare = open.info === 'auto' || address === '';
    return isBare ? children : [...children, ...textRuns(` (${address})`)];
  }
  const marker = open.markup;
  if (isFace(marker, children)) return [...textRuns(marker), ...children, ...textRuns(marker)];
  return [{ type: open.tag as 'em' | 'strong' | 's', marker, children }];
}

function leaf(token: Token, before: Inline[]): Inline[] {
  const { type, content, markup, info } = token;
  if (type === 'softbreak' || type === 'hardbreak') return textRuns('\n');
  if (type === 'image') {
    const source = String(token.attrGet('src'));
    const address = WEB_ADDRESS.test(source) ? source : null;
    return [{ type: 'picture', address, children: textRuns(content) }];
  }
  if (type === 'code_inline') {
    // It began inside brackets, so it lies between two faces such as (´･ω･`).
    const isBetweenFaces = /^[^(]*\)/.test(content);
    if (isBetweenFaces) return textRuns(markup + content + markup);
    return [{ type: 'code', children: textRuns(content) }];
  }
  if (info === 'escape') {
    // The backslash stays where it is an arm, as in \(^o^)/ and the shrug.
    const isEscape = NEEDS_ESCAPING.test(content) && !endsWith(before, '¯');
    return textRuns(isEscape ? content : markup);
  }
  return textRuns(content.replace(/<br ?\/?>/gi, '\n'));
}

export function buildInline(tokens: Token[]): Inline[] {
  const open: { token: Token; outer: Inline[] }[] = [];
  let list: Inline[] = [];
  for (const token of tokens) {
    if (token.nesting === 1) {
      open.push({ token, outer: list });
      list = [];
    } else if (token.nesting === -1) {
      const { token: opening, outer } = open.pop()!;
      // Deeper styles would add nothing but a tree too deep to draw.
      append(outer, open.length < MAX_DEPTH ? closed(opening, list) : list);
      list = outer;
    } else {
      append(list, leaf(token, list));
    }
  }
  return list;
}
