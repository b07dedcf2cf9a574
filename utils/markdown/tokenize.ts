/** markdown-it, set up for how people write in chat apps rather than for documents. */
import markdownIt, { type MarkdownIt, type Token } from 'markdown-it';

/** Put in front of a line, it keeps the line from opening a block. It is never shown. */
export const GUARD = '\x01';
// A face such as >_< or >w<, a row of tildes, and a lone # would otherwise lose characters.
const NOT_A_BLOCK = /^(?= {0,3}(?:>(?![ \n*]|>+ |\p{L}{2}|$)|~~~|#+ *$))/gmu;
const BEFORE_EMPHASIS = /[\s"'“„‘«[*_~—]/;
const DIGIT = /\d/;
const SPACE = /\s/;

function createParser(): MarkdownIt {
  // Each of these would swallow ordinary text: indented lines, a line above ---, and "[a]: b".
  const parser = markdownIt({ html: false, linkify: true }).disable([
    'code',
    'lheading',
    'reference',
    'text_join',
  ]);
  parser.linkify.set({ fuzzyEmail: false });
  // Which addresses may be opened is decided when the tree is built.
  parser.validateLink = () => true;

  parser.inline.State = class extends parser.inline.State {
    override scanDelims(start: number, canSplitWord: boolean): ReturnType<InlineScan> {
      // No emphasis inside a word or a sum, as in 2*3*4.
      const scanned = super.scanDelims(start, false);
      const before = this.src[start - 1] ?? ' ';
      const after = this.src[start + scanned.length] ?? ' ';
      // A single mark straight after a symbol is part of a face, such as ^_^ or (*ﾉωﾉ*).
      if (scanned.length === 1)
        return { ...scanned, can_open: scanned.can_open && BEFORE_EMPHASIS.test(before) };
      if (!canSplitWord || (DIGIT.test(before) && DIGIT.test(after))) return scanned;
      // Bold as chat apps take it, so that **Age:**12 works.
      return { ...scanned, can_open: !SPACE.test(after), can_close: !SPACE.test(before) };
    }
  };
  return parser;
}

type InlineScan = InstanceType<MarkdownIt['inline']['State']>['scanDelims'];

let parser: MarkdownIt | undefined;

export function tokenize(text: string): Token[] {
  parser ??= createParser();
  return parser.parse(text.replace(NOT_A_BLOCK, GUARD), {});
}
