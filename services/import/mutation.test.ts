import fc from 'fast-check';

import { createTestContext } from '@/testing/context';
import { sampleBytes, SAMPLES, toBytes } from '@/testing/import-files';
import { contextFor, documentOf, exported, importContent } from '@/testing/import-samples';
import { readEverything } from '@/testing/stored-data';
import { AppError } from '@/utils/app-error';

const SEED = Number(process.env.MUTATION_SEED ?? 4);
const RUNS = Number(process.env.MUTATION_RUNS ?? 12);

// prettier-ignore
const ODD_VALUES = [
  undefined, null, true, 0, -1, 1.5, 1e308, 9e15, '', ' ', '__proto__', 'constructor', '\0', '\ud83c',
  '9999-99-99T99:99:99Z', '9999-12-31T23:59:59Z', '🌙'.repeat(300), [], [null], [[]], {}, { toString: 1 },
];

/** Every place in a document, as its holder and key. */
function placesIn(holder, places = []) {
  for (const [key, value] of Object.entries(holder)) {
    places.push([holder, key]);
    if (value && typeof value === 'object') placesIn(value, places);
  }
  return places;
}

/** Overwrites places with odd values, or with other places' values: repeats, cycles and dead ids. */
function mutatedJson(json) {
  const anyPlace = fc.noBias(fc.nat(placesIn(json).length - 1));
  const change = fc.tuple(
    anyPlace,
    fc.oneof(
      anyPlace,
      fc.constantFrom(...ODD_VALUES).map((value) => ({ value })),
    ),
  );
  return fc.array(change, { minLength: 1, maxLength: 40, size: 'max' }).map((changes) => {
    const copy = structuredClone(json);
    const [places, untouched] = [placesIn(copy), placesIn(json)];
    for (const [place, source] of changes) {
      const [holder, key] = places[place];
      const [from, fromKey] = untouched[source] ?? [source, 'value'];
      holder[key] = from[fromKey];
    }
    return JSON.stringify(copy);
  });
}

/** Overwrites a few bytes, and now and then cuts the file short. */
function mutatedBytes(bytes) {
  const anyPlace = fc.noBias(fc.nat(bytes.length - 1));
  const changes = fc.array(fc.tuple(anyPlace, fc.nat(255)), { minLength: 1, maxLength: 3 });
  return fc
    .tuple(changes, fc.oneof({ arbitrary: fc.constant(bytes.length), weight: 3 }, anyPlace))
    .map(([overwrites, end]) => {
      const copy = bytes.slice(0, end);
      for (const [place, byte] of overwrites) copy[place] = byte;
      return copy;
    });
}

/** Either a refusal in words with nothing changed, or an import that is whole and can be kept. */
async function expectAllOrNothing(sample, content, passphrase) {
  const context = await contextFor(sample);
  const before = await readEverything(context);
  const result = await importContent(context, content, { passphrase }).catch((error) => {
    if (error instanceof AppError) return null;
    throw error;
  });
  if (!result) return expect(await readEverything(context)).toEqual(before);

  const everything = await exported(context);
  if (!sample.importFirst) {
    const { members, customFronts, photos: _, ...others } = result.added;
    expect(everything.members).toHaveLength(members + customFronts);
    for (const [list, count] of Object.entries(others))
      expect(everything[list]).toHaveLength(count);
  }
  const again = await importContent(context, content, { passphrase });
  expect(Object.entries(again.added).filter(([, count]) => count > 0)).toEqual([]);
  await importContent(await createTestContext(), everything, { mode: 'replace' });
}

function check(contents, numRuns, test) {
  return fc.assert(fc.asyncProperty(contents, test), { seed: SEED, numRuns, endOnFailure: true });
}

describe.each(SAMPLES)('$name', (sample) => {
  const document = documentOf(sample);

  it('imports whole or not at all with damaged bytes', () =>
    // Each try of an encrypted file derives its key again.
    check(mutatedBytes(sampleBytes(sample.name)), sample.passphrase ? 2 : RUNS, (bytes) =>
      expectAllOrNothing(sample, bytes, sample.passphrase),
    ));

  if (document) {
    it('imports whole or not at all with wrong values', () =>
      check(mutatedJson(document.json), RUNS, (json) =>
        expectAllOrNothing(sample, toBytes(document.repack(json))),
      ));
  }
});

it('restores our own export whole or not at all with wrong values', async () => {
  const context = await createTestContext();
  await importContent(context, sampleBytes('plural-star/typical-phone.zip'));
  await check(mutatedJson(await exported(context)), RUNS, (json) => expectAllOrNothing({}, json));
});
