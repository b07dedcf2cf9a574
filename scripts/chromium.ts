import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

// The shell is the same engine without a browser's windows, and takes a fifth less work.
const NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

/** The system's own browser: the `CHROMIUM` setting, or the first one found on the PATH. */
export function findChromium(): string {
  const folders: string[] = (process.env.PATH ?? '').split(delimiter);
  const found =
    process.env.CHROMIUM ??
    NAMES.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);
  if (!found) throw new Error('No Chromium on the PATH. Install it, or set CHROMIUM to its path.');
  return found;
}
