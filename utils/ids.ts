/**
 * UUIDs that share a random start and then count up. They cost almost nothing to make, and SQLite
 * appends them to an index instead of scattering them, which is what a large import needs.
 */
export function createIdSource(randomUuid: string): () => string {
  const start = randomUuid.slice(0, 28);
  let serial = 0;
  return () => start + (serial++).toString(16).padStart(8, '0');
}
