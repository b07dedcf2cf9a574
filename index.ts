import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/app/app-root';
import { backUpIfDue } from '@/services/backups/backup.service';
import { startBackupTask } from '@/services/device/backup-task';
import { frontDisplay } from '@/services/device/front-display';
import { loadWidgetCard } from '@/store/follow-on-device';

registerRootComponent(AppRoot);
startBackupTask(backUpIfDue);
frontDisplay.serveWidget(loadWidgetCard);
