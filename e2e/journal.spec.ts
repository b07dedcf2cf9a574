import { button, expect, field, heading, shown, test } from './support/app';
import { deleteWith, launchWith, openTogether, restart, switchTo } from './support/together';

test('an entry keeps its words and author through a restart and a switch', async ({ page }) => {
  await launchWith(page, 'Ash', 'Bo');
  await openTogether(page, 'Journal');
  await button(page, 'Write the first entry').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Write a title or some text.')).toBeVisible();
  await field(page, 'Text').fill('We walked to the river.');

  await restart(page);
  await switchTo(page, 'Bo');
  await openTogether(page, 'Journal');
  await button(page, 'New entry').click();
  await expect(field(page, 'Text')).toHaveValue('We walked to the river.');
  await expect(button(page, 'From: Ash')).toBeVisible();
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
