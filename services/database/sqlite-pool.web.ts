// The browser's SQLite sees only a pool of files of its own. Each has a random name, and a header
// that starts with the name that SQLite knows it by.
import { SECOND } from '@/constants/time';
import { filesIn } from '@/services/device/app-files.web';

const POOL_FOLDER = 'expo-sqlite';
const HEADER_BYTES = 4096;
const RETRY_MS = 100;
const PATIENCE_MS = 10 * SECOND;

async function poolFiles(): Promise<FileSystemFileHandle[]> {
  const root = await navigator.storage.getDirectory();
  return filesIn(await root.getDirectoryHandle(POOL_FOLDER, { create: true }));
}

export async function readFromPool(name: string): Promise<Blob | null> {
  for (const handle of await poolFiles()) {
    const file = await handle.getFile();
    const header = await file.slice(0, HEADER_BYTES).text();
    if (header.startsWith(`/${name}\0`)) return file.slice(HEADER_BYTES);
  }
  return null;
}

/** Asking to write is the only way to learn of a lock. Aborting leaves the file untouched. */
function isHeld(handle: FileSystemFileHandle): Promise<boolean> {
  return handle.createWritable().then(
    (stream) => stream.abort().then(() => false),
    (error: DOMException) => error.name === 'NoModificationAllowedError',
  );
}

/**
 * A busy worker outlives its page by a few seconds and keeps the files. expo-sqlite gets one try
 * at them for each page load, so a reload would otherwise look like data that will not open.
 */
export async function waitUntilPoolIsFree(): Promise<void> {
  const handles = await poolFiles();
  for (let waited = 0; waited < PATIENCE_MS; waited += RETRY_MS) {
    if (!(await Promise.all(handles.map(isHeld))).includes(true)) return;
    await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
  }
}
