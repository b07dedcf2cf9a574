import { t } from './walker';

export async function importing({ stop, find, tab, tap, back, overlay, choose }) {
  await tab('more');
  await tap(t('settings.title'));
  await tap(t('importFlow.title'));
  await choose('fixtures/imports/prism/typical.prism');
  await find('textbox', t('importFlow.passphrase.label')).waitFor();
  await stop('import-passphrase');
  await back();
  await choose('fixtures/imports/simply-plural/export-2026.json');
  await find('heading', t('importFlow.preview.title')).waitFor();
  await stop('import-preview');
  await overlay('import-reasons', t('importFlow.kinds.notBroughtOver'));
  await overlay('import-matches', t('importFlow.match.everyone'));
}
