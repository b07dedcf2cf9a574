import { z } from 'zod';

import type { Instant } from './model';

export const SAFETY_SECTIONS = [
  'warningSigns',
  'copingSteps',
  'peopleAndPlaces',
  'reasons',
  'safeEnvironment',
] as const;
export type SafetySectionKey = (typeof SAFETY_SECTIONS)[number];

/** As stored and as exported. */
export const safetySectionsSchema = z.array(
  z.object({ key: z.enum(SAFETY_SECTIONS), items: z.array(z.string()) }),
);

export type SafetyPlan = { sections: z.infer<typeof safetySectionsSchema>; updatedAt: Instant };
