import {
  button,
  expect,
  field,
  goBack,
  longPress,
  openSettings,
  openTab,
  setTextSize,
  shown,
  test,
} from './support/app';
import { chip, setClock, setTime, startWith, startWithSystem, tile } from './support/front';
import { settle } from './support/screen-checks';

test.use({ reducedMotion: 'no-preference' });

test('a tap and a long press are still there after a reload, on Home and in History', async ({
  page,
}) => {
  await startWith(page, 'Ash', 'Bo');
  await tile(page, 'Ash').tap();
  await longPress(tile(page, 'Bo'));
  await expect(chip(page)).toHaveCount(2);

  await page.reload();
  await expect(chip(page, 'Ash, Primary')).toBeVisible();
  await expect(chip(page, 'Bo, Co-front')).toBeVisible();
  await openTab(page, 'History');
  await expect(button(page, /^Ash, Primary, .* – now/).first()).toBeVisible();
  await expect(button(page, /^Bo, Co-front, .* – now/).first()).toBeVisible();
});

test('a mis-tap is undone after a reload, status and co-front included', async ({ page }) => {
  await startWith(page, 'Ash', 'Bo', 'Cy');
  await tile(page, 'Ash').click();
  await longPress(tile(page, 'Bo'));
  await chip(page, 'Ash').click();
  await field(page, 'Status').fill('at work');
  await field(page, 'Status').press('Enter');
  await tile(page, 'Cy').click();
  await expect(chip(page, 'Cy')).toBeVisible();

  await page.reload();
  await button(page, 'Undo: Switched to Cy').dblclick();
  await expect(chip(page, 'Ash, Primary, .*at work')).toBeVisible();
  await expect(chip(page, 'Bo, Co-front')).toBeVisible();
  await expect(button(page, 'Undo')).toBeDisabled();
  await expect(page.getByTestId('toast')).toBeHidden();
});

test('the sheet refuses a future start, keeps unsent notes but no times, and ends a front earlier', async ({
  page,
}) => {
  await setClock(page, '2026-12-01T09:00');
  await startWith(page, 'Ash');
  await tile(page, 'Ash').click();
  await setClock(page, '2026-12-01T12:00');
  await chip(page).click();
  await field(page, 'Notes').fill('Keys are in the blue bowl.');
  await setTime(page, 'Start', { time: '13:00' });
  await button(page, 'Save').click();
  await expect(shown(page, 'The start can’t be in the future.')).toBeVisible();

  await button(page, 'End earlier').click();
  await page.keyboard.press('Escape');
  await chip(page).click();
  await expect(field(page, 'Notes')).toHaveValue('Keys are in the blue bowl.');
  await expect(page.getByLabel('Start, time')).toHaveValue('09:00');
  await setTime(page, 'Start', { time: '08:00' });
  await button(page, 'End earlier').click();
  await setTime(page, 'End', { time: '10:30' });
  await button(page, 'Save').click();
  await expect(shown(page, 'Nobody is marked as fronting')).toBeVisible();
  await openTab(page, 'History');
  await expect(button(page, /^Ash, Primary, 8:00.AM – 10:30.AM, 2 h 30 min, Keys/)).toBeVisible();
});

for (const [width, textSize] of [
  [390, 100],
  [320, 200],
]) {
  test(`no tile moves as the front changes, at ${width} px and ${textSize}% text`, async ({
    page,
  }) => {
    await startWith(page, 'Ash', 'Bo', 'Cy with a name that goes on and on');
    await page.setViewportSize({ width, height: 1600 });
    await setTextSize(page, textSize);
    await page.reload();
    const last = tile(page, 'Cy with.*');
    // A pressed tile shrinks about its centre.
    const place = async () => {
      const { y, height } = await last.boundingBox();
      return Math.round(y + height / 2);
    };
    const before = await place();

    for (const [index, name] of ['Ash', 'Bo', 'Cy with.*'].entries()) {
      await (index === 0 ? tile(page, name).click() : longPress(tile(page, name)));
      await expect(tile(page, name)).toHaveAccessibleName(/, (Primary|Co-front)$/);
      expect(await place()).toBe(before);
    }
    await button(page, 'End all').click();
    await expect(chip(page)).toHaveCount(0);
    expect(await place()).toBe(before);
  });
}

test('a large system has search and a recent row that holds still until the next visit', async ({
  page,
}) => {
  await startWithSystem(page, 'usual');
  const recent = button(page, /^Recent: /);
  const name = await recent.nth(2).innerText();
  await recent.nth(2).click();
  await expect(recent.nth(2)).toHaveAccessibleName(/, Primary$/);
  await openTab(page, 'History');
  await openTab(page, 'Home');
  await expect(recent.first()).toContainText(name.split('\n')[1]);

  await field(page, 'Search members').fill('no such name');
  await button(page, 'Show everyone').click();
  await expect(recent.first()).toBeVisible();
});

test('a custom front is added from Home and can front', async ({ page }) => {
  await startWith(page, 'Ash');
  await button(page, 'Add custom front').click();
  await field(page, 'Name').fill('Asleep');
  await button(page, 'Save').click();
  await tile(page, 'Asleep').click();
  await expect(chip(page, 'Asleep, Primary')).toBeVisible();
  await button(page, 'Custom fronts').click();
  await expect(tile(page, 'Asleep')).toBeHidden();
});

test('a grid that another screen has covered still draws only the tiles near the view', async ({
  page,
}) => {
  await startWithSystem(page, 'usual');
  const tiles = page.getByTestId('member-tile');
  await expect(tiles.first()).toBeVisible();

  await openSettings(page);
  await settle(page);
  await goBack(page);
  await openTab(page, 'Home');

  expect(await tiles.count()).toBeLessThan(45);
});
