import { asc } from 'drizzle-orm';

import type { Context } from '@/services/context';
import type { Session } from '@/services/database/database';
import { groupMembers, groups, members } from '@/services/database/schema';
import { FOLDERS } from '@/services/device/file-store';
import { readLocalState, writeLocalState } from '@/services/settings/local-state.service';
import type { Group, Instant, Member } from '@/types/model';
import type { Pace } from '@/utils/pace';

const SYSTEM_ID_KEY = 'pluralPortSystemId';
const ENTRIES_PER_PAGE = 2000;

export type EntryRow = [
  rowid: number,
  startAt: Instant,
  endAt: Instant | null,
  id: string,
  memberId: string,
  isPrimary: number,
  status: string | null,
  notes: string | null,
];

/** All that the file will hold but the photos' bytes, as it stood at one moment. */
export type Contents = {
  systemId: string;
  exportedAt: Instant;
  members: Member[];
  groups: Omit<Group, 'memberIds'>[];
  memberships: { groupId: string; memberId: string }[];
  /** Oldest first. */
  entryPages: EntryRow[][];
};

async function keepSystemId({ db, newId }: Context): Promise<string> {
  return db.write(async (session) => {
    const kept = await readLocalState<string>(session, SYSTEM_ID_KEY);
    const id = kept ?? newId();
    if (!kept) await writeLocalState(session, SYSTEM_ID_KEY, id);
    return id;
  });
}

async function readEntryPages({ rows }: Session, pace: Pace): Promise<EntryRow[][]> {
  const pages: EntryRow[][] = [];
  for (;;) {
    const [rowid = 0, startAt = Number.MIN_SAFE_INTEGER] = pages.at(-1)?.at(-1) ?? [];
    const page = await rows<EntryRow>(
      `SELECT rowid, start_at, end_at, id, member_id, is_primary, status, notes FROM front_entries
       WHERE (start_at, rowid) > (?, ?) ORDER BY start_at, rowid LIMIT ${ENTRIES_PER_PAGE}`,
      [startAt, rowid],
    );
    if (page.length === 0) return pages;
    pages.push(page);
    await pace.breathe();
  }
}

export async function readContents(context: Context, pace: Pace): Promise<Contents> {
  const systemId = await keepSystemId(context);
  const contents = await context.db.read(async (session) => {
    const { orm } = session;
    return {
      systemId,
      exportedAt: context.now(),
      members: await orm.select().from(members).orderBy(asc(members.createdAt), asc(members.id)),
      groups: await orm.select().from(groups).orderBy(asc(groups.order), asc(groups.id)),
      memberships: await orm
        .select()
        .from(groupMembers)
        .orderBy(asc(groupMembers.groupId), asc(groupMembers.memberId)),
      entryPages: await readEntryPages(session, pace),
    };
  });

  // A reference to a photo that is gone would make Prism refuse the whole file.
  const names = await context.files.names(FOLDERS.photos);
  const stored = new Set(names.map((name) => `${FOLDERS.photos}/${name}`));
  for (const member of contents.members) {
    if (member.photoUri && !stored.has(member.photoUri)) member.photoUri = null;
  }
  return contents;
}
