import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';

import { useDialog } from '@/components/ui/overlays/use-dialog';
import { useFormat } from '@/hooks/use-format';
import { useMemberNames } from '@/hooks/use-member-names';
import {
  addEntry,
  editEntry,
  type EntryChanges,
  findDisplaced,
  findNeighbourMoves,
} from '@/services/front/front-entry.service';
import { attempt, type Outcome } from '@/store/run-service';
import type { EntryFields, NeighbourMove } from '@/types/front';

/** The question was left unanswered: nothing is saved, and there is nothing to report. */
const CALLED_OFF = { ok: false, message: '' } as const;

type EntrySaving = {
  edit: (id: string, changes: EntryChanges) => Promise<Outcome<unknown>>;
  add: (fields: EntryFields) => Promise<Outcome<unknown>>;
};

/** Saves an entry, first asking about any others that could change along with it. */
export function useEntrySaving(): EntrySaving {
  const { t } = useTranslation();
  const format = useFormat();
  const { choose } = useDialog();
  const { nameOf, namesOf } = useMemberNames();

  function describeMove({ entry, edge, to }: NeighbourMove): string {
    const from = entry[edge] ?? to;
    const write = isSameDay(from, to) ? format.time : format.dateTime;
    return t(`front.neighbours.${edge}`, {
      name: nameOf(entry.memberId),
      from: write(from),
      to: write(to),
    });
  }

  function ask(title: string, message: string, yes: string, no: string): Promise<boolean | null> {
    return choose({
      title,
      message,
      choices: [
        { value: true, label: yes },
        { value: false, label: no, variant: 'secondary' },
      ],
    });
  }

  return {
    async edit(id, changes) {
      const moves = await attempt(findNeighbourMoves, id, changes);
      if (!moves.ok) return moves;
      const moveNeighbours =
        moves.value.length > 0 &&
        (await ask(
          t('front.neighbours.title'),
          moves.value.map(describeMove).join('\n'),
          t('front.neighbours.together'),
          t('front.neighbours.alone'),
        ));
      return moveNeighbours === null
        ? CALLED_OFF
        : attempt(editEntry, id, changes, { moveNeighbours });
    },
    async add(fields) {
      const displaced = await attempt(findDisplaced, fields);
      if (!displaced.ok) return displaced;
      const names = namesOf([...new Set(displaced.value.map(({ memberId }) => memberId))]);
      const makeRoom =
        displaced.value.length > 0 &&
        (await ask(
          t('front.room.title'),
          t('front.room.message', { names }),
          t('front.room.make'),
          t('front.room.keep'),
        ));
      return makeRoom === null ? CALLED_OFF : attempt(addEntry, fields, { makeRoom });
    },
  };
}
