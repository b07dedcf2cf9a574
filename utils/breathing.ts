const PHASES = [
  { phase: 'in', seconds: 4 },
  { phase: 'hold', seconds: 4 },
  { phase: 'out', seconds: 6 },
] as const;
const CYCLE_SECONDS = PHASES.reduce((sum, { seconds }) => sum + seconds, 0);

/** `count` runs from 1 to `seconds`, the length of the phase. */
export type Breath = (typeof PHASES)[number] & { count: number };

/** Where paced breathing stands after a number of whole seconds. */
export function breathAt(elapsedSeconds: number): Breath {
  const cycle = PHASES.flatMap((phase) =>
    Array.from({ length: phase.seconds }, (_, index) => ({ ...phase, count: index + 1 })),
  );
  return cycle[elapsedSeconds % CYCLE_SECONDS] as Breath;
}
