import { createServer } from 'node:http';

import { HOUR, MINUTE } from '@/constants/time';
import { createTestContext } from '@/testing/context';
import { createWeatherSource } from '@/testing/stand-ins';

import {
  getStoredWeather,
  LOCATE_TIMEOUT,
  refreshWeather,
  setWeatherEnabled,
} from './weather.service';
import { deleteAllData } from '../backups/wipe.service';
import { askOpenMeteo } from '../device/open-meteo';

// The example in the specification.
const ANSWER = '{"current":{"time":"2025-01-15T10:00","temperature_2m":7.4,"weather_code":3}}';

let server;
let requests;
let respond;
let context;
let source;

beforeEach(async () => {
  requests = [];
  respond = (response) => response.end(ANSWER);
  server = createServer((request, response) => {
    requests.push(request);
    respond(response);
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  const origin = `http://127.0.0.1:${server.address().port}`;
  source = {
    ...createWeatherSource(),
    permission: 'granted',
    conditionsAt: (place) => askOpenMeteo(origin, place),
  };
  context = await createTestContext({ onDisk: true });
  await setWeatherEnabled(context, true);
});

afterEach(() => {
  jest.useRealTimers();
  server.closeAllConnections();
  server.close();
});

const refresh = () => refreshWeather(context, source);
const useFakeTimeouts = () =>
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });

async function storeAnOldValue() {
  await refresh();
  context.clock.time += HOUR;
  requests.length = 0;
  return getStoredWeather(context);
}

test('it sends a rounded place and nothing else, and stores the value with its time', async () => {
  await refresh();

  expect(requests.map(({ method, url }) => `${method} ${url}`)).toEqual([
    'GET /v1/forecast?latitude=52.5&longitude=13.4&current=temperature_2m,weather_code',
  ]);
  expect(requests[0].headers['cache-control']).toBe('no-store');
  expect(await getStoredWeather(context)).toEqual({ celsius: 7.4, code: 3, readAt: context.now() });
});

test('south and west are rounded too', async () => {
  source.locate = async () => ({ latitude: -23.5605, longitude: -46.0333 });
  await refresh();
  expect(requests[0].url).toContain('latitude=-23.6&longitude=-46.0&');
});

test.each([
  ['the weather is off', () => setWeatherEnabled(context, false)],
  ['location is denied', () => (source.permission = 'denied')],
  ['location was never asked for', () => (source.permission = 'askable')],
  ['the phone is offline', () => (source.online = false)],
])('while %s, it neither locates nor asks', async (_when, arrange) => {
  await arrange();
  await refresh();
  expect([source.timesLocated, source.timesAsked, requests.length]).toEqual([0, 0, 0]);
});

test('it asks again after a quarter of an hour, or if the clock was set back', async () => {
  for (const [step, total] of [
    [0, 1],
    [14 * MINUTE, 1],
    [MINUTE, 2],
    [-HOUR, 3],
  ]) {
    context.clock.time += step;
    await refresh();
    expect(requests).toHaveLength(total);
  }
});

test.each([
  ['a refusal', (response) => response.writeHead(429).end('{"error":true,"reason":"Limit"}')],
  ['a page that is not JSON', (response) => response.end('<html>Sign in to this network</html>')],
  ['a missing value', (response) => response.end(ANSWER.replace('7.4', 'null'))],
  ['a dropped connection', (response) => response.destroy()],
  [
    'a redirect, which is not followed',
    (response) => response.writeHead(302, { location: '/elsewhere' }).end(),
  ],
])('after %s, the last value stays', async (_answer, answer) => {
  const last = await storeAnOldValue();
  respond = answer;
  await refresh();
  expect(requests).toHaveLength(1);
  expect(await getStoredWeather(context)).toEqual(last);
});

test.each([
  ['never answers', () => undefined],
  ['stops halfway', (response) => response.write('{"current":')],
])('a server that %s is given 8 seconds', async (_how, stall) => {
  const last = await storeAnOldValue();
  useFakeTimeouts();
  const stalled = new Promise((resolve) => (respond = (response) => resolve(stall(response))));
  let isDone = false;
  const refreshing = refresh().then(() => (isDone = true));
  await stalled;

  await jest.advanceTimersByTimeAsync(7999);
  expect(isDone).toBe(false);
  await jest.advanceTimersByTimeAsync(1);
  await refreshing;
  expect(await getStoredWeather(context)).toEqual(last);
});

test('a phone that finds no position gives up without asking', async () => {
  useFakeTimeouts();
  const searching = new Promise((resolve) => (source.locate = () => new Promise(() => resolve())));
  const refreshing = refresh();
  await searching;
  await jest.advanceTimersByTimeAsync(LOCATE_TIMEOUT);
  await refreshing;
  expect(requests).toEqual([]);
});

test('turned off while the phone looks for its position, it sends nothing', async () => {
  source.locate = () =>
    setWeatherEnabled(context, false).then(() => ({ latitude: 1, longitude: 2 }));
  await refresh();
  expect(requests).toEqual([]);
});

test('an answer that arrives after all data was deleted is not stored', async () => {
  await storeAnOldValue();
  respond = (response) => deleteAllData(context).then(() => response.end(ANSWER));
  await refresh();
  expect(await getStoredWeather(context)).toBeNull();
});
