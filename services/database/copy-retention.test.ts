import { worthKeeping } from './copy-retention';

/** The places, newest first, of the copies that stay. */
function keptOf(reasons, megabytes) {
  const copies = reasons.map((reason, id) => ({ id, reason, sizeBytes: megabytes * 1e6 }));
  return worthKeeping(copies)
    .map(({ id }) => id)
    .sort();
}

test('copies made by hand push out only each other', () => {
  const reasons = [...Array(4).fill('manual'), ...Array(5).fill('backup')];
  expect(keptOf(reasons, 1)).toEqual([0, 1, 4, 5, 6, 7]);
});

test('snapshots stay within 200 MB, the newest of each kind first', () => {
  const reasons = ['deletion', 'deletion', 'deletion', 'restore', 'merge', 'import', 'import'];
  expect(keptOf(reasons, 1)).toEqual([0, 1, 2, 3, 4, 5]);
  expect(keptOf(reasons, 64)).toEqual([0, 3, 5]);
});

test('the last snapshot and that of the last import stay however large they are', () => {
  expect(keptOf(['merge', 'deletion', 'import', 'import'], 500)).toEqual([0, 2]);
});
