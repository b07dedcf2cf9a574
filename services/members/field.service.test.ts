import fc from 'fast-check';

import { addMember, createTestContext } from '@/testing/context';

import { toOwnFields, withOfferedFields } from './field-order';
import { listFields, moveField, renameField } from './field.service';
import { getMemberProfile } from './member.service';

let context;

/** Each profile is the one-letter names of its fields, numbered as an import numbers them. */
async function systemOf(...profiles) {
  context = await createTestContext();
  for (const [id, keys] of profiles.entries()) {
    const customFields = [...keys].map((key, order) => ({ key, value: `${key}${id}`, order }));
    await addMember(context, 'Someone', { id: `${id}`, customFields });
  }
}
const systemOrder = async () => (await listFields(context)).map(({ key }) => key).join('');
const fieldsOf = async (id) => (await getMemberProfile(context, `${id}`)).customFields;
const orderOf = async (id) => (await fieldsOf(id)).map(({ key }) => key).join('');

test.each([
  [['abc', 'cd'], 'abcd'],
  [['ac', 'bc', 'ab'], 'abc'],
  [['ca', 'abc', 'abc'], 'abc'],
  [['aab', ''], 'ab'],
])('the profiles %j give the order %s', async (profiles, expected) => {
  await systemOf(...profiles);
  expect(await systemOrder()).toBe(expected);
});

test('a move shifts that one field in each profile, which otherwise keeps its order', async () => {
  await systemOf('abcd', 'cbd', 'ab');
  await moveField(context, 'd', 0);
  expect(await systemOrder()).toBe('dabc');
  expect([await orderOf(0), await orderOf(1), await orderOf(2)]).toEqual(['dabc', 'dcb', 'ab']);
});

test('a field lands where it was put, whoever has which fields', async () => {
  const profiles = fc.array(fc.subarray([...'abcdef'], { minLength: 1 }), {
    minLength: 1,
    maxLength: 5,
  });
  const property = fc.asyncProperty(profiles, fc.nat(), fc.nat(), async (chosen, from, to) => {
    await systemOf(...chosen);
    const keys = [...(await systemOrder())];
    const place = to % keys.length;
    const [key] = keys.splice(from % keys.length, 1);
    keys.splice(place, 0, key);
    await moveField(context, key, place);
    expect(await systemOrder()).toBe(keys.join(''));
  });
  await fc.assert(property, { seed: 3, numRuns: 150 });
});

test('renaming is for everyone, and under a name in use keeps both values', async () => {
  await systemOf('ab', 'b', 'c');
  await renameField(context, 'b', ' a ');
  expect(await fieldsOf(0)).toMatchObject([
    { key: 'a', value: 'a0' },
    { key: 'a', value: 'b0' },
  ]);
  expect(await listFields(context)).toEqual([
    { key: 'a', count: 2 },
    { key: 'c', count: 1 },
  ]);
  await expect(renameField(context, 'a', ' ')).rejects.toThrow('common.errors.required');
  await expect(renameField(context, 'b', 'x')).rejects.toThrow('common.errors.notFound');
});

test('the editor offers every field around a member’s own, and stores only the filled ones', () => {
  const own = [
    { key: 'd', value: '1' },
    { key: 'b', value: '2' },
  ];
  const system = [...'abcde'];
  const rows = withOfferedFields(own, system);
  expect(rows.map(({ key }) => key).join('')).toBe('acdbe');

  rows[0].value = 'typed';
  rows[3].value = ' ';
  expect(toOwnFields([...rows, { key: 'New', value: '' }], own, system)).toEqual([
    { key: 'a', value: 'typed', order: 0 },
    { key: 'd', value: '1', order: 2 },
    { key: 'New', value: '', order: 5 },
  ]);
});
