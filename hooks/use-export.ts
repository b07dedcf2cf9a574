import { useEffect, useRef, useState } from 'react';

import { i18n } from '@/locales/i18n';
import { shareFile } from '@/services/device/share-file';
import { type ExportKind, shareExport } from '@/services/export/share-export';
import { attempt } from '@/store/run-service';
import { showToast } from '@/store/toasts';
import { AppError } from '@/utils/app-error';

export type Exporter = {
  /** The export that is being made, if any. */
  running: { kind: ExportKind; fraction: number } | null;
  /** The full export was refused for its size, and is on offer without photos. */
  photosTooLarge: boolean;
  start(kind: ExportKind): Promise<void>;
  cancel(): void;
};

/** One export at a time. Leaving the screen cancels it, so that no share sheet opens elsewhere. */
export function useExport(): Exporter {
  const [running, setRunning] = useState<Exporter['running']>(null);
  const [photosTooLarge, setPhotosTooLarge] = useState(false);
  const task = useRef<AbortController | null>(null);
  useEffect(() => () => task.current?.abort(), []);

  async function start(kind: ExportKind): Promise<void> {
    if (task.current) return;
    task.current = new AbortController();
    const { signal } = task.current;
    const onProgress = (done: number): void => {
      const fraction = Math.floor(done * 100) / 100;
      setRunning((shown) => (shown?.fraction === fraction ? shown : { kind, fraction }));
    };
    onProgress(0);
    const outcome = await attempt((context) =>
      shareExport(context, kind, shareFile, { signal, onProgress }).catch((error: unknown) => {
        if (error instanceof AppError && error.key === 'importing.errors.exportTooLarge') {
          setPhotosTooLarge(true);
        }
        throw error;
      }),
    );
    task.current = null;
    setRunning(null);
    if (outcome.ok) showToast({ message: i18n.t('exporting.ready', { name: outcome.value }) });
    else if (!signal.aborted) showToast({ message: outcome.message, isError: true });
  }

  return { running, photosTooLarge, start, cancel: () => task.current?.abort() };
}
