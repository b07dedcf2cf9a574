import { dismissNotificationAsync, scheduleNotificationAsync } from 'expo-notifications';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import { WIDGET_NAMES } from '@/constants/widgets';

import { frontDisplay } from './front-display.android';

jest.mock('expo', () => ({ isRunningInExpoGo: () => false }));
jest.mock('@/widgets/android-widget', () => ({
  androidWidget: (card) => `drawn: ${card.headline}`,
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  dismissNotificationAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('react-native-android-widget', () => ({
  registerWidgetTaskHandler: jest.fn(),
  requestWidgetUpdate: jest.fn(),
}));

const CARD = { title: 'Fronting now', headline: 'Ash', detail: 'Since 12:00', colors: [] };

test('the activity is one silent, ongoing notification, which ends under the same name', async () => {
  await frontDisplay.showActivity(CARD, { renew: false });
  await frontDisplay.showActivity(null, { renew: false });

  const [[{ identifier, content, trigger }]] = scheduleNotificationAsync.mock.calls;
  expect(content).toMatchObject({ title: 'Ash', sticky: true, autoDismiss: false, sound: false });
  expect(trigger).toEqual({ channelId: 'activity' });
  expect(dismissNotificationAsync.mock.calls).toEqual([[identifier]]);
});

test('the app redraws the widget that the manifest names', async () => {
  await frontDisplay.showWidget(CARD);
  const [[{ widgetName, renderWidget }]] = requestWidgetUpdate.mock.calls;
  expect([widgetName, renderWidget({})]).toEqual([WIDGET_NAMES.widget, 'drawn: Ash']);
});

test('the system gets a drawing for a new widget, and the data stays closed for a removed one', async () => {
  const [loadCard, renderWidget] = [jest.fn(async () => CARD), jest.fn()];
  frontDisplay.serveWidget(loadCard);
  const [[handle]] = registerWidgetTaskHandler.mock.calls;

  await handle({ widgetAction: 'WIDGET_DELETED', renderWidget });
  expect(loadCard).not.toHaveBeenCalled();
  await handle({ widgetAction: 'WIDGET_ADDED', renderWidget });
  expect(renderWidget.mock.calls).toEqual([['drawn: Ash']]);
});
