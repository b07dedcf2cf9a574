import { t } from './walker';

export async function members({ tab, screen, overlay }) {
  await tab('members');
  await screen('new-member', t('members.add'));
  await screen('groups', t('members.groups'), async () => {
    await screen('group', 'Daytime', async () => {
      await screen('group-editor', t('groups.edit'));
      await overlay('group-members', t('groups.chooseMembers'));
    });
  });
  await screen('profile', 'Ash', async () => {
    await screen('member-editor', t('members.editProfile'), () =>
      overlay('group-picker', t('members.groups')),
    );
    await screen('member-history', t('members.history'));
    await overlay('merge-picker', t('members.merge.action'));
    await overlay('delete-member', t('members.delete.action'));
  });
}
