import { execFileSync } from 'node:child_process';

/** The bytes of an invented Simply Plural export. `options` are the generator's: seed, until. */
export function inventedExport(size, options = {}) {
  const flags = Object.entries({ size, format: 'simply-plural', ...options }).flatMap(
    ([name, value]) => [`--${name}`, `${value}`],
  );
  return execFileSync(process.execPath, ['scripts/make-system.mjs', ...flags], {
    maxBuffer: Infinity,
  });
}
