import {
  button,
  control,
  expect,
  field,
  goBack,
  heading,
  launch,
  openTab,
  shown,
  test,
} from './support/app';
import { axeFaults } from './support/axe';
import { manyMembersExport } from './support/many-members';
import { fromMenu } from './support/menu';
import { SAMPLE_NOW } from './support/sample-system';
import { crisisButtonFaults, layoutFaults, settle } from './support/screen-checks';
import { pick } from './support/together';

const toast = (page) => page.getByTestId('toast');

/** The tour's system is too small and too tidy to have these screens. */
async function inspect(page, name) {
  await settle(page);
  if (process.env.PICTURES)
    await page.screenshot({ path: `${process.env.PICTURES}/many/${name}.png` });
  const faults = [await axeFaults(page), await layoutFaults(page), await crisisButtonFaults(page)];
  expect.soft(faults.flat(), name).toEqual([]);
}

test.beforeEach(async ({ page }) => {
  await page.clock.setSystemTime(SAMPLE_NOW);
  await launch(page, /^Import from another app/);
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await chooser).setFiles(manyMembersExport());
  await button(page, 'Import').click();
  await button(page, 'Done').click();
  await openTab(page, 'Members');
  await expect(shown(page, '508 members')).toBeVisible();
});

test('500 members are jumped to, sorted, searched and changed many at a time', async ({ page }) => {
  await inspect(page, 'list');
  await button(page, /^A–Z/).click();
  await inspect(page, 'letters');
  await button(page, 'T').click();
  await expect(button(page, 'Taba')).toBeInViewport();
  await button(page, /^T, Jump/).click();
  await button(page, 'A').click();
  await expect(button(page, 'Alba')).toBeInViewport();

  await field(page, 'Search members').fill('zozi');
  await inspect(page, 'found-elsewhere');
  await button(page, 'Archived, Zozi').click();
  await expect(button(page, 'Zozi')).toBeVisible();
  await control(page, 'radio', 'Members').click();
  await field(page, 'Search members').fill('protector');
  await button(page, /^Search everything for “protector”/).click();
  await expect(button(page, /Sam.*protector/)).toBeVisible();
  await goBack(page);

  await field(page, 'Search members').fill('ko');
  await fromMenu(page, /^Select several/);
  await expect(field(page, 'Search members')).toBeInViewport();
  await control(page, 'checkbox', 'All shown (20)').click();
  await control(page, 'checkbox', 'Beko').click();
  await inspect(page, 'selecting');
  await button(page, 'Change').click();
  await button(page, 'Archive').click();
  await expect(shown(page, '489 members')).toBeVisible();
  await toast(page).getByRole('button', { name: 'Undo' }).click();
  await expect(shown(page, '508 members')).toBeVisible();

  await fromMenu(page, /^Select several/);
  await control(page, 'checkbox', 'All shown (20)').click();
  await button(page, 'Change').click();
  await pick(page, 'Add to a group', 'Daytime');
  await expect(toast(page)).toContainText('Added to the group: 20');
  await pick(page, 'Group: All groups', 'In no group');
  await expect(shown(page, 'Nobody here fits this filter.')).toBeVisible();
  await button(page, 'Clear').click();
  await pick(page, 'Group: In no group', 'Daytime');
  await pick(page, 'Sort by: Name', 'Last fronted');
  await expect(button(page, /^Ash, .*Fronting now$/)).toBeInViewport();
  await inspect(page, 'sorted');
});

test('what an import doubled is made one: entries, profiles and groups', async ({ page }) => {
  await fromMenu(page, /^Overlapping entries/);
  await expect(control(page, 'checkbox', /^Beko/)).not.toBeChecked();
  await expect(shown(page, 'at work · in a meeting')).toBeVisible();
  await inspect(page, 'overlaps');
  await button(page, 'Join the ticked (1)').click();
  await expect(control(page, 'checkbox', /^Alba/)).toBeHidden();
  await goBack(page);

  await field(page, 'Search members').fill('him');
  await button(page, 'Sam, he/him').click();
  await fromMenu(page, /^Merge into another profile/);
  await field(page, 'Search').fill('sam');
  await control(page, 'radio', 'Sam, she/her').click();
  await inspect(page, 'merge');
  await button(page, 'Keep the other one').click();
  await button(page, 'Merge').click();
  await expect(shown(page, 'Tea')).toBeVisible();
  await expect(shown(page, 'he/him')).toBeVisible();
  await expect(shown(page, /no sirens/)).toHaveCount(0);
  await inspect(page, 'merged-profile');
  await goBack(page);

  await button(page, 'Groups').click();
  await expect(button(page, 'Locket, 0 members · Level 7 · in Box')).toBeVisible();
  await inspect(page, 'groups');
  await button(page, 'Hide the subgroups of House').click();
  await expect(button(page, /^Locket/)).toBeHidden();
  await button(page, '1 group may be here twice').click();
  await inspect(page, 'doubled-groups');
  await button(page, 'Merge').click();
  await field(page, 'Search groups').fill('litt');
  await button(page, 'Littles, 2 members · in Daytime').click();
  await button(page, 'Alba').click();
  await expect(heading(page, 'Alba')).toBeVisible();
});
