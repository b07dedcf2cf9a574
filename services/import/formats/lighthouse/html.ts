import { Parser } from 'htmlparser2';

import { asText, type ForeignFile, isLink } from '../toolkit';

type Attributes = Record<string, string>;
type Rewrite = (inner: string, attributes: Attributes) => string;

/** Markdown's marks must touch their words, so spaces at either end stay outside. */
const marked = (mark: string): Rewrite => {
  return (inner) =>
    inner.trim() ? inner.replace(inner.trim(), (words) => mark + words + mark) : inner;
};
const line = (start: string): Rewrite => {
  return (inner) => `${start}${inner.replace(/\n$/, '')}\n`;
};

/** What Lighthouse's editor writes and Markdown can say. Any other tag leaves just its text. */
const REWRITES = new Map<string, Rewrite>([
  ['strong', marked('**')],
  ['b', marked('**')],
  ['em', marked('*')],
  ['i', marked('*')],
  ['s', marked('~~')],
  ['code', marked('`')],
  ['a', (inner, { href }) => (href && href !== inner ? `[${inner}](<${href}>)` : inner)],
  ['p', line('')],
  ['div', line('')],
  ...[1, 2, 3, 4, 5, 6].map((level) => [`h${level}`, line(`${'#'.repeat(level)} `)] as const),
  ['li', line('- ')],
  ['ul', (inner) => `${inner}\n`],
  ['ol', (inner) => `${inner.replace(/^- /gm, '1. ')}\n`],
  ['blockquote', (inner) => `${inner.trimEnd().replace(/^/gm, '> ')}\n\n`],
  ['pre', (inner) => `\`\`\`\n${inner.trimEnd()}\n\`\`\`\n`],
]);

/** Writing from Lighthouse's editor as Markdown. Older writing is plain text, and stays so. */
export function htmlAsMarkdown(cell: unknown, file: ForeignFile): string | null {
  const html = asText(cell);
  if (!html || !/<\/(p|div|h\d|li|blockquote|pre)>/.test(html)) return html;

  const open: { tag: string; attributes: Attributes; before: string }[] = [];
  let text = '';
  new Parser({
    ontext: (words) => (text += words),
    onopentag(tag, attributes) {
      if (tag === 'br') text += '\n';
      else if (tag === 'img' && isLink(attributes.src)) text += `![](<${attributes.src}>)`;
      else if (tag === 'img') file.findings.notBroughtOver('formatFindings.left.picturesInText');
      // A tag inside its like adds nothing, which also bounds the work.
      else if (REWRITES.has(tag) && !open.some((outer) => outer.tag === tag)) {
        open.push({ tag, attributes, before: text });
        text = '';
      }
    },
    onclosetag(tag) {
      const element = open.at(-1);
      if (element?.tag !== tag) return;
      open.pop();
      text = element.before + REWRITES.get(tag)?.(text, element.attributes);
    },
  }).end(html);
  return text.trim() || null;
}
