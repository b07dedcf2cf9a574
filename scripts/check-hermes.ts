// Fails if Hermes cannot compile a phone bundle, or lacks a built-in that it uses: that would pass
// every test, and throw only on a phone. Run it on an export made with `--source-maps --no-bytecode`.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { compileWithHermes } from './hermes/compile';
import { findLacking } from './hermes/find-lacking';

type SourceMap = { sources: string[]; sourcesContent: (string | null)[] };

const folder = process.argv[2] ?? 'dist/phones';
const maps = readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter((name) =>
  name.endsWith('.map'),
);
if (maps.length === 0) throw new Error(`No source maps in ${folder}. Export with --source-maps.`);

const modules = new Map<string, string>();
for (const name of maps) {
  compileWithHermes(join(folder, name.replace(/\.map$/, '')));
  const map = JSON.parse(readFileSync(join(folder, name), 'utf8')) as SourceMap;
  map.sources.forEach((path, index) => modules.set(path, map.sourcesContent[index] ?? ''));
}

const faults = [...modules].flatMap(([path, source]) =>
  findLacking(path, source).map((builtIn) => `${path}: ${builtIn}`),
);
if (faults.length > 0) {
  console.error(`Hermes lacks these:\n${faults.join('\n')}`);
  console.error('If a use is guarded or never reached, add it to scripts/hermes/reviewed.ts.');
  process.exitCode = 1;
} else {
  console.log(`${modules.size} modules use no built-in that Hermes lacks.`);
}
