import { skipToken, useQuery } from '@tanstack/react-query';

import { queryClient } from './query-cache';
import { currentContext } from './use-connection';

/** A restore can bring back a photo whose address was given up when its file was removed. */
export function refreshPhotoAddresses(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['photo'] });
}

/** Where an image view finds a stored photo. Photo files never change, so the answer is kept. */
export function usePhotoAddress(path: string | null): string | undefined {
  return useQuery({
    queryKey: ['photo', path],
    queryFn: path ? () => currentContext().files.uri(path) : skipToken,
    placeholderData: undefined,
  }).data;
}
