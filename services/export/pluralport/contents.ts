import { asc } from 'drizzle-orm';

import type { Context } from '@/services/context';
import { groupMembers, groups, members, systemProfile } from '@/services/database/schema';
import { readLocalState, writeLocalState } from '@/services/settings/local-state.service';
import type { Instant } from '@/types/model';
import type { Pace } from '@/utils/pace';

import { SteadyReader } from '../steady-reader';
import { listStoredPhotos } from '../stored-photos';

export const SYSTEM_ID_KEY = 'pluralPortSystemId';

/** A member or the system, with a photo whose file exists. */
export type PhotoOwner = { id: string; photoUri: string };

/** All that the file will hold but the front history and the photos' bytes. */
export type Contents = {
  system: Partial<Omit<typeof systemProfile.$inferSelect, 'id'>> & { id: string };
  exportedAt: Instant;
  members: (typeof members.$inferSelect)[];
  groups: (typeof groups.$inferSelect)[];
  memberships: { groupId: string; memberId: string }[];
  photoOwners: PhotoOwner[];
  hasEntries: boolean;
  /** For the front history, as it stood at the same moment. */
  reader: SteadyReader;
};

async function keepSystemId({ db, newId }: Context): Promise<string> {
  return db.write(async (session) => {
    const kept = await readLocalState<string>(session, SYSTEM_ID_KEY);
    const id = kept ?? newId();
    if (!kept) await writeLocalState(session, SYSTEM_ID_KEY, id);
    return id;
  });
}

export async function readContents(context: Context, pace: Pace): Promise<Contents> {
  const id = await keepSystemId(context);
  const reader = new SteadyReader(context.db, pace);
  const contents = await reader.read(async ({ orm, rows }) => ({
    system: { ...(await orm.select().from(systemProfile).get()), id },
    exportedAt: context.now(),
    members: await orm.select().from(members).orderBy(asc(members.createdAt), asc(members.id)),
    groups: await orm.select().from(groups).orderBy(asc(groups.order), asc(groups.id)),
    memberships: await orm
      .select()
      .from(groupMembers)
      .orderBy(asc(groupMembers.groupId), asc(groupMembers.memberId)),
    hasEntries: (await rows('SELECT 1 FROM front_entries LIMIT 1')).length > 0,
  }));

  // A reference to a photo that is gone would make Prism refuse the whole file.
  const stored = await listStoredPhotos(context);
  const photoOwners: PhotoOwner[] = [];
  for (const owner of [...contents.members, contents.system]) {
    const { id: ownerId, photoUri } = owner;
    if (photoUri && stored.has(photoUri)) photoOwners.push({ id: ownerId, photoUri });
    else owner.photoUri = null;
  }
  return { ...contents, photoOwners, reader };
}
