import { button, expect, heading, launch, openSettings, shown } from './app';

export const sample = (name) => `fixtures/imports/${name}`;
export const SIMPLY_PLURAL = sample('simply-plural/export-2026.json');
export const fileOf = (content, name = 'export.json') => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(content),
});

/** A PluralKit file with these members and [time, ...member ids] switches. */
export function pluralKit(id, names, ...switches) {
  const members = Object.entries(names).map(([memberId, name]) => ({ id: memberId, name }));
  const log = switches.map(([timestamp, ...ids]) => ({ timestamp, members: ids }));
  return fileOf(JSON.stringify({ id, members, switches: log }));
}

export const openAtFirstLaunch = (page) => launch(page, /^Import/);
export const counted = (page, words) => expect(shown(page, words)).toBeVisible();

export async function pick(page, file, label = 'Choose a file') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (await chooser).setFiles(file);
}

export async function runImport(page, outcome = 'Import complete') {
  await button(page, 'Import').click();
  await expect(heading(page, outcome)).toBeVisible({ timeout: 120_000 });
}

/** Imports at first launch, and comes back to the import screen through Settings. */
export async function startWith(page, file) {
  await openAtFirstLaunch(page);
  await pick(page, file);
  await runImport(page);
  await button(page, 'Done').click();
  await openSettings(page);
  await button(page, /^Import/).click();
}
