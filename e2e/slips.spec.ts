import { button, control, expect, heading, openTab, test } from './support/app';
import { chip, startWith, tile } from './support/front';

/** Slow enough for the screen to change between the two taps, as it does under a finger. */
async function doubleTap(locator) {
  const page = locator.page();
  await locator.hover();
  for (const clickCount of [1, 2]) {
    await page.mouse.down({ clickCount });
    await page.mouse.up({ clickCount });
    await page.waitForTimeout(300);
  }
}

test('a double tap is one tap, whatever comes to lie under the finger', async ({ page }) => {
  await startWith(page, 'Ash', 'Bo', 'Cy', 'Dee', 'Eli', 'Fen', 'Gil');
  await tile(page, 'Ash').click();

  await doubleTap(chip(page, 'Ash'));
  await expect(control(page, 'dialog', 'Ash')).toBeVisible();
  // The tiles are right behind this button.
  await doubleTap(button(page, 'End now'));
  await expect(button(page, /^Undo: Ash/)).toBeVisible();
  await expect(chip(page)).toHaveCount(0);

  await openTab(page, 'Members');
  await doubleTap(button(page, /^Bo/));
  await doubleTap(button(page, /^Archive/));
  await expect(button(page, /^Archive/)).toHaveCount(0);
  await button(page, 'Edit profile').click();
  await doubleTap(button(page, 'Back'));
  await expect(heading(page, 'Profile')).toBeVisible();
});
