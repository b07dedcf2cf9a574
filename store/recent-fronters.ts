import { create } from 'zustand';

import type { Context } from '@/services/context';
import { listRecentFronterIds } from '@/services/front/front.service';

/** Who fronted lately, as of the last load. Following each switch would move Home's row. */
export const useRecentFronterIds = create<string[]>(() => []);

export async function loadRecentFronters(context: Context): Promise<void> {
  const ids = await listRecentFronterIds(context).catch(() => []);
  if (ids.join() !== useRecentFronterIds.getState().join()) useRecentFronterIds.setState(ids, true);
}
