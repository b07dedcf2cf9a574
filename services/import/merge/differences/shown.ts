/** Records and facts as the preview shows them. */
import type { ParseKeys } from 'i18next';

import { i18n } from '@/locales/i18n';
import { merging } from '@/locales/merging';
import type { Collection } from '@/types/import-link';
import { formatterFor } from '@/utils/formatter';
import { plainText } from '@/utils/markdown/plain-text';
import { sampleInstant } from '@/utils/reminder-times';

import type { Aspect, Fact, Values } from './facts';
import type { RecordType } from '../../findings';
import type { Incoming } from '../../incoming';
import type { DeletedRecord, ShownValue } from '../../preview';

const LABEL_LENGTH = 80;

export function typeOf(collection: Collection, record: Values): RecordType {
  return record.isCustomFront ? 'customFronts' : collection;
}

/** Its name, its title or its first words. */
export function labelOf({ name, title, question, body, time }: Values): string {
  const label = (name || title || question || time) as string | undefined;
  return label ?? plainText((body as string | undefined) ?? '', LABEL_LENGTH);
}

export function describeRecord(
  { members }: Incoming,
  collection: Collection,
  record: Values,
): Pick<DeletedRecord, 'type' | 'label' | 'at'> {
  const type = typeOf(collection, record);
  if (collection === 'frontEntries') {
    return { type, label: members[record.member as number]!.name, at: record.startAt as number };
  }
  const at = collection === 'members' ? null : ((record.createdAt as number | undefined) ?? null);
  return { type, label: labelOf(record), at };
}

/** A column that has no words of its own yet is still listed. */
export function fieldLabel(name: string): ParseKeys {
  const { fields } = merging.en;
  return `merging.fields.${name in fields ? (name as keyof typeof fields) : 'other'}`;
}

/** The words and numbers in a list such as a member's roles, or in a safety plan. */
function wordsIn(value: unknown): string[] {
  if (typeof value !== 'object') return [String(value)];
  return Object.entries(value ?? {}).flatMap(([key, inner]) =>
    /^(id|key|kind)$/.test(key) ? [] : wordsIn(inner),
  );
}

function weekdayName(day: number): string {
  return formatterFor(i18n.language).parts(sampleInstant('12:00', day), { weekday: 'long' });
}

export function showFact(
  { name, kind }: Aspect,
  fact: Fact | undefined,
  mentioned: string,
): ShownValue | null {
  if (!fact) return null;
  const { value } = fact;
  if (kind === 'flag' || kind === 'photo') return { kind: 'present' };
  if (kind === 'time') return { kind: 'time', at: value as number };
  if (kind === 'reference') return { kind: 'text', text: mentioned };
  if (kind === 'json') {
    const parsed: unknown = JSON.parse(value as string);
    const words = name === 'weekdays' ? (parsed as number[]).map(weekdayName) : wordsIn(parsed);
    return { kind: 'text', text: words.filter(Boolean).join(', ') };
  }
  return name === 'color'
    ? { kind: 'color', color: value as string }
    : { kind: 'text', text: String(value) };
}
