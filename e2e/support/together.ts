import { button, control, createMembers, expect, launch, openTab } from './app';
import { readStorage } from './storage';

export const dialog = (page, title) => control(page, 'dialog', title);

/** A new install with these members, the first of them fronting. */
export async function launchWith(page, ...names) {
  await launch(page);
  await createMembers(page, ...names);
  await switchTo(page, names[0]);
}

export async function switchTo(page, name) {
  await openTab(page, 'Home');
  await button(page, name).first().click();
  await expect(button(page, new RegExp(`^${name}, `)).first()).toBeVisible();
}

export async function openTogether(page, place) {
  await openTab(page, 'Together');
  await button(page, new RegExp(`^${place},`)).click();
}

/** Presses a control that opens a picker, and picks. */
export async function pick(page, opener, choice) {
  await button(page, opener).click();
  await control(page, 'radio', choice).click();
}

/** Presses a control that deletes, and agrees when it asks. */
export async function deleteWith(page, label) {
  await button(page, label).click();
  await dialog(page, /\?$/).getByRole('button', { name: 'Delete' }).click();
}

/** Closes and opens the app, once `typed` is in the database and its write has ended. */
export async function restart(page, typed) {
  await expect(async () => {
    const files = Object.values(await readStorage(page));
    expect(
      files.find((text) => text.startsWith('/porch.db\0'))?.includes(JSON.stringify(typed)),
    ).toBe(true);
    expect(files.some((text) => text.startsWith('/porch.db-journal'))).toBe(false);
  }).toPass();
  await page.reload();
  await expect(control(page, 'tab', 'Home')).toBeVisible({ timeout: 120_000 });
}
