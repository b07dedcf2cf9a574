import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';

// Tests run on Node's SQLite, which is newer than the phone's and built with more than the
// browser's. SQL that only it knows would pass every other test.

const ROOT = join(__dirname, '../..');
const readExpo = (path) => readFileSync(join(ROOT, 'node_modules/expo-sqlite', path), 'latin1');

/** Added after 3.50: altering a table's constraints, and reindexing expressions. */
const NEWER_SYNTAX =
  /\bALTER TABLE[^;]{0,200}\b(ALTER COLUMN|(ADD|DROP) CONSTRAINT)\b|\bREINDEX EXPRESSIONS\b/;

function namesOnlyNodeKnows() {
  const sqlite = new Sqlite(':memory:');
  const names = ['function', 'module', 'pragma'].flatMap((kind) =>
    sqlite.prepare(`SELECT DISTINCT name FROM pragma_${kind}_list`).pluck().all(),
  );
  sqlite.close();
  const onPhone = new Set(readExpo('vendor/sqlite3/sqlite3.c').match(/\w+/g));
  const inBrowser = readExpo('web/wa-sqlite/wa-sqlite.wasm');
  // The JSON tables are registered on first use, so the lists above leave them out.
  return [...names, 'json_each', 'jsonb_each', 'jsonb_tree'].filter(
    (name) => /^\w+$/.test(name) && !(onPhone.has(name) && inBrowser.includes(`${name}\0`)),
  );
}

test('no SQL uses what the phone’s or the browser’s SQLite lacks', () => {
  const lacking = namesOnlyNodeKnows();
  expect(lacking).toEqual(expect.arrayContaining(['jsonb_each', 'fts5']));
  const names = lacking.join('|');
  // After a dot it is JavaScript, such as Math.floor.
  const use = new RegExp(`(?<![.\\w])(${names})\\(|(USING|PRAGMA) (${names})\\b`);

  const faults = readdirSync(join(ROOT, 'services'), { recursive: true })
    .filter((path) => /(?<!\.test|\.node)\.(ts|sql)$/.test(path))
    .flatMap((path) => {
      const source = readFileSync(join(ROOT, 'services', path), 'utf8');
      const sql = path.endsWith('.sql') ? source : source.match(/`[^`]*`|'[^'\n]*'/g)?.join(';');
      const found = sql && (use.exec(sql) ?? NEWER_SYNTAX.exec(sql));
      return found ? [`${path}: ${found[0]}`] : [];
    });

  expect(faults).toEqual([]);
});
