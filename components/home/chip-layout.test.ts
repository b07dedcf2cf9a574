import { layOutChips, shortenNames } from './chip-layout';

test.each([327, 342, 600])('up to ten fronters each have a cell at %d px', (width) => {
  for (let count = 1; count <= 10; count++) {
    const { shown, columns, rows } = layOutChips(count, width);
    expect(shown).toBe(count);
    expect(columns * rows).toBeGreaterThanOrEqual(count);
  }
});

test('past that, and with large text, a last cell is left for the rest', () => {
  expect(layOutChips(14, 342)).toMatchObject({ columns: 5, shown: 9 });
  expect(layOutChips(3, 136)).toMatchObject({ columns: 1, shown: 1 });
});

test('short names tell apart those who share a first name', () => {
  expect(
    shortenNames([
      'Remy Ito',
      'Anaïs Castro',
      'Anaïs Cole',
      'Anaïs Park',
      '✦ Wren Li',
      'Bo',
      'Bo Lund',
    ]),
  ).toEqual(['Remy', 'Anaïs Ca', 'Anaïs Co', 'Anaïs P', '✦ Wren', 'Bo', 'Bo L']);
});
