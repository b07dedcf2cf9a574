import { gridRows } from './grid-rows';

const member = (name, fields = {}) => ({
  id: name,
  name,
  label: name,
  pronouns: null,
  color: '#8b5cf6',
  photoUri: null,
  archived: false,
  favorite: false,
  isCustomFront: false,
  ...fields,
});
const asleep = member('Asleep', { isCustomFront: true });
const few = [
  member('Ａｓｈ'),
  asleep,
  member('Bo', { archived: true }),
  member('Cy'),
  member('Zoë', { favorite: true }),
];
const many = [...few, ...Array.from({ length: 10 }, (_, index) => member(`M${index}`))];

function outline(members, view = {}) {
  const usual = {
    columns: 2,
    search: '',
    inGroup: undefined,
    recentIds: [],
    showsCustomFronts: true,
  };
  return gridRows(members, { ...usual, ...view }).map((row) =>
    'members' in row ? row.members.map(({ name }) => name).join(' ') : row.kind,
  );
}

test('favourites come first, the archived are hidden, and custom fronts stand apart', () => {
  expect(outline(few)).toEqual(['members', 'Zoë Ａｓｈ', 'Cy', 'customFronts', 'Asleep']);
  expect(outline(few, { showsCustomFronts: false }).at(-1)).toBe('customFronts');
});

test('a large system gets recent fronters and custom fronts above the grid', () => {
  const rows = outline(many, { recentIds: ['Cy', 'Bo', 'deleted', 'Asleep'] });
  expect(rows.slice(0, 4)).toEqual(['Cy Asleep', 'customFronts', 'Asleep', 'members']);
});

test('search and a group narrow everything, custom fronts too', () => {
  expect(outline(many, { search: 'as' })).toEqual(['Ａｓｈ Asleep']);
  expect(outline(many, { search: 'as', inGroup: new Set(['Asleep', 'Cy']) })).toEqual(['Asleep']);
});

test('with only a custom front, the first member is still asked for', () => {
  expect(outline([])).toEqual(['firstMember']);
  expect(outline([asleep])).toEqual(['firstMember', 'customFronts', 'Asleep']);
});
