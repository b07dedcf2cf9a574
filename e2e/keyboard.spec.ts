import { button, control, expect, heading, launch, openSettings, test } from './support/app';
import { startWith } from './support/front';

test.use({ reducedMotion: 'no-preference' });

test('the focus returns from screens, and from a sheet that followed another', async ({ page }) => {
  await startWith(page, 'Ash', 'Bo');
  await control(page, 'tab', 'Members').press('Space');
  await button(page, 'Ash').press('Enter');
  await button(page, 'More actions').press('Enter');
  await button(page, /^Merge/).press('Enter');
  await control(page, 'radio', 'Bo').press('Enter');
  await expect(heading(page, /^Merge/)).toBeFocused();

  await page.keyboard.press('Escape');
  await expect(button(page, 'More actions')).toBeFocused();
  await button(page, 'Back').press('Enter');
  await expect(button(page, 'Ash')).toBeFocused();
});

test('the space bar works a switch, and the focus never pushes a sheet out of place', async ({
  page,
}) => {
  await launch(page);
  await openSettings(page);
  await control(page, 'switch', /^High contrast/).press('Space');
  await expect(control(page, 'switch', /^High contrast/)).toBeChecked();

  await button(page, /^Country/).press('Enter');
  // While the sheet is still sliding in.
  await button(page, 'Close').press('Tab');
  await page.getByLabel('Search', { exact: true }).evaluate((field) => field.scrollIntoView());
  await expect(button(page, 'Close')).toBeInViewport({ ratio: 1 });
});

test('the focus moves into the crisis screen, and back to its button', async ({ page }) => {
  await launch(page);
  await button(page, 'I need to talk to someone').press('Enter');
  await expect(heading(page, 'Talk to someone')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(button(page, 'I need to talk to someone')).toBeFocused();
});
