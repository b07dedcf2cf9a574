import type { ReactNode } from 'react';

import { Loaded } from '@/components/ui/screens/loaded';
import { Screen } from '@/components/ui/screens/screen';
import { useData } from '@/hooks/use-data';
import type { Service } from '@/store/run-service';

type Props<Stored> = {
  /** Of the screen that stands in while the record loads or is missing. */
  title: string;
  load: Service<[string], Stored>;
  id: string;
  children: (record: Stored) => ReactNode;
};

/** A screen about one stored record. */
export function WithRecord<Stored>({ title, load, id, children }: Props<Stored>): ReactNode {
  const query = useData(load, id);
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen title={title}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
