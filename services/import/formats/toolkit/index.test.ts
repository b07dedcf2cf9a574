import { asBirthday, asColor, asInlinePhoto, asTexts, asTime, fieldText } from '.';

it.each([
  ['2024-03-01T23:15:42.987Z', '2024-03-01T23:15:42.987Z'],
  ['2019-03-01T23:15:42.987654', '2019-03-01T23:15:42.987Z'],
  ['2024-03-01T23:15:00.5Z', '2024-03-01T23:15:00.500Z'],
  ['2024-03-01 09:00:00+0530', '2024-03-01T03:30:00.000Z'],
  ['2024-03-01T09:00-02', '2024-03-01T11:00:00.000Z'],
  ['2024-03-01', '2024-03-01T00:00:00.000Z'],
  ['1700000000000', '2023-11-14T22:13:20.000Z'],
  [1_700_000_000, '2023-11-14T22:13:20.000Z'],
  [{ _seconds: 1_700_000_000, _nanoseconds: 999_999_999 }, '2023-11-14T22:13:20.999Z'],
])('reads the time %j', (value, iso) => expect(asTime(value)).toBe(Date.parse(iso)));

it.each([0, -1, 1e20, '', 'Jan 2, 2024', '2024-13-01', '0000-01-01T00:00:00.000Z', {}, true])(
  'finds no time in %j',
  (value) => expect(asTime(value)).toBeNull(),
);

it('reads short colours and alpha only where the format has them', () => {
  expect(['#AABBCC', 'aabbcc', '#abc', '#aabbccdd', 'red'].map((text) => asColor(text))).toEqual([
    ...['#aabbcc', '#aabbcc', null, null, null],
  ]);
  expect(asColor('#abc', { short: true })).toBe('#aabbcc');
  expect(asColor('#aabbccdd', { alpha: 'first' })).toBe('#bbccdd');
  expect(asColor('#aabbccdd', { alpha: 'last' })).toBe('#aabbcc');
});

it('turns values into text, with zero and false among them', () => {
  expect([0, false, ['a', '', 2], [], null].map(fieldText)).toEqual([
    '0',
    'No',
    'a, 2',
    null,
    null,
  ]);
  expect(asTexts(['a', 1, null, '', {}])).toEqual(['a', '1']);
  expect(['0004-03-14', '1999-04-01T00:00:00Z'].map(asBirthday)).toEqual(['03-14', '1999-04-01']);
});

it('takes a photo from base64, never from a link or a path', async () => {
  const digits = btoa('sixteen or more bytes');
  for (const value of [digits, `data:image/png;base64,${digits}`]) {
    expect(Buffer.from(await asInlinePhoto(value).read()).toString()).toBe('sixteen or more bytes');
  }
  expect(asInlinePhoto('https://example.org/a/long/address.png')).toBeNull();
  expect(asInlinePhoto('file:///data/user/0/avatar.png')).toBeNull();
});
