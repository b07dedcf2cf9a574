import { readFileSync } from 'node:fs';

import { strToU8, zipSync } from 'fflate';

import {
  button,
  control,
  expect,
  field,
  goBack,
  heading,
  openTab,
  shown,
  test,
} from './support/app';
import {
  counted,
  fileOf,
  openAtFirstLaunch,
  pick,
  pluralKit,
  runImport,
  sample,
  SIMPLY_PLURAL,
  startWith,
} from './support/import';
import { inventedExport } from './support/invented-export';

test('Simply Plural comes over at first launch, and its photos after it', async ({ page }) => {
  await openAtFirstLaunch(page);
  await pick(page, SIMPLY_PLURAL);
  await expect(heading(page, 'From Simply Plural')).toBeVisible();
  await expect(control(page, 'radio', /^Replace/)).toBeHidden();
  // The file is months old.
  await expect(button(page, /Ended/).first()).toBeVisible();
  await expect(button(page, 'Import')).toBeInViewport();

  await button(page, 'Front entries, 9 new, 1 skipped').click();
  await expect(shown(page, 'Front entries that end before or as they start')).toBeVisible();
  await button(page, 'Close').click();
  await runImport(page);

  await pick(page, sample('simply-plural/avatars/Avatars_sample.zip'), /^Add Simply Plural photos/);
  await counted(page, '4 new');
  await runImport(page);
  await counted(page, '4 added');
  await button(page, 'Undo adding these photos').click();
  await counted(page, /^Only the photos are taken back/);
  await button(page, 'Cancel').click();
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

test('Replace says what will go, and undoing brings it back', async ({ page }) => {
  await startWith(page, pluralKit('first', { a: 'Ash', b: 'Robin' }));
  await pick(page, sample('tupperbox/tuppers.json'));
  await control(page, 'radio', /^Replace/).click();
  await button(page, 'Replace what is here?').click();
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
  const large = inventedExport('large', { until: new Date().toISOString() });
  await openAtFirstLaunch(page);
  await pick(page, fileOf(large));
  await expect(shown(page, '100,000 new')).toBeVisible({ timeout: 400_000 });
  await button(page, 'Import').click();
  await expect(control(page, 'progressbar', 'Bringing everything over')).toBeVisible();
  await button(page, 'Cancel').click();
  await counted(page, 'Cancelled. Nothing was changed.');

  await button(page, 'Import').click();
  await button(page, 'I need to talk to someone').click();
  await expect(button(page, /^Call/).first()).toBeVisible();
  await goBack(page);
  await expect(shown(page, '100,000 added')).toBeVisible({ timeout: 400_000 });
});
