import { SAFETY_SECTIONS, type SafetyPlan, type SafetySectionKey } from '@/types/safety-plan';
import { AppError } from '@/utils/app-error';
import { requireText } from '@/utils/length-rules';

import type { Context } from '../context';
import type { Session } from '../database/database';
import { ONLY_ROW, safetyPlan } from '../database/schema';

type Sections = SafetyPlan['sections'];

/** Items have no ids. The text makes sure that a second tap cannot reach the next item. */
export type SafetyItem = { section: SafetySectionKey; index: number; text: string };

async function readSections({ orm }: Session): Promise<Sections> {
  const [stored] = await orm.select().from(safetyPlan);
  return SAFETY_SECTIONS.map((key) => ({
    key,
    items: stored?.sections.find((section) => section.key === key)?.items ?? [],
  }));
}

/** Always all five, in their fixed order. */
export function getSafetySections({ db }: Context): Promise<Sections> {
  return db.read(readSections);
}

function changeSection(
  { db, now }: Context,
  key: SafetySectionKey,
  change: (items: string[]) => void,
): Promise<void> {
  return db.write(async (session) => {
    const sections = await readSections(session);
    for (const section of sections) if (section.key === key) change(section.items);
    const plan = { sections, updatedAt: now() };
    await session.orm
      .insert(safetyPlan)
      .values({ id: ONLY_ROW, ...plan })
      .onConflictDoUpdate({ target: safetyPlan.id, set: plan });
  });
}

function placeOf({ index, text }: SafetyItem, items: string[]): number {
  if (items[index] !== text) throw new AppError('common.errors.notFound');
  return index;
}

export function addSafetyItem(
  context: Context,
  key: SafetySectionKey,
  text: string,
): Promise<void> {
  return changeSection(context, key, (items) => items.push(requireText(text)));
}

export function editSafetyItem(context: Context, item: SafetyItem, text: string): Promise<void> {
  return changeSection(context, item.section, (items) =>
    items.splice(placeOf(item, items), 1, requireText(text)),
  );
}

export function deleteSafetyItem(context: Context, item: SafetyItem): Promise<void> {
  return changeSection(context, item.section, (items) => items.splice(placeOf(item, items), 1));
}
