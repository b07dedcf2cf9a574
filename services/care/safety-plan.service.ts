import {
  PEOPLE_SECTION,
  SAFETY_SECTIONS,
  type SafetyItem,
  type SafetySectionKey,
} from '@/types/safety-plan';
import { cleanPhoneNumber } from '@/utils/crisis-contact';
import { requireText } from '@/utils/length-rules';

import type { Context } from '../context';
import type { Session } from '../database/database';
import { ONLY_ROW, safetyPlan } from '../database/schema';

// The plan can be open under More and over the crisis screen at once. So an item is known by what
// it says and never by its place, and doing a thing twice is the same as doing it once.

type Section = { key: SafetySectionKey; items: SafetyItem[] };

const placeOf = (item: SafetyItem, items: SafetyItem[]): number =>
  items.findIndex(({ text, phone }) => text === item.text && phone === item.phone);

const withoutRepeats = (items: SafetyItem[]): SafetyItem[] =>
  items.filter((item, place) => placeOf(item, items) === place);

async function readSections({ orm }: Session): Promise<Section[]> {
  const [stored] = await orm.select().from(safetyPlan);
  return SAFETY_SECTIONS.map((key) => {
    const { items = [], phones } = stored?.sections.find((section) => section.key === key) ?? {};
    const read = items.map((text, place) => ({ text, phone: phones?.[place] ?? '' }));
    return { key, items: withoutRepeats(read) };
  });
}

/** Always all five, in their fixed order. */
export function getSafetySections({ db }: Context): Promise<Section[]> {
  return db.read(readSections);
}

/** Those in the plan who have a phone number, in the plan's order. */
export async function listTrustedPeople(context: Context): Promise<SafetyItem[]> {
  const people = (await getSafetySections(context)).find(({ key }) => key === PEOPLE_SECTION);
  return people?.items.filter(({ phone }) => phone) ?? [];
}

function changeSection(
  { db, now }: Context,
  changedKey: SafetySectionKey,
  change: (items: SafetyItem[]) => void,
): Promise<void> {
  return db.write(async (session) => {
    const sections = (await readSections(session)).map(({ key, items }) => {
      if (key === changedKey) change(items);
      const kept = withoutRepeats(items);
      const phones = kept.map(({ phone }) => phone);
      return { key, items: kept.map(({ text }) => text), ...(phones.some(Boolean) && { phones }) };
    });
    const plan = { sections, updatedAt: now() };
    await session.orm
      .insert(safetyPlan)
      .values({ id: ONLY_ROW, ...plan })
      .onConflictDoUpdate({ target: safetyPlan.id, set: plan });
  });
}

/** Puts the item in the place of `replaced`, or at the end if that is not given or has gone. */
export function saveSafetyItem(
  context: Context,
  key: SafetySectionKey,
  { text, phone }: SafetyItem,
  replaced?: SafetyItem,
): Promise<void> {
  return changeSection(context, key, (items) => {
    const place = replaced ? placeOf(replaced, items) : -1;
    const item = { text: requireText(text), phone: cleanPhoneNumber(phone) };
    items[place < 0 ? items.length : place] = item;
  });
}

export function deleteSafetyItem(
  context: Context,
  key: SafetySectionKey,
  item: SafetyItem,
): Promise<void> {
  return changeSection(context, key, (items) => {
    const place = placeOf(item, items);
    if (place >= 0) items.splice(place, 1);
  });
}

/** Moves the item one place up (-1) or down (1). */
export function moveSafetyItem(
  context: Context,
  key: SafetySectionKey,
  item: SafetyItem,
  step: -1 | 1,
): Promise<void> {
  return changeSection(context, key, (items) => {
    const place = placeOf(item, items);
    if (place >= 0) items.splice(Math.max(0, place + step), 0, ...items.splice(place, 1));
  });
}
