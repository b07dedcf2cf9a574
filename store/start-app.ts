import type { Context } from '@/services/context';
import { readLastSettings } from '@/services/database/last-settings';
import { createAppHome, openContext } from '@/services/device/open-context';
import { claimDatabase } from '@/services/device/tab-lock';

import { useConnection } from './connection';
import { loadCrisisMessage } from './crisis';
import { loadDrafts } from './drafts';
import { followOnDevice } from './follow-on-device';
import { refreshPhotoAddresses, refreshReadersOf } from './query-cache';
import { readHomeAhead } from './read-home-ahead';
import { attempt } from './run-service';
import { loadSettings, useSettings } from './settings';

/** The few tables that are mirrored in memory, each with how to read it again. */
const MIRRORS = { settings: loadSettings, crisis_message: loadCrisisMessage, drafts: loadDrafts };

function followChanges({ db }: Context): void {
  db.onChange((tables) => {
    void refreshReadersOf(tables);
    if (tables.has('members')) void refreshPhotoAddresses();
    for (const [table, load] of Object.entries(MIRRORS)) if (tables.has(table)) void attempt(load);
  });
}

/** Without the database, the lock, the language and the crisis lines are still the user's own. */
async function showLastSettings(): Promise<void> {
  useSettings.setState((await readLastSettings(createAppHome().files)) ?? {});
}

/** Opens the database, or tries again after a failure. */
export async function connect(): Promise<void> {
  try {
    const context = await openContext();
    await Promise.all(Object.values(MIRRORS).map((load) => load(context)));
    followChanges(context);
    await readHomeAhead(context);
    useConnection.setState({ phase: 'ready', context }, true);
    followOnDevice(context);
  } catch (error) {
    await showLastSettings();
    useConnection.setState({ phase: 'failed', error }, true);
  }
}

export async function startApp(): Promise<void> {
  if (useConnection.getState().phase === 'ready') return;
  await claimDatabase(() => {
    useConnection.setState({ phase: 'otherTab' }, true);
    void showLastSettings();
  });
  await connect();
}
