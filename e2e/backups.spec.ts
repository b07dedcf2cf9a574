import {
  button,
  createMembers,
  expect,
  field,
  goBack,
  heading,
  launch,
  openSettings,
  openTab,
  shown,
  test,
} from './support/app';
import { closeApp, overwriteDatabase, readStorage } from './support/storage';

const FIRST_BACKUP = /Made by you · /;

/** Waits for the toast, and closes it. */
async function expectToast(page, words) {
  await expect(page.getByTestId('toast')).toContainText(words);
  await page.getByTestId('toast').getByRole('button').click();
}

async function openBackups(page) {
  await openSettings(page);
  await button(page, /^Backups/).click();
}

async function backUpAndGoBack(page) {
  await openBackups(page);
  await button(page, 'Back up now').click();
  await expectToast(page, 'Backup saved.');
  await goBack(page);
  await goBack(page);
}

async function restore(page, row) {
  await button(page, row).first().click();
  await button(page, 'Restore').click();
  await expectToast(page, 'Restored.');
}

async function expectMembers(page, present, absent = []) {
  await openTab(page, 'Members');
  for (const name of present) await expect(button(page, new RegExp(`^${name}`))).toBeVisible();
  for (const name of absent) await expect(button(page, new RegExp(`^${name}`))).toBeHidden();
}

async function damageDatabase(page) {
  await overwriteDatabase(page, Buffer.from('DAMAGE'.repeat(20)));
  await page.goto('/');
}

test('a restore brings back the backup, outlasts a reload, and can be taken back', async ({
  page,
}) => {
  await launch(page);
  await createMembers(page, 'Ash');
  await backUpAndGoBack(page);
  await createMembers(page, 'Bo');

  await openBackups(page);
  await restore(page, FIRST_BACKUP);
  await expect(button(page, /Before a restore/)).toBeVisible();
  await page.reload();
  await expectMembers(page, ['Ash'], ['Bo']);

  await openBackups(page);
  await restore(page, /Before a restore/);
  await goBack(page);
  await goBack(page);
  await expectMembers(page, ['Ash', 'Bo']);
});

test('a photo is stored as a small JPEG, and comes back with its backup', async ({ page }) => {
  await launch(page, /^Create your first/);
  await field(page, 'Name').fill('Ash');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose photo').click();
  await (await chooser).setFiles('assets/images/icon.png');
  await expect(button(page, 'Remove photo')).toBeVisible();
  await button(page, 'Save').click();
  await backUpAndGoBack(page);
  await page.evaluate(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('porch');
    await folder.removeEntry('photos', { recursive: true });
  });
  await page.reload();

  await openBackups(page);
  await restore(page, FIRST_BACKUP);
  await goBack(page);
  await goBack(page);
  await openTab(page, 'Home');

  await expect(page.locator('img[src^="blob:"]').first()).toHaveJSProperty('naturalWidth', 512);
  const [, photo] = Object.entries(await readStorage(page)).find(([path]) =>
    path.startsWith('porch/photos/'),
  );
  expect(photo.slice(0, 12)).toContain('JFIF');
});

test('a launch a week after the last backup makes the next', async ({ page }) => {
  await launch(page);
  await createMembers(page, 'Ash');
  await backUpAndGoBack(page);

  await page.clock.setFixedTime(new Date('2099-03-01T17:00:00Z'));
  await page.reload();
  await openBackups(page);

  await expect(button(page, /^Mar 1, 2099.*Weekly backup · /)).toBeVisible();
});

test('acceptance 12: typing DELETE returns to first launch and leaves nothing stored', async ({
  page,
}) => {
  await launch(page);
  await createMembers(page, 'Secretname');
  await backUpAndGoBack(page);

  await openSettings(page);
  await button(page, 'Delete all data').click();
  await expect(button(page, 'Delete everything')).toBeDisabled();
  await field(page, 'Type DELETE to confirm').fill('DELETE');
  await button(page, 'Delete everything').click();

  await expect(heading(page, 'Welcome to Porch')).toBeVisible();
  await expectToast(page, 'All data was deleted.');
  await closeApp(page);
  const storage = await readStorage(page);
  expect(Object.keys(storage).filter((path) => path.startsWith('porch/'))).toEqual([]);
  expect(Object.values(storage).some((text) => text.includes('Secretname'))).toBe(false);
  await launch(page);
  await expect(button(page, 'Create your first member')).toBeVisible();
});

test('a damaged database is kept aside, and a backup brings the app back', async ({ page }) => {
  await launch(page);
  await createMembers(page, 'Ash');
  await backUpAndGoBack(page);

  await damageDatabase(page);
  await expect(shown(page, /The file that holds your data is damaged/)).toBeVisible();
  await expect(button(page, 'I need to talk to someone')).toBeVisible();
  await button(page, 'Try again').click();
  await expect(shown(page, 'It still won’t open.')).toBeVisible();
  await restore(page, FIRST_BACKUP);

  await expectMembers(page, ['Ash']);
  await closeApp(page);
  const aside = Object.entries(await readStorage(page)).filter(([path]) =>
    path.startsWith('porch/damaged/'),
  );
  expect(aside.map(([, text]) => text.slice(0, 6))).toEqual(['DAMAGE']);
});

test('with no backup, starting again leads to first launch', async ({ page }) => {
  await launch(page);
  await openSettings(page);

  await damageDatabase(page);
  await expect(shown(page, 'There is no backup on this device.')).toBeVisible();
  await button(page, /^Start again/).click();
  await button(page, 'Start again').click();

  await expect(heading(page, 'Welcome to Porch')).toBeVisible();
});

test('a second tab waits, with the crisis button, and takes over when the first closes', async ({
  page,
  context,
}) => {
  await launch(page);
  await createMembers(page, 'Ash');

  const second = await context.newPage();
  await second.goto('/');
  await expect(heading(second, 'Open in another tab')).toBeVisible();
  await expect(button(second, 'I need to talk to someone')).toBeVisible();
  await createMembers(page, 'Bo');
  await page.close();

  await expectMembers(second, ['Ash', 'Bo']);
});

test('a page whose predecessor still holds the files waits for them', async ({ page, context }) => {
  await launch(page);
  await createMembers(page, 'Ash');
  await page.goto('/metadata.json');

  // Stands in for a worker that was busy when its page was reloaded.
  const predecessor = await context.newPage();
  await predecessor.goto('/metadata.json');
  await predecessor.evaluate(() => {
    const hold = `(async () => {
      const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
      for await (const file of pool.values()) {
        while (!(self[file.name] = await file.createSyncAccessHandle().catch(() => null)));
      }
      postMessage('held');
    })()`;
    window.holder = new Worker(URL.createObjectURL(new Blob([hold])));
    return new Promise((resolve) => (window.holder.onmessage = () => resolve(null)));
  });

  await page.goto('/');
  await expect(heading(page, 'Open in another tab')).toBeVisible();
  await predecessor.close();
  await expect(button(page, 'Ash')).toBeVisible();
});
