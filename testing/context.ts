import { mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { openNodeDriver } from '@/services/database/better-sqlite.node';
import { members } from '@/services/database/schema';
import { openNodeContext } from '@/services/device/open-context.node';

export const at = (iso) => new Date(iso).getTime();

const opened = [];
const folders = [];
afterEach(async () => {
  for (const context of opened.splice(0)) await context.db.close();
  // The app may still be writing a file, so removing gives it turns and tries again.
  for (const folder of folders.splice(0))
    await rm(folder, { recursive: true, force: true, maxRetries: 10 });
});

/** A new folder that is removed after the test. */
export function scratchFolder() {
  folders.push(mkdtempSync(join(tmpdir(), 'porch-test-')));
  return folders.at(-1);
}

/**
 * The real services' context on real SQLite, with a clock that moves only when told to.
 * `onStatement` sees each statement first and can throw to make it fail.
 */
export async function createTestContext({
  now = '2026-12-01T12:00:00Z',
  onDisk = false,
  onStatement = undefined,
} = {}) {
  const path = join(scratchFolder(), 'porch.db');
  const context = await openNodeContext(path, () => {
    const driver = openNodeDriver(onDisk ? path : ':memory:');
    const watched = (run) => async (sql, params) => {
      onStatement?.(sql);
      return run(sql, params);
    };
    return { ...driver, exec: watched(driver.exec), rows: watched(driver.rows) };
  });
  const clock = { time: at(now) };
  opened.push(context);
  return { ...context, path, clock, now: () => clock.time };
}

/** Stores a member and gives their id. */
export async function addMember(context, name, fields = {}) {
  const id = context.newId();
  const member = { id, name, color: '#8b5cf6', createdAt: context.now(), ...fields };
  await context.db.write(({ orm }) => orm.insert(members).values(member));
  return member.id;
}
