import { button, control, expect, field, heading, openTab, test } from './support/app';
import { axeFaults } from './support/axe';
import { startWithSystem } from './support/front';
import { crisisButtonFaults, layoutFaults, settle } from './support/screen-checks';

// The tour's system is too small to have these parts.
test('a large system’s Home and its full list of times are accessible, and the list is searched', async ({
  page,
}) => {
  async function faults() {
    await settle(page);
    return [
      ...(await axeFaults(page)),
      ...(await layoutFaults(page)),
      ...(await crisisButtonFaults(page)),
    ];
  }
  await startWithSystem(page, 'usual');
  await expect(field(page, 'Search members')).toBeVisible();
  expect(await faults()).toEqual([]);

  await openTab(page, 'History');
  await control(page, 'radio', 'Statistics').click();
  await control(page, 'radio', '1 year').click();
  await settle(page);
  await button(page, /^Show all \d+$/).click();
  const rows = page.getByRole('dialog').getByRole('button', { name: /%/ });
  await expect(rows.nth(3)).toBeVisible();
  expect(await faults()).toEqual([]);

  const [name] = (await rows.nth(3).getAttribute('aria-label')).split(/, | \(/);
  await field(page, 'Search').fill(name);
  await rows.filter({ hasText: name }).first().click();
  await expect(heading(page, new RegExp(`^${name}`))).toBeVisible();
});
