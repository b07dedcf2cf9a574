import { t } from './walker';

export async function fronting({ tab, overlay }) {
  await tab('home');
  await overlay('entry-sheet', t('front.chip', { details: 'Ash' }));
  await overlay('co-front-picker', t('front.addCoFront'));
  await tab('history');
  await overlay('new-entry', t('front.entry.add'));
  await overlay('jump', t('history.jump.title'));
  await overlay('who-was-fronting', t('history.at.title'));
  await overlay('past-entry', 'Juniper');
}
