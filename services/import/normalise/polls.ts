import { i18n } from '@/locales/i18n';

import type { IncomingPoll } from '../incoming';
import type { SourcePoll } from '../source-data';
import type { Job } from './job';
import { contentKey, KeyMaker } from './keys';
import type { Roster } from './roster';
import { longText, shortText } from './text';

function votesOf({ findings }: Job, roster: Roster, poll: SourcePoll): IncomingPoll['votes'] {
  const places = new Map<string | null, number>();
  poll.options.forEach(({ id }, place) => places.has(id) || places.set(id, place));
  const chosen = new Map<number, IncomingPoll['votes'][number]>();
  for (const vote of poll.votes) {
    const member = roster.find(vote.member);
    const option = places.get(vote.option);
    if (member === null) findings.skipped(null, 'importing.skipped.voteOfNobody');
    else if (option === undefined) findings.skipped(null, 'importing.skipped.voteForNothing');
    else if (chosen.has(member)) findings.skipped(null, 'importing.skipped.extraVote');
    else chosen.set(member, { member, option, comment: longText(vote.comment) });
  }
  return [...chosen.values()];
}

export async function normalisePolls(job: Job, roster: Roster): Promise<IncomingPoll[]> {
  const { data, findings, pace, now, fileTime } = job;
  const keys = new KeyMaker<SourcePoll>(job, 'polls', data.polls, (poll) =>
    contentKey(poll.createdAt, poll.keyText ?? poll.question),
  );
  const named = (text: string | null | undefined): string => {
    const name = shortText(text);
    if (name === null) findings.repaired('polls', 'importing.repaired.unnamed');
    return name ?? i18n.t('importedWords.names.unnamed');
  };

  const polls: IncomingPoll[] = [];
  await pace.each(data.polls, (poll, index) => {
    const key = keys.keyFor(poll, index);
    if (key === null) return;
    const closesAt = poll.closesAt ?? Infinity;
    polls.push({
      key,
      question: named(poll.question),
      description: longText(poll.description),
      options: poll.options.map(({ label }) => ({ id: null, label: named(label) })),
      votes: votesOf(job, roster, poll),
      closed: Boolean(poll.closed) || closesAt <= now,
      createdAt: poll.createdAt ?? Math.min(closesAt, fileTime),
    });
  });
  return polls;
}
