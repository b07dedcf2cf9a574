/** Runs the app's own services from Node on a SQLite file. See docs/maintainers/data-command.md. */
import { basename } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { parseArgs } from 'node:util';

import { parseISO } from 'date-fns/parseISO';

import { i18n } from '@/locales/i18n';
import type { Context } from '@/services/context';
import { openNodeContext } from '@/services/device/open-context.node';
import { fileFromPath } from '@/services/device/picked-file.node';
import { exportFull } from '@/services/export/full-export';
import { pluralKitJson } from '@/services/export/pluralkit';
import { pluralPortJson } from '@/services/export/pluralport';
import type { ImportChoices } from '@/services/import/choices';
import { planImport, prepareImport, runImport } from '@/services/import/import.service';
import { readFile, unattended } from '@/services/import/read-file';
import { listMembers } from '@/services/members/member-list.service';
import { getFrontTotals } from '@/services/stats/stats.service';
import { AppError, describeError } from '@/utils/app-error';

const OPTIONS = {
  db: { type: 'string' },
  mode: { type: 'string', default: 'add' },
  front: { type: 'string', default: 'keep' },
  running: { type: 'string', default: 'keep' },
  differences: { type: 'string', default: 'none' },
  deleted: { type: 'string', default: 'keep' },
  passphrase: { type: 'string' },
  as: { type: 'string', default: 'full' },
  from: { type: 'string' },
  to: { type: 'string' },
} as const;

type Call = Partial<Record<keyof typeof OPTIONS | 'file', string>>;
/** Pieces of JSON, or a value to print as JSON. */
type Output = AsyncIterable<Uint8Array> | object;
type Verb = (context: Context, call: Call) => Output | Promise<Output>;

function oneOf<T>(name: string, given: string | undefined, known: Record<string, T>): T {
  if (given !== undefined && Object.hasOwn(known, given)) return known[given] as T;
  throw new Error(`${name} must be one of: ${Object.keys(known).join(', ')}`);
}

function required(name: string, given: string | undefined): string {
  if (!given) throw new Error(`${name} is missing`);
  return given;
}

function choicesOf(call: Call): Partial<ImportChoices> {
  return {
    mode: oneOf('--mode', call.mode, { add: 'add', replace: 'replace' } as const),
    front: oneOf('--front', call.front, { keep: 'keep-here', file: 'take-file' } as const),
    running: oneOf('--running', call.running, { keep: 'keep', end: 'end' } as const),
    differences: oneOf('--differences', call.differences, {
      none: 'none',
      fill: 'fill',
      all: 'all',
    } as const),
    deleted: oneOf('--deleted', call.deleted, { keep: 'keep', restore: 'restore' } as const),
  };
}

async function importFile(context: Context, call: Call): Promise<Output> {
  const choices = choicesOf(call);
  const path = required('FILE', call.file);
  const file = await fileFromPath(path);
  const incoming = await readFile(file, unattended(call.passphrase)).then(
    (read) => prepareImport(context, read),
    (error: unknown) => {
      if (!(error instanceof AppError)) throw error;
      throw new Error(`${i18n.t('formats.unreadable')}. ${describeError(error)}`);
    },
  );
  const plan = await planImport(context, incoming, choices);
  const { format, added, alreadyHere, findings } = await runImport(context, plan, {
    fileName: basename(path),
  });
  const worded = findings.map(({ reason, ...finding }) => ({
    ...finding,
    reason: i18n.t(reason, { count: finding.count }),
  }));
  const { frontQuestion, differences, deleted, disagreeingMs } = plan.preview;
  return {
    ...{ format, added, alreadyHere, questions: frontQuestion ? ['front'] : [] },
    ...{
      differences: differences.length,
      deleted: deleted.length,
      disagreeingMs,
      findings: worded,
    },
  };
}

function instant(name: string, given: string | undefined): number {
  const time = parseISO(required(name, given)).getTime();
  if (Number.isNaN(time)) throw new Error(`${name} must be an ISO time`);
  return time;
}

async function stats(context: Context, call: Call): Promise<Output> {
  const range = { from: instant('--from', call.from), to: instant('--to', call.to) };
  if (range.to < range.from) throw new Error('--to must not come before --from');
  const { switches, trackedMs, members } = await getFrontTotals(context, { ...range, exact: true });
  const names = new Map((await listMembers(context)).map(({ id, name }) => [id, name]));
  const named = members.map(({ memberId: id, ...figures }) => ({
    id,
    name: names.get(id),
    ...figures,
  }));
  return { switches, trackedMs, members: named };
}

const EXPORTS: Record<string, Verb> = {
  full: (context) => exportFull(context),
  pluralkit: (context) => pluralKitJson(context),
  pluralport: (context) => pluralPortJson(context),
};

const VERBS: Record<string, Verb> = {
  import: importFile,
  stats,
  export: (context, call) => oneOf('--as', call.as, EXPORTS)(context, call),
};

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  const verb = oneOf('The verb', positionals[0], VERBS);
  const context = await openNodeContext(required('--db', values.db));
  try {
    const output = await verb(context, { ...values, file: positionals[1] });
    const pieces = Symbol.asyncIterator in output ? output : [`${JSON.stringify(output)}\n`];
    await pipeline(Readable.from(pieces), process.stdout);
  } finally {
    await context.db.close();
  }
}

/** The app's own words, or those of a mistake in the call. Drizzle's could quote what was written. */
function messageOf(error: unknown): string {
  const isPlain = error instanceof Error && !(error instanceof AppError) && !error.cause;
  return isPlain ? error.message : describeError(error);
}

main().catch((error: unknown) => {
  console.error(messageOf(error));
  process.exitCode = 1;
});
