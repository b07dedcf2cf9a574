/** A poll's options, votes, and whatever else a vote holds. An option is known by its label. */
import type { Part } from '@/services/records/registry';

import {
  type Aspect,
  type Fact,
  listAspect,
  numbered,
  placeOf,
  type Values,
  withItem,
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
  copy(from, to, item, keyOf) {
    const list = to.options as Option[];
    const place = placeOf(optionList, to, item, keyOf);
    const theirs = (from.options as Option[])[placeOf(optionList, from, item, keyOf)];
    if (theirs && place >= 0) list[place]!.label = theirs.label;
    else if (theirs) to.options = [...list, { label: theirs.label, id: null }];
    // An option that someone still votes for stays.
    else if (!(to.votes as Vote[]).some(({ option }) => option === list[place])) {
      to.options = withItem(list, place, undefined);
    }
  },
};

function aboutVoter(vote: Vote, value: Fact['value'], keyOf: Parameters<Aspect['read']>[1]): Fact {
  const mentions = { collection: 'members', target: vote.member } as const;
  return { item: keyOf(mentions), value, mentions };
}

const voteList = listAspect<Vote>('votes', 'text', (list, poll, keyOf) =>
  list.map((vote) => aboutVoter(vote, optionOf(vote, poll).label, keyOf)),
);

const votes: Aspect = {
  ...voteList,
  writes: options.writes,
  copy(from, to, item, keyOf) {
    const list = to.votes as Vote[];
    const place = placeOf(voteList, to, item, keyOf);
    const theirs = (from.votes as Vote[])[placeOf(voteList, from, item, keyOf)];
    if (!theirs) return void (to.votes = withItem(list, place, undefined));
    const chosen = optionList.read(from, keyOf)[theirs.option as number]!.item;
    if (placeOf(optionList, to, chosen, keyOf) < 0) options.copy(from, to, chosen, keyOf);
    const option = (to.options as Option[])[placeOf(optionList, to, chosen, keyOf)]!;
    to.votes = withItem(list, place, { ...(list[place] ?? theirs), option });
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
    copy(from, to, item, keyOf) {
      const theirs = (from.votes as Vote[])[placeOf(voteList, from, item, keyOf)];
      const ours = (to.votes as Vote[])[placeOf(voteList, to, item, keyOf)];
      if (ours) ours[name] = theirs?.[name] ?? null;
      else votes.copy(from, to, item, keyOf);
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
