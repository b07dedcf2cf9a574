import { t } from './walker';

export async function statistics({ stop, find, tap, reach }) {
  await tap(t('navigation.history'), 'tab');
  // With large text a button stands in for the segments.
  const statistics = t('history.statistics');
  await find('radio', statistics).or(find('button', statistics)).click();
  await stop('statistics');
  // With large text the periods are behind one chip.
  if (await find('button', t('stats.range.label')).count()) await tap(t('stats.range.label'));
  await reach(t('stats.range.custom'), 'radio');
  await stop('custom-range');
}
