import { t } from './walker';
import { laterExport } from '../support/sample-system';

export async function importing({ stop, find, tab, tap, reach, back, overlay, choose }, settings) {
  await tab('more');
  await tap(t('settings.title'));
  await tap(t('importFlow.title'));
  await choose('fixtures/imports/prism/typical.prism');
  await find('textbox', t('importFlow.passphrase.label')).waitFor();
  await stop('import-passphrase');
  await back();
  await choose('fixtures/imports/simply-plural/export-2026.json');
  await find('heading', t('importPreview.title')).waitFor();
  await stop('import-preview');
  await overlay('import-reasons', t('importPreview.kinds.notBroughtOver'));
  await overlay('import-matches', t('importMatches.everyone'));
  await overlay('import-leave-out', t('importChoices.leaveOut.title'));
  await back();
  await choose(laterExport(settings));
  await find('heading', t('importFronts.question')).waitFor();
  await stop('import-later-file');
  await reach(t('importFronts.take'), 'radio');
  await overlay('import-running-front', 'Kai');
  await overlay('import-differences', t('importChoices.differences.title'));
}
