import { button, control, expect, field, heading, openTab, shown, test } from './support/app';
import { chip, setClock, setTime, startWith, startWithSystem, tile } from './support/front';

const entry = (page, name, times = '') =>
  button(page, new RegExp(`^${name}, (Primary|Co-front), ${times}`));

/** Ash from 22:00 last night, Bo from 09:00, and now it is noon on 1 December. */
async function afterANight(page) {
  await setClock(page, '2026-11-30T22:00');
  await startWith(page, 'Ash', 'Bo');
  await tile(page, 'Ash').click();
  await expect(chip(page, 'Ash')).toBeVisible();
  await setClock(page, '2026-12-01T09:00');
  await tile(page, 'Bo').click();
  await expect(chip(page, 'Bo')).toBeVisible();
  await setClock(page, '2026-12-01T12:00');
  await openTab(page, 'History');
}

test('acceptance 2: A ends where B starts, and an overnight entry is on both days', async ({
  page,
}) => {
  await afterANight(page);
  await expect(entry(page, 'Bo', '9:00.AM – now, 3 h')).toBeVisible();
  await expect(entry(page, 'Ash', 'Nov 30, 10:00.PM – 9:00.AM, 11 h')).toBeVisible();
  await expect(heading(page, 'Yesterday')).toBeVisible();
  await expect(entry(page, 'Ash', '10:00.PM – Dec 1, 9:00.AM')).toBeVisible();
});

test('a moved start takes its neighbour along, and a deleted entry comes back', async ({
  page,
}) => {
  await afterANight(page);
  await entry(page, 'Bo').click();
  await setTime(page, 'Start', { time: '07:30' });
  await button(page, 'Save').click();
  await expect(shown(page, /^Ash would end at 7:30.AM instead of 9:00.AM/)).toBeVisible();
  await button(page, 'Move together').click();
  await expect(entry(page, 'Ash', '.* – 7:30.AM')).toBeVisible();

  await entry(page, 'Bo').click();
  await button(page, 'Delete entry').click();
  await expect(shown(page, 'Deleted an entry for Bo')).toBeVisible();
  await expect(entry(page, 'Bo')).toBeHidden();
  await page.getByTestId('toast').getByRole('button', { name: 'Undo' }).click();
  await expect(entry(page, 'Bo', '7:30.AM – now')).toBeVisible();
});

test('a forgotten entry is refused with its reason, then added with room made', async ({
  page,
}) => {
  await afterANight(page);
  await button(page, 'Add an entry').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Choose who was fronting.')).toBeVisible();
  await button(page, /^Who: /).click();
  await control(page, 'radio', 'Bo').click();
  await button(page, 'Save').click();
  await expect(shown(page, /^Bo has been fronting since/)).toBeVisible();

  await setTime(page, 'Start', { time: '02:00' });
  await button(page, 'Save').click();
  await button(page, 'Take this time out of theirs').click();
  await expect(entry(page, 'Bo', '2:00.AM – 3:00.AM')).toBeVisible();
  await expect(entry(page, 'Ash', '3:00.AM – 9:00.AM')).toBeVisible();
});

test('History is narrowed by member, words and date, and tells who was there', async ({ page }) => {
  await afterANight(page);
  await entry(page, 'Bo').click();
  await field(page, 'Notes').fill('Met Sam at the café');
  await button(page, 'Save').click();
  await field(page, 'Search status and notes').fill('CAFE');
  await expect(entry(page, 'Ash')).toHaveCount(0);
  await expect(entry(page, 'Bo')).toBeVisible();

  await button(page, 'Show: Everyone').click();
  await control(page, 'radio', 'Ash').click();
  await button(page, 'Show all entries').click();
  await expect(entry(page, 'Ash')).toHaveCount(2);

  await button(page, 'Who was fronting?').click();
  await setTime(page, 'When', { date: '2026-11-30', time: '15:00' });
  await expect(shown(page, 'Nobody is recorded at this time.')).toBeVisible();
  await setTime(page, 'When', { time: '23:00' });
  await expect(entry(page, 'Ash')).toHaveCount(1);
  await button(page, 'Show this day').click();
  await expect(heading(page, 'Today')).toBeHidden();
  await button(page, 'Remove Up to Nov 30, 2026').click();
  await expect(heading(page, 'Today')).toBeVisible();
});

test('scrolling a long history reads further pages', async ({ page }) => {
  await startWithSystem(page, 'usual');
  await openTab(page, 'History');
  const rows = button(page, /, (Primary|Co-front), .* – /);
  await rows.first().hover();
  const seen = new Set();
  await expect(async () => {
    for (const row of await rows.allInnerTexts()) seen.add(row);
    await page.mouse.wheel(0, 1000);
    expect(seen.size).toBeGreaterThan(150);
  }).toPass({ intervals: [100] });
  expect(await rows.count()).toBeLessThan(60);
});

test('a row of the statistics opens that member’s entries for the range', async ({ page }) => {
  await afterANight(page);
  await control(page, 'radio', 'Statistics').click();
  await control(page, 'radio', 'Today').click();
  await button(page, /^Ash, /)
    .first()
    .click();
  await expect(button(page, 'Remove Dec 1, 2026')).toBeVisible();
  await expect(entry(page, 'Ash')).toHaveCount(1);
  await expect(entry(page, 'Bo')).toHaveCount(0);
  await button(page, 'Remove Dec 1, 2026').click();
  await expect(entry(page, 'Ash')).toHaveCount(2);
});
