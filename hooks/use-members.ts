import { type ListedMember, listMembers } from '@/services/members/member-list.service';

import { type Data, useData } from './use-data';

const NOBODY: ListedMember[] = [];
const indexes = new WeakMap<ListedMember[], Map<string, ListedMember>>();

/** Built once per answer, however many components ask. */
function indexOf(members: ListedMember[]): Map<string, ListedMember> {
  const index = indexes.get(members) ?? new Map(members.map((member) => [member.id, member]));
  indexes.set(members, index);
  return index;
}

/** Everyone by name, archived and custom fronts too. All callers share one read. */
export function useMembers(): Data<ListedMember[]> & { byId: ReadonlyMap<string, ListedMember> } {
  const query = useData(listMembers);
  return { ...query, byId: indexOf(query.data ?? NOBODY) };
}
