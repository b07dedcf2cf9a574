import { button, control, expect, goBack, openSettings, openTab, test } from './support/app';
import { counted, fileOf, pick, pluralKit, runImport, startWith } from './support/import';

const hoursAgo = (hours) => new Date(Date.now() - hours * 3_600_000).toISOString();
const NAMES = { a: 'Ash', b: 'Robin' };

test('a later file asks who is fronting, and its front can be taken', async ({ page }) => {
  const first = [hoursAgo(9), 'a'];
  await startWith(page, pluralKit('ours', NAMES, first));
  await pick(page, pluralKit('ours', NAMES, [hoursAgo(2), 'b'], first));

  await counted(page, /^Here: Ash, since/);
  await expect(control(page, 'radio', /^Porch is right/)).not.toBeChecked();
  await control(page, 'radio', /^The file is right, Ash: ends/).click();
  await button(page, /^Robin, since .*Still fronting: 2 h/).click();
  await expect(control(page, 'radio', /^Still fronting/)).toBeChecked();
  await button(page, 'Close').click();
  await runImport(page);

  await button(page, 'Done').click();
  await expect(button(page, /^Fronting: Robin/)).toBeVisible();
  await expect(button(page, /^Fronting: Ash/)).toBeHidden();
});

test('differences are listed, taken one by one, and not listed again', async ({ page }) => {
  const fileWith = (ash, robin) =>
    fileOf(
      JSON.stringify({
        id: 'ours',
        members: [
          { id: 'a', name: 'Ash', pronouns: ash },
          { id: 'b', name: 'Robin', pronouns: robin },
        ],
        switches: [],
      }),
    );
  await startWith(page, fileWith('she/her', null));
  await pick(page, fileWith('they/them', 'he/him'));

  await button(page, /^Differences, 2/).click();
  await counted(page, 'she/her');
  await counted(page, 'they/them');
  await control(page, 'radio', 'What is empty here').click();
  await expect(control(page, 'checkbox', /^Robin/)).toBeChecked();
  await expect(control(page, 'checkbox', /^Ash/)).not.toBeChecked();
  await button(page, 'Close').click();
  await runImport(page);
  await button(page, 'Done').click();
  await openTab(page, 'Members');
  await expect(button(page, /^Robin, he\/him/)).toBeVisible();
  await expect(button(page, /^Ash, she\/her/)).toBeVisible();

  await openSettings(page);
  await button(page, /^Import/).click();
  await pick(page, fileWith('they/them', 'he/him'));
  await counted(page, 'Everything that this file can bring is already here.');
  await control(page, 'switch', /^Compare everything again/).click();
  await expect(button(page, /^Differences, 1/)).toBeVisible();
  await goBack(page);
  await counted(page, /your answers will be forgotten/);
});

test('a member can be left out, with their history', async ({ page }) => {
  await startWith(page, pluralKit('first', { k: 'Kit' }));
  await pick(page, pluralKit('ours', NAMES, [hoursAgo(1)], [hoursAgo(2), 'b'], [hoursAgo(3), 'a']));
  await button(page, 'Leave something out').click();
  await button(page, /^Leave out members/).click();
  await control(page, 'checkbox', 'Robin').click();
  await page.keyboard.press('Escape');
  await page.keyboard.press('Escape');
  await expect(page.getByText('1 left out')).toHaveCount(2);
  await runImport(page);

  await button(page, 'Done').click();
  await openTab(page, 'Members');
  await expect(button(page, /^Ash/)).toBeVisible();
  await expect(button(page, /^Robin/)).toBeHidden();
});
