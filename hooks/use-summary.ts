import { useState } from 'react';

import { i18n } from '@/locales/i18n';
import type { Context } from '@/services/context';
import { printPage } from '@/services/device/print-page';
import { shareFile } from '@/services/device/share-file';
import { shareAsFile } from '@/services/export/share-export';
import { writeHistoryCsv } from '@/services/summary/history-csv';
import { getLastSummaryEnd, noteSummaryShared } from '@/services/summary/last-summary.service';
import { writeSummaryPage } from '@/services/summary/summary.service';
import { run, type Service } from '@/store/run-service';
import { showToast } from '@/store/toasts';
import type { Instant } from '@/types/model';
import type { SummaryRequest } from '@/types/summary';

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

async function sharePdf(context: Context, html: string, until: Instant): Promise<void> {
  const content = await printPage(html);
  const file = content && { ending: '.pdf', mimeType: 'application/pdf', content };
  if (file) await shareAsFile(context, file, shareFile);
  await noteSummaryShared(context, until);
}

async function shareCsv(context: Context, request: SummaryRequest): Promise<void> {
  const file = { ending: '.csv', mimeType: 'text/csv', content: writeHistoryCsv(context, request) };
  const { name } = await shareAsFile(context, file, shareFile);
  showToast({ message: i18n.t('exporting.ready', { name }) });
}

type Sharing = {
  isBusy: boolean;
  /** `until` is where the page's range ends. */
  sharePdf(html: string, until: Instant): void;
  shareCsv(request: SummaryRequest): void;
};

export function useSummarySharing(): Sharing {
  const [isBusy, setIsBusy] = useState(false);
  function start<Args extends unknown[]>(service: Service<Args, void>, ...args: Args): void {
    setIsBusy(true);
    void run(service, ...args).then(() => setIsBusy(false));
  }
  return {
    isBusy,
    sharePdf: (html, until) => start(sharePdf, html, until),
    shareCsv: (request) => start(shareCsv, request),
  };
}
