import { button, control, expect, field, longPress, openTab, shown, test } from './support/app';
import { chip, setClock, setTime, startWith, tile } from './support/front';

const tick = (page, name) => control(page, 'checkbox', name).click();
const save = (page) => button(page, 'Save').click();
const row = (page, start) => button(page, new RegExp(`^${start}`));

test('a forgotten night makes room up to the tapped switch, and is undone', async ({ page }) => {
  await setClock(page, '2026-11-30T20:00');
  await startWith(page, 'Ash', 'Bo', 'Asleep');
  await tile(page, 'Ash').click();
  await expect(chip(page, 'Ash')).toBeVisible();
  await setClock(page, '2026-12-01T07:00', '35');
  await tile(page, 'Bo').click();
  await expect(chip(page, 'Bo')).toBeVisible();
  await setClock(page, '2026-12-01T09:00');

  await openTab(page, 'History');
  await button(page, 'Add an entry').first().click();
  await tick(page, 'Asleep');
  await setTime(page, 'Start', { date: '2026-11-30', time: '23:00' });
  await setTime(page, 'End', { date: '2026-12-01', time: '07:00' });
  await save(page);
  await expect(page.getByTestId('effect')).toHaveText([/Ash.*Ends at .*11:00.PM/]);
  await save(page);
  await expect(row(page, 'Ash, Primary')).toHaveCount(1);
  await expect(row(page, 'Ash, Primary, 8:00.PM – 11:00.PM')).toBeVisible();

  await page.getByTestId('toast').getByRole('button', { name: 'Undo' }).click();
  await expect(row(page, 'Asleep, Primary')).toHaveCount(0);
});

test('several are set at once, put an hour earlier with one tap, and moved again', async ({
  page,
}) => {
  await setClock(page, '2026-12-01T09:00');
  await startWith(page, 'Ash', 'Bo', 'Cy');
  await tile(page, 'Ash').click();
  await expect(chip(page, 'Ash')).toBeVisible();
  await setClock(page, '2026-12-01T12:00', '20');
  await button(page, /^Several/).click();
  for (const name of ['Ash', 'Cy', 'Bo']) await tick(page, name);
  await save(page);
  await expect(button(page, 'Undo: Set the front to Cy, Bo')).toBeVisible();

  await button(page, 'It was 1 h ago').click();
  await expect(chip(page, 'Cy, Primary, 1 h')).toBeVisible();
  await expect(chip(page, 'Bo, Co-front, 1 h')).toBeVisible();

  await chip(page, 'Cy').click();
  await setTime(page, 'Start', { time: '10:00' });
  await save(page);
  await expect(page.getByTestId('effect')).toHaveText([
    /Ash.*Ends at 10:00/,
    /Bo.*Starts at 10:00/,
  ]);
  await save(page);
  await expect(chip(page, 'Bo, Co-front, 2 h')).toBeVisible();

  await chip(page, 'Cy').click();
  await setTime(page, 'Start', { time: '09:30' });
  await save(page);
  await expect(page.getByTestId('effect')).toHaveCount(2);
  expect(await page.getByTestId('toast').count()).toBe(0);
});

test('"Not sure" takes one tap, and its entry is given to someone later', async ({ page }) => {
  await startWith(page, 'Ash', 'Bo');
  await button(page, 'Not sure who').click();
  await longPress(tile(page, 'Bo'));
  await chip(page, 'Not sure who, Primary').click();
  await field(page, 'Status').fill('after ||the call||');
  await field(page, 'Notes').fill('The car is ||on Elm Street||.');
  await button(page, /^Who was it\?/).click();
  await control(page, 'radio', 'Ash').click();
  await save(page);
  await expect(
    chip(page, 'Ash, Primary, .*after \\[Spoiler\\], The car is \\[Spoiler\\]'),
  ).toBeVisible();
  await expect(page.getByTestId('member-tile')).toHaveCount(2);
});

test('a time inside the repeated daylight-saving hour stays in it', async ({ page }) => {
  await setClock(page, '2026-11-01T01:40');
  await startWith(page, 'Ash');
  await tile(page, 'Ash').click();
  await chip(page).click();
  await setTime(page, 'Start', { time: '01:30' });
  await expect(control(page, 'radio', 'Second time')).toBeChecked();
  await save(page);
  await expect(chip(page, 'Ash, Primary, 10 min')).toBeVisible();
  await expect(shown(page, /^Last switch: 1:30/)).toBeVisible();
});
