import {
  hashKey,
  keepPreviousData,
  notifyManager,
  type Query,
  QueryClient,
  type QueryKey,
} from '@tanstack/react-query';

import type { Context } from '@/services/context';

import { currentContext } from './connection';

// SQLite is the only truth: an answer holds until a table that it came from changes.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: Infinity,
      retry: false,
      networkMode: 'always',
      placeholderData: keepPreviousData,
    },
  },
});

// By default an answer waits for a timer, which on a phone is the next frame.
notifyManager.setScheduler(queueMicrotask);

const tablesRead = new Map<string, Set<string>>();
queryClient.getQueryCache().subscribe(({ type, query }) => {
  if (type === 'removed') tablesRead.delete(query.queryHash);
});

// Names of functions do not survive minifying, so each service gets a number.
const serviceNumbers = new Map<object, number>();

export function keyFor(service: object, args: unknown[]): QueryKey {
  if (!serviceNumbers.has(service)) serviceNumbers.set(service, serviceNumbers.size);
  return [serviceNumbers.get(service), ...args];
}

/** The context for one query, noting which tables it reads. */
export function contextFor(
  query: { queryKey: QueryKey; signal: AbortSignal },
  context = currentContext(),
): Context {
  const hash = hashKey(query.queryKey);
  const tables = tablesRead.get(hash) ?? new Set<string>();
  tablesRead.set(hash, tables);
  return {
    ...context,
    db: context.db.tracking(tables),
    // Asking for it makes a query cancellable. The others finish, and their answers are kept.
    get signal() {
      return query.signal;
    },
  };
}

export async function refreshReadersOf(changed: ReadonlySet<string>): Promise<void> {
  const predicate = ({ queryHash }: Query): boolean =>
    [...(tablesRead.get(queryHash) ?? [])].some((table) => changed.has(table));
  // An answer still on its way may be from before the change.
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
}

/** A restore can bring back a photo whose address was given up when its file was removed. */
export function refreshPhotoAddresses(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['photo'] });
}

/** Reads an answer before the screen that will ask for it is drawn. A failure is left to it. */
export function prefetch(
  context: Context,
  service: (context: Context) => Promise<unknown>,
): Promise<void> {
  return queryClient.prefetchQuery({
    queryKey: keyFor(service, []),
    queryFn: (asked) => service(contextFor(asked, context)),
  });
}
