import { waitUntilPoolIsFree } from '@/services/database/sqlite-pool.web';

const LOCK_NAME = 'porch-database';
/** A page that is being reloaded lets go a moment after its successor starts. */
const PATIENCE_MS = 500;

let claim: Promise<void> | undefined;

/**
 * Only one tab can hold the database's files. This resolves once they are ours, for as long as
 * the tab lives, and calls `onWaiting` if another tab has them first.
 */
export async function claimDatabase(onWaiting: () => void): Promise<void> {
  claim ??= new Promise<void>((resolve, reject) => {
    navigator.locks.request(LOCK_NAME, () => new Promise(() => resolve())).catch(reject);
  }).then(waitUntilPoolIsFree);
  const timer = setTimeout(onWaiting, PATIENCE_MS);
  await claim.finally(() => clearTimeout(timer));
}
