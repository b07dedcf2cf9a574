import { fireEvent, screen } from '@testing-library/react-native';

import { HOUR } from '@/constants/time';
import { deleteMember } from '@/services/members/member-removal.service';
import { addMember } from '@/testing/context';
import { storeEntry } from '@/testing/front';
import { control, createAppContext, press, renderApp, text } from '@/testing/render-app';
import { rangeOf } from '@/utils/stats-ranges';

/** Each of the names fronts for an hour and a half yesterday, half an hour of it with the next. */
async function showYesterdayOf(names) {
  const context = await createAppContext();
  const { from } = rangeOf('yesterday', Date.now());
  const ids = [];
  for (const [index, name] of names.entries()) {
    ids.push(await addMember(context, name));
    const times = [index, index + 1.5].map((hour) => new Date(from + hour * HOUR).toISOString());
    await storeEntry(context, ids[index], ...times);
  }
  renderApp(context);
  await press('History');
  await press('Statistics');
  return { context, ids };
}

test('the charts are drawn, and the figures follow a change to the history', async () => {
  const { context, ids } = await showYesterdayOf(['Ash', 'Bo']);
  await control('Ash, 1 h 30 min, 50%, 1 front');
  for (const summary of [/^Time per day/, /^Bo by hour of day/, /^1 pair fronted together/]) {
    fireEvent(await control(summary), 'layout', { nativeEvent: { layout: { width: 320 } } });
  }
  expect(screen.getByText('1 h', { includeHiddenElements: true })).toBeTruthy();

  await deleteMember(context, ids[1]);
  await control('Ash, 1 h 30 min, 100%, 1 front');
  await text('Nobody fronted together in this period.');
});

test('a long list is cut short, and the rest can be searched', async () => {
  await showYesterdayOf([...'ABCDEFGHIJK', 'Zoë']);
  await control(/^Share of front time.* Others: 48%\.$/);
  expect(screen.queryByLabelText(/^Zoë, /)).toBeNull();
  await press('Show all 12');
  fireEvent.changeText(await control('Search'), 'zoe');
  await control('Zoë, 1 h 30 min, 8%, 1 front');
});
