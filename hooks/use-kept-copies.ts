import { useQuery } from '@tanstack/react-query';

import { type KeptCopies, listKeptCopies } from '@/services/backup.service';
import { inFileTurn } from '@/services/file-turns';

import { currentContext } from './use-connection';
import type { Data } from './use-data';
import { useSettings } from './use-settings';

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
