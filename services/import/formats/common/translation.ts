import type { ParseKeys } from 'i18next';

import { i18n } from '@/locales/i18n';
import type { Pace } from '@/utils/pace';

import type { Findings, RecordType } from '../../findings';
import type { SourceData } from '../../source-data';
import { asId, asText, isRow, joinList, labelled, type Row } from '../../values';
import { readRows } from '../rows';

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

/** One file on its way into the neutral shape: what the parts of a reader share. */
export class Translation {
  readonly findings: Findings;
  private readonly names = new Map<string | null, string | null>();
  private readonly words = new Map<ParseKeys, string>();

  constructor(
    readonly data: SourceData,
    readonly pace: Pace,
  ) {
    this.findings = data.findings;
  }

  rows(list: unknown, type: RecordType | null = null): Row[] {
    return readRows(list, this.findings, type);
  }

  each(list: unknown, type: RecordType | null, visit: (row: Row) => void): Promise<void> {
    return this.pace.each(this.rows(list, type), visit);
  }

  map<T>(list: unknown, type: RecordType | null, convert: (row: Row) => T): Promise<T[]> {
    return this.pace.map(this.rows(list, type), convert);
  }

  /** The file's members, whose names are from then on known by id. */
  memberRows(list: unknown, idKey = 'id'): Row[] {
    const members = this.rows(list, 'members');
    for (const member of members) {
      const id = asId(member[idKey]);
      const name = asText(member.name)?.trim() || asText(member.display_name);
      if (id && !this.names.has(id)) this.names.set(id, name);
    }
    return members;
  }

  isMember(id: string | null): boolean {
    return this.names.has(id);
  }

  nameOf(id: string | null): string {
    if (!this.isMember(id)) return this.word('importing.names.unknownMember');
    return this.names.get(id) ?? this.word('importing.names.unnamed');
  }

  namesOf(ids: readonly string[]): string | null {
    return joinList(ids.map((id) => this.nameOf(id)));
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
    const type = reason === 'importing.left.reminders' ? 'reminders' : null;
    for (const value of values) this.findings.notBroughtOver(reason, countItems(value), type);
  }

  opensPrivateWriting(): void {
    this.findings.notice('importing.notices.privateWriting');
  }
}
