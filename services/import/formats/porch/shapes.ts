/** What each record of our own export has to look like, made from the registry. */
import { z } from 'zod';

import type { Field, FieldKind } from '@/services/records/fields';
import type { Part, RecordKind } from '@/services/records/registry';

/** The times that the next export could write again. */
const YEARS = {
  first: Date.parse('0000-01-01T00:00:00.000Z'),
  last: Date.parse('9999-12-31T23:59:59.999Z'),
};

const BY_KIND: Record<Exclude<FieldKind, 'json'>, z.ZodType> = {
  text: z.string(),
  integer: z.int(),
  flag: z.boolean(),
  time: z.codec(z.string(), z.number().min(YEARS.first).max(YEARS.last), {
    decode: (text) => Date.parse(text),
    encode: (time) => new Date(time).toISOString(),
  }),
  photo: z.string(),
  // One that leads nowhere is dealt with when the record is placed.
  reference: z.unknown().optional(),
};

export function exportedName({ kind, name }: Field): string {
  return kind === 'photo' ? 'photoBase64' : name;
}

/** A field that a release added later is missing from older files, and gets the column's default. */
function fieldShape(field: Field, check?: z.ZodType): z.ZodType {
  const shape = check ?? BY_KIND[field.kind as keyof typeof BY_KIND];
  if (field.fallback === undefined) return shape;
  return (field.isNullable ? shape.nullable() : shape).default(field.fallback);
}

export function fieldShapes(fields: Field[], checks: RecordKind['checks'] = {}): z.ZodRawShape {
  return Object.fromEntries(
    fields.map((field) => [exportedName(field), fieldShape(field, checks[field.name])]),
  );
}

function partShape({ fields, isBare }: Part): z.ZodType {
  return z.array(isBare ? z.unknown() : z.object(fieldShapes(fields))).default([]);
}

export function recordShape({ fields, checks, parts }: RecordKind): z.ZodObject {
  const lists = Object.entries(parts).map(([name, part]) => [name, partShape(part)] as const);
  return z.object({ ...fieldShapes(fields, checks), ...Object.fromEntries(lists) });
}
