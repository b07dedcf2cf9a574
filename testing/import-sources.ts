/** Invented files in the readers' neutral shape, for testing what comes after reading. */
import { HOUR } from '@/constants/time';
import { planImport, prepareImport, runImport } from '@/services/import/import.service';
import { createSourceData } from '@/services/import/source-data';

import { at } from './context';
import { exported } from './import-samples';

const DAY_START = at('2026-11-01T00:00:00Z');

/** Tests tell time in hours from the start of one day, a month before the test clock. */
export const hour = (count) => DAY_START + Math.round(count * HOUR);
export const inHours = (time) => (time === null ? null : (at(time) - DAY_START) / HOUR);

/** Members may be given as bare names, which are then their ids too. */
export function source({ format = 'sheaf', members = [], ...rest } = {}) {
  const people = members.map((member) =>
    typeof member === 'string' ? { id: member, name: member } : member,
  );
  return createSourceData(format, { members: people, ...rest });
}

export function interval(member, from, to, rest = {}) {
  const end = typeof to === 'number' ? hour(to) : to;
  return { id: `${member}@${from}`, member, start: hour(from), end, ...rest };
}

export const switchTo = (time, ...members) => ({ at: hour(time), members });

/** Bytes that begin like a JPEG. */
export function photo(text = 'pixels') {
  const bytes = Uint8Array.from([0xff, 0xd8, 0xff, ...Buffer.from(text)]);
  return { sizeBytes: bytes.length, read: () => bytes };
}

/** The files are a month old, and their fronts run on all the same unless a test says otherwise. */
export async function plan(context, file, choices) {
  return planImport(context, await prepareImport(context, file), { running: 'keep', ...choices });
}

export async function add(context, file, choices) {
  return runImport(context, await plan(context, file, choices));
}

export const addedInAll = ({ added }) => Object.values(added).reduce((sum, count) => sum + count);

/** The count of each finding in a preview or a result, by the last part of its reason. */
export function reasons({ findings }) {
  const counts = {};
  for (const { reason, count } of findings) {
    const name = reason.split('.').at(-1);
    counts[name] = (counts[name] ?? 0) + count;
  }
  return counts;
}

/** The full export, with `history` as lines such as "Ash 8-10", "+Bo 9-10" (co-front), "Ash 10-". */
export async function stored(context) {
  const { exportedAt: _, ...all } = await exported(context);
  const nameOf = (id) => all.members.find((member) => member.id === id)?.name ?? null;
  const entries = [...all.frontEntries].sort((a, b) => at(a.startAt) - at(b.startAt));
  return Object.defineProperties(all, {
    nameOf: { value: nameOf },
    names: { value: all.members.map(({ name }) => name) },
    history: {
      value: entries.map(({ memberId, startAt, endAt, isPrimary }) => {
        const span = `${inHours(startAt)}-${inHours(endAt) ?? ''}`;
        return `${isPrimary ? '' : '+'}${nameOf(memberId)} ${span}`;
      }),
    },
  });
}

/** A file with some of everything. */
export function richSource(rest = {}) {
  return source({
    exportedAt: hour(24),
    members: [{ id: 'ash', name: 'Ash', photo: photo(), roles: ['Host'] }, 'Bo'],
    groups: [
      { id: 'inner', name: 'Inner', parent: 'outer', members: ['Bo'] },
      { id: 'outer', name: 'Outer', members: ['ash'] },
    ],
    intervals: [interval('ash', 8, 10), interval('gone', 9, 10), interval('Bo', 10, 'open')],
    notes: [{ id: 'n', author: 'ash', to: 'Bo', body: 'Keys', readBy: ['Bo'], createdAt: hour(1) }],
    channels: [{ id: 'c', name: 'general' }],
    messages: [{ id: 'm', channel: 'c', member: 'Bo', body: 'Hello', createdAt: hour(2) }],
    journal: [{ id: 'j', member: 'ash', title: 'Day', body: 'Rain', createdAt: hour(3) }],
    polls: [
      {
        id: 'p',
        question: 'Tea?',
        options: ['Yes', 'No'].map((label) => ({ id: label, label })),
        votes: [{ member: 'Bo', option: 'No' }],
        createdAt: hour(4),
      },
    ],
    ...rest,
  });
}

export const runSql = ({ db }, sql, params) => db.write(({ rows }) => rows(sql, params));
