/** The merge of front history, which works on time and not on rows. */
import { addTime, claimFreedTime } from './add-time';
import { compareLinkedEntries } from './changed-entries';
import type { EntryHere } from './entry-here';
import { type EntryLink, linkEntries } from './entry-links';
import { compareWords } from './entry-words';
import { askAboutFront, takeFilesFront } from './front-question';
import { listGoneEntries } from './gone-entries';
import { release, startHistoryMerge, stays } from './history-merge';
import { moveEntries } from './moved-entries';
import { drawHistory } from './picture';
import { settleReplaced } from './replaced-entries';
import { askAboutRunningFronts } from './running-fronts';
import { matchSameFronts } from './same-fronts';
import type { ImportPreview } from '../../preview';
import { NO_RECORD } from '../links';
import { needsComparing, type Planning } from '../planning';

/** All of the history that is not a new entry written just as the file has it. */
export type HistoryPlan = {
  /** The entries here that go, or that are written anew under the same id. */
  removedIds: string[];
  written: EntryHere[];
  links: Map<number, EntryLink>;
  /** How many of `written` are new, and how many of the file's entries they come from. */
  addedEntries: number;
  entriesAdding: number;
  preview: Pick<ImportPreview, 'frontQuestion' | 'runningFronts' | 'history' | 'disagreeingMs'>;
};

const NOTHING: HistoryPlan = {
  removedIds: [],
  written: [],
  links: new Map(),
  addedEntries: 0,
  entriesAdding: 0,
  preview: { frontQuestion: null, runningFronts: [], history: [], disagreeingMs: 0 },
};

export async function planHistory(planning: Planning): Promise<HistoryPlan> {
  const { lists, choices } = planning;
  const list = lists.frontEntries;
  if (list.isLeftOut) return NOTHING;
  const merge = await startHistoryMerge(planning);
  const { here, brought } = merge;
  const counterparts = (index: number): EntryHere[] =>
    brought.get(index) ?? [here.get(list.ids[index]!)!].filter(Boolean);

  // 1. Entries go to the right person, since all that follows compares one person's time.
  await moveEntries(merge);

  // 2. The questions are put to the history as it is, so that no answer changes another question.
  const frontQuestion = askAboutFront(merge);
  const changed = merge.revisited.filter(
    (index) => list.ids[index] && needsComparing(merge, 'frontEntries', index),
  );
  await compareWords(merge, changed, counterparts);
  const toRelease = (await compareLinkedEntries(merge)).concat(await listGoneEntries(merge));

  // 3. The answers take time away, which the file's entries may then have.
  const takesFile = frontQuestion !== null && choices.front === 'take-file';
  if (takesFile) takeFilesFront(merge);
  for (const ours of toRelease) release(merge, ours);
  claimFreedTime(merge);

  // 4. Time is added: first set aside what is the same front, then end what is not to run on.
  const sameFronts = await matchSameFronts(merge);
  const runningFronts = askAboutRunningFronts(merge, takesFile);
  const reshaped = await addTime(merge);
  settleReplaced(merge);

  // 5. Each entry now has its counterpart here, which may lack its words.
  const newlyMatched = sameFronts.concat(
    reshaped.filter((index) => list.isNew(index) && !brought.has(index)),
  );
  const looked = new Set([
    ...merge.revisited.filter(
      (index) => list.ids[index] || list.linkAt(index)?.recordId === NO_RECORD,
    ),
    ...sameFronts,
    ...reshaped,
  ]);
  const links = await linkEntries(
    merge,
    [...looked].filter((index) => list.willBeHere(index)),
  );
  await compareWords(merge, newlyMatched, counterparts);

  const touched = [...here.values()].filter(({ state }) => state !== 'kept');
  const added = touched.filter(({ state }) => state === 'added');
  return {
    removedIds: touched.filter(({ state }) => state !== 'added').map(({ id }) => id),
    written: touched.filter(stays),
    links,
    addedEntries: added.length,
    entriesAdding: new Set(added.map(({ claimedBy }) => claimedBy)).size,
    preview: { frontQuestion, runningFronts, ...(await drawHistory(merge)) },
  };
}
