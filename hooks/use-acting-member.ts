import { useState } from 'react';

import { getCurrentFront } from '@/services/front/front.service';
import type { MemberSummary } from '@/types/model';

import { useData } from './use-data';

/** The first member who is fronting, or else a custom front, or null. Undefined until known. */
export function useFronter(): MemberSummary | null | undefined {
  const { data, error } = useData(getCurrentFront);
  if (!data) return error ? null : undefined;
  const fronters = data.map(({ member }) => member);
  return fronters.find((member) => !member.isCustomFront) ?? fronters[0] ?? null;
}

type Options = { initialId?: string | null; membersOnly?: boolean };

/** Who is posting, reading or voting: the fronter, until someone is chosen. */
export function useActingMember({ initialId, membersOnly }: Options = {}): [
  string | null,
  (memberId: string | null) => void,
] {
  const [chosenId, setChosenId] = useState<string | null | undefined>(initialId);
  const fronter = useFronter();
  const usualId = !fronter || (membersOnly && fronter.isCustomFront) ? null : fronter.id;
  return [chosenId === undefined ? usualId : chosenId, setChosenId];
}
