import {
  button,
  control,
  createMembers,
  expect,
  field,
  goBack,
  heading,
  launch,
  openTab,
  shown,
  test,
} from './support/app';
import { fromMenu } from './support/menu';

test('first launch takes a language, a custom word and a country, and keeps them', async ({
  page,
}) => {
  await page.goto('/');
  await control(page, 'radio', 'Deutsch').click();
  await button(page, 'Weiter').click();
  await control(page, 'radio', 'Ein anderes Wort').click();
  await button(page, 'Weiter').click();
  await expect(shown(page, 'Das darf nicht leer sein.')).toHaveCount(2);
  await field(page, 'Einzahl').fill('Stern');
  await field(page, 'Mehrzahl').fill('Sterne');
  await button(page, 'Weiter').click();
  await button(page, 'Land, Vereinigte Staaten').click();
  await field(page, 'Suchen').fill('oster');
  await control(page, 'radio', 'Österreich').click();
  await button(page, 'Weiter').click();
  await button(page, /^Erstes Profil anlegen/).click();
  await field(page, 'Name').fill('Mika');
  await button(page, 'Speichern').click();
  await expect(control(page, 'tab', 'Sterne')).toBeVisible();

  await page.reload();
  await openTab(page, 'Sterne');
  await expect(shown(page, '1 Stern')).toBeVisible();
  await button(page, 'Ich muss mit jemandem sprechen').click();
  await expect(button(page, 'Anrufen: TelefonSeelsorge')).toBeVisible();
});

test('the editor stores every field, and invalid input loses nothing typed', async ({ page }) => {
  await launch(page, /^Create your first member/);
  await field(page, 'Pronouns').fill('they/them');
  await field(page, 'Roles').fill('Host, Cook');
  await field(page, 'What helps').fill('Warm tea');
  await field(page, 'Colour code').fill('teal');
  await field(page, 'Emoji').fill('🌙');
  for (const [name, value] of [
    ['Likes', 'Rain'],
    ['Age', '24'],
  ]) {
    await button(page, 'Add field').click();
    await field(page, 'New field: name').last().fill(name);
    await field(page, 'New field: value').last().fill(value);
  }
  await control(page, 'switch', /^Favourite/).click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose photo').click();
  await (await chooser).setFiles('assets/images/icon.png');
  await expect(button(page, 'Remove photo')).toBeVisible();

  await button(page, 'Save').click();
  await expect(shown(page, 'This can’t be empty.')).toBeVisible();
  await expect(shown(page, /^Write a colour as six digits/)).toBeVisible();
  await expect(field(page, 'Name')).toBeFocused();
  await field(page, 'Name').fill('Ａｓｈ');
  await control(page, 'radio', 'Teal').click();
  await button(page, 'Save').click();
  await expect(control(page, 'tab', 'Members')).toBeVisible();

  await page.reload();
  await openTab(page, 'Members');
  await field(page, 'Search members').fill('ash');
  await button(page, '🌙 Ａｓｈ, they/them · Favourite').click();
  await expect(shown(page, /^(Host|Cook|Warm tea|Rain|24)$/)).toHaveText([
    'Host',
    'Cook',
    'Warm tea',
    'Rain',
    '24',
  ]);
  await expect(page.locator('img[src^="blob:"]:not([inert] *)')).toHaveJSProperty(
    'naturalWidth',
    512,
  );
});

test('an unsaved profile survives going back and a restart, until it is discarded', async ({
  page,
}) => {
  await launch(page, /^Create your first member/);
  await field(page, 'Name').fill('Half a na');
  await goBack(page);
  await expect(page.getByTestId('toast')).toContainText('Not saved yet');
  await expect(page.getByTestId('toast')).toBeHidden();

  await page.reload();
  await openTab(page, 'Members');
  await button(page, 'Add member').click();
  await expect(field(page, 'Name')).toHaveValue('Half a na');
  await button(page, 'Discard changes').click();
  await expect(field(page, 'Name')).toHaveValue('');
});

test('an old draft undoes nothing that changed meanwhile', async ({ page }) => {
  await launch(page);
  await createMembers(page, 'Ash', 'Bo');
  await button(page, 'Bo').click();
  await button(page, 'Edit profile').click();
  await field(page, 'What helps').fill('Quiet');
  await button(page, 'Save').click();
  await heading(page, 'Profile').waitFor();
  await goBack(page);
  await button(page, 'Groups').click();
  for (const name of ['Day', 'Night']) {
    await button(page, 'New group').click();
    await field(page, 'Name').fill(name);
    await button(page, 'Save').click();
  }
  await heading(page, 'Groups').waitFor();
  await goBack(page);

  await button(page, 'Ash').click();
  await button(page, 'Edit profile').click();
  await field(page, 'What helps').fill('Tea');
  await button(page, 'Groups: None').click();
  await control(page, 'checkbox', 'Day').click();
  await page.keyboard.press('Escape');
  await goBack(page);
  await fromMenu(page, /^Merge into another profile/);
  await control(page, 'radio', 'Bo').click();
  await button(page, 'Keep the other one').click();
  await button(page, 'Merge').click();
  await expect(shown(page, 'Quiet')).toBeVisible();
  await goBack(page);
  await button(page, 'Groups').click();
  await button(page, /^Night/).click();
  await button(page, 'Choose members').click();
  await control(page, 'checkbox', 'Ash').click();
  await page.keyboard.press('Escape');

  await button(page, 'Ash').click();
  await button(page, 'Edit profile').click();
  await field(page, 'Pronouns').fill('xe');
  await button(page, 'Save').click();
  await expect(shown(page, /^(Day|Night)$/)).toHaveCount(2);
  await expect(shown(page, /Tea\s+Quiet|Quiet\s+Tea/)).toBeVisible();
});

test('several are added from a list, are offered the same fields, front, and are deleted', async ({
  page,
}) => {
  await launch(page);
  await openTab(page, 'Members');
  await fromMenu(page, /^Add several/);
  await field(page, 'Names').fill('- Ash\n- Bo\nash');
  await button(page, 'Add').click();
  await button(page, 'Ash').click();
  await button(page, 'Edit profile').click();
  await button(page, 'Add field').click();
  await field(page, 'New field: name').fill('Agee');
  await button(page, 'Save').click();
  await button(page, 'Front').click();
  await expect(button(page, 'Fronting now')).toBeDisabled();
  await goBack(page);

  await fromMenu(page, /^Custom fields/);
  await button(page, /^Agee/).click();
  await field(page, 'Name').fill('Age');
  await button(page, 'Save').click();
  await button(page, 'Age, In 1 profile').waitFor();
  await goBack(page);
  await button(page, 'Bo').click();
  await button(page, 'Edit profile').click();
  await field(page, 'Age').fill('9');
  await button(page, 'Save').click();
  await expect(shown(page, '9')).toBeVisible();

  await fromMenu(page, 'Delete profile');
  await button(page, 'Archive instead').click();
  await expect(button(page, 'Bring back from the archive')).toBeVisible();
  await fromMenu(page, 'Delete profile');
  await button(page, 'Delete').click();
  await expect(shown(page, '1 member')).toBeVisible();

  await fromMenu(page, /^System profile/);
  await button(page, 'Edit system profile').click();
  await field(page, 'Name').fill('The Grove');
  await button(page, 'Save').click();
  await expect(heading(page, 'The Grove')).toBeVisible();
});
