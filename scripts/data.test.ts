import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { scratchFolder } from '@/testing/context';

const data = (...args) =>
  spawnSync('npm', ['run', '-s', 'data', '--', ...args], { encoding: 'utf8' });

it('imports and exports as JSON, and fails with the app’s words', () => {
  const db = join(scratchFolder(), 'new', 'porch.db');
  const imported = data('import', 'fixtures/imports/tupperbox/tuppers.json', '--db', db);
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
