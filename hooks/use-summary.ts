import { useEffect, useRef, useState } from 'react';

import { i18n } from '@/locales/i18n';
import type { Context } from '@/services/context';
import { printPage } from '@/services/device/print-page';
import { shareFile } from '@/services/device/share-file';
import type { ShareFile } from '@/services/device/share-file.types';
import { shareAsFile } from '@/services/export/share-export';
import { writeHistoryCsv } from '@/services/summary/history-csv';
import { getLastSummaryEnd, noteSummaryShared } from '@/services/summary/last-summary.service';
import { writeSummaryPage } from '@/services/summary/summary.service';
import { attempt, type Service } from '@/store/run-service';
import { showToast } from '@/store/toasts';
import type { Instant } from '@/types/model';
import type { SummaryRequest } from '@/types/summary';
import { Cancelled } from '@/utils/pace';

import { type Data, useData } from './use-data';
import { useFormat } from './use-format';

function readLastEnd(context: Context, _today: Instant): Promise<Instant | null> {
  return getLastSummaryEnd(context);
}

/** Asked again each day, since a summary counts as the last one from the day after. */
export function useLastSummaryEnd(today: Instant): Data<Instant | null> {
  return useData(readLastEnd, today);
}

function writePage(context: Context, request: SummaryRequest, _locale: string): Promise<string> {
  return writeSummaryPage(context, request);
}

/** The page's HTML, written again if the records or the language change. */
export function useSummaryPage(request: SummaryRequest): Data<string> {
  return useData(writePage, request, useFormat().locale);
}

async function sharePdf(
  context: Context,
  share: ShareFile,
  html: string,
  until: Instant,
): Promise<void> {
  const content = await printPage(html);
  if (content)
    await shareAsFile(context, { ending: '.pdf', mimeType: 'application/pdf', content }, share);
  await noteSummaryShared(context, until);
}

async function shareCsv(
  context: Context,
  share: ShareFile,
  request: SummaryRequest,
): Promise<void> {
  const file = { ending: '.csv', mimeType: 'text/csv', content: writeHistoryCsv(context, request) };
  const { name } = await shareAsFile(context, file, share);
  showToast({ message: i18n.t('exporting.ready', { name }) });
}

type Sharing = {
  isBusy: boolean;
  /** `until` is where the page's range ends. */
  sharePdf(html: string, until: Instant): void;
  shareCsv(request: SummaryRequest): void;
};

/** Leaving the screen while a file is being made cancels it, so that no share sheet opens elsewhere. */
export function useSummarySharing(): Sharing {
  const [isBusy, setIsBusy] = useState(false);
  const task = useRef<AbortController | null>(null);
  useEffect(() => () => task.current?.abort(), []);

  async function start<Args extends unknown[]>(
    service: Service<[ShareFile, ...Args], void>,
    ...args: Args
  ): Promise<void> {
    task.current = new AbortController();
    const { signal } = task.current;
    const share: ShareFile = (file) =>
      signal.aborted ? Promise.reject(new Cancelled()) : shareFile(file);
    setIsBusy(true);
    const outcome = await attempt(service, share, ...args);
    setIsBusy(false);
    if (!outcome.ok && !signal.aborted) showToast({ message: outcome.message, isError: true });
  }
  return {
    isBusy,
    sharePdf: (html, until) => void start(sharePdf, html, until),
    shareCsv: (request) => void start(shareCsv, request),
  };
}
