/** How a file stands to those that were imported before it. */
import { EACH_LINK } from '@/services/records/link-blocks';

import type { Incoming } from '../incoming';
import type { Versions } from './differences/versions';
import type { ListPlan } from './list-plan';
import type { StoredRecords } from './stored-records';

export type Standing = {
  /** Names the files and links of this system in this app. */
  origin: number;
  /** An earlier import brought or found some of its members. */
  isKnown: boolean;
  /** No file of its origin is newer. */
  isLatest: boolean;
  /** The latest, and not imported before. Only such a file changes what links remember. */
  isNews: boolean;
  /** What the latest earlier file said of the system's own profile. */
  profileVersion: string | null;
};

type FileRow = [fingerprint: number, fileTime: number, profileVersion: string | null];

/** A file belongs with those that its members came from. */
function findOrigin(
  { lacksLastingIds, members: inFile }: Incoming,
  members: ListPlan,
): number | null {
  // A custom front may be one that its reader made up, with one key in every system's file.
  const linked = inFile.flatMap(({ isCustomFront }, index) =>
    isCustomFront ? [] : (members.linkAt(index) ?? []),
  );
  const origin = linked.find((link) => link.origin !== null)?.origin ?? null;
  const missing = members.absentLinks.filter((link) => link.origin === origin);
  // Keyed by name alone, two systems share the link of each name that both happen to have.
  return lacksLastingIds && missing.length > linked.length ? null : origin;
}

/**
 * A file with no date of its own is as old as its last switch. So when that switch is deleted or
 * moved back in the other app, the next file looks older than the one before.
 */
async function lacksOnlyLastSwitch(
  stored: StoredRecords,
  { isUndated, source, fileTime }: Incoming,
  origin: number,
): Promise<boolean> {
  if (!isUndated) return false;
  const laterStarts = await stored.rows(
    `SELECT DISTINCT start_at FROM ${EACH_LINK} JOIN front_entries entry ON entry.id = link.value
     WHERE source = ? AND record_type = 'frontEntries' AND start_at > ? AND origin->>link.key = ?
     LIMIT 2`,
    [source, fileTime, origin],
  );
  return laterStarts.length < 2;
}

export async function findStanding(
  stored: StoredRecords,
  incoming: Incoming,
  members: ListPlan,
  { fingerprint, outlines }: Versions,
): Promise<Standing> {
  const origin = findOrigin(incoming, members) ?? fingerprint;
  const files = await stored.rows<FileRow>(
    `SELECT fingerprint, file_time, profile_version FROM import_files
     WHERE source = ? AND origin = ? ORDER BY file_time DESC, rowid DESC`,
    [incoming.source, origin],
  );
  const [, latestTime = -Infinity, profileVersion = null] = files[0] ?? [];
  const isLatest =
    incoming.fileTime >= latestTime || (await lacksOnlyLastSwitch(stored, incoming, origin));
  const isSeen = files.some(
    ([earlier]) => earlier === fingerprint || outlines.inOtherLanguages.includes(earlier),
  );
  const isKnown = incoming.members.some((_, index) => members.linkAt(index));
  return { origin, isKnown, isLatest, isNews: isLatest && !isSeen, profileVersion };
}
