import { useState } from 'react';

export type Ticks = {
  ids: ReadonlySet<string>;
  toggle: (id: string) => void;
  setAll: (ids: string[], isTicked: boolean) => void;
  clear: () => void;
};

/** A set of ids that the rows of a list are ticked into and out of. */
export function useTicks(): Ticks {
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set());
  const setAll: Ticks['setAll'] = (changed, isTicked) =>
    setIds((before) => {
      const next = new Set(before);
      for (const id of changed) next[isTicked ? 'add' : 'delete'](id);
      return next;
    });
  return {
    ids,
    setAll,
    toggle: (id) => setAll([id], !ids.has(id)),
    clear: () => setIds(new Set()),
  };
}
