import type { ScreensOf } from '@/types/navigation';
import type { TransferRoutes } from '@/types/routes/transfer';

import { ImportScreen } from '../import/import-screen';
import { ExportScreen } from '../settings/export-screen';

export const TRANSFER_SCREENS: ScreensOf<TransferRoutes> = {
  Import: () => ImportScreen,
  Export: () => ExportScreen,
};
