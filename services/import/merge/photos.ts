import { MAX_BYTES } from '@/constants/file-limits';
import { AppError } from '@/utils/app-error';

import type { Findings } from '../findings';
import type { Incoming } from '../incoming';
import type { SourcePhoto } from '../source-data';
import { followLinks } from './by-link';
import type { Here, Matches } from './here';

export const THE_SYSTEM = Symbol('the system');
/** A new member's place in the file, the id of a member here, or the system's own profile. */
export type PhotoOwner = number | string | typeof THE_SYSTEM;
export type PhotoPlan = { toStore: Map<PhotoOwner, SourcePhoto>; alreadyHere: number };

/** Who each photo of Simply Plural's photo step belongs to, if anyone. */
async function ownersInPhotoStep(
  here: Here,
  incoming: Incoming,
  members: Matches,
): Promise<(PhotoOwner | null)[]> {
  const step = incoming.photoStep ?? [];
  const inFile = new Map(
    incoming.members.map(({ key }, place) => [key, members.ids[place] ?? place]),
  );
  const earlier = await followLinks(here, incoming.source, 'members', step);
  return step.map(({ key }, index) => inFile.get(key) ?? earlier.ids[index] ?? null);
}

/** New members get their photos. Only the photo step gives one to a member who is here. */
export async function planPhotos(
  here: Here,
  incoming: Incoming,
  members: Matches,
  findings: Findings,
  systemPhoto: SourcePhoto | null | undefined,
): Promise<PhotoPlan> {
  const plan: PhotoPlan = { toStore: new Map(), alreadyHere: 0 };
  const rows = await here.rows<[string]>('SELECT id FROM members WHERE photo_uri IS NOT NULL');
  const withPhoto = new Set<PhotoOwner>(rows.map(([id]) => id));

  function give(owner: PhotoOwner, photo: SourcePhoto): void {
    if (withPhoto.has(owner)) plan.alreadyHere++;
    else if (plan.toStore.has(owner)) findings.skipped('photos', 'importing.skipped.repeated');
    else if (photo.sizeBytes === 0) findings.skipped('photos', 'importing.skipped.photoUnreadable');
    else if (photo.sizeBytes <= MAX_BYTES.photo) plan.toStore.set(owner, photo);
    else findings.skipped('photos', 'importing.skipped.photoTooLarge');
  }

  if (systemPhoto) give(THE_SYSTEM, systemPhoto);
  await here.pace.each(incoming.members, ({ photo, name }, place) => {
    if (!photo) return;
    const id = members.ids[place];
    if (!id || withPhoto.has(id)) give(id ?? place, photo);
    else findings.skipped('photos', 'importing.skipped.photoOfMatched', 1, name);
  });

  if (incoming.photoStep) {
    const owners = await ownersInPhotoStep(here, incoming, members);
    const findsNobody = owners.length > 0 && owners.every((owner) => owner === null);
    if (findsNobody && incoming.members.length === 0) {
      throw new AppError('importing.errors.photosNeedData');
    }
    await here.pace.each(incoming.photoStep, ({ photo }, index) => {
      const owner = owners[index] ?? null;
      if (owner === null) findings.skipped('photos', 'importing.skipped.photoOfNobody');
      else give(owner, photo);
    });
  }
  return plan;
}
