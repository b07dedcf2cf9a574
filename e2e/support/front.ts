import { button, createMembers, expect, heading, launch, openTab } from './app';
import { inventedExport } from './invented-export';

export const chip = (page, start = '') => button(page, new RegExp(`^Fronting: ${start}`));
export const tile = (page, name) => button(page, new RegExp(`^${name}(, (Primary|Co-front))?$`));

/** A new install with these members, on Home. */
export async function startWith(page, ...names) {
  await launch(page);
  await createMembers(page, ...names);
  await openTab(page, 'Home');
}

/** A new install that has imported an invented system, on Home. */
export async function startWithSystem(page, size) {
  const buffer = inventedExport(size, { seed: 1, until: new Date().toISOString() });
  await launch(page, /^Import from another app/);
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await choosing).setFiles({ name: 'export.json', mimeType: 'application/json', buffer });
  await button(page, 'Import').click();
  await expect(heading(page, 'Import complete')).toBeVisible({ timeout: 120_000 });
  await page.reload();
}

/** Sets a date and time field; either part can be left out. */
export async function setTime(page, label, { date = '', time = '' }) {
  const part = (name) => page.getByLabel(`${label}, ${name}`).and(page.locator(':not([inert] *)'));
  if (date) await part('date').fill(date);
  if (time) await part('time').fill(time);
}

/** Holds the page's clock at a time in New York, where the flows run. Timers keep going. */
export function setClock(page, localTime, seconds = '00') {
  return page.clock.setFixedTime(`${localTime}:${seconds}-05:00`);
}
