import { readFile } from 'node:fs/promises';

import { button, control, expect, launch, openSettings, shown, test } from './support/app';
import { axeFaults } from './support/axe';

const SAMPLE = 'fixtures/imports/pluralport/typical.pluralport.zip';
const PASSPHRASE = 'a lantern in the hall';

/** A new install that takes this file at first launch, and then opens the export screen. */
async function startFrom(page, file, passphrase = undefined) {
  await launch(page, /^Import from another app/);
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await chooser).setFiles(file);
  if (passphrase) {
    await page.getByLabel('Passphrase', { exact: true }).fill(passphrase);
    await page.keyboard.press('Enter');
  }
  await button(page, 'Import').click();
  await button(page, 'Done').click();
  await openSettings(page);
  await button(page, /^Make an export/).click();
}

async function download(page, label) {
  const started = page.waitForEvent('download');
  await button(page, label).click();
  const file = await started;
  await expect(page.getByText(`Exported as ${file.suggestedFilename()}`).first()).toBeVisible();
  return {
    name: file.suggestedFilename(),
    mimeType: '',
    buffer: await readFile(await file.path()),
  };
}

async function fullExport(page) {
  return JSON.parse((await download(page, 'Export everything')).buffer);
}

async function onAnotherInstall(browser, file, passphrase = undefined) {
  const page = await (await browser.newContext()).newPage();
  await startFrom(page, file, passphrase);
  const exported = await fullExport(page);
  await page.context().close();
  return exported;
}

function temporaryFolders(page) {
  return page.evaluate(async () => {
    const root = await (await navigator.storage.getDirectory()).getDirectoryHandle('porch');
    return Array.fromAsync((await root.getDirectoryHandle('tmp')).keys());
  });
}

test('a full export, with a passphrase too, gives everything back on a new install', async ({
  page,
  browser,
}) => {
  await startFrom(page, SAMPLE);
  await expect(shown(page, /^Anyone who gets an export/)).toBeVisible();
  await expect(shown(page, 'No export yet')).toBeVisible();
  expect(await axeFaults(page)).toEqual([]);

  const file = await download(page, 'Export everything');
  expect(file.name).toMatch(/^porch-\d{4}-\d\d-\d\d\.json$/);
  await expect(shown(page, /^Last export: /)).toBeVisible();
  expect(await temporaryFolders(page)).toEqual([]);

  const before = JSON.parse(file.buffer);
  expect(before.members.filter((member) => member.photoBase64)).toHaveLength(2);

  await button(page, 'Export with a passphrase').click();
  await page.getByLabel('Passphrase', { exact: true }).fill(PASSPHRASE);
  await page.getByLabel('Passphrase again').fill(PASSPHRASE);
  const sealed = await download(page, /^Export$/);
  expect(sealed.buffer.includes('members')).toBe(false);
  expect(await onAnotherInstall(browser, sealed, PASSPHRASE)).toEqual({
    ...before,
    exportedAt: expect.any(String),
  });
});

for (const [kind, ending] of [
  ['Zip', /\.pluralport\.zip$/],
  ['JSON', /\.pluralport\.json$/],
]) {
  test(`PluralPort as ${kind} carries profiles, groups and fronts`, async ({ page, browser }) => {
    await startFrom(page, SAMPLE);
    await expect(shown(page, /^Leaves out: notes, chat, journal/)).toBeVisible();
    await control(page, 'radio', kind).click();
    const file = await download(page, 'Export as PluralPort');
    expect(file.name).toMatch(ending);
    await expect(shown(page, 'No export yet')).toBeVisible();

    const carried = ({ members, groups, frontEntries }) => [
      members.map((member) => [member.name, member.customFields, Boolean(member.photoBase64)]),
      groups.map((group) => [group.name, group.memberIds.length]),
      frontEntries.map((entry) => [entry.startAt, entry.endAt, entry.isPrimary, entry.notes]),
    ];
    const after = await onAnotherInstall(browser, file);
    expect(carried(after)).toEqual(carried(await fullExport(page)));
    expect(after.chatMessages).toEqual([]);
  });
}
