import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/app/app-root';
import { loadWidgetCard } from '@/hooks/follow-on-device';
import { backUpIfDue } from '@/services/backup.service';
import { startBackupTask } from '@/services/device/backup-task';
import { frontDisplay } from '@/services/device/front-display';

registerRootComponent(AppRoot);
startBackupTask(backUpIfDue);
frontDisplay.serveWidget(loadWidgetCard);
