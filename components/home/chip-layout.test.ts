import { layOutChips } from './chip-layout';

test.each([327, 342, 600])('up to ten fronters each have a cell at %d px', (width) => {
  for (let count = 1; count <= 10; count++) {
    const { shown, columns } = layOutChips(count, width);
    expect(shown).toBe(count);
    expect(columns * 2).toBeGreaterThanOrEqual(count);
  }
});

test('past that, and with large text, a last cell is left for the rest', () => {
  expect(layOutChips(14, 342)).toMatchObject({ columns: 5, shown: 9 });
  expect(layOutChips(3, 136)).toMatchObject({ columns: 1, shown: 1 });
});
