import { t } from './walker';

export async function settings({ stop, find, tab, screen, overlay, choose }) {
  await tab('more');
  await screen('settings', t('settings.title'), async () => {
    await overlay('word', t('settings.word.title'));
    await overlay('language', t('settings.language'));
    await overlay('appearance', t('settings.appearance'));
    await screen('export', t('backups.export'));
    await screen('backups', t('backups.title'), () =>
      overlay('restore', new RegExp(t('backups.beforeImportFrom', { app: 'Porch' }))),
    );
    await screen('delete-all', t('backups.deleteAll.title'));
    await screen('import-again', t('importFlow.title'), async () => {
      await choose('package.json');
      await find('button', t('importFlow.chooseAnother')).waitFor();
      await stop('import-refused');
    });
  });
}
