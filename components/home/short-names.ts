import type { ListedMember } from '@/services/members/member-list.service';
import { cutText } from '@/utils/text';

/** The start of `rest` that none of the others share, as "Ca." of "Castro" beside "Cole". */
function tellApart(rest: string, others: string[]): string {
  const length = [1, 2].find((n) =>
    others.every((other) => cutText(other, n) !== cutText(rest, n)),
  );
  const start = cutText(rest, length ?? 3);
  return start === rest ? rest : `${start}.`;
}

type Named = Pick<ListedMember, 'label' | 'isCustomFront'>;

/** A custom front's name is a phrase, whose first word alone would say nothing. */
function splitName({ label, isCustomFront }: Named): { first: string; rest: string } {
  // A name can begin with a decoration, which stays with the first word.
  const match = isCustomFront ? null : /^(.*?[\p{L}\p{N}]\S*)\s+\(?(.*)$/u.exec(label);
  return { first: match?.[1] ?? label, rest: match?.[2] ?? '' };
}

/** First names, with as much of the rest as tells those apart who share one. */
export function shortenNames(members: Named[]): string[] {
  const names = members.map(splitName);
  return names.map((name) => {
    const others = names.filter((other) => other !== name && other.first === name.first);
    if (others.length === 0 || !name.rest) return name.first;
    return `${name.first} ${tellApart(
      name.rest,
      others.map(({ rest }) => rest),
    )}`;
  });
}
