import {
  button,
  control,
  expect,
  goBack,
  launch,
  openSettings,
  openTab,
  shown,
  test,
} from './support/app';

const OPEN_METEO = 'https://api.open-meteo.com/**';
const toggle = (page, name) => control(page, 'switch', name);

async function turnWeatherOn(page) {
  await launch(page);
  await openSettings(page);
  await toggle(page, /^Weather, Sends your rough location .* to Open-Meteo/).click();
  await expect(toggle(page, /^Weather/)).toBeChecked();
  await goBack(page);
  await openTab(page, 'Home');
}

// The shared fixture fails any test in which a request leaves the app's own origin.
test('acceptance 10: with location denied, the card reads "Location off" and no request is made', async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await turnWeatherOn(page);
  await expect(shown(page, 'Location off')).toBeVisible();
});

test('weather sends a rounded place, and keeps its last value when the service is gone', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 40.7484, longitude: -73.9857 });
  await page.clock.setFixedTime('2027-03-02T15:00:00Z');
  const requests = [];
  await page.route(OPEN_METEO, (route) => {
    requests.push(route.request());
    if (requests.length > 1) return route.abort();
    const json = { current: { time: '2027-03-02T15:00', temperature_2m: 7.4, weather_code: 3 } };
    return route.fulfill({ json, headers: { 'access-control-allow-origin': '*' } });
  });

  await turnWeatherOn(page);
  await expect(shown(page, '45 °F · Overcast')).toBeVisible();
  await expect(shown(page, /Today, 10:00.*Weather data by Open-Meteo\.com/s)).toBeVisible();
  expect(requests.map((request) => request.url())).toEqual([
    'https://api.open-meteo.com/v1/forecast?latitude=40.7&longitude=-74.0&current=temperature_2m,weather_code',
  ]);
  expect(requests[0].headers().referer).toBeFalsy();

  await page.clock.setFixedTime('2027-03-03T15:00:00Z');
  await page.reload();
  await expect.poll(() => requests.length).toBe(2);
  await expect(shown(page, '45 °F · Overcast')).toBeVisible();
  await expect(shown(page, /Yesterday, 10:00/)).toBeVisible();
});

test('reminders can be kept in a browser, which says that it cannot show them', async ({
  page,
}) => {
  await launch(page);
  await openTab(page, 'More');
  await button(page, 'Reminders').click();
  await expect(shown(page, /^Reminders only appear in the phone app/)).toBeVisible();

  await button(page, 'Add your first reminder').click();
  await page.getByLabel('Time', { exact: true }).fill('20:30');
  for (const day of ['Saturday', 'Sunday']) await control(page, 'checkbox', day).click();
  await button(page, 'Save').click();
  const reminder = toggle(page, /^8:30.PM, Mon, Tue, Wed, Thu, Fri$/);
  await reminder.click();
  await expect(reminder).not.toBeChecked();

  await page.reload();
  await openTab(page, 'More');
  await button(page, 'Reminders').click();
  await expect(reminder).not.toBeChecked();
  await button(page, /^Edit the reminder at 8:30/).click();
  await button(page, 'Delete reminder').click();
  await expect(button(page, 'Add your first reminder')).toBeVisible();
});

test('what needs a phone says so, and cannot be turned on', async ({ page }) => {
  await launch(page);
  await openSettings(page);
  for (const name of ['Biometric lock', 'Show on the lock screen', 'Calendar']) {
    await expect(
      toggle(page, `${name}, Not available here. It needs the phone app.`),
    ).toBeDisabled();
  }
});
