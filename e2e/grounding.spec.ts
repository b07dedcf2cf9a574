import { button, expect, heading, launch, openTab, shown, test } from './support/app';

test.use({ reducedMotion: 'no-preference' });

// The same words are also in a live region for screen readers, outside the app's root.
const cue = (page, words) => page.locator('#root').getByText(words, { exact: true });
const circleWidth = async (page) =>
  (await page.getByTestId('breathing-circle').boundingBox()).width;

async function startBreathing(page) {
  await launch(page);
  await openTab(page, 'More');
  await button(page, 'Grounding').click();
  await button(page, /^Paced breathing/).click();
  const resting = await circleWidth(page);
  await button(page, 'Start').click();
  await expect(cue(page, 'Hold')).toBeVisible();
  return resting;
}

test('5-4-3-2-1 runs offline from the crisis screen, and Back goes one step', async ({ page }) => {
  await launch(page);
  await button(page, 'I need to talk to someone').click();
  await page.context().setOffline(true);
  await button(page, 'Grounding').click();
  await button(page, /^5-4-3-2-1/).click();
  for (const count of ['Five', 'Four', 'Three', 'Two', 'One']) {
    await expect(heading(page, new RegExp(`^${count} thing`))).toBeVisible();
    await button(page, 'Next').click();
  }
  await button(page, 'Done').click();

  await button(page, /^Here and now/).click();
  await expect(heading(page, /^Today is \w+, \w+ \d+, \d{4}$/)).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(heading(page, 'Grounding')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(heading(page, 'Talk to someone')).toBeVisible();
});

test('the circle grows with the breath', async ({ page }) => {
  const resting = await startBreathing(page);
  expect(await circleWidth(page)).toBeGreaterThan(1.5 * resting);
  await expect(cue(page, 'Breathe out')).toBeVisible();
  await button(page, 'Stop').click();
  await expect.poll(() => circleWidth(page)).toBeCloseTo(resting);
});

test('under Reduce Motion only the count moves', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  const resting = await startBreathing(page);
  expect(await circleWidth(page)).toBe(resting);
  await expect(shown(page, '4')).toBeVisible();
});
