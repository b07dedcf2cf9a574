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

/** The section whose items can have a phone number. */
export const PEOPLE_SECTION = 'peopleAndPlaces' satisfies SafetySectionKey;

/** As stored and as exported. */
export const safetySectionsSchema = z.array(
  z.object({
    key: z.enum(SAFETY_SECTIONS),
    items: z.array(z.string()),
    /** The number of the item in the same place, or ''. Left out where no item has one. */
    phones: z.array(z.string()).optional(),
  }),
);

export type SafetyPlan = { sections: z.infer<typeof safetySectionsSchema>; updatedAt: Instant };

/** `phone` is as it was typed, or ''. */
export type SafetyItem = { text: string; phone: string };
