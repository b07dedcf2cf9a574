import {
  button,
  control,
  createMembers,
  expect,
  field,
  goBack,
  heading,
  launch,
  shown,
  test,
} from './support/app';
import { fromMenu } from './support/menu';
import { deleteWith, pick } from './support/together';

async function saveNamed(page, name) {
  await field(page, 'Name').fill(name);
  await button(page, 'Save').click();
}

test('groups are made, nested, filled, moved and deleted', async ({ page }) => {
  await launch(page);
  await createMembers(page, 'Ash', 'Bo');
  await button(page, 'Groups').click();
  await button(page, 'Create your first group').click();
  await saveNamed(page, 'Work');
  await button(page, 'New group').click();
  await control(page, 'radio', 'Teal').click();
  await saveNamed(page, 'work');
  await expect(shown(page, /^There is already a group of this name/)).toBeVisible();
  await saveNamed(page, 'House');

  await button(page, 'Work, 0 members').click();
  await button(page, 'Add a subgroup').click();
  await saveNamed(page, 'Nights');
  await button(page, 'Choose members').click();
  await control(page, 'checkbox', 'Ash').click();
  await control(page, 'checkbox', 'Bo').click();
  await button(page, 'Close').click();
  await button(page, 'Remove Bo').click();
  await expect(button(page, /^Remove /)).toHaveCount(1);

  await button(page, 'Edit group').click();
  await button(page, 'Inside: No other group').click();
  // Neither the group itself nor its subgroup is on offer.
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveCount(2);
  await control(page, 'radio', 'House').click();
  await saveNamed(page, 'Jobs');
  await expect(heading(page, 'Jobs')).toBeVisible();
  await goBack(page);
  await expect(button(page, 'Nights, 0 members · in Jobs')).toBeVisible();

  await button(page, 'Jobs, 1 member · in House').click();
  await button(page, 'More actions').click();
  await deleteWith(page, 'Delete group');
  await button(page, 'Nights, 0 members · in House').click();
  await button(page, 'Edit group').click();
  await pick(page, 'Inside: House', 'No other group');
  await button(page, 'Save').click();
  await expect(heading(page, 'Nights')).toBeVisible();
  await goBack(page);
  await expect(button(page, 'Nights, 0 members')).toBeVisible();

  await button(page, 'Nights, 0 members').click();
  await fromMenu(page, 'Merge into another group');
  await control(page, 'radio', 'House').click();
  await button(page, 'Merge').click();
  await expect(heading(page, 'House')).toBeVisible();
  await expect(shown(page, 'Other name: Nights')).toBeVisible();
  await goBack(page);
  await expect(button(page, /^Nights/)).toHaveCount(0);
  await goBack(page);
  await expect(shown(page, 'Ash')).toBeVisible();
});
