import { createQueue, type Queue } from '@/utils/queue';

import type { FileStore } from '../device/file-store';

const queues = new WeakMap<FileStore, Queue>();

/**
 * Backing up, restoring, wiping and sweeping photos take turns, so that none removes a file that
 * another is using. They use the database meanwhile: never call one from inside a `read` or `write`.
 */
export function inFileTurn<T>(files: FileStore, job: () => Promise<T>): Promise<T> {
  const queue = queues.get(files) ?? createQueue();
  queues.set(files, queue);
  return queue(job);
}
