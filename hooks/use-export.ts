import { useEffect, useRef, useState } from 'react';

import { i18n } from '@/locales/i18n';
import { saveFile, SAVES_TO_FOLDER } from '@/services/device/save-file';
import { shareFile } from '@/services/device/share-file';
import type { ShareFile } from '@/services/device/share-file.types';
import { type ExportKind, type ExportRequest, shareExport } from '@/services/export/share-export';
import { attempt } from '@/store/run-service';
import { showToast } from '@/store/toasts';

export type Destination = 'save' | 'send';

export type Exporter = {
  /** The export that is being made, if any. */
  running: { kind: ExportKind; fraction: number } | null;
  start(request: ExportRequest): Promise<void>;
  cancel(): void;
};

/**
 * One export at a time. Leaving the screen cancels it, so that no share sheet opens elsewhere.
 * `askDestination` is only called where saving and sending are two things.
 */
export function useExport(askDestination: () => Promise<Destination | null>): Exporter {
  const [running, setRunning] = useState<Exporter['running']>(null);
  const task = useRef<AbortController | null>(null);
  useEffect(() => () => task.current?.abort(), []);

  async function start(request: ExportRequest): Promise<void> {
    const destination = SAVES_TO_FOLDER ? await askDestination() : 'save';
    if (!destination || task.current) return;
    const own = (task.current = new AbortController());
    const { signal } = own;
    const onProgress = (done: number): void => {
      const fraction = Math.floor(done * 100) / 100;
      setRunning((shown) =>
        shown?.fraction === fraction ? shown : { kind: request.kind, fraction },
      );
    };
    const release = (): void => {
      if (task.current !== own) return;
      task.current = null;
      setRunning(null);
    };
    const handOver: ShareFile = (file) => {
      // iOS's share sheet never answers if an app was chosen and then left, so nothing waits for it.
      if (!SAVES_TO_FOLDER) release();
      return (destination === 'save' ? saveFile : shareFile)(file);
    };

    onProgress(0);
    const result = await attempt(shareExport, request, handOver, { signal, onProgress });
    release();
    if (!result.ok) {
      if (!signal.aborted) showToast({ message: result.message, isError: true });
    } else if (result.value.outcome !== 'cancelled') {
      const { name, outcome } = result.value;
      showToast({ message: i18n.t(outcome ? 'exporting.saved' : 'exporting.ready', { name }) });
    }
  }

  return { running, start, cancel: () => task.current?.abort() };
}
