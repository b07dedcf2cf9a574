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

test('a day of the month opens, and a gap in its strip is tapped and filled', async ({ page }) => {
  await afterANight(page);
  await control(page, 'radio', 'Month').click();
  await expect(button(page, 'Today: Ash, Bo')).toBeVisible();
  await button(page, 'Previous month').click();
  await expect(button(page, 'Sunday, November 29: nothing recorded')).toBeVisible();
  await button(page, 'Yesterday: Ash').click();
  await expect(heading(page, 'Nov 30, 2026')).toBeVisible();

  await button(page, /^Fill the gap, 12:00.AM – 10:00.PM/).click();
  await control(page, 'checkbox', /^Bo/).click();
  await button(page, 'Save').click();
  await expect(entry(page, 'Bo', '12:00.AM – 10:00.PM, 22 h')).toBeVisible();
  await expect(button(page, /^Fill/)).toHaveCount(0);
  await button(page, 'Next day').click();
  await expect(entry(page, 'Bo', '9:00.AM – now')).toBeVisible();
});

test('"Not sure who" is listed from History and counted apart', async ({ page }) => {
  await afterANight(page);
  await openTab(page, 'Home');
  await button(page, /^Not sure who/).click();
  await expect(chip(page, 'Not sure who')).toBeVisible();
  await setClock(page, '2026-12-05T12:30');
  await openTab(page, 'History');
  await expect(shown(page, 'No change for 3 days')).toBeVisible();
  await button(page, 'Not sure who').click();
  await expect(entry(page, 'Bo')).toHaveCount(0);
  await expect(shown(page, 'Fronting throughout these 3 days')).toBeVisible();
  await expect(button(page, /^Fill/)).toHaveCount(0);

  await control(page, 'radio', 'Statistics').click();
  await expect(button(page, /^Ash, 11 h, 79%/)).toBeVisible();
  await button(page, /^Not sure who, 96 h 30 min/).click();
  await expect(heading(page, 'Not sure who')).toBeVisible();
});

test('History is narrowed by member, words and date, and tells who was there', async ({ page }) => {
  await afterANight(page);
  await entry(page, 'Bo').click();
  await field(page, 'Notes').fill('Met **Sam** at the café ||by chance||');
  await button(page, 'Save').click();
  await field(page, 'Search status and notes').fill('CAFE');
  await expect(entry(page, 'Ash')).toHaveCount(0);
  await expect(entry(page, 'Bo', '.*Met Sam at the café .Spoiler.$')).toBeVisible();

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
