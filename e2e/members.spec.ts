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
  for (const [number, name, value] of [
    [1, 'Age', '24'],
    [2, 'Likes', 'Rain'],
  ]) {
    await button(page, 'Add field').click();
    await field(page, `Field ${number}: name`).fill(name);
    await field(page, `Field ${number}: value`).fill(value);
  }
  await button(page, 'Move field 2 up').click();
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
  await button(page, 'Ａｓｈ, they/them · Favourite').click();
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

test('deleting offers archiving first, and two profiles can be merged', async ({ page }) => {
  await launch(page);
  await createMembers(page, 'Ash', 'Ashe', 'Bo');

  await button(page, 'Bo').click();
  await button(page, 'Delete profile').click();
  await button(page, 'Archive instead').click();
  await expect(button(page, 'Bring back from the archive')).toBeVisible();
  await goBack(page);
  await expect(shown(page, '2 members')).toBeVisible();

  await button(page, 'Ashe').click();
  await button(page, /^Merge into another profile/).click();
  await control(page, 'radio', 'Ash').click();
  await button(page, 'Merge').click();
  await expect(shown(page, '1 member')).toBeVisible();

  await control(page, 'radio', 'Archived').click();
  await button(page, 'Bo').click();
  await button(page, 'Delete profile').click();
  await button(page, 'Delete').click();
  await expect(heading(page, 'Members')).toBeVisible();
  await expect(shown(page, /^Nobody is archived/)).toBeVisible();
});
