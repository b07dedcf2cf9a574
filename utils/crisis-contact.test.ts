import LINES from '@/constants/crisis/lines.json';
import { LANGUAGES } from '@/types/settings';

import { countryName } from './countries';
import {
  callUrl,
  cleanPhoneNumber,
  emergencyNumberIn,
  linesIn,
  textBody,
  textUrl,
} from './crisis-contact';

const countriesOf = (lines) => [...new Set(lines.map((line) => line.countryCode))].sort();

test('call lines cover at least 46 countries, and text lines six', () => {
  expect(countriesOf(LINES.filter((line) => line.phone)).length).toBeGreaterThanOrEqual(46);
  expect(countriesOf(LINES.filter((line) => line.textNumber))).toEqual([
    'AU',
    'CA',
    'GB',
    'IE',
    'NZ',
    'US',
  ]);
});

test('every line can be reached, and its country can be chosen in every language', () => {
  for (const line of LINES) {
    expect(callUrl(line.phone ?? line.textNumber, 'android')).toMatch(/^tel:\*?\d+$/);
    expect(emergencyNumberIn(line.countryCode)).toBe(line.emergencyNumber);
    for (const language of LANGUAGES) expect(countryName(line.countryCode, language)).toBeTruthy();
  }
});

test('an emergency number is never guessed', () => {
  expect([emergencyNumberIn('ET'), emergencyNumberIn(''), linesIn('ET')]).toEqual([null, null, []]);
});

test('a call keeps leading zeros and stars, and iOS is not asked to dial a star', () => {
  expect(callUrl('0800 111 0-111', 'ios')).toBe('tel:08001110111');
  expect(callUrl('*4141', 'android')).toBe('tel:*4141');
  expect(callUrl('*4141', 'ios')).toBeNull();
});

test.each([
  ['ios', 'I need help', 'sms:85258&body=SHOUT%20I%20need%20help'],
  ['android', 'I need help', 'sms:85258?body=SHOUT%20I%20need%20help'],
  ['ios', 'A & B', 'sms:85258&body=SHOUT%20A%20%26%20B'],
  ['android', 'A & B', 'sms:85258?body=SHOUT%20A%20%2526%20B'],
  ['ios', '💜\ud83d', 'sms:85258&body=SHOUT%20%F0%9F%92%9C'],
  ['ios', '', 'sms:85258&body=SHOUT'],
])('on %s, "%s" becomes %s', (platform, message, url) => {
  expect(textUrl('85258', textBody({ textKeyword: 'SHOUT' }, message), platform)).toBe(url);
});

test('with no keyword and no message the composer opens empty', () => {
  expect(textUrl('0477 13 11 14', textBody({}, ''), 'ios')).toBe('sms:0477131114');
});

test.each([
  ['\u202a+1 (202) 555\u20110123\u202c', 'tel:+12025550123'],
  ['+44 (0)20 7946 0123', 'tel:+442079460123'],
  ['030/23125.000', 'tel:03023125000'],
])('a typed or pasted number is dialled as meant: %s', (typed, url) => {
  expect(callUrl(cleanPhoneNumber(typed), 'ios')).toBe(url);
});

test.each(['12', 'ask Jo', '555 0123 ext 4', '555?body=hi'])('"%s" is no phone number', (typed) => {
  expect(() => cleanPhoneNumber(typed)).toThrow('safetyPlan.notAPhoneNumber');
});
