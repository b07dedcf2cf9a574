import type { Collection } from '@/types/import-link';

import type { CarriedLinks } from '../incoming';
import type { Matches } from './here';
import type { FrontPlan } from './open-fronts';
import type { PersonalParts } from './own-parts';
import type { PhotoPlan } from './photos';

/** Everything that the merge decided. The writer carries it out and decides nothing. */
export type Decisions = {
  matches: Record<Collection, Matches>;
  front: FrontPlan;
  photos: PhotoPlan;
  /** The links in our own export that are not here yet. */
  missingLinks: CarriedLinks[];
  personal: PersonalParts;
};
