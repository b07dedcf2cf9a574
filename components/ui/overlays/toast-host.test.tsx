import { act, screen } from '@testing-library/react-native';

import { SECOND } from '@/constants/time';
import { showToast } from '@/store/toasts';
import { passTime } from '@/testing/phone';
import { control, createAppContext, press, renderApp, text } from '@/testing/render-app';

test('an error goes with its screen, and Undo only when the crisis screen opens', async () => {
  renderApp(await createAppContext());
  await press('More');
  await press('Settings');
  act(() => showToast({ message: 'Not saved', isError: true }));
  await text('Not saved');
  passTime(2 * SECOND);
  await press('Back');
  await control('Reminders');
  expect(screen.queryByText('Not saved')).toBeNull();

  act(() => showToast({ message: 'Deleted', action: { label: 'Take back', onPress: jest.fn() } }));
  passTime(2 * SECOND);
  await press('Reminders');
  await control('Take back');
  await press('I need to talk to someone');
  expect(screen.queryByTestId('toast')).toBeNull();
});
