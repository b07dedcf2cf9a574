import type { ParseKeys } from 'i18next';

import { i18n } from '@/locales/i18n';
import type { Pace } from '@/utils/pace';

import type { Findings, RecordType } from '../../findings';
import type { SourceData } from '../../source-data';
import {
  asId,
  asList,
  asRows,
  asText,
  createSharedIds,
  isRow,
  joinList,
  labelled,
  type Row,
} from '../../values';

/** Rewrites an app's own marks in text as ours: a mention as `@Name`, a spoiler as `||text||`. */
export type Markup = (text: string, file: ForeignFile) => string;

/** Keys such as `id`, `updatedAt` and `system_id`, whose values no person wrote. */
const NOT_WRITING = /(^|_)(id|at|time|date|version)$|[a-z](Id|At|Time|Date|Version)$/;

/** How much a value holds: the items of a list, or of an object's lists and texts. */
function countItems(value: unknown): number {
  const count = (item: unknown): number => {
    if (Array.isArray(item)) return item.length;
    return Number(isRow(item) ? Object.keys(item).length > 0 : asText(item) !== null);
  };
  return (isRow(value) ? Object.values(value) : [value]).reduce<number>(
    (sum, item) => sum + count(item),
    0,
  );
}

/** Another app's file while it is read into `data`: what the parts of a reader share. */
export class ForeignFile {
  readonly findings: Findings;
  readonly memberId = createSharedIds();
  private readonly names = new Map<string | null, string | null>();
  private readonly words = new Map<ParseKeys, string>();

  constructor(
    readonly data: SourceData,
    readonly pace: Pace,
    private readonly markup?: Markup,
  ) {
    this.findings = data.findings;
  }

  /** The records in a list. Anything else in it is counted as unreadable, so ask once a list. */
  rows(list: unknown, type: RecordType | null = null): Row[] {
    const rows = asRows(list);
    this.findings.skipped(type, 'importing.skipped.unreadable', asList(list).length - rows.length);
    return rows;
  }

  each(list: unknown, type: RecordType | null, visit: (row: Row) => void): Promise<void> {
    return this.pace.each(this.rows(list, type), visit);
  }

  map<T>(
    list: unknown,
    type: RecordType | null,
    convert: (row: Row, index: number) => T,
  ): Promise<T[]> {
    return this.pace.map(this.rows(list, type), convert);
  }

  /** The file's members, whose names are from then on known by id. */
  memberRows(list: unknown, idKey = 'id'): Row[] {
    const members = this.rows(list, 'members');
    for (const member of members) this.learnName(member[idKey], member);
    return members;
  }

  /** Of two members under one id, the first counts. */
  learnName(id: unknown, member: Row): void {
    const key = asId(id);
    const name = asText(member.name)?.trim() || asText(member.display_name);
    if (key && !this.names.has(key)) this.names.set(key, name);
  }

  isMember(id: string | null): boolean {
    return this.names.has(id);
  }

  nameOf(id: string | null): string {
    if (!this.isMember(id)) return this.word('importedWords.names.unknownMember');
    return this.names.get(id) ?? this.word('importedWords.names.unnamed');
  }

  namesOf(ids: readonly string[]): string | null {
    return joinList(ids.map((id) => this.nameOf(id)));
  }

  /** What a person wrote, with the app's mentions and spoilers as ours. */
  text(value: unknown): string | null {
    const text = asText(value);
    return text && this.markup ? this.markup(text, this) : text;
  }

  /** Writing has one author here, so a closing line names the others. */
  otherAuthors(names: readonly (string | null)[]): string | null {
    return this.line('importedWords.labels.alsoBy', joinList(names));
  }

  /** Translated once for the file: a translation costs more than reading a record. */
  word(key: ParseKeys): string {
    const word = this.words.get(key) ?? i18n.t(key);
    this.words.set(key, word);
    return word;
  }

  /** A line such as "Mood: calm". Null when there is no value. */
  line(label: ParseKeys, value: unknown): string | null {
    const text = asText(value);
    return text && labelled(this.word(label), text);
  }

  /** Counts what these values hold as not brought over. */
  leave(reason: ParseKeys, ...values: unknown[]): void {
    for (const value of values) this.findings.notBroughtOver(reason, countItems(value));
  }

  /** For a format that is not fully known: counts the lists and words under keys that are not read. */
  leaveUnknown(rows: readonly Row[], knownKeys: string): void {
    const known = new Set(knownKeys.split(' '));
    let count = 0;
    for (const row of rows) {
      for (const key in row) {
        if (known.has(key) || NOT_WRITING.test(key)) continue;
        const value = row[key];
        if (typeof value === 'string' || typeof value === 'object') count += countItems(value);
      }
    }
    this.findings.notBroughtOver('formatFindings.left.other', count);
  }

  opensPrivateWriting(): void {
    this.findings.notice('importing.notices.privateWriting');
  }
}
