import { act, screen, waitFor } from '@testing-library/react-native';

import { DAY } from '@/constants/time';
import { getStoredWeather } from '@/services/home-cards/weather.service';
import { getSettings } from '@/services/settings/settings.service';
import { passTime, phone, setAppState } from '@/testing/phone';
import { control, createAppContext, press, renderApp, text } from '@/testing/render-app';

const source = phone.weatherSource;

function comeBack() {
  act(() => setAppState('background'));
  act(() => setAppState('active'));
}

test('acceptance 10: with weather on and location denied, the card reads "Location off" and no request is made', async () => {
  source.answer = 'denied';
  const context = await createAppContext();
  renderApp(context);
  await press('More');
  await press('Settings');
  await press(/^Weather, Sends your rough location .* to Open-Meteo/);
  await text(/^Location is off for Porch/);
  await press('Back');

  await press('Home');

  await text('Location off');
  expect((await getSettings(context)).weatherEnabled).toBe(true);
  expect(source).toMatchObject({ timesAsked: 1, timesLocated: 0, requests: [] });
});

test('off by default, it touches neither the location nor the network', async () => {
  source.permission = 'granted';
  renderApp(await createAppContext());
  await control('More');
  comeBack();
  await press('More');
  await press('Settings');
  await control(/^Weather/);
  expect(source).toMatchObject({ timesAsked: 0, timesLocated: 0, requests: [] });
});

test('location allowed in the phone’s settings brings the weather, with its time and credit', async () => {
  source.permission = 'denied';
  renderApp(await createAppContext({ weatherEnabled: true }));
  await text('Location off');

  source.permission = 'granted';
  comeBack();

  await text('7 °C · Overcast');
  await text(/^Today, \d\d:\d\d\sWeather data by Open-Meteo\.com$/);
  expect(source.requests).toHaveLength(1);
  await press(/^7 °C/);
  expect(source.openProviderPage).toHaveBeenCalled();
});

test('the weather loads as soon as the network is back', async () => {
  Object.assign(source, { permission: 'granted', online: false });
  renderApp(await createAppContext({ weatherEnabled: true }));
  await waitFor(() => expect(source.connectionListeners.size).toBe(1));

  act(() => source.setOnline(true));

  await text('7 °C · Overcast');
});

test('offline, it shows the last value with its time, or nothing', async () => {
  Object.assign(source, { permission: 'granted', online: false, prefersFahrenheit: () => true });
  const isOnline = jest.spyOn(source, 'isOnline');
  renderApp(await createAppContext({ weatherEnabled: true }));
  await waitFor(() => expect(isOnline).toHaveBeenCalled());
  expect(screen.queryByText(/Open-Meteo|Location off/)).toBeNull();

  source.online = true;
  comeBack();
  await text('45 °F · Overcast');

  source.online = false;
  passTime(DAY);
  comeBack();
  await text(/^Yesterday, \d\d:\d\d/);
  expect(source.requests).toHaveLength(1);
});

test('turning it off forgets the last value', async () => {
  source.permission = 'granted';
  const context = await createAppContext({ weatherEnabled: true });
  renderApp(context);
  await text('7 °C · Overcast');
  await press('More');
  await press('Settings');
  await press(/^Weather/);
  await waitFor(async () => expect(await getStoredWeather(context)).toBeNull());
});
