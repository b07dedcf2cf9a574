import { button, expect, field, shown, test } from './support/app';
import { deleteWith, dialog, launchWith, openTogether, pick, restart } from './support/together';

async function send(page, words) {
  await field(page, 'Message').fill(words);
  await button(page, 'Send').click();
  await expect(field(page, 'Message')).toHaveValue('');
}

test('members post, edit and delete, and unsent text keeps its author through a restart', async ({
  page,
}) => {
  await launchWith(page, 'Ash', 'Bo');
  await openTogether(page, 'Chat');
  await button(page, 'Create the first channel').click();
  await field(page, 'Channel name').fill('Kitchen');
  await button(page, 'Save').click();

  await send(page, 'Tea?');
  await pick(page, 'Posting as: Ash', 'Bo');
  await send(page, 'Yes pleas');
  await button(page, /^Bo, .*: Yes pleas$/).click();
  await button(page, 'Edit or delete').click();
  await dialog(page, 'Edit message').getByRole('textbox').fill('Yes please');
  await pick(page, 'From: Bo', 'Ash');
  await button(page, 'Save').click();
  await expect(button(page, /^Ash, .* edited: Yes please$/)).toBeVisible();
  await button(page, /^Ash, .*: Tea\?$/).click();
  await button(page, 'Reply').click();
  await send(page, 'With ||honey||');
  await expect(button(page, 'Reply to Ash: Tea?')).toBeVisible();
  await shown(page, /Show\sspoiler/).click();
  await expect(shown(page, /With honey/)).toBeVisible();
  await button(page, /^Ash, .*: Tea\?$/).click();
  await button(page, 'Edit or delete').click();
  await deleteWith(page, 'Delete message');
  await expect(shown(page, 'Tea?')).toHaveCount(0);

  const unsent = 'One\nline\nafter\nanother\nand\nanother';
  await field(page, 'Message').fill(unsent);
  const crisis = await button(page, 'I need to talk to someone').boundingBox();
  const input = await field(page, 'Message').boundingBox();
  expect(input.x + input.width).toBeLessThan(crisis.x);
  expect((await button(page, 'Send').boundingBox()).y).toBeGreaterThan(crisis.y + crisis.height);

  await restart(page, unsent);
  await openTogether(page, 'Chat');
  await button(page, /^Kitchen, 2 messages/).click();
  await expect(field(page, 'Message')).toHaveValue(unsent);
  await button(page, 'Send').click();
  await expect(button(page, /^Bo, .*: One/)).toBeVisible();
  await button(page, 'Edit channel').click();
  await deleteWith(page, 'Delete channel');
  await expect(button(page, 'Create the first channel')).toBeVisible();
});
