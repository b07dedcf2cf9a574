import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { HOUR, MINUTE } from '@/constants/time';

import type { Context } from '../context';
import { openContext } from './open-context';

const TASK_NAME = 'weekly-backup';
const CHECK_INTERVAL = 12 * HOUR;

/** Call it as the bundle loads: Android can start the task without showing any screen. */
export function startBackupTask(backUpIfDue: (context: Context) => Promise<unknown>): void {
  // Nobody is there to tell of a failure. The next launch tries again, and says so.
  defineTask(TASK_NAME, () =>
    openContext()
      .then(backUpIfDue)
      .then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
  );
  // A bonus only: both systems wait for a network, and iOS runs it only while the process lives.
  // The check at launch is what holds.
  registerTaskAsync(TASK_NAME, { minimumInterval: CHECK_INTERVAL / MINUTE }).catch(() => undefined);
}
