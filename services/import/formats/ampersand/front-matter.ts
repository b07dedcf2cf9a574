/** Markdown without its leading YAML block, and the one value of that block that is not styling. */
type FrontMatter = { text: string; value: string | null };

const BLOCK = /^---[ \t]*\r?\n((?:[^\n]*\n)*?)---[ \t]*(?:\r?\n|$)/;
const KEY_LINE = /^([\w-]+):(?:[ \t]+(.*))?$/;
const CONTINUES = /^(\s|- |$)/;
const ESCAPE = /\\(x[\da-fA-F]{2}|u[\da-fA-F]{4}|U[\da-fA-F]{8}|.)/g;
const ESCAPED: Record<string, string> = { n: '\n', t: '\t', r: '\r', _: '\u00a0' };

function unescape(_: string, code: string): string {
  if (code.length === 1) return ESCAPED[code] ?? code;
  const point = parseInt(code.slice(1), 16);
  return point <= 0x10ffff ? String.fromCodePoint(point) : '\ufffd';
}

/** YAML's folding: a line break is a space, and each empty line is a line break. */
function fold(lines: string[]): string {
  return lines.join('\n').replace(/\n(\n*)/g, (_, emptyLines: string) => emptyLines || ' ');
}

/** A plain, quoted or block value as text; null when its quotes do not close. */
function readScalar([first = '', ...rest]: string[]): string | null {
  if (/^\|[\d+-]*$/.test(first)) return rest.join('\n');
  if (/^>[\d+-]*$/.test(first)) return fold(rest);
  const text = fold([first, ...rest]).trim();
  const quote = text[0];
  if (quote !== '"' && quote !== "'") return text;
  if (text.length < 2 || !text.endsWith(quote)) return null;
  const inner = text.slice(1, -1);
  return quote === '"' ? inner.replace(ESCAPE, unescape) : inner.replaceAll("''", "'");
}

/** Each key with the lines of its value; null when the block is not a list of keys. */
function readKeys(block: string): Map<string, string[]> | null {
  const keys = new Map<string, string[]>();
  let lines: string[] | undefined;
  for (const line of block.split(/\r?\n/)) {
    const [, key, value = ''] = KEY_LINE.exec(line.trimEnd()) ?? [];
    if (key) keys.set(key, (lines = [value]));
    else if (lines && CONTINUES.test(line)) lines.push(line.trim());
    else if (line.trim()) return null;
  }
  return keys;
}

/** People also type the block by hand, so one that cannot be read stays in the text. */
export function splitFrontMatter(markdown: string, ...wantedKeys: string[]): FrontMatter {
  const match = markdown.startsWith('---') ? BLOCK.exec(markdown) : null;
  const keys = match && readKeys(match[1] ?? '');
  if (!match || !keys) return { text: markdown, value: null };

  const value = readScalar(wantedKeys.map((key) => keys.get(key)).find(Boolean) ?? []);
  if (value === null) return { text: markdown, value: null };
  return { text: markdown.slice(match[0].length).trim(), value: value.trim() || null };
}
