import { useState } from 'react';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import type { Context } from '@/services/context';
import { contextFor, keyFor } from '@/store/query-cache';
import type { Service } from '@/store/run-service';
import type { Page } from '@/types/page';

import { useScreenActive } from './use-screen-active';

export type Data<T> = {
  /** Undefined until the first answer. When the arguments change, the last answer stays meanwhile. */
  data: T | undefined;
  /** True while `data` is the answer to earlier arguments. */
  isOutdated: boolean;
  error: Error | null;
  reload: () => void;
};

type QueryState = {
  isStale: boolean;
  isPlaceholderData: boolean;
  error: Error | null;
  refetch(): unknown;
};

/** Holds back a cached answer that is out of date on arrival, so that no form starts from it. */
function useOnceFresh<T>(data: T | undefined, query: QueryState): Data<T> {
  const [wasFresh, setWasFresh] = useState(false);
  if (!wasFresh && !query.isStale) setWasFresh(true);
  return {
    data: wasFresh ? data : undefined,
    isOutdated: query.isPlaceholderData,
    error: query.error,
    reload: () => void query.refetch(),
  };
}

/**
 * A service's answer, asked again whenever a table that it read changes. A hidden screen waits
 * until it shows again. The service is a module-level function, its arguments are plain data,
 * and it answers null rather than undefined.
 */
export function useData<Args extends unknown[], Result>(
  service: Service<Args, Result>,
  ...args: Args
): Data<Result> {
  const query = useQuery({
    queryKey: keyFor(service, args),
    queryFn: (asked) => service(contextFor(asked), ...args),
    subscribed: useScreenActive(),
  });
  return useOnceFresh(query.data, query);
}

/** Like `useData`, for a service that answers a page at a time. The first cursor is null. */
export function usePagedData<Filter, Item, Cursor>(
  service: (context: Context, filter: Filter, cursor: Cursor | null) => Promise<Page<Item, Cursor>>,
  filter: Filter,
): Data<Item[]> & { loadMore: () => void } {
  const query = useInfiniteQuery({
    queryKey: keyFor(service, [filter]),
    queryFn: (asked) => service(contextFor(asked), filter, asked.pageParam as Cursor | null),
    initialPageParam: null as Cursor | null,
    getNextPageParam: (page) => page.next,
    subscribed: useScreenActive(),
  });
  return {
    ...useOnceFresh(
      query.data?.pages.flatMap((page) => page.items),
      query,
    ),
    loadMore: () => {
      if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
  };
}
