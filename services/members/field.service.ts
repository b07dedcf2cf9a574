import type { CustomField } from '@/types/model';
import { AppError } from '@/utils/app-error';
import { requireText } from '@/utils/length-rules';

import type { Context } from '../context';
import { type FieldInUse, fieldsInUse } from './field-order';
import type { Session } from '../database/database';

type Profile = { id: string; fields: CustomField[] };

async function readProfiles({ rows }: Session): Promise<Profile[]> {
  const found = await rows<[string, string]>(
    `SELECT id, custom_fields FROM members WHERE custom_fields <> '[]' ORDER BY rowid`,
  );
  return found.map(([id, json]) => ({ id, fields: JSON.parse(json) as CustomField[] }));
}

async function writeProfiles({ rows }: Session, profiles: Profile[]): Promise<void> {
  await rows(
    `UPDATE members SET custom_fields = value->'fields'
     FROM json_each(?) WHERE members.id = value->>'id'`,
    [JSON.stringify(profiles)],
  );
}

const inUseBy = (profiles: Profile[]): FieldInUse[] =>
  fieldsInUse(profiles.map(({ fields }) => fields));

/** Every field that any profile has, in the system's order. */
export async function listFields({ db }: Context): Promise<FieldInUse[]> {
  return inUseBy(await db.read(readProfiles));
}

/** Under a name that is in use the two fields become one; whoever had both keeps both values. */
export function renameField({ db }: Context, key: string, typed: string): Promise<void> {
  return db.write(async (session) => {
    const name = requireText(typed);
    const holders = (await readProfiles(session)).filter(({ fields }) =>
      fields.some((field) => field.key === key),
    );
    if (holders.length === 0) throw new AppError('common.errors.notFound');
    if (name === key) return;
    for (const holder of holders) {
      const values = holder.fields.filter((field) => field.key === name).map(({ value }) => value);
      holder.fields = holder.fields
        .filter((field) => field.key !== key || !values.includes(field.value))
        .map((field) => (field.key === key ? { ...field, key: name } : field));
    }
    await writeProfiles(session, holders);
  });
}

/**
 * Moves a field to a place in the system's order, for everyone. In each profile only that field
 * moves, so an order of its own otherwise stays.
 */
export function moveField({ db }: Context, key: string, place: number): Promise<void> {
  return db.write(async (session) => {
    const profiles = await readProfiles(session);
    const all = inUseBy(profiles).map((field) => field.key);
    if (!all.includes(key)) throw new AppError('common.errors.notFound');
    const keys = all.filter((other) => other !== key);
    keys.splice(Math.max(place, 0), 0, key);
    const places = new Map(keys.map((name, at) => [name, at]));
    const placeOf = (field: CustomField): number => places.get(field.key)!;

    const moved = profiles.map(({ id, fields }) => {
      const ordered = fields.filter((field) => field.key !== key);
      const at = ordered.findIndex((field) => placeOf(field) > places.get(key)!);
      ordered.splice(
        at < 0 ? ordered.length : at,
        0,
        ...fields.filter((field) => field.key === key),
      );
      // Its place among all fields, which keeps the order of two that no profile has together.
      ordered.forEach((field, index) => {
        field.order = Math.max(placeOf(field), (ordered[index - 1]?.order ?? -1) + 1);
      });
      return { id, fields: ordered };
    });
    await writeProfiles(session, moved);
  });
}
