import { button, expect, goBack, heading, launch, openTab, shown, test } from './support/app';
import { deleteWith } from './support/together';

async function write(page, opener, words) {
  await button(page, opener).click();
  await page.getByRole('textbox').fill(words);
  await button(page, 'Save').click();
  await expect(button(page, `Edit: ${words}`)).toBeVisible();
}

test('the plan written under More is one tap from the crisis screen', async ({ page }) => {
  await launch(page);
  await openTab(page, 'More');
  await button(page, 'Safety plan').click();
  await expect(button(page, /^Add to /)).toHaveCount(5);
  await write(page, 'Add to Coping steps', 'Make tea');
  await write(page, 'Add to Coping steps', 'Walk');
  await button(page, 'Reorder: Coping steps').click();
  await button(page, 'Move up: Walk').click();
  await expect(button(page, /^Move up: /).first()).toHaveAccessibleName('Move up: Walk');
  await goBack(page);

  await button(page, 'I need to talk to someone').click();
  await button(page, 'Safety plan').click();
  await write(page, 'Edit: Walk', 'Walk to the park');
  await button(page, 'Edit: Make tea').click();
  await deleteWith(page, 'Delete');
  await expect(shown(page, 'Make tea')).toHaveCount(0);
  await expect(button(page, /^Edit: /)).toHaveCount(1);
  await goBack(page);
  await expect(heading(page, 'Talk to someone')).toBeVisible();
});

test('on a small phone, a line’s Call, grounding and the plan are in view at once', async ({
  page,
}) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await launch(page);
  await button(page, 'I need to talk to someone').click();
  for (const name of [/^Call 988/, 'Grounding', 'Safety plan']) {
    await expect(button(page, name)).toBeInViewport({ ratio: 1 });
  }
});
