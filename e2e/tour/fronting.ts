import { t } from './walker';

export async function fronting({ tab, overlay, tap, find, stop }) {
  await tab('home');
  await overlay('entry-sheet', t('front.chip', { details: 'Ash' }));
  await overlay('several', t('several.action'), async () => {
    await tap(t('several.past'), 'radio');
    await tap('Kai', 'checkbox');
    await stop('several-past');
    await overlay('make-room', t('common.save'));
  });
  await overlay('earlier', t('corrections.earlier.changeSpoken'));
  await tap(t('front.notSure.name'));
  await find('button', t('front.chip', { details: t('front.notSure.name') })).waitFor();
  await stop('not-sure');
  await overlay('not-sure-entry', t('front.chip', { details: t('front.notSure.name') }));
  await tap(t('common.undo'));
  await tab('history');
  await overlay('new-entry', t('front.entry.add'));
  await overlay('past-entry', 'Juniper');
}
