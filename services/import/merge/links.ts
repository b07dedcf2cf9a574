import type { FoundLink } from '@/services/records/link-blocks';
import { LINK_OUTCOME, type LinkMemory, NO_MEMORY } from '@/types/import-link';

export type Link = FoundLink;

/** The `recordId` of a link for which nothing is stored. */
export const NO_RECORD = '';

/** Where one front entry of a file is several here, each further one has the key, this and its start. */
export const PIECE_MARK = '\n';

/** Release 1 did not say, and its links count as brought. */
export function wasBrought({ outcome }: LinkMemory): boolean {
  return outcome !== LINK_OUTCOME.found;
}

/** The link that a match stands for until it is written. */
export function unstoredLink(key: string, recordId: string, outcome: Link['outcome']): Link {
  return { key, recordId, ...NO_MEMORY, outcome, isAlive: true, isStored: false };
}
