import { Keyboard, StyleSheet } from 'react-native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { canOpenURL, openURL } from 'expo-linking';

import { getCrisisMessage, saveCrisisMessage } from '@/services/care/crisis-message.service';
import { saveSafetyItem } from '@/services/care/safety-plan.service';
import { useCrisis } from '@/store/crisis';
import { phone } from '@/testing/phone';
import { control, createAppContext, press, renderApp, text } from '@/testing/render-app';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(),
  canOpenURL: jest.fn(),
}));

beforeEach(() => {
  jest.mocked(openURL).mockReset().mockResolvedValue(true);
  jest.mocked(canOpenURL).mockResolvedValue(false);
  useCrisis.setState({ unsavedCountry: null });
});

async function openCrisisScreen(context) {
  renderApp(context);
  await control('More');
  await press('I need to talk to someone');
}

test('acceptance 4: Text opens the composer with the saved message, and sends nothing', async () => {
  const context = await createAppContext({ country: 'GB' });
  await saveCrisisMessage(context, 'We need someone & soon');
  await openCrisisScreen(context);
  expect(openURL).not.toHaveBeenCalled();

  await press('Text Shout');

  expect(jest.mocked(openURL).mock.calls).toEqual([
    ['sms:85258&body=SHOUT%20We%20need%20someone%20%26%20soon'],
  ]);
});

test('acceptance 5: a country with call lines only shows them and its emergency number, and no Text', async () => {
  await openCrisisScreen(await createAppContext({ country: 'AT' }));

  await control('Call TelefonSeelsorge');
  await text('Emergency number: 112');
  expect(screen.queryByLabelText(/^Text /)).toBeNull();
  expect(screen.queryByTestId('crisis-button')).toBeNull();
});

test('a country that is not in the directory gets guidance and the switcher, and no guessed number', async () => {
  await openCrisisScreen(await createAppContext({ country: 'ET' }));

  await text('Call your local emergency number.');
  await control('Country, Ethiopia');
  expect(screen.queryByLabelText(/^(Call|Text) /)).toBeNull();
});

test('a call that cannot open says so and shows the number', async () => {
  jest.mocked(openURL).mockRejectedValue(new Error('no phone app'));
  await openCrisisScreen(await createAppContext({ country: 'AT' }));

  await press('Call TelefonSeelsorge');

  await text(/could not be started/);
  await text('142');
});

test('cancelling iOS’s call prompt is no failure', async () => {
  jest.mocked(openURL).mockRejectedValue(new Error('Unable to open URL'));
  jest.mocked(canOpenURL).mockClear().mockResolvedValue(true);
  await openCrisisScreen(await createAppContext({ country: 'AT' }));

  await press('Call TelefonSeelsorge');

  await waitFor(() => expect(canOpenURL).toHaveBeenCalledWith('tel:142'));
  expect(screen.queryByText(/could not be started/)).toBeNull();
});

test('the button rises with the keyboard', async () => {
  const listening = jest.spyOn(Keyboard, 'addListener');
  renderApp(await createAppContext());
  await control('More');
  const bottom = () => StyleSheet.flatten(screen.getByTestId('crisis-button').props.style).bottom;
  const atRest = bottom();
  const event = { endCoordinates: { height: 300, screenY: 400 } };

  for (const [name, listener] of listening.mock.calls) {
    if (name === 'keyboardWillShow') act(() => listener(event));
  }

  expect(bottom()).toBe(atRest + 300);
});

test('the lock hides trusted people and keeps a traveller’s country', async () => {
  const context = await createAppContext({ country: 'US', biometricLock: true });
  await saveSafetyItem(context, 'peopleAndPlaces', { text: 'Jo', phone: '(202) 555-0123' });
  await saveCrisisMessage(context, 'Please call');
  phone.deviceLock.outcome = 'cancelled';
  renderApp(context);
  await control('Unlock');
  await press('I need to talk to someone');
  await press(/^Country/);
  fireEvent.changeText(await screen.findByLabelText('Search'), 'Österreich');
  await press('Austria');
  await press('Grounding');
  await press('Back');
  await control('Call TelefonSeelsorge');
  expect(screen.queryByText('Jo')).toBeNull();

  await press('Back');
  phone.deviceLock.outcome = 'unlocked';
  await press('Unlock');
  await control('More');
  await press('I need to talk to someone');
  await press('Text Jo');
  expect(openURL).toHaveBeenCalledWith('sms:2025550123&body=Please%20call');
});

test.each([
  ['never answers', () => new Promise(() => undefined)],
  [
    'will not open',
    () => ({ then: (_resolve, reject) => reject(new Error('file is not a database')) }),
  ],
])('help is two taps away while the database %s', async (_state, database) => {
  renderApp(database());

  await press('I need to talk to someone');
  await press('Call 988 Suicide & Crisis Lifeline');

  expect(openURL).toHaveBeenCalledWith('tel:988');
});

test('the editor warns of a message too long for a text line, refuses one past the limit, and never cuts', async () => {
  const context = await createAppContext({ country: 'US' });
  await openCrisisScreen(context);
  await press('Write a message');
  const field = await screen.findByPlaceholderText(/hard time/);

  fireEvent.changeText(field, '💜'.repeat(601));
  await press('Save');
  await text('Use 600 characters or fewer.');

  fireEvent.changeText(field, '💜'.repeat(600));
  await text(/cannot receive more than 160 characters/);
  await press('Save');
  await waitFor(async () => expect(await getCrisisMessage(context)).toBe('💜'.repeat(600)));
});
