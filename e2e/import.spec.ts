import { readFileSync } from 'node:fs';

import { strToU8, zipSync } from 'fflate';

import {
  button,
  control,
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
import { inventedExport } from './support/invented-export';

const sample = (name) => `fixtures/imports/${name}`;
const SIMPLY_PLURAL = sample('simply-plural/export-2026.json');
const fileOf = (content, name = 'export.json') => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(content),
});

/** A PluralKit file with these members and [time, ...member ids] switches. */
function pluralKit(id, names, ...switches) {
  const members = Object.entries(names).map(([memberId, name]) => ({ id: memberId, name }));
  const log = switches.map(([timestamp, ...ids]) => ({ timestamp, members: ids }));
  return fileOf(JSON.stringify({ id, members, switches: log }));
}

const openAtFirstLaunch = (page) => launch(page, /^Import/);
const counted = (page, words) => expect(shown(page, words)).toBeVisible();

async function pick(page, file, label = 'Choose a file') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (await chooser).setFiles(file);
}

async function runImport(page, outcome = 'Import complete') {
  await button(page, 'Import').click();
  await expect(heading(page, outcome)).toBeVisible({ timeout: 120_000 });
}

/** Imports at first launch, and comes back to the import screen through Settings. */
async function startWith(page, file) {
  await openAtFirstLaunch(page);
  await pick(page, file);
  await runImport(page);
  await button(page, 'Done').click();
  await openSettings(page);
  await button(page, /^Import/).click();
}

test('Simply Plural comes over at first launch, and its photos after it', async ({ page }) => {
  await openAtFirstLaunch(page);
  await pick(page, SIMPLY_PLURAL);
  await expect(heading(page, 'From Simply Plural')).toBeVisible();
  await expect(control(page, 'radio', /^Replace/)).toBeHidden();
  await expect(control(page, 'radio', /^Yes, keep it running/)).toBeChecked();

  await button(page, 'Front entries, 9 new, 1 skipped').click();
  await expect(shown(page, 'Front entries that end before or as they start')).toBeVisible();
  await button(page, 'Close').click();
  await runImport(page);

  await pick(page, sample('simply-plural/avatars/Avatars_sample.zip'), /^Add Simply Plural photos/);
  await expect(button(page, 'Photos, 3 new, 1 skipped')).toBeVisible();
  await runImport(page);
  await counted(page, '3 added');
  await button(page, 'Done').click();
  await openTab(page, 'Members');
  await expect(button(page, /^Tomás/)).toBeVisible();
});

test('acceptance 8: the same file again adds nothing', async ({ page }) => {
  await startWith(page, SIMPLY_PLURAL);
  await expect(button(page, /^Add Simply Plural photos/)).toBeVisible();
  await pick(page, SIMPLY_PLURAL);
  await expect(control(page, 'radio', /^Add to what is here/)).toBeChecked();
  await counted(page, 'Everything that this file can bring is already here.');
  await runImport(page, 'Nothing new to add');
  await expect(button(page, 'Undo this import')).toBeHidden();
});

test('a match by name can be undone, and anyone can be pointed at someone here', async ({
  page,
}) => {
  await startWith(page, pluralKit('first', { a: 'Ash', b: 'Robin', c: 'Kit' }));
  await pick(page, pluralKit('other', { x: 'ASH', y: 'Robin', z: 'Kitty' }));
  await counted(page, '2 already here');

  await button(page, 'Undo the match of Robin').click();
  await counted(page, '2 new');
  await button(page, /^Everyone in the file/).click();
  await field(page, 'Search').fill('kit');
  await button(page, 'Kitty, Will be added').click();
  await control(page, 'radio', 'Kit').click();
  await expect(button(page, 'Kitty, Matched with Kit here')).toBeVisible();
  await button(page, 'Close').click();

  await goBack(page);
  await expect(heading(page, 'Leave this preview?')).toBeVisible();
  await button(page, 'Cancel').click();
  await runImport(page);
  await button(page, 'Done').click();
  await openTab(page, 'Members');
  await expect(button(page, /^Robin/)).toHaveCount(2);
  await expect(button(page, /^Kit/)).toHaveCount(1);
});

