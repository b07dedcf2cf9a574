import { button, expect, field, goBack, openTab, shown, test } from './support/app';
import { deleteWith, launchWith, openTogether, pick, switchTo } from './support/together';

test('a note waits on Home for the member that it is for', async ({ page }) => {
  await launchWith(page, 'Ash', 'Bo');
  await openTogether(page, 'Notes');
  await button(page, 'Write the first note').click();
  await field(page, 'Note').fill('x'.repeat(5001));
  await expect(shown(page, '5,001 of 5,000')).toBeVisible();
  await button(page, 'Save').click();
  await expect(shown(page, 'Use 5,000 characters or fewer.')).toBeVisible();
  await field(page, 'Note').fill('Dentist at three');
  await pick(page, 'To: Everyone', 'Bo');
  await button(page, 'Save').click();
  await expect(shown(page, 'To Bo')).toBeVisible();
  await goBack(page);

  await switchTo(page, 'Bo');
  await button(page, '1 unread note for Bo').click();
  await expect(shown(page, 'Dentist at three')).toBeVisible();
  await expect(shown(page, 'Ash')).toBeVisible();
  await button(page, 'Mark read').click();
  await expect(button(page, 'Reading as: Bo')).toBeVisible();
  await button(page, 'Show all notes').click();
  await expect(shown(page, 'Read by Bo')).toBeVisible();
  await button(page, 'Pin').click();
  await expect(shown(page, 'Pinned')).toBeVisible();
  await goBack(page);
  await expect(button(page, /unread note/)).toHaveCount(0);
  await expect(button(page, 'Pinned: Dentist at three')).toBeVisible();

  await openTogether(page, 'Notes');
  await deleteWith(page, 'Delete note');
  await expect(button(page, 'Write the first note')).toBeVisible();
});

test("what is written from another member's filtered list shows once saved", async ({ page }) => {
  await launchWith(page, 'Ash', 'Bo');
  await openTab(page, 'Members');
  await button(page, 'Bo').click();
  for (const [list, write, label] of [
    ['Notes from Bo', 'New note', 'Note'],
    ['Journal', 'New entry', 'Text'],
  ]) {
    await button(page, list).click();
    await button(page, write).click();
    await field(page, label).fill('Written by Ash');
    await button(page, 'Save').click();
    await expect(button(page, write)).toBeVisible();
    await expect(shown(page, 'Written by Ash')).toBeVisible();
    await goBack(page);
  }
});
