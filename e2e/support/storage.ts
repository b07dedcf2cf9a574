import { expect } from './app';

/** Goes to an empty page of the same origin, so that the app lets go of its storage. */
export async function closeApp(page) {
  await page.route('**/closed', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/closed');
  await page.evaluate(() => navigator.locks.request('porch-database', () => undefined));
}

/** Every file in the origin's storage, SQLite's pool included, with its bytes as text. */
export function readStorage(page) {
  return page.evaluate(async () => {
    const found = {};
    async function walk(folder, prefix) {
      for await (const [name, entry] of folder.entries()) {
        if (entry.kind === 'directory') await walk(entry, `${prefix}${name}/`);
        else found[prefix + name] = await (await entry.getFile()).text();
      }
    }
    await walk(await navigator.storage.getDirectory(), '');
    return found;
  });
}

/** Writes into a file of the origin's storage. */
export async function writeStorage(page, path, bytes, position = 0) {
  async function write([names, data, at]) {
    let folder = await navigator.storage.getDirectory();
    for (const name of names.slice(0, -1)) {
      folder = await folder.getDirectoryHandle(name, { create: true });
    }
    const file = await folder.getFileHandle(names.at(-1), { create: true });
    const stream = await file.createWritable({ keepExistingData: true });
    const decoded = Uint8Array.from(atob(data), (letter) => letter.charCodeAt(0));
    await stream.write({ type: 'write', position: at, data: decoded });
    await stream.close();
  }
  // SQLite's worker can outlive its page by a moment.
  const task = [path.split('/'), bytes.toString('base64'), position];
  await expect(() => page.evaluate(write, task)).toPass();
}

/** Closes the app and overwrites its database, after the 4096 bytes that the pool puts first. */
export async function overwriteDatabase(page, bytes) {
  await closeApp(page);
  const [path] = Object.entries(await readStorage(page)).find(([, text]) =>
    text.startsWith('/porch.db\0'),
  );
  await writeStorage(page, path, bytes, 4096);
}
