import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';

import { buildSync } from 'esbuild';

const ROOT = join(__dirname, '..');
const folder = mkdtempSync(join(tmpdir(), 'porch-bundles-'));
afterAll(() => rmSync(folder, { recursive: true }));

/** Node's usual memory settings, and the way to SQLite, which is native and stays outside a bundle. */
export const BUNDLE_ENV = {
  ...process.env,
  NODE_OPTIONS: '',
  NODE_PATH: join(ROOT, 'node_modules'),
};

/** A script as one file, since starting a process through a TypeScript loader takes five times as long. */
export function bundled(script) {
  const outfile = join(folder, `${basename(script)}.js`);
  if (existsSync(outfile)) return outfile;
  buildSync({
    entryPoints: [join(ROOT, script)],
    outfile,
    tsconfigRaw: { compilerOptions: { paths: { '@/*': ['./*'] }, baseUrl: ROOT } },
    bundle: true,
    platform: 'node',
    external: ['better-sqlite3'],
  });
  return outfile;
}
