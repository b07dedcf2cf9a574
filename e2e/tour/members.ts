import { t } from './walker';

export async function members({ page, tab, tap, stop, screen, overlay }) {
  const menu = () => tap(t('members.menu'));
  await tab('members');
  await screen('new-member', t('members.add'));
  await overlay('members-menu', t('members.menu'));
  await menu();
  await screen('select', t('memberList.select.start'), async () => {
    await tap(t('memberList.select.allShown', { count: 7 }), 'checkbox');
    await overlay('bulk-menu', t('memberList.select.change'));
  });
  await menu();
  await screen('add-several', t('memberList.several.title'));
  await menu();
  await screen('fields', t('members.field.customFields'), () => overlay('rename-field', 'Age'));
  await menu();
  await screen('system-profile', t('systemProfile.title'), () =>
    screen('system-editor', t('systemProfile.edit')),
  );
  await screen('groups', t('members.groups'), async () => {
    await screen('group', 'Daytime', async () => {
      await screen('group-editor', t('groups.edit'));
      await overlay('group-members', t('groups.chooseMembers'));
    });
  });
  await screen('profile', 'Ash', async () => {
    await screen('member-editor', t('members.editProfile'), async () => {
      await overlay('group-picker', t('members.groups'));
      await tap(t('members.custom.add'));
      await stop('member-editor-fields');
    });
    await screen('member-history', t('members.history'));
    await menu();
    await tap(t('members.merge.action'));
    await tap('Kai', 'radio');
    await stop('merge-members');
    await page.keyboard.press('Escape');
    await menu();
    await overlay('delete-member', t('members.delete.action'));
  });
}
