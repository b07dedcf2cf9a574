import { button, expect, field, goBack, heading, shown, test } from './support/app';
import { deleteWith, launchWith, openTogether, pick, restart, switchTo } from './support/together';

test('an entry keeps its words and author through a restart and a switch', async ({ page }) => {
  await launchWith(page, 'Ash', 'Bo');
  await openTogether(page, 'Journal');
  await button(page, 'Write the first entry').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Write a title or some text.')).toBeVisible();
  await field(page, 'Text').fill('We walked to the river.');

  await restart(page, 'We walked to the river.');
  await switchTo(page, 'Bo');
  await openTogether(page, 'Journal');
  await button(page, 'New entry').click();
  await expect(field(page, 'Text')).toHaveValue('We walked to the river.');
  await expect(button(page, 'From: Ash')).toBeVisible();
  await expect(
    shown(page, /not saved yet: Text, From.*\s+Begun .* while Ash was here/),
  ).toBeVisible();
  await page.getByLabel('Date, date').fill('2072-05-04');
  await button(page, 'Save').click();
  await expect(shown(page, /^That day has not come yet/)).toBeVisible();
  await page.getByLabel('Date, date').fill('2024-05-04');
  await button(page, 'Save').click();

  await button(page, /^We walked to the river\., Ash, May 4, 2024/).click();
  await button(page, 'Edit entry').click();
  await field(page, 'Title').fill('A good day');
  await button(page, 'Save').click();
  await expect(heading(page, 'A good day')).toBeVisible();
  await deleteWith(page, 'Delete entry');

  await button(page, 'Write the first entry').click();
  await expect(field(page, 'Text')).toHaveValue('');
  await expect(button(page, 'From: Bo')).toBeVisible();
});

test('words that were discarded or erased leave no author behind', async ({ page }) => {
  await launchWith(page, 'Ash', 'Bo');
  await openTogether(page, 'Journal');
  await button(page, 'New entry').click();
  await field(page, 'Text').fill('Never mind');
  await goBack(page);
  await button(page, 'New entry').click();
  await button(page, 'Discard changes').click();
  await field(page, 'Text').fill('Rain');
  await button(page, 'Save').click();
  await expect(button(page, /^Rain, Ash/)).toBeVisible();

  await button(page, 'New entry').click();
  await field(page, 'Text').fill('x');
  await goBack(page);
  await goBack(page);
  await switchTo(page, 'Bo');
  await openTogether(page, 'Journal');
  await button(page, 'New entry').click();
  await expect(button(page, 'From: Ash')).toBeVisible();
  await field(page, 'Text').fill('');
  await field(page, 'Text').fill('Sun');
  await button(page, 'Save').click();
  await expect(button(page, /^Sun, Bo/)).toBeVisible();

  await pick(page, 'From: Everyone', 'Ash');
  await expect(button(page, /^Sun, Bo/)).toHaveCount(0);
  await button(page, 'Go to a date').click();
  await page.getByLabel('Date', { exact: true }).fill('2020-01-01');
  await button(page, 'Done').click();
  await button(page, 'Show all entries').click();
  await expect(button(page, /^Sun, Bo/)).toBeVisible();
});
