import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialog } from '@/components/ui/overlays/use-dialog';
import { openWebLink } from '@/services/device/web-link';
import { showToast } from '@/store/toasts';

import { InlineLink } from './inline-link';

/** A link's words can say anything, so the address itself is shown before it is opened. */
export function WebLink({
  address,
  children,
}: {
  address: string;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { confirm } = useDialog();

  async function open(): Promise<void> {
    const isWanted = await confirm({
      title: t('markdown.link.title'),
      message: `${address}\n\n${t('markdown.link.detail')}`,
      confirmLabel: t('markdown.link.open'),
    });
    if (isWanted && !(await openWebLink(address)))
      showToast({ message: t('markdown.link.failed'), isError: true });
  }

  return <InlineLink onPress={() => void open()}>{children}</InlineLink>;
}
