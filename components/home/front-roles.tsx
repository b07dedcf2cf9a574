import { createContext, type ReactElement, type ReactNode, useContext } from 'react';

import { type Role, roleOf } from '@/components/front/role';
import { useData } from '@/hooks/use-data';
import { getCurrentFront } from '@/services/front/front.service';

const RolesContext = createContext<ReadonlyMap<string, Role>>(new Map());

/** Tells the tiles who is fronting, so that a switch redraws them and not the list around them. */
export function FrontRoles({ children }: { children: ReactNode }): ReactElement {
  const { data: entries } = useData(getCurrentFront);
  const roles = new Map(entries?.map((entry) => [entry.memberId, roleOf(entry)]));
  return <RolesContext value={roles}>{children}</RolesContext>;
}

export function useFrontRole(memberId: string): Role | undefined {
  return useContext(RolesContext).get(memberId);
}
