/**
 * A record as a set of facts: its name, each custom field, each vote. Versions are hashes of facts,
 * and a difference is a fact that the two sides do not share. Plain fields come from the registry.
 */
import type { Field, FieldKind } from '@/services/records/fields';
import { collectionOf, type Part, type RecordKind } from '@/services/records/registry';
import type { Collection } from '@/types/import-link';
import type { CustomField } from '@/types/model';

import { type Aspect, type Fact, listAspect, numbered } from './facts';
import { pollAspects } from './poll-aspects';
import { labelInAnyLanguage } from '../../names';
import type { SourcePhoto } from '../../source-data';
import type { Target } from '../list-plan';

/** Porch sets these itself, so a file has nothing to say about them. */
const NOT_COMPARED: Record<string, string[]> = {
  members: ['createdAt', 'importSource', 'externalId'],
  groups: ['order'],
  notes: ['settled'],
  // The history compares these as time.
  front_entries: ['memberId', 'startAt', 'endAt', 'isPrimary'],
};

function plainValue(kind: FieldKind, value: unknown): Fact['value'] | null {
  if (kind === 'json') return (value as unknown[]).length > 0 ? JSON.stringify(value) : null;
  // One that is here is a path, and like no size.
  if (kind === 'photo') return (value as SourcePhoto).sizeBytes ?? true;
  return value as Fact['value'];
}

function fieldAspect(field: Field): Aspect {
  const { name, incomingName, kind, isNullable, fallback } = field;
  const collection = collectionOf(field);
  const readValue: Required<Aspect>['readValue'] = (record, keyOf) => {
    const raw = record[incomingName];
    if (!raw && raw !== 0) return null;
    return collection ? keyOf({ collection, target: raw as Target }) : plainValue(kind, raw);
  };
  return {
    name,
    kind,
    writes: [incomingName],
    canBeCleared:
      kind !== 'photo' &&
      (isNullable || fallback !== undefined || name === 'title' || kind === 'flag'),
    readValue,
    read(record, keyOf) {
      const value = readValue(record, keyOf);
      const mentions = collection && { collection, target: record[incomingName] as Target };
      return value === null ? [] : [{ item: '', value, mentions }];
    },
    copy(from, to) {
      to[incomingName] = from[incomingName];
    },
  };
}

/** A group's members, or those who have read a note. */
function membersAspect({ incomingName, fields }: Part): Aspect {
  const collection = collectionOf(fields[0]!) as Collection;
  return listAspect<Target>(incomingName, 'flag', (targets, _, keyOf) =>
    targets.map((target) => {
      const mentions = { collection, target };
      return { item: keyOf(mentions), value: true, mentions };
    }),
  );
}

const customFieldsAspect: Aspect = {
  ...listAspect<CustomField>('customFields', 'text', (fields) => {
    const items = numbered(fields.map(({ key }) => labelInAnyLanguage(key)));
    return fields.map(({ key, value }, place) => ({ item: items[place]!, value, label: key }));
  }),
  tidy(record, inFile) {
    // A field's `order` is its place among all of the system's, and only ever grows along the list.
    const orders = new Map(
      (inFile.customFields as CustomField[]).map(({ key, order }) => [key, order]),
    );
    let last = -1;
    record.customFields = (record.customFields as CustomField[]).map((field) => {
      last = Math.max(last + 1, orders.get(field.key) ?? field.order);
      return { ...field, order: last };
    });
  },
  hasOrder: true,
};

export function aspectsOf({ table, fields, parts }: RecordKind): Aspect[] {
  const compared = fields.filter(({ name }) => !NOT_COMPARED[table]?.includes(name));
  return [
    ...compared.map((field) =>
      field.name === 'customFields' ? customFieldsAspect : fieldAspect(field),
    ),
    ...(parts.votes ? pollAspects(parts.votes) : Object.values(parts).map(membersAspect)),
  ];
}
