/** Invented files of one system as two kinds of app would export it, for testing the merge. */
import { add, hour, interval, plan, source, stored, switchTo } from './import-sources';

export const NAMES = ['Ash', 'Bo', 'Cy'];
export const TAKE_ALL = { front: 'take-file', differences: 'all' };

/** A log with no date of its own, as PluralKit's. Each switch is `[hour, ...names]`. */
export function switchLog(switches, rest = {}) {
  return source({
    format: 'pluralkit',
    systemId: 'abcde',
    members: NAMES,
    switches: switches.map(([time, ...names]) => switchTo(time, ...names)),
    ...rest,
  });
}

/** Entries with ids, as Simply Plural's. Each is `[name, from, to, more]`, with no `to` if it runs. */
export function entryList(entries, { at = null, ...rest } = {}) {
  return source({
    format: 'simply-plural',
    members: NAMES,
    exportedAt: at === null ? null : hour(at),
    intervals: entries.map(([name, from, to, more]) => interval(name, from, to ?? 'open', more)),
    ...rest,
  });
}

export const historyOf = async (context) => (await stored(context)).history;

export async function previewOf(context, file, choices) {
  return (await plan(context, file, choices)).preview;
}

export async function addAll(context, ...files) {
  for (const file of files) await add(context, file);
}

/** Differences as lines such as "change Ash times". */
export const listed = ({ differences }) =>
  differences.map(({ kind, label, field, item }) =>
    [kind, label, field.split('.').at(-1), item].filter(Boolean).join(' '),
  );
