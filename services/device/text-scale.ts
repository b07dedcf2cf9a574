/** How much we must enlarge text ourselves. A phone does that for us. */
export function ownTextScale(): number {
  return 1;
}
