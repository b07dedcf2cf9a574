import { button, control, expect, heading, openTab, shown, test } from './support/app';
import { fileOf, openAtFirstLaunch, pick, runImport } from './support/import';

// The fixture fails this if the picture is fetched.
test('a profile’s spoilers, links, mentions and long text wait for a tap', async ({ page }) => {
  const description = [
    'Triggers: ||sirens||. Ask @Robin, or see [this](https://example.com/a).',
    '![lake](https://example.com/lake.png) <img src="https://example.com/x.png">',
    'And on and on. '.repeat(300_000),
  ].join('\n\n');
  const members = [
    { id: 'a', name: 'Ash', description },
    { id: 'b', name: 'Robin' },
  ];
  await openAtFirstLaunch(page);
  await pick(page, fileOf(JSON.stringify({ id: 'ours', members, switches: [] })));
  await runImport(page);
  await button(page, 'Done').click();
  await openTab(page, 'Members');
  await button(page, /^Ash/).click();

  await expect(button(page, 'Show more')).toBeVisible();
  expect(await page.content()).not.toContain('sirens');
  await control(page, 'link', /Show.spoiler/).press('Enter');
  await expect(shown(page, /Triggers: sirens/)).toBeVisible();

  await control(page, 'link', 'this').click();
  await expect(shown(page, /^https:\/\/example.com\/a/)).toBeVisible();
  await button(page, 'Cancel').click();
  await control(page, 'link', '@Robin').click();
  await expect(heading(page, 'Robin').first()).toBeVisible();
});
