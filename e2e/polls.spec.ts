import { button, control, expect, field, goBack, shown, test } from './support/app';
import { deleteWith, launchWith, openTogether, pick } from './support/together';

test('members vote once each, and can change their minds until it closes', async ({ page }) => {
  await launchWith(page, 'Ash', 'Bo');
  await openTogether(page, 'Polls');
  await button(page, 'Create the first poll').click();
  await field(page, 'Question').fill('Dinner?');
  await button(page, 'Add an option').click();
  for (const [index, label] of ['Soup', 'Rice', 'Toast'].entries()) {
    await field(page, `Option ${index + 1}`).fill(label);
  }
  await button(page, 'Save').click();

  await button(page, /^Dinner\?, Open · No votes/).click();
  await button(page, 'Edit poll').click();
  await button(page, 'Remove Option 2').click();
  await field(page, 'More about it').fill('For **Friday**');
  await goBack(page);
  await control(page, 'radio', /^Soup/).click();
  await control(page, 'radio', /^Rice/).click();
  await expect(control(page, 'radio', 'Rice, 1 vote · 100%')).toBeChecked();
  // The abandoned edit must not remove the option that has been voted for since.
  await button(page, 'Edit poll').click();
  await expect(field(page, 'Option 2')).toHaveValue('Rice');
  await field(page, 'Option 3').fill('rice');
  await button(page, 'Save').click();
  await expect(shown(page, 'Another option already says this.')).toBeVisible();
  await field(page, 'Option 3').fill('Toast');
  await button(page, 'Save').click();
  await expect(shown(page, 'For Friday')).toBeVisible();
  await expect(control(page, 'radio', 'Rice, 1 vote · 100%')).toBeChecked();
  await pick(page, 'Voting as: Ash', 'Bo');
  await control(page, 'radio', /^Soup/).click();
  await expect(control(page, 'radio', 'Soup, 1 vote · 50%')).toBeChecked();

  await button(page, 'Edit poll').click();
  await button(page, 'Remove Option 1').click();
  await expect(shown(page, 'Its vote is deleted when you save.')).toBeVisible();
  await button(page, 'Remove').click();
  await button(page, 'Save').click();
  await expect(control(page, 'radio', 'Rice, 1 vote · 100%')).not.toBeChecked();
  await control(page, 'radio', /^Rice/).click();

  await button(page, 'Add a comment').click();
  await field(page, 'Comment').fill('No onions');
  await button(page, 'Save').click();
  await button(page, 'Close poll').click();
  await expect(shown(page, 'No onions')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(0);
  await deleteWith(page, 'Delete poll');
  await expect(button(page, 'Create the first poll')).toBeVisible();
});
