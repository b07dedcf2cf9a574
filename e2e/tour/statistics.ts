import { t } from './walker';

export async function statistics({ stop, find, tap, reach, screen, overlay }) {
  // With large text the views, and the periods, are behind one button each.
  async function choose(menu, option) {
    if (await find('button', menu).count()) await tap(menu);
    await reach(option, 'radio');
  }
  await tap(t('navigation.history'), 'tab');
  await overlay('jump', t('history.jump.title'));
  await overlay('who-was-fronting', t('history.at.title'));
  await choose(t('history.view'), t('history.month'));
  await stop('month');
  await screen('day', t('common.yesterday'));

  await choose(t('history.view'), t('history.statistics'));
  await stop('statistics');
  await screen('summary', t('summary.open'), async () => {
    await overlay('summary-journal', t('summary.journal'));
    await screen('summary-preview', t('summary.preview'));
  });
  await choose(t('stats.range.label'), t('stats.range.custom'));
  await stop('custom-range');
}
