import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { BUNDLE_ENV, bundled } from '@/testing/bundled';
import { scratchFolder } from '@/testing/context';

const throughNpm = (...args) =>
  spawnSync('npm', ['run', '-s', 'data', '--', ...args], { encoding: 'utf8' });
const data = (...args) =>
  spawnSync(process.execPath, [bundled('scripts/data.ts'), ...args], {
    encoding: 'utf8',
    env: BUNDLE_ENV,
  });

it('imports and exports as JSON, and fails with the app’s words', () => {
  const db = join(scratchFolder(), 'new', 'porch.db');
  const imported = throughNpm('import', 'fixtures/imports/tupperbox/tuppers.json', '--db', db);
  const { format, added } = JSON.parse(imported.stdout);
  expect(format).toBe('tupperbox');
  expect(JSON.parse(data('export', '--db', db).stdout).members).toHaveLength(added.members);

  const broken = join(scratchFolder(), 'broken.json');
  writeFileSync(broken, '{"members": [');
  expect(data('import', broken, '--db', db)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(/^This file could not be read\. The file is cut short/),
  });
});

it('answers the preview’s questions by flag', () => {
  const [db, file] = ['porch.db', 'system.json'].map((name) => join(scratchFolder(), name));
  const members = ['Ash', 'Bo'].map((name) => ({ id: name, name }));
  const importLog = (log, ...flags) => {
    const switches = log.map(([hour, id]) => ({
      timestamp: `2024-05-01T${hour}:00:00Z`,
      members: [id],
    }));
    writeFileSync(file, JSON.stringify({ version: 2, id: 'sssss', members, switches }));
    return JSON.parse(data('import', file, '--db', db, ...flags).stdout);
  };
  expect(
    importLog([
      [10, 'Ash'],
      [12, 'Bo'],
    ]),
  ).toMatchObject({ questions: [], differences: 0 });
  const edited = importLog(
    [
      [10, 'Ash'],
      [11, 'Bo'],
      [14, 'Ash'],
    ],
    '--front',
    'file',
    '--differences',
    'all',
  );
  expect(edited).toMatchObject({ questions: ['front'], differences: 1 });

  const { switches } = JSON.parse(data('export', '--db', db, '--as', 'pluralkit').stdout);
  expect(switches.map(({ timestamp }) => timestamp.slice(11, 13)).sort()).toEqual([
    '10',
    '11',
    '14',
  ]);
});

it('prints the statistics of a range', () => {
  const [db, file] = ['porch.db', 'system.json'].map((name) => join(scratchFolder(), name));
  const members = [
    { id: 'aaaaa', name: 'Ash' },
    { id: 'bbbbb', name: 'Bo' },
  ];
  const switches = [
    ['08', ['aaaaa']],
    ['10', ['aaaaa', 'bbbbb']],
    ['12', []],
  ].map(([hour, members]) => ({
    timestamp: `2024-05-01T${hour}:00:00Z`,
    members,
  }));
  writeFileSync(file, JSON.stringify({ version: 2, id: 'sssss', members, switches }));
  data('import', file, '--db', db);

  const printed = data(
    'stats',
    '--db',
    db,
    '--from',
    '2024-05-01T09:00Z',
    '--to',
    '2024-05-02T00:00Z',
  );
  expect(JSON.parse(printed.stdout)).toEqual({
    switches: 1,
    trackedMs: 10_800_000,
    members: [
      { id: expect.any(String), name: 'Ash', durationMs: 10_800_000, share: 0.6, presence: 1 },
      { id: expect.any(String), name: 'Bo', durationMs: 7_200_000, share: 0.4, presence: 2 / 3 },
    ],
  });
});
