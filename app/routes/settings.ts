import type { ScreensOf } from '@/types/navigation';
import type { SettingsRoutes } from '@/types/routes/settings';

import { AboutScreen } from '../settings/about-screen';
import { BackupsScreen } from '../settings/backups-screen';
import { DeleteAllScreen } from '../settings/delete-all-screen';
import { SettingsScreen } from '../settings/settings-screen';

export const SETTINGS_SCREENS: ScreensOf<SettingsRoutes> = {
  Settings: () => SettingsScreen,
  About: () => AboutScreen,
  Backups: () => BackupsScreen,
  DeleteAll: () => DeleteAllScreen,
};
