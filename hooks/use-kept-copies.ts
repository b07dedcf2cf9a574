import { useQuery } from '@tanstack/react-query';

import { type KeptCopies, listKeptCopies } from '@/services/backups/backup.service';
import { inFileTurn } from '@/services/backups/file-turns';
import { currentContext } from '@/store/connection';
import { useSettings } from '@/store/settings';

import type { Data } from './use-data';

function listOnceSettled(): Promise<KeptCopies> {
  const context = currentContext();
  return inFileTurn(context.files, () => listKeptCopies(context));
}

/** Copies are files, of which no table tells: they are read on each visit and after each backup. */
export function useKeptCopies(): Data<KeptCopies> {
  const lastBackupAt = useSettings((settings) => settings.lastBackupAt);
  const { data, error, isPlaceholderData, refetch } = useQuery({
    queryKey: ['kept copies', lastBackupAt],
    queryFn: listOnceSettled,
    gcTime: 0,
  });
  return { data, error, isOutdated: isPlaceholderData, reload: () => void refetch() };
}
