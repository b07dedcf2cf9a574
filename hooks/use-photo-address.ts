import { skipToken, useQuery } from '@tanstack/react-query';

import { currentContext } from '@/store/connection';

/** Where an image view finds a stored photo. Photo files never change, so the answer is kept. */
export function usePhotoAddress(path: string | null): string | undefined {
  return useQuery({
    queryKey: ['photo', path],
    queryFn: path ? () => currentContext().files.uri(path) : skipToken,
    placeholderData: undefined,
  }).data;
}
