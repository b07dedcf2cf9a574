import ts from 'typescript';

import { REVIEWED } from './reviewed';

// From Hermes's PredefinedStrings.def and Intl.cpp at v250829098, which React Native 0.86 ships,
// less what React Native and Expo add. Look again when React Native is upgraded.
const LACKING = [
  /\.(toSorted|isWellFormed|toWellFormed)\(/,
  /\b(Object|Map)\.groupBy\b/,
  /\bArray\.fromAsync\b/,
  /\bIterator\.(from|prototype)\b/,
  // Iterator helpers. `Object.keys(x).map` has an argument, and is not one.
  /\.(keys|values|entries)\(\)\s*\.(map|filter|find|some|every|reduce|forEach|flatMap|take|drop|toArray)\(/,
  /\.matchAll\([^()]*\)\s*\.(map|filter|find|some|every|reduce|flatMap|toArray)\(/,
  /\bUint8Array\.from(Base64|Hex)\b/,
  /\.(transferToFixedLength|getOrInsert|getOrInsertComputed|setFromBase64|setFromHex)\(/,
  /\b(Math\.sumPrecise|JSON\.rawJSON|Temporal\.[A-Z]\w+)\b/,
  /\bnew (FinalizationRegistry|SharedArrayBuffer|Float16Array|DisposableStack|Worker)\b/,
  /\bnew (CompressionStream|DecompressionStream|BroadcastChannel|MessageChannel)\b/,
  /\b(Atomics|WebAssembly)(?=\.[a-zA-Z])/,
  /\bIntl\.(DisplayNames|DurationFormat|ListFormat|Locale|PluralRules|RelativeTimeFormat|Segmenter|supportedValuesOf)\b/,
  /\.formatRange(ToParts)?\(/,
  /\bcrypto\.(subtle|getRandomValues|randomUUID)\b/,
];
const ANY_LACKING = new RegExp(LACKING.map(({ source }) => source).join('|'), 'g');

/** What one module uses that Hermes lacks, leaving out comments, types and reviewed uses. */
export function findLacking(path: string, source: string): string[] {
  if (path.endsWith('.json') || !source.match(ANY_LACKING)) return [];
  const options = {
    removeComments: true,
    target: ts.ScriptTarget.ESNext,
    jsx: ts.JsxEmit.Preserve,
  };
  const code = ts.transpile(source, options, path.endsWith('.ts') ? 'module.ts' : 'module.tsx');
  const isReviewed = (builtIn: string): boolean =>
    Object.entries(REVIEWED).some(
      ([module, uses]) => path.includes(module) && uses.includes(builtIn),
    );
  return [...new Set(code.match(ANY_LACKING))].filter((builtIn) => !isReviewed(builtIn));
}
