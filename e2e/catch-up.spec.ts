import { HOUR, MINUTE } from '@/constants/time';

import {
  button,
  expect,
  field,
  goBack,
  heading,
  launch,
  openTab,
  shown,
  test,
} from './support/app';
import { tile } from './support/front';
import { SAMPLE_NOW, sampleExport } from './support/sample-system';

const ago = (ms) => new Date(SAMPLE_NOW - ms).toISOString();

/** The sample system, in which Rowan has been away, with a long channel and a note on a front. */
async function launchWithLongChat(page) {
  const file = sampleExport({});
  const full = JSON.parse(file.buffer.toString());
  full.frontEntries[0].notes = 'The car is on level 3';
  full.notes.push({ ...full.notes[0], id: 'for-wren', toMemberId: 'Wren', pinned: false });
  for (let index = 0; index < 600; index++) {
    const body =
      index === 200
        ? 'Meet at the CAFÉ ||by the clinic||'
        : `Message ${index} ${'and more '.repeat(index % 9)}`;
    const createdAt = ago(500 * HOUR - index * MINUTE);
    full.chatMessages.push({
      id: `m${index}`,
      channelId: 'general',
      memberId: 'Kai',
      body,
      createdAt,
    });
  }
  await page.clock.setSystemTime(SAMPLE_NOW);
  await launch(page, /^Import from another app/);
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await chooser).setFiles({ ...file, buffer: Buffer.from(JSON.stringify(full)) });
  await button(page, 'Import').click();
  await button(page, 'Done').click();
}

test('someone who comes back reads what happened', async ({ page }) => {
  await launchWithLongChat(page);
  await openTab(page, 'Home');
  // Any scrolling that it takes to reach the tile comes first.
  await tile(page, 'Wren').click({ trial: true });
  const before = await tile(page, 'Kai').boundingBox();
  await tile(page, 'Wren').click();
  const line = button(page, /^Wren was last here .*Since then: /);
  await expect(line).toBeInViewport();
  for (const name of [/unread notes? for Wren/, /^Pinned: /]) {
    await expect(button(page, name)).toBeInViewport({ ratio: 1 });
  }
  expect(await tile(page, 'Kai').boundingBox()).toEqual(before);
  await line.click();

  await expect(heading(page, 'While you were away')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Only writing' }).click();
  await page.getByRole('checkbox', { name: 'Newest first' }).click();
  await expect(shown(page, 'The car is on level 3')).toBeVisible();
  await button(page, /^What shall we cook\?, Poll/).click();
  await expect(button(page, 'Voting as: Wren')).toBeVisible();
  await goBack(page);
  // By its time: the list reuses rows, so the first in the page need not be the top one.
  await button(page, /^Ash, Fronting.*12:05/).click();
  await expect(button(page, /^Ash, Primary, .*at the library/)).toBeVisible();
});

test('search opens the very message in a long channel', async ({ page }) => {
  await launchWithLongChat(page);
  await openTab(page, 'Together');
  await button(page, 'Search').click();
  await field(page, 'Words to find').fill('planner');
  await expect(button(page, 'Ash, Planner')).toBeVisible();
  await field(page, 'Words to find').fill('message');
  await button(page, 'All results in Chat').click();
  await expect(button(page, /^Kai, Message 595/)).toBeVisible();
  await field(page, 'Words to find').fill('cafe');
  await button(page, /^Kai, Meet at the CAFÉ \[Spoiler\], General/).click();
  await expect(button(page, /: Meet at the CAFÉ/)).toBeInViewport({ ratio: 1 });
  await page.waitForTimeout(500);
  await expect(button(page, /: Meet at the CAFÉ/)).toBeInViewport({ ratio: 1 });
  await page.mouse.move(200, 300);
  for (const [distance, words] of [
    [-500, /: Message 120 /],
    [500, /: Message 290 /],
  ]) {
    await expect(async () => {
      await page.mouse.wheel(0, distance);
      await expect(button(page, words)).toBeAttached({ timeout: 100 });
    }).toPass({ intervals: [0] });
  }
  await button(page, 'Newest messages').click();
  await expect(button(page, /They were on sale/)).toBeInViewport();
});
