import { useQuery } from '@tanstack/react-query';

import { listCopies } from '@/services/database/copies';
import type { DataHome } from '@/services/device/data-home';
import { closeContext, createAppHome } from '@/services/device/open-context';
import type { Outcome } from '@/store/run-service';
import { connect } from '@/store/start-app';
import { showToast } from '@/store/toasts';
import type { SavedCopy } from '@/types/backup';
import { describeError } from '@/utils/app-error';

/** Backups and snapshots, newest first, read without the database. Undefined until known. */
export function useCopiesOnDevice(): SavedCopy[] | undefined {
  return useQuery({
    queryKey: ['copies on device'],
    queryFn: () => listCopies(createAppHome().files),
    gcTime: 0,
  }).data;
}

/** Takes one of the ways on from a database that will not open, and then opens the app. */
export async function recover<T>(wayOn: (home: DataHome) => Promise<T>): Promise<Outcome<T>> {
  try {
    // It is open if the failure came with the first reads.
    await closeContext();
    const value = await wayOn(createAppHome());
    await connect();
    return { ok: true, value };
  } catch (error) {
    const message = describeError(error);
    showToast({ message, isError: true });
    return { ok: false, message };
  }
}
