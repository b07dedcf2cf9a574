import { MAX_BYTES } from '@/constants/file-limits';
import { AppError } from '@/utils/app-error';

import type { SourcePhoto } from '../source-data';
import type { Target } from './list-plan';
import type { Planning } from './planning';

export const THE_SYSTEM = Symbol('the system');
export type PhotoOwner = Target | typeof THE_SYSTEM;
export type PhotoPlan = {
  toStore: Map<PhotoOwner, SourcePhoto>;
  alreadyHere: number;
  leftOut: number;
};

/** Who each photo of Simply Plural's photo step belongs to, if anyone. */
async function ownersInPhotoStep({
  stored,
  incoming,
  lists,
}: Planning): Promise<(Target | null)[]> {
  const owners = new Map<string, Target | null>();
  for (const link of await stored.links({ source: incoming.source, collection: 'members' })) {
    if (link.isAlive) owners.set(link.key, link.recordId);
  }
  const { members } = lists;
  incoming.members.forEach(({ key }, index) =>
    owners.set(key, members.willBeHere(index) ? members.targetOf(index) : null),
  );
  return (incoming.photoStep ?? []).map(({ key }) => owners.get(key) ?? null);
}

/** The photos that the user took as differences, which the edits hold until now. */
function takeFromEdits({ edits }: Planning): Map<PhotoOwner, SourcePhoto> {
  const taken = new Map<PhotoOwner, SourcePhoto>();
  for (const { id, values } of edits) {
    if (values.photo)
      taken.set(typeof id === 'string' ? id : THE_SYSTEM, values.photo as SourcePhoto);
    delete values.photo;
  }
  return taken;
}

/** New members get their photos. One who is here gets theirs by the photo step, or as a difference. */
export async function planPhotos(planning: Planning): Promise<PhotoPlan> {
  const { stored, incoming, lists, choices, findings, pace } = planning;
  const plan: PhotoPlan = { toStore: new Map(), alreadyHere: 0, leftOut: 0 };
  const taken = takeFromEdits(planning);
  const rows = await stored.rows<[string]>('SELECT id FROM members WHERE photo_uri IS NOT NULL');
  const withPhoto = new Set<PhotoOwner>(rows.map(([id]) => id));

  function give(owner: PhotoOwner, photo: SourcePhoto): void {
    if (withPhoto.has(owner) && taken.get(owner) !== photo) plan.alreadyHere++;
    else if (choices.leftOutTypes.includes('photos')) plan.leftOut++;
    else if (plan.toStore.has(owner)) findings.skipped('photos', 'importing.skipped.repeated');
    else if (photo.sizeBytes === 0) findings.skipped('photos', 'importing.skipped.photoUnreadable');
    else if (photo.sizeBytes <= MAX_BYTES.photo) plan.toStore.set(owner, photo);
    else findings.skipped('photos', 'importing.skipped.photoTooLarge');
  }

  const systemPhoto = taken.get(THE_SYSTEM);
  if (systemPhoto) give(THE_SYSTEM, systemPhoto);
  await pace.each(incoming.members, ({ photo, name }, index) => {
    if (!photo) return;
    const owner = lists.members.targetOf(index);
    if (!lists.members.willBeHere(index)) plan.leftOut++;
    else if (owner === index || withPhoto.has(owner) || taken.get(owner) === photo)
      give(owner, photo);
    else findings.skipped('photos', 'importing.skipped.photoOfMatched', 1, name);
  });

  if (incoming.photoStep) {
    const owners = await ownersInPhotoStep(planning);
    const findsNobody = owners.length > 0 && owners.every((owner) => owner === null);
    if (findsNobody && incoming.members.length === 0)
      throw new AppError('importing.errors.photosNeedData');
    await pace.each(incoming.photoStep, ({ photo }, index) => {
      const owner = owners[index] ?? null;
      if (owner === null) findings.skipped('photos', 'importing.skipped.photoOfNobody');
      else give(owner, photo);
    });
  }
  return plan;
}
