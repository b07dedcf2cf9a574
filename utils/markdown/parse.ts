import type { Token } from 'markdown-it';

import { buildInline, type Inline, textRuns } from './inline';
import { tokenize } from './tokenize';

export type Block =
  | { type: 'paragraph' | 'code'; content: Inline[] }
  | { type: 'heading'; level: number; content: Inline[] }
  | { type: 'quote'; blocks: Block[] }
  | { type: 'list'; items: { marker: string; blocks: Block[] }[] }
  | { type: 'table'; head: Inline[][]; rows: Inline[][][] }
  | { type: 'rule' };

type Branch = { token: Token; branches: Branch[] };

function nest(tokens: Token[]): Branch[] {
  const lists: Branch[][] = [[]];
  for (const token of tokens) {
    if (token.nesting === -1) lists.pop();
    else {
      const branch = { token, branches: [] };
      lists.at(-1)!.push(branch);
      if (token.nesting === 1) lists.push(branch.branches);
    }
  }
  return lists[0]!;
}

const contentOf = ({ branches }: Branch): Inline[] =>
  buildInline(branches[0]?.token.children ?? []);

function toBlock(branch: Branch): Block {
  const { token, branches } = branch;
  switch (token.type) {
    case 'heading_open':
      return { type: 'heading', level: token.markup.length, content: contentOf(branch) };
    case 'blockquote_open':
      return { type: 'quote', blocks: branches.map(toBlock) };
    case 'bullet_list_open':
    case 'ordered_list_open':
      return { type: 'list', items: branches.map(toItem) };
    case 'table_open': {
      const rows = branches.flatMap((section) => section.branches);
      const [head = [], ...body] = rows.map((row) => row.branches.map(contentOf));
      return { type: 'table', head, rows: body };
    }
    case 'fence':
      // What follows the opening marks is a language in a document, but here it is often words.
      return {
        type: 'code',
        content: textRuns(`${token.info}\n${token.content}`.replace(/^\n|\n$/g, '')),
      };
    case 'hr':
      return { type: 'rule' };
    default:
      return { type: 'paragraph', content: contentOf(branch) };
  }
}

/** Numbers and plus signs stay as they were typed. */
function toItem({ token, branches }: Branch): { marker: string; blocks: Block[] } {
  const isBullet = token.markup === '-' || token.markup === '*';
  return { marker: isBullet ? '•' : token.info + token.markup, blocks: branches.map(toBlock) };
}

/** One line of letters and everyday punctuation, as most messages and names of things are. */
const UNFORMATTED = /^(?!\d+[.)])[\p{L}\p{N}][\p{L}\p{N} ,.!?'’"()@]*$/u;

/** Takes text whose spoilers are marked, and that has been folded to a size worth drawing. */
export function parseMarkdown(text: string): Block[] {
  if (UNFORMATTED.test(text)) return [{ type: 'paragraph', content: textRuns(text) }];
  return nest(tokenize(text)).map(toBlock);
}
