/** In a tab of its own, which is told nothing of where it was opened from. */
export async function openWebLink(address: string): Promise<boolean> {
  window.open(address, '_blank', 'noopener,noreferrer');
  return true;
}
