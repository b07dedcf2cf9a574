/** Random files drawn from few names, ids and times, so that they clash in every way. */
import fc from 'fast-check';

import { hour, photo, source } from './import-sources';

const pick = (...values) => fc.constantFrom(...values);
const some = (fields, maxLength = 4) => fc.array(fc.record(fields), { maxLength });

const ref = pick('a', 'b', 'c', 'd', 'e');
const id = fc.option(ref, { freq: 8 });
const refs = fc.array(ref, { maxLength: 3 });
const name = pick('Ash', 'ash', 'Bo', 'Zoë', 'Zoe\u0308', '', 'x'.repeat(90), '\0\ud83d');
const text = pick('Hello', 'hello', '', ' “q” \\ \n 🌙 ', 'a\0b\udc00', 'y'.repeat(70));
const time = fc
  .tuple(fc.integer({ min: 0, max: 6 }), pick(0, 0, 30_000, 70_000))
  .map(([hours, ms]) => hour(hours) + ms);
const maybeTime = fc.option(time, { freq: 8 });

export const arbitrarySource = fc
  .record({
    format: pick('sheaf', 'prism'),
    ids: pick('lasting', 'lasting', 'file-only', 'ours'),
    exportedAt: fc.option(time, { freq: 2 }),
    marksCustomFronts: fc.boolean(),
    members: some({
      id,
      name,
      pronouns: pick(null, 'he', 'they'),
      description: text,
      isCustomFront: pick(false, false, true),
      deleted: pick(false, false, false, true),
      photo: pick(null, null, photo()),
      fields: some({ key: name, value: text }, 2),
    }),
    groups: some({ id, name, parent: fc.option(ref, { freq: 2 }), members: refs }),
    intervals: some(
      {
        id,
        member: id,
        start: maybeTime,
        end: fc.oneof(time, time, pick('open', 'open', 'next-start', null)),
        primary: pick(undefined, undefined, true, false),
        status: text,
      },
      8,
    ),
    switches: some({ id, at: maybeTime, members: refs, notes: text }),
    comments: some({ row: id, text, time: maybeTime }, 2),
    notes: some({ id, author: id, to: id, body: text, readBy: refs, createdAt: maybeTime }, 3),
    channels: some({ id: ref, name }, 3),
    messages: some({ id, channel: id, member: id, body: text, createdAt: maybeTime }),
    journal: some({ id, member: id, title: text, body: text, createdAt: maybeTime }, 2),
    polls: some(
      {
        id,
        question: text,
        options: some({ id: ref, label: name }, 3),
        votes: some({ member: id, option: id }),
      },
      2,
    ),
  })
  .map(source);

export const arbitraryAnswers = fc.record({
  front: pick(null, 'take-file'),
  running: pick('keep', 'end'),
  differences: pick('none', 'fill', 'all'),
});
