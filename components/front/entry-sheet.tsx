import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/display/notice';
import { Sheet } from '@/components/ui/overlays/sheet';
import { Loaded } from '@/components/ui/screens/loaded';
import { useData } from '@/hooks/use-data';
import { getEntry } from '@/services/front/front-entry.service';

import { EntryEditor } from './entry-editor';

/** A stored entry, running or ended, opened from its chip or from History. */
export function EntrySheet({ entryId }: { entryId: string }): ReactElement | null {
  const { t } = useTranslation();
  const query = useData(getEntry, entryId);
  if (query.data) return <EntryEditor entry={query.data} />;
  if (query.data === undefined && !query.error) return null;
  return (
    <Sheet title={t('front.entry.title')}>
      <Loaded query={query}>{() => <Notice message={t('common.errors.notFound')} />}</Loaded>
    </Sheet>
  );
}
