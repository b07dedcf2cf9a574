import type { FileStore } from '@/services/device/file-store';
import { type Settings, settingsSchema } from '@/types/settings';

// The settings are also kept in a file, for when the database will not open: the lock must stay
// on, and the language and the crisis lines' country should be the user's.
const PATH = 'settings.json';
const UNFINISHED_PATH = `${PATH}.partial`;

export async function readLastSettings(files: FileStore): Promise<Settings | null> {
  try {
    return settingsSchema.parse(JSON.parse(new TextDecoder().decode(await files.read(PATH))));
  } catch {
    return null;
  }
}

/** Null removes the file. */
export async function writeLastSettings(
  files: FileStore,
  settings: Settings | null,
): Promise<void> {
  if (!settings) {
    await files.remove(UNFINISHED_PATH);
    return files.remove(PATH);
  }
  await files.write(UNFINISHED_PATH, new TextEncoder().encode(JSON.stringify(settings)));
  await files.move(UNFINISHED_PATH, PATH);
}
