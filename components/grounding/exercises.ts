import type { IconName } from '@/components/ui/display/icon';

export const EXERCISE_ICONS = {
  senses: 'hand-left-outline',
  breathing: 'radio-button-on-outline',
  hereAndNow: 'today-outline',
  steady: 'footsteps-outline',
} as const satisfies Record<string, IconName>;

export type Exercise = keyof typeof EXERCISE_ICONS;

/** The exercises that go one step at a time. `words` is where a step's strings are. */
export const EXERCISE_STEPS = {
  senses: [
    { words: 'senses.see', icon: 'eye-outline' },
    { words: 'senses.touch', icon: 'hand-left-outline' },
    { words: 'senses.hear', icon: 'ear-outline' },
    { words: 'senses.smell', icon: 'flower-outline' },
    { words: 'senses.taste', icon: 'water-outline' },
  ],
  hereAndNow: [
    { words: 'hereAndNow.day', icon: 'today-outline' },
    { words: 'hereAndNow.place', icon: 'location-outline' },
    { words: 'hereAndNow.thing', icon: 'phone-portrait-outline' },
    { words: 'hereAndNow.inside', icon: 'people-outline' },
  ],
  steady: [
    { words: 'steady.support', icon: 'bed-outline' },
    { words: 'steady.press', icon: 'footsteps-outline' },
    { words: 'steady.hold', icon: 'hand-left-outline' },
    { words: 'steady.move', icon: 'body-outline' },
  ],
} as const satisfies Record<string, { words: string; icon: IconName }[]>;
