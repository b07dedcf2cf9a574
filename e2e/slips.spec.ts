import { button, control, expect, field, heading, openTab, test } from './support/app';
import { chip, setClock, startWith, tile } from './support/front';
import { layoutFaults, settle } from './support/screen-checks';

test.use({ reducedMotion: 'no-preference' });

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
  await doubleTap(control(page, 'checkbox', 'Favourite'));
  await expect(control(page, 'checkbox', 'Favourite')).toBeChecked();
  await button(page, 'Edit profile').click();
  await doubleTap(button(page, 'Back'));
  await expect(heading(page, 'Profile')).toBeVisible();
});

test('a half-written entry keeps its times, but never overrides who was just chosen', async ({
  page,
}) => {
  await setClock(page, '2026-12-01T10:00');
  await startWith(page, 'Ash', 'Bo');
  await openTab(page, 'History');
  await button(page, 'Add an entry').first().click();
  await control(page, 'checkbox', 'Ash').click();
  await field(page, 'Status').fill('at the dentist');
  await page.keyboard.press('Escape');

  await setClock(page, '2026-12-02T15:00');
  await button(page, 'Add an entry').first().click();
  await expect(field(page, 'Status')).toHaveValue('at the dentist');
  await expect(page.getByLabel('Start, date')).toHaveValue('2026-12-01');
  await expect(page.getByLabel('End, time')).toHaveValue('10:00');
  await page.keyboard.press('Escape');

  await openTab(page, 'Members');
  await button(page, /^Bo/).click();
  await button(page, 'Front history').click();
  await button(page, 'Add an entry').first().click();
  await expect(control(page, 'checkbox', 'Bo')).toBeChecked();
  await expect(control(page, 'checkbox', 'Ash')).not.toBeChecked();
});

test('a name that is one long word pushes nothing off the screen', async ({ page }) => {
  const name = 'W'.repeat(80);
  await setClock(page, '2026-12-01T10:00');
  await startWith(page, name);
  await tile(page, name).click();
  await chip(page).click();
  await setClock(page, '2026-12-01T11:00');
  await settle(page);
  expect(await layoutFaults(page)).toEqual([]);

  await page.keyboard.press('Escape');
  await openTab(page, 'History');
  await control(page, 'radio', 'Statistics').click();
  await expect(button(page, /^W+, .*100%/)).toBeVisible();
  expect(await layoutFaults(page)).toEqual([]);
});

test('a passing message does not stand in the way of Back', async ({ page }) => {
  await startWith(page, 'Ash');
  await openTab(page, 'Members');
  await button(page, 'Ash').click();
  await button(page, 'Edit profile').click();
  await field(page, 'Pronouns').fill('they');
  await button(page, 'Back').click();
  await expect(page.getByTestId('toast')).toBeVisible();

  // Forced, since Playwright would otherwise wait for the message to go.
  await button(page, 'Back').click({ force: true });
  await expect(heading(page, 'Members')).toBeVisible();
});
