/** Colours offered for members and groups, and given to imported members who have none. */
export const PALETTE = {
  violet: '#7c3aed',
  teal: '#14b8a6',
  amber: '#f59e0b',
  pink: '#db2777',
  sky: '#38bdf8',
  green: '#22c55e',
  coral: '#fb7185',
  indigo: '#4f46e5',
  yellow: '#facc15',
  orange: '#f97316',
  brown: '#92603a',
  slate: '#64748b',
} as const;

const COLORS = Object.values(PALETTE);

/** Goes round the palette, so that neighbours differ. */
export function paletteColor(index: number): string {
  return COLORS[index % COLORS.length] ?? PALETTE.violet;
}
