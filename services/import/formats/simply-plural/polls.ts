import { type SimplyPluralDump, timeInId } from './dump';
import type { SourcePoll } from '../../source-data';
import {
  asId,
  asList,
  asRow,
  asRows,
  asText,
  asTime,
  isRow,
  pollWording,
  type Row,
  yesNoBallot,
} from '../toolkit';

/** Old polls keep votes by member id, or in one list for each answer. A list of votes wins. */
function voteRows(poll: Row): Row[] {
  if (Array.isArray(poll.votes)) return asRows(poll.votes);
  const byMember: Row[] = Object.entries(asRow(poll.votes)).map(([id, cast]) =>
    isRow(cast) ? { ...cast, id } : { id, vote: cast },
  );
  const byAnswer: Row[] = ['yes', 'no', 'abstain', 'veto'].flatMap((vote) =>
    asList(poll[vote]).map((voter) => (isRow(voter) ? { ...voter, vote } : { id: voter, vote })),
  );
  const counted = new Set(byMember.map(({ id }) => id));
  return [...byMember, ...byAnswer.filter(({ id }) => !counted.has(id))];
}

/** A vote in a custom poll names its option, so options of one name are one option. */
function customOptions(poll: Row): SourcePoll['options'] {
  const names = asList(poll.options).map((option) => asText(isRow(option) ? option.name : option));
  return [...new Set(names)].map((name) => ({ id: name ?? '', label: name }));
}

function toPoll(poll: Row, dump: SimplyPluralDump): SourcePoll {
  const votes = voteRows(poll).map((row) => ({
    member: asId(row.id),
    option: asText(row.vote),
    comment: dump.text(row.comment),
  }));
  const options = customOptions(poll);
  const allowed = { abstain: poll.allowAbstain === true, veto: poll.allowVeto === true };
  return {
    id: asId(poll._id),
    ...pollWording(dump.text(poll.name), dump.text(poll.desc)),
    ...((poll.custom ?? options.length > 0) ? { options, votes } : yesNoBallot(votes, allowed)),
    closesAt: asTime(poll.endTime),
    createdAt: timeInId(poll._id) ?? asTime(poll.lastOperationTime),
  };
}

export function readPolls(dump: SimplyPluralDump): SourcePoll[] {
  return dump.collection('polls', 'polls').map((poll) => toPoll(poll, dump));
}
