import { useEffect } from 'react';
import { create } from 'zustand';

import { inFileTurn } from '@/services/backups/file-turns';
import { type TakeOpenedFile, watchOpenedFiles } from '@/services/device/opened-file';
import type { ImportFlow } from '@/store/import-flow';
import { run } from '@/store/run-service';

import { useImportStep } from './use-import-flow';
import { useIsLocked } from './use-lock';

/** The latest file from "Open with", until the import screen takes it. */
const useWaiting = create<{ take: TakeOpenedFile | null }>(() => ({ take: null }));

/** While the app is locked, a file waits unread. */
function useWaitingFile(): TakeOpenedFile | null {
  const take = useWaiting((waiting) => waiting.take);
  return useIsLocked() ? null : take;
}

/** Listens for files, and says when one is waiting for the import screen. */
export function useIsFileWaiting(): boolean {
  useEffect(() => watchOpenedFiles((take) => useWaiting.setState({ take })), []);
  return useWaitingFile() !== null;
}

/** Gives a waiting file to the import screen's flow, once no import is being written. */
export function useOpenedFile(flow: ImportFlow): void {
  const take = useWaitingFile();
  const isBusy = useImportStep(flow).name === 'importing';
  useEffect(() => {
    if (!take || isBusy) return;
    useWaiting.setState({ take: null });
    // In turn, or the tidying at launch could remove the copy.
    void run(({ files }) => inFileTurn(files, take)).then(async (taken) => {
      if (taken.ok) await flow.open(taken.value);
    });
  }, [flow, isBusy, take]);
}