test('a front that the file has ended needs an answer first', async ({ page }) => {
  const names = { a: 'Ash', b: 'Robin' };
  const first = ['2025-03-01T10:00:00Z', 'a'];
  await startWith(page, pluralKit('ours', names, first));
  await pick(page, pluralKit('ours', names, ['2025-03-02T10:00:00Z', 'b'], first));

  await counted(page, /^Ash is fronting here, but the file says/);
  await expect(control(page, 'radio', /^Keep the front/)).not.toBeChecked();
  await expect(button(page, 'Import')).toBeDisabled();
  await control(page, 'radio', /^Take the file’s front/).click();
  await expect(control(page, 'radio', /^Yes, keep it running/)).toBeChecked();
  await runImport(page);
  await counted(page, '1 added');
});

test('Replace says what will go, and undoing brings it back', async ({ page }) => {
  await startWith(page, pluralKit('first', { a: 'Ash', b: 'Robin' }));
  await pick(page, sample('tupperbox/tuppers.json'));
  await control(page, 'radio', /^Replace/).click();
  await button(page, 'Replace what is here').click();
  await counted(page, /This will be removed from Porch:\s+• Members: 2/);
  await button(page, 'Replace').click();

  await button(page, 'Undo this import').click();
  await button(page, 'Undo').click();
  await expect(button(page, 'Choose a file')).toBeVisible();
  await pick(page, pluralKit('first', { a: 'Ash', b: 'Robin' }));
  await counted(page, '2 already here');
});

test('an encrypted file asks until the passphrase is right', async ({ page }) => {
  const path = sample('prism/typical.prism');
  const { passphrase } = JSON.parse(readFileSync(`${path}.expected.json`, 'utf8'));
  await openAtFirstLaunch(page);
  await pick(page, path);
  const input = page.getByLabel('Passphrase', { exact: true });
  await expect(input).toHaveAttribute('autocapitalize', 'none');
  await input.fill('not this one');
  await button(page, 'Open the file').click();
  await counted(page, 'The passphrase is wrong, or the file is damaged.');
  await input.fill(passphrase);
  await input.press('Enter');
  await expect(heading(page, 'From Prism')).toBeVisible();
});

test('a file with two systems asks which', async ({ page }) => {
  const system = (name, ...members) =>
    strToU8(
      JSON.stringify({
        openplural_version: '0.1',
        systems: [{ id: name, name }],
        members: members.map((member) => ({ id: member, name: member })),
      }),
    );
  const zip = zipSync({
    'systems/harbor/openplural.json': system('Harbor', 'Ash'),
    'systems/orchard/openplural.json': system('Orchard', 'Fig', 'Plum'),
  });
  await openAtFirstLaunch(page);
  await pick(page, fileOf(zip, 'account.zip'));
  await button(page, /^orchard$/i).click();
  await counted(page, '2 new');
});

test('a file that cannot be used says why', async ({ page }) => {
  await openAtFirstLaunch(page);
  await pick(page, fileOf(readFileSync(SIMPLY_PLURAL).subarray(0, 5000)));
  await expect(heading(page, 'This file could not be read')).toBeVisible();
  await counted(page, /^The file is cut short/);

  await pick(page, sample('simply-plural/avatars/Avatars_sample.zip'), 'Choose another file');
  await counted(page, /Import the Simply Plural data file first/);
});

test('a large import can be cancelled, and the crisis button works during it', async ({ page }) => {
  test.slow();
  const large = inventedExport('large');
  await openAtFirstLaunch(page);
  await pick(page, fileOf(large));
  await expect(shown(page, '100,000 new')).toBeVisible({ timeout: 120_000 });
  await button(page, 'Import').click();
  await expect(control(page, 'progressbar', 'Bringing everything over')).toBeVisible();
  await button(page, 'Cancel').click();
  await counted(page, 'Cancelled. Nothing was changed.');

  await button(page, 'Import').click();
  await button(page, 'I need to talk to someone').click();
  await expect(button(page, /^Call/).first()).toBeVisible();
  await goBack(page);
  await expect(shown(page, '100,000 added')).toBeVisible({ timeout: 120_000 });
});
