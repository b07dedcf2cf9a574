import type { ListedMember } from '@/services/members/member-list.service';
import type { Fronter } from '@/types/front';
import { NOT_SURE_ID } from '@/utils/not-sure';

// Enough to spare most systems the search, and few enough to leave Save in view.
const OFFERED_MEMBERS = 9;
const OFFERED_CUSTOM_FRONTS = 3;

/** Who is one tap away: recent members first, then favourites, and the custom fronts likewise. */
export function offeredFronters(members: ListedMember[], recentIds: string[]): ListedMember[] {
  const places = new Map(recentIds.map((id, place) => [id, place]));
  const placeOf = ({ id, favorite }: ListedMember): number =>
    places.get(id) ?? recentIds.length + Number(!favorite);
  const active = members
    .filter(({ id, archived }) => !archived && id !== NOT_SURE_ID)
    .sort((a, b) => placeOf(a) - placeOf(b));
  return [
    ...active.filter((one) => !one.isCustomFront).slice(0, OFFERED_MEMBERS),
    ...active.filter((one) => one.isCustomFront).slice(0, OFFERED_CUSTOM_FRONTS),
  ];
}

/** Those who stay keep their role. While nobody is primary, the first to be added becomes so. */
export function withChosen(fronters: Fronter[], memberIds: string[]): Fronter[] {
  const staying = fronters.filter(({ memberId }) => memberIds.includes(memberId));
  const hasPrimary = staying.some(({ isPrimary }) => isPrimary);
  const added = memberIds
    .filter((id) => !staying.some(({ memberId }) => memberId === id))
    .map((memberId, index) => ({ memberId, isPrimary: !hasPrimary && index === 0 }));
  return [...staying, ...added];
}

export function withPrimary(fronters: Fronter[], primaryId: string | null): Fronter[] {
  return fronters.map(({ memberId }) => ({ memberId, isPrimary: memberId === primaryId }));
}
