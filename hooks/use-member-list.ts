import { useState } from 'react';

import { listGroups } from '@/services/members/group.service';
import { getMemberTimes, type ListedMember } from '@/services/members/member-list.service';
import type { Instant } from '@/types/model';
import {
  groupMatcher,
  latestFirst,
  type MemberSort,
  type Shelf,
  shelfOf,
} from '@/utils/member-list';
import { NOT_SURE_ID } from '@/utils/not-sure';
import { searchMatcher } from '@/utils/text';

import { type Data, useData } from './use-data';
import { useMembers } from './use-members';

export type ListChoices = {
  search: string;
  shelf: Shelf;
  sort: MemberSort;
  groupId: string | null;
};

export type MemberList = {
  query: Data<unknown>;
  choices: ListChoices;
  choose: (changes: Partial<ListChoices>) => void;
  everyone: ListedMember[];
  /** Those who fit the search and the group, on any shelf. */
  matching: ListedMember[];
  shown: ListedMember[];
  /** What the list is sorted by, unless that is the name. */
  times: Record<string, Instant | null>;
};

const AT_FIRST: ListChoices = { search: '', shelf: 'active', sort: 'name', groupId: null };

export function useMemberList(): MemberList {
  const query = useMembers();
  const [choices, setChoices] = useState(AT_FIRST);
  const { search, shelf, sort, groupId } = choices;
  const tree = useData(listGroups).data;
  const timesQuery = useData(getMemberTimes, sort === 'name' ? null : sort);

  const times = timesQuery.isOutdated ? {} : (timesQuery.data ?? {});
  const everyone = query.data?.filter(({ id }) => id !== NOT_SURE_ID) ?? [];
  const isFound = searchMatcher(search);
  const isInGroup = groupMatcher(tree ?? [], groupId);
  const matching = everyone.filter(
    ({ id, name, pronouns, emoji = null }) => isInGroup(id) && isFound(name, pronouns, emoji),
  );
  const onShelf = matching.filter((member) => shelfOf(member) === shelf);
  return {
    query,
    choices,
    choose: (changes) => setChoices((before) => ({ ...before, ...changes })),
    everyone,
    matching,
    shown: sort === 'name' ? onShelf : latestFirst(onShelf, times),
    times,
  };
}
