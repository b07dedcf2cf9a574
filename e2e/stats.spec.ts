import { readFileSync } from 'node:fs';

import {
  button,
  control,
  expect,
  goBack,
  heading,
  launch,
  openTab,
  setTextSize,
  shown,
  test,
} from './support/app';
import { axeFaults } from './support/axe';

const NOW = new Date('2026-11-10T15:00:00-05:00');
const at = (text) => Date.parse(`2026-${text}:00-05:00`);

/** Yesterday Ash and Bo fronted 2 h each. Before that they co-fronted, and the system slept. */
const SYSTEM = {
  users: [{ _id: 'u', uid: 'u', username: 'lantern' }],
  members: [
    { _id: 'ash', name: 'Ash', color: '#14b8a6' },
    { _id: 'bo', name: 'Bo', color: '#f59e0b' },
  ],
  frontStatuses: [{ _id: 'asleep', name: 'Asleep' }],
  groups: [{ _id: 'g', name: 'Night shift', parent: 'root', members: ['bo'] }],
  frontHistory: [
    ['asleep', '11-06T00:00', '11-06T06:00'],
    ['ash', '11-07T08:00', '11-07T12:00'],
    ['bo', '11-07T10:00', '11-07T12:00'],
    ['ash', '11-09T08:00', '11-09T10:00'],
    ['bo', '11-09T10:00', '11-09T12:00'],
  ].map(([member, start, end], index) => ({
    _id: `e${index}`,
    member,
    custom: member === 'asleep',
    live: false,
    startTime: at(start),
    endTime: at(end),
  })),
};

async function openStatistics(page, isCramped = false) {
  await openTab(page, 'History');
  // With large text the views are behind a button.
  if (isCramped) await button(page, 'View').click();
  await control(page, 'radio', 'Statistics').click();
}

async function startWithHistory(page) {
  await page.clock.install({ time: NOW });
  await launch(page, /^Import from another app/);
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  const buffer = Buffer.from(JSON.stringify(SYSTEM));
  await (await chooser).setFiles({ name: 'export.json', mimeType: 'application/json', buffer });
  await button(page, 'Import').click();
  await expect(shown(page, 'What came over')).toBeVisible();
  await button(page, 'Done').click();
  await openStatistics(page);
}

test('acceptance 7: yesterday shows 2 h and 50% each, and a row opens that history', async ({
  page,
}) => {
  await startWithHistory(page);
  await control(page, 'radio', 'Yesterday').click();
  await expect(button(page, 'Ash, 2 h, 50%, 1 front')).toBeVisible();
  await expect(control(page, 'group', 'Switches: 2')).toBeVisible();
  await expect(control(page, 'group', 'Untracked time: 20 h')).toBeVisible();

  await button(page, 'Bo, 2 h, 50%, 1 front').click();
  await expect(heading(page, 'Bo')).toBeVisible();
  await expect(shown(page, /Yesterday/).first()).toBeVisible();
  await expect(shown(page, /November 7/)).toHaveCount(0);
});

test('a custom range shows share and presence, and refuses to run backwards', async ({ page }) => {
  await startWithHistory(page);
  await control(page, 'radio', 'Custom').click();
  await page.getByLabel('First day').fill('2026-11-07');
  await page.getByLabel('Last day').fill('2026-11-06');
  await expect(shown(page, 'The last day can’t come before the first.')).toBeVisible();
  await page.getByLabel('Last day').fill('2026-11-07');
  await button(page, 'Show these days').click();

  await expect(control(page, 'img', 'Share of front time. Ash: 67%. Bo: 33%.')).toBeVisible();
  await control(page, 'radio', 'Presence').click();
  await expect(shown(page, /Co-fronting can push the total past 100%/)).toBeVisible();
  await expect(button(page, /^Ash, 4 h, 100%/)).toBeVisible();
  await expect(button(page, /^Bo, 2 h, 50%/)).toBeVisible();
});

