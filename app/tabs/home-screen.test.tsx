import { AccessibilityInfo } from 'react-native';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { HOUR } from '@/constants/time';
import { switchFront } from '@/services/front/front.service';
import { addMember } from '@/testing/context';
import { storedEntries, storeEntry } from '@/testing/front';
import { control, createAppContext, press, renderApp, text } from '@/testing/render-app';

async function withAshAndBo(options = {}) {
  const context = await createAppContext({}, options);
  for (const name of ['Ash', 'Bo']) await addMember(context, name, { id: name });
  return context;
}
const chips = () =>
  screen
    .queryAllByLabelText(/^Fronting: /)
    .map((chip) => chip.props.accessibilityLabel.split(', ').slice(0, 2).join(', '));
const expectChips = (...shown) =>
  waitFor(() => expect(chips()).toEqual(shown.map((one) => `Fronting: ${one}`)));

test('acceptance 1: a fresh Home asks for the first member and shows the crisis button', async () => {
  renderApp(await createAppContext());
  expect(await control('Create your first member')).toBeTruthy();
  expect(await control('I need to talk to someone')).toBeTruthy();
});

test('acceptance 3: a long press shows B as co-front beside A, and another ends only B', async () => {
  renderApp(await withAshAndBo());
  await press('Ash');
  fireEvent(await control('Bo'), 'longPress');
  await expectChips('Ash, Primary', 'Bo, Co-front');
  fireEvent(await control('Bo, Co-front'), 'longPress');
  await expectChips('Ash, Primary');
});

test('a screen reader can co-front, and hears each change', async () => {
  const spoken = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  renderApp(await withAshAndBo());
  fireEvent(await control('Bo'), 'accessibilityAction', { nativeEvent: { actionName: 'coFront' } });
  await expectChips('Bo, Co-front');
  await press('End all');
  await text('Nobody is marked as fronting');
  expect(spoken.mock.calls.map(([words]) => words).slice(-2)).toEqual([
    'Bo joined as co-front',
    'Ended every front',
  ]);
});

test('a switch that cannot be stored says so, and Home keeps showing what is stored', async () => {
  let isFull = false;
  const context = await withAshAndBo({
    onStatement(sql) {
      if (isFull && sql === 'COMMIT') throw new Error('database or disk is full');
    },
  });
  renderApp(context);
  await press('Ash');
  await expectChips('Ash, Primary');
  isFull = true;
  await press('Bo');
  await text(/out of space, so nothing was saved/);
  await expectChips('Ash, Primary');
  expect(await storedEntries(context)).toHaveLength(1);
});

test('undoing a switch from hours ago asks first', async () => {
  const context = await withAshAndBo();
  await storeEntry(context, 'Ash', Date.now() - 5 * HOUR);
  await switchFront({ ...context, now: () => Date.now() - 3 * HOUR }, 'Bo');
  renderApp(context);
  await press('Undo: Switched to Bo');
  await press('Keep it');
  await expectChips('Bo, Primary');
  await press('Undo: Switched to Bo');
  await press('Undo');
  await expectChips('Ash, Primary');
});

test('End now also saves what was typed in the sheet', async () => {
  const context = await withAshAndBo();
  await storeEntry(context, 'Ash', Date.now() - HOUR);
  renderApp(context);
  await press(/^Fronting: Ash, Primary, 1 h/);
  fireEvent.changeText(await control('Status'), 'x'.repeat(61));
  await press('End now');
  await text('Use 60 characters or fewer.');
  fireEvent.changeText(await control('Status'), 'tired');
  await press('End now');
  await text('Ash stopped fronting');
  expect(await storedEntries(context)).toMatchObject([
    { status: 'tired', endAt: expect.any(Number) },
  ]);
});
