import { MAX_LENGTH } from '@/constants/limits';
import type { SystemProfile } from '@/types/model';
import { checkLength } from '@/utils/length-rules';
import { textOrNull } from '@/utils/text';

import type { Context } from '../context';
import { removeUnusedPhotos } from './photo.service';
import type { Session } from '../database/database';
import { ONLY_ROW, systemProfile } from '../database/schema';

async function readSystemProfile({ orm }: Session): Promise<SystemProfile> {
  const [row] = await orm.select().from(systemProfile);
  const { name = null, description = null, photoUri = null } = row ?? {};
  return { name, description, photoUri };
}

export function getSystemProfile({ db }: Context): Promise<SystemProfile> {
  return db.read(readSystemProfile);
}

/** What is not among the changes stays. An empty profile is stored as none, for an import to fill. */
export async function saveSystemProfile(
  context: Context,
  changes: Partial<SystemProfile>,
): Promise<void> {
  const before = await context.db.write(async (session) => {
    const stored = await readSystemProfile(session);
    const { name, description, photoUri } = { ...stored, ...changes };
    const profile = { name: textOrNull(name), description: textOrNull(description), photoUri };
    checkLength(profile.name ?? '', MAX_LENGTH.name, stored.name ?? '');
    await session.orm.delete(systemProfile);
    if (Object.values(profile).some(Boolean)) {
      await session.orm.insert(systemProfile).values({ id: ONLY_ROW, ...profile });
    }
    return stored;
  });
  if (before.photoUri && 'photoUri' in changes)
    await removeUnusedPhotos(context, [before.photoUri]);
}
