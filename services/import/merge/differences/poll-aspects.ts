/** A poll's options, votes, and whatever else a vote holds. An option is known by its label. */
import type { Part } from '@/services/records/registry';

import {
  type Aspect,
  byItem,
  type Fact,
  type KeyOf,
  listAspect,
  numbered,
  type Values,
} from './facts';
import { comparable } from '../../names';
import type { Target } from '../list-plan';

type Option = { id: string | null; label: string };
/** In a poll from here, a vote holds its option itself, so that options can come, go and move. */
type Vote = Values & { member: Target; option: number | Option };

const optionOf = ({ option }: Vote, poll: Values): Option =>
  typeof option === 'number' ? (poll.options as Option[])[option]! : option;

const optionList = listAspect<Option>('options', 'text', (options) => {
  const items = numbered(options.map(({ label }) => comparable(label)));
  return options.map(({ label }, place) => ({ item: items[place]!, value: label }));
});

const options: Aspect = {
  ...optionList,
  writes: ['options', 'votes'],
  hasOrder: true,
  copy(from, to, items, keyOf) {
    const [theirs, ours] = [
      byItem<Option>(optionList, from, keyOf),
      byItem<Option>(optionList, to, keyOf),
    ];
    const votedFor = new Set((to.votes as Vote[]).map(({ option }) => option));
    for (const item of items) {
      const label = theirs.get(item)?.label;
      if (label !== undefined)
        ours.set(item, Object.assign(ours.get(item) ?? { id: null }, { label }));
      // An option that someone still votes for stays.
      else if (!votedFor.has(ours.get(item)!)) ours.delete(item);
    }
    to.options = [...ours.values()];
  },
};

function aboutVoter(vote: Vote, value: Fact['value'], keyOf: KeyOf): Fact {
  const mentions = { collection: 'members', target: vote.member } as const;
  return { item: keyOf(mentions), value, mentions };
}

const voteList = listAspect<Vote>('votes', 'text', (list, poll, keyOf) =>
  list.map((vote) => aboutVoter(vote, optionOf(vote, poll).label, keyOf)),
);

const votes: Aspect = {
  ...voteList,
  writes: options.writes,
  copy(from, to, items, keyOf) {
    const [theirs, ours] = [byItem<Vote>(voteList, from, keyOf), byItem<Vote>(voteList, to, keyOf)];
    const optionsInFile = optionList.read(from, keyOf);
    const chosenIn = (vote: Vote): string => optionsInFile[vote.option as number]!.item;
    const cast = items.flatMap((item) => theirs.get(item) ?? []);
    const present = byItem(optionList, to, keyOf);
    options.copy(
      from,
      to,
      cast.map(chosenIn).filter((item) => !present.has(item)),
      keyOf,
    );

    const optionsHere = byItem<Option>(optionList, to, keyOf);
    for (const item of items) {
      const vote = theirs.get(item);
      if (vote)
        ours.set(item, { ...(ours.get(item) ?? vote), option: optionsHere.get(chosenIn(vote))! });
      else ours.delete(item);
    }
    to.votes = [...ours.values()];
  },
};

/** A further field of a vote, such as its comment. Taking it brings the vote, if that is missing. */
function voteDetail(name: string, kind: Aspect['kind']): Aspect {
  return {
    name,
    kind,
    writes: options.writes,
    canBeCleared: true,
    read: (poll, keyOf) =>
      (poll.votes as Vote[]).flatMap((vote) =>
        vote[name] ? [aboutVoter(vote, vote[name] as Fact['value'], keyOf)] : [],
      ),
    copy(from, to, items, keyOf) {
      const [theirs, ours] = [
        byItem<Vote>(voteList, from, keyOf),
        byItem<Vote>(voteList, to, keyOf),
      ];
      for (const item of items.filter((voter) => ours.has(voter)))
        ours.get(item)![name] = theirs.get(item)?.[name] ?? null;
      votes.copy(
        from,
        to,
        items.filter((voter) => !ours.has(voter)),
        keyOf,
      );
    },
  };
}

/** Options come last, so that the votes have left one before it is removed. */
export function pollAspects({ fields }: Part): Aspect[] {
  const details = fields.filter(({ kind }) => kind !== 'reference');
  return [
    votes,
    ...details.map(({ incomingName, kind }) => voteDetail(incomingName, kind)),
    options,
  ];
}
