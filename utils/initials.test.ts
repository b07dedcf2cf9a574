import { createNameHider, distinctInitials } from './initials';

const NAMES = [
  'Ash (she/her)',
  'Anaïs Côté',
  'Remy Ito',
  'Remy Lee',
  'The Watcher',
  '✨𝓛𝓾𝓷𝓪✨',
  'さくら',
  'Alex',
  '🦊',
  'Mary-Jo',
];
const initials = distinctInitials(NAMES);
const hide = createNameHider(NAMES.map((name, at) => ({ name, initials: initials[at] })));

test('initials tell everyone apart', () => {
  expect(initials).toEqual(['A.', 'A.C.', 'R.I.', 'R.L.', 'T.W.', 'L.', 'さ.', 'A.2', '#', 'M.']);
});

test.each([
  ['Ask @Ash, or ASH’s friend alex.', 'Ask @A., or A.’s friend A.2.'],
  ['I saw Ash. Then anais cote came', 'I saw A. Then A.C. came'],
  ['Côté and Ito, with Remy Lee', 'A.C. and R.I., with R.L.'],
  ['Remy was here', 'R. was here'],
  ['the washing, as the watcher said', 'the washing, as T.W. said'],
  ['luna, 𝓛𝓾𝓷𝓪 and Ａｓｈ', 'L., L. and A.'],
  ['今日はさくらが来た', '今日はさ.が来た'],
  ['Ashs Tasche, _Ash_, ash123', 'A.s Tasche, _A._, A.123'],
  ['Mary-Jo, or just Jo', 'M., or just M.'],
  ['She told her that Ash knew', 'She told her that A. knew'],
  ['Nobody is named here.', 'Nobody is named here.'],
])('"%s" becomes "%s"', (written, hidden) => {
  expect(hide(written)).toBe(hidden);
});
