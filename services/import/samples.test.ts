import { isDeepStrictEqual } from 'node:util';

import { createTestContext } from '@/testing/context';
import { sampleBytes, SAMPLES } from '@/testing/import-files';
import { contextFor, exported, importContent, inPlainTerms } from '@/testing/import-samples';
import { readEverything } from '@/testing/stored-data';

/** An expected record names only what it cares about, and gives no order for roles or members. */
function describes(wanted, record) {
  return Object.entries(wanted).every(([key, value]) => {
    if (key === 'notesContain') return value.every((words) => record.notes?.includes(words));
    const isSet = key === 'roles' || key === 'members';
    return isDeepStrictEqual(isSet ? [...value].sort() : value || null, record[key] || null);
  });
}

/** Pairs the records off, the most exactly described first, and gives what is left on each side. */
function unpaired(wantedRecords, records) {
  const unexpected = [...records];
  const missing = [...wantedRecords]
    .sort((a, b) => JSON.stringify(b).length - JSON.stringify(a).length)
    .filter((wanted) => {
      const place = unexpected.findIndex((record) => describes(wanted, record));
      return place < 0 || !unexpected.splice(place, 1);
    });
  return { missing, unexpected };
}

function expectToHold(everything, expected) {
  const held = inPlainTerms(everything);
  for (const list of ['members', 'groups', 'fronts'].filter((name) => expected[name])) {
    expect(unpaired(expected[list], held[list])).toEqual({ missing: [], unexpected: [] });
  }
  expect(held.counts).toMatchObject(expected.counts ?? {});
}

it('has samples of every other app’s format', () => {
  expect(new Set(SAMPLES.map(({ expected }) => expected.format)).size).toBe(14);
});

describe.each(SAMPLES)('$name', (sample) => {
  const { name, expected, passphrase } = sample;

  it('imports as expected, adds nothing a second time, and survives a full export', async () => {
    const context = await contextFor(sample);
    const load = () => importContent(context, sampleBytes(name), { passphrase });
    expect((await load()).format).toBe(expected.format);
    const first = await exported(context);
    expectToHold(first, expected);
    expect(JSON.stringify(first)).not.toMatch(/never-be-stored/i);

    const stored = await readEverything(context);
    expect(Object.values((await load()).added).filter(Boolean)).toEqual([]);
    expect(await readEverything(context)).toEqual(stored);

    const newInstall = await createTestContext();
    await importContent(newInstall, first, { mode: 'replace' });
    expect(await exported(newInstall)).toEqual(first);
  });
});
