import { type FileStore, FOLDERS } from '@/services/device/file-store';

// A photo's file never changes, so all copies share one spare of it. Each copy lists its own.
const SPARES = `${FOLDERS.backups}/photos`;
const LIST_SUFFIX = '.photos.json';
const FILES_AT_ONCE = 16;

const nameOf = (path: string): string => path.slice(FOLDERS.photos.length + 1);
const listPath = (id: string): string => `${FOLDERS.backups}/${id}${LIST_SUFFIX}`;

async function sizesIn(files: FileStore, folder: string): Promise<Map<string, number>> {
  return new Map((await files.list(folder)).map(({ name, sizeBytes }) => [name, sizeBytes]));
}

/** Copies each file that is missing from `to` or cut short there. Gives those that `to` now has. */
async function copyMissing(
  files: FileStore,
  from: string,
  to: string,
  names: string[],
): Promise<string[]> {
  if (names.length === 0) return [];
  const [source, target] = await Promise.all([sizesIn(files, from), sizesIn(files, to)]);
  const missing = names.filter((name) => (source.get(name) ?? -1) > (target.get(name) ?? -1));
  for (let start = 0; start < missing.length; start += FILES_AT_ONCE) {
    const batch = missing.slice(start, start + FILES_AT_ONCE);
    // Settled first, so that nothing is still being written when a failure is cleaned up.
    const copying = batch.map((name) => files.copy(`${from}/${name}`, `${to}/${name}`));
    await Promise.allSettled(copying);
    await Promise.all(copying);
  }
  return names.filter((name) => source.has(name) || target.has(name));
}

/** Makes sure that there is a spare of these photos, or of all, and notes that this copy needs them. */
export async function keepPhotos(files: FileStore, id: string, paths?: string[]): Promise<void> {
  const wanted = paths?.map(nameOf) ?? (await files.names(FOLDERS.photos));
  const names = await copyMissing(files, FOLDERS.photos, SPARES, wanted);
  await files.write(listPath(id), new TextEncoder().encode(JSON.stringify(names)));
}

/** For a copy that is about to take the place of another. */
export function shareListOfPhotos(files: FileStore, fromId: string, toId: string): Promise<void> {
  return files.copy(listPath(fromId), listPath(toId));
}

/** Puts these photos back from their spares. Gives the paths of any that are in neither place. */
export async function bringBackPhotos(files: FileStore, paths: string[]): Promise<string[]> {
  const present = new Set(await copyMissing(files, SPARES, FOLDERS.photos, paths.map(nameOf)));
  return paths.filter((path) => !present.has(nameOf(path)));
}

/** The room that the copies' photos take. */
export async function measureSpares(files: FileStore): Promise<number> {
  return (await files.list(SPARES)).reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
}

async function readList(files: FileStore, id: string): Promise<string[]> {
  return JSON.parse(new TextDecoder().decode(await files.read(listPath(id)))) as string[];
}

/** Removes the lists of all other copies, and the spares that none of these needs. */
export async function prunePhotos(files: FileStore, keptIds: string[]): Promise<void> {
  const keptLists = keptIds.map(listPath);
  for (const name of await files.names(FOLDERS.backups)) {
    const path = `${FOLDERS.backups}/${name}`;
    if (name.endsWith(LIST_SUFFIX) && !keptLists.includes(path)) await files.remove(path);
  }
  const lists = await Promise.all(keptIds.map((id) => readList(files, id))).catch(() => null);
  // While a list cannot be read, any spare may be needed.
  if (!lists) return;
  const needed = new Set(lists.flat());
  for (const name of await files.names(SPARES)) {
    if (!needed.has(name)) await files.remove(`${SPARES}/${name}`);
  }
}
