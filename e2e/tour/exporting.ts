import { t } from './walker';

export async function exporting({ page, stop, find, tab, tap, screen, overlay }) {
  await tab('more');
  await screen('export-settings', t('settings.title'), () =>
    screen('export', t('backups.export'), async () => {
      await overlay('export-passphrase', t('exportPassphrase.action'), async () => {
        await page.getByRole('button', { name: t('exportPassphrase.submit'), exact: true }).click();
        await stop('export-passphrase-refused');
      });
      await find('button', t('exportPluralKit.action')).scrollIntoViewIfNeeded();
      await tap(t('exportPluralKit.private'), 'switch');
      await stop('export-pluralkit');
    }),
  );
}
