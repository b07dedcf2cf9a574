import { randomUUID } from 'expo-crypto';

import { openExpoDriver } from '@/services/database/expo-sqlite';
import { createIdSource } from '@/utils/ids';

import { appFiles } from './app-files';
import type { Context } from '../context';
import { type DataHome, openContextIn } from './data-home';
import { shrinkImage } from './shrink-image';

const DATABASE_NAME = 'porch.db';

let opening: Promise<Context> | undefined;

/** The data of the app on a phone or in a browser. */
export function createAppHome(): DataHome {
  return {
    files: appFiles,
    shrinkImage,
    now: () => Date.now(),
    newId: createIdSource(randomUUID()),
    openDriver: () => openExpoDriver(DATABASE_NAME),
  };
}

/**
 * The one context that screens, the background task and the widget share, so that all their
 * work goes through one queue. After a failure, the next call tries again.
 */
export function openContext(): Promise<Context> {
  opening ??= openContextIn(createAppHome()).catch((error: unknown) => {
    opening = undefined;
    throw error;
  });
  return opening;
}

/** Lets go of the database, if it is open, so that its file can be moved. */
export async function closeContext(): Promise<void> {
  const context = await opening?.catch(() => undefined);
  opening = undefined;
  await context?.db.close();
}
