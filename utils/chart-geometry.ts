import { HOUR, MINUTE } from '@/constants/time';

export type Point = { x: number; y: number };

/** A point on a circle around (`centre`, `centre`), a fraction of a turn clockwise from the top. */
export function pointOnCircle(centre: number, radius: number, turn: number): Point {
  const angle = 2 * Math.PI * turn;
  return { x: centre + radius * Math.sin(angle), y: centre - radius * Math.cos(angle) };
}

/** The outline of a piece of a ring that fills a square, between two fractions of a turn. */
export function ringPiece(
  centre: number,
  outer: number,
  inner: number,
  from: number,
  to: number,
): string {
  const at = (radius: number, turn: number): string => {
    const { x, y } = pointOnCircle(centre, radius, turn);
    return `${x} ${y}`;
  };
  // In two halves, because one arc cannot draw a whole circle.
  const arc = (radius: number, sweep: 0 | 1, end: number): string =>
    [(from + to) / 2, end]
      .map((turn) => `A${radius} ${radius} 0 0 ${sweep} ${at(radius, turn)}`)
      .join('');
  const across = to - from < 1 ? 'L' : 'M';
  return `M${at(outer, from)}${arc(outer, 1, to)}${across}${at(inner, to)}${arc(inner, 0, from)}Z`;
}

/** The outline of a column with rounded shoulders, standing on `bottom`. */
export function columnShape(x: number, width: number, top: number, bottom: number): string {
  const r = Math.min(5, width / 2, bottom - top);
  return `M${x} ${bottom}V${top + r}q0 ${-r} ${r} ${-r}h${width - 2 * r}q${r} 0 ${r} ${r}V${bottom}Z`;
}

const AXIS_STEPS = [
  ...[1, 5, 10, 20, 30].map((minutes) => minutes * MINUTE),
  ...[1, 2, 3, 4, 6, 8, 12, 24, 50, 100, 200, 250, 500].map((hours) => hours * HOUR),
];
const MOST_GRID_LINES = 3;

/** Round lengths of time for grid lines, none of them above `highest`. */
export function gridTimes(highest: number): number[] {
  const step =
    AXIS_STEPS.find((length) => highest < length * (MOST_GRID_LINES + 1)) ??
    Math.ceil(highest / (MOST_GRID_LINES + 0.5) / (1000 * HOUR)) * 1000 * HOUR;
  return Array.from({ length: Math.floor(highest / step) }, (_, line) => (line + 1) * step);
}

export function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}
