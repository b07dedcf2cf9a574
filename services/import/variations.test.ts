import { SAMPLES } from '@/testing/import-files';
import {
  contextFor,
  documentOf,
  exported,
  importContent,
  inPlainTerms,
} from '@/testing/import-samples';

const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);
const isRecord = (object) => ['id', '_id', 'uuid'].some((key) => typeof object[key] === 'string');

/** JSON text in which `change` has rewritten the entries of every object. */
function rewritten(json, change) {
  return JSON.stringify(json, (key, value) =>
    isObject(value) ? Object.fromEntries(change(Object.entries(value), value, key)) : value,
  );
}

const escaped = (letter) => `\\u${letter.charCodeAt(0).toString(16).padStart(4, '0')}`;

const VARIATIONS = {
  'a byte order mark': (json) => `\ufeff${JSON.stringify(json)}`,
  'tabs and CRLF': (json) => `${JSON.stringify(json, null, '\t')}\n`.replaceAll('\n', '\r\n'),
  'a long blank start': (json) => ' \n'.repeat(100) + JSON.stringify(json),
  'escaped accents and emoji': (json) => JSON.stringify(json).replace(/[^\0-\x7f]/g, escaped),
  // With no field definitions, the order of Simply Plural's `info` is the only order there is.
  'keys in reverse': (json) =>
    rewritten(json, (entries, _, key) => (key === 'info' ? entries : entries.reverse())),
  'unknown keys': (json) =>
    rewritten(json, (entries, object, key) =>
      key === '' || isRecord(object)
        ? [['añadido', { by: ['a later version'] }], ...entries]
        : entries,
    ),
  'null keys left out': (json) =>
    rewritten(json, (entries) => entries.filter(([, value]) => value !== null)),
};

async function outcomeOf(sample, content) {
  const context = await contextFor(sample);
  const { format, added } = await importContent(context, content);
  const everything = await exported(context);
  const { members, groups, fronts } = inPlainTerms(everything);
  const { notes, chatMessages, journalEntries, polls } = everything;
  const texts = [...notes, ...chatMessages, ...journalEntries, ...polls].map(
    (record) => record.body ?? record.question,
  );
  // A colour from the palette goes by a member's place in the file.
  const profiles = members.map(({ color: _, ...profile }) => profile);
  const inAnyOrder = [profiles, groups, fronts, texts].map((list) =>
    list.map((item) => JSON.stringify(item)).sort(),
  );
  return { format, added, inAnyOrder };
}

const WITH_JSON = SAMPLES.map((sample) => ({ ...sample, ...documentOf(sample) })).filter(
  ({ json }) => json,
);

describe.each(WITH_JSON)('$name', ({ json, repack, ...sample }) => {
  it.each(Object.keys(VARIATIONS))('reads the same with %s', async (variation) => {
    const varied = await outcomeOf(sample, repack(VARIATIONS[variation](json)));
    expect(varied).toEqual(await outcomeOf(sample, repack(json)));
  });
});
