import { FAILSAFE_SCHEMA, load } from 'js-yaml';

import { asText, isRow } from '../toolkit';

/** Markdown without its leading YAML block, and the one value of that block that is not styling. */
type FrontMatter = { text: string; value: string | null; hasOtherKeys: boolean };

const BLOCK = /^---[ \t]*\r?\n((?:[^\n]*\n)*?)---[ \t]*(?:\r?\n|$)/;

function readYaml(yaml: string): unknown {
  try {
    // In this schema every value is text, so a status of "12" or "no" stays what it says.
    return load(yaml, { schema: FAILSAFE_SCHEMA });
  } catch {
    return undefined;
  }
}

/** People also type the block by hand, so one that is not a list of keys stays in the text. */
export function splitFrontMatter(markdown: string, ...wantedKeys: string[]): FrontMatter {
  const block = markdown.startsWith('---') ? BLOCK.exec(markdown) : null;
  const keys = block && readYaml(block[1] ?? '');
  if (!block || !isRow(keys)) return { text: markdown, value: null, hasOtherKeys: false };

  const wanted = wantedKeys.find((key) => typeof keys[key] === 'string');
  return {
    text: markdown.slice(block[0].length).trim(),
    value: (wanted && asText(keys[wanted])?.trim()) || null,
    hasOtherKeys: Object.keys(keys).some((key) => key !== wanted),
  };
}