test('custom fronts can be left out, and one group counted alone', async ({ page }) => {
  await startWithHistory(page);
  await expect(control(page, 'group', 'Tracked time: 14 h')).toBeVisible();
  await control(page, 'checkbox', 'Include custom fronts').click();
  await expect(control(page, 'group', 'Tracked time: 8 h')).toBeVisible();
  await control(page, 'radio', '14 days').click();
  await button(page, 'Night shift, 4 h, 50%').click();
  await expect(button(page, 'Bo, 4 h, 100%, 2 fronts, average 2 h, longest 2 h')).toBeVisible();
  await expect(button(page, /^Ash,/)).toHaveCount(0);
});

test('each chart has a spoken summary, and columns are read by touch or by button', async ({
  page,
}) => {
  await startWithHistory(page);
  await expect(control(page, 'img', '1 pair fronted together. Ash and Bo: 2 h.')).toBeVisible();
  await expect(
    control(page, 'img', /^Ash by hour of day.* 6:00.AM – 12:00.PM: 6 h\./),
  ).toBeVisible();
  const columns = control(page, 'img', /^Time per day.*Most: Friday, Nov 6, 6 h\./);
  await expect(shown(page, 'Monday, Nov 9')).toBeVisible();
  await button(page, 'Earlier column').click();
  await expect(shown(page, 'Sunday, Nov 8')).toBeVisible();
  await columns.tap({ position: { x: 10, y: 100 } });
  await expect(shown(page, 'Wednesday, Nov 4')).toBeVisible();

  expect(await axeFaults(page)).toEqual([]);
});

test('nothing runs off a 320 px screen with 200% text', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await startWithHistory(page);
  await setTextSize(page, 200);
  await page.reload();
  await openStatistics(page, true);
  await expect(heading(page, 'Co-fronting')).toBeVisible();
  const beyond = await shown(page, /./).evaluateAll((texts) =>
    texts
      .filter((text) => text.getBoundingClientRect().right > 320)
      .map((text) => text.textContent),
  );
  expect(beyond).toEqual([]);
});

test('a profile shows when they last fronted and their total time', async ({ page }) => {
  await startWithHistory(page);
  await openTab(page, 'Members');
  await button(page, /^Ash/).first().click();
  await expect(shown(page, /^Nov 9, 2026.*10:00.AM$/)).toBeVisible();
  await expect(shown(page, '6 h')).toBeVisible();
});

test('a summary is previewed with initials, printed, and offered as the next one’s start', async ({
  page,
}) => {
  await page.addInitScript(() => {
    window.print = () => (window.top.printed = document.body.innerText);
  });
  await startWithHistory(page);
  await button(page, 'Make a summary').click();
  await control(page, 'switch', 'Notes on fronts').click();
  await control(page, 'switch', 'Initials instead of names').click();
  const download = page.waitForEvent('download');
  await button(page, 'Export the entries as CSV').click();
  const file = await download;
  expect(file.suggestedFilename()).toBe('porch-2026-11-10.csv');
  expect(readFileSync(await file.path(), 'utf8')).toContain(
    '2026-11-07 10:00,2026-11-07 12:00,120,B.,Co-front,',
  );

  await button(page, 'Preview').click();
  const paper = page.frameLocator('iframe[title="Fronting summary"]');
  await expect(paper.getByRole('row', { name: 'B. 4 h 25% 29%' })).toBeVisible();
  await button(page, 'Print').click();
  await expect
    .poll(() => page.evaluate(() => window.printed))
    .toBe(await paper.locator('body').innerText());

  await goBack(page);
  await page.clock.fastForward('48:00:00');
  await control(page, 'radio', /^Since the last summary, Nov 10, 2026/).click();
  await button(page, 'Preview').click();
  await expect(paper.getByText(/^Nov 10, 2026.* – Nov 12, 2026/)).toBeVisible();
});

test('with no history, the screen leads on to Home', async ({ page }) => {
  await launch(page);
  await openStatistics(page);
  await button(page, 'Show all time').click();
  await button(page, 'Go to Home').click();
  await expect(control(page, 'tab', 'Home')).toHaveAttribute('aria-selected', 'true');
});
