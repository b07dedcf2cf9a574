import { button, expect, goBack, heading, launch, openTab, shown, test } from './support/app';
import { openTogether } from './support/together';

test('imported groups, notes, chat, journal and polls show in their screens', async ({ page }) => {
  await launch(page, /^Import from another app/);
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await chooser).setFiles('fixtures/imports/simply-plural/export-2026.json');
  await button(page, 'Import').click();
  await expect(heading(page, 'Import complete')).toBeVisible();
  await page.reload();

  await openTogether(page, 'Notes');
  await expect(shown(page, /They are in the green coat\./)).toBeVisible();
  await expect(shown(page, 'Read by Juno 🌙')).toBeVisible();
  await expect(shown(page, 'No author')).toBeVisible();
  await goBack(page);

  await openTogether(page, 'Chat');
  await button(page, /^General, 3 messages/).click();
  await expect(button(page, /^Wren.*: Morning, all\.$/)).toBeVisible();
  await expect(button(page, /^Unknown member, .*: Still here\.$/)).toBeVisible();
  await goBack(page);
  await goBack(page);

  await openTogether(page, 'Journal');
  await expect(button(page, /^i drew a frog, Pip, /)).toBeVisible();
  await button(page, /^Dentist, Wren/).click();
  await expect(shown(page, 'Booked for the 21st. Tell @Juno 🌙.')).toBeVisible();
  await goBack(page);
  await goBack(page);

  await openTogether(page, 'Polls');
  await button(page, /^Cut our hair\?, Closed · 3 votes/).click();
  await expect(shown(page, '1 vote · 33%')).toHaveCount(3);
  await expect(shown(page, 'Tomás')).toBeVisible();
  await goBack(page);
  await goBack(page);

  await openTab(page, 'Members');
  await button(page, 'Groups').click();
  await expect(button(page, 'Littles, 1 member · in Everyday')).toBeVisible();
  await button(page, 'Bedtime crew, 1 member · in Littles').click();
  await expect(button(page, 'Remove Pip')).toBeVisible();
});
