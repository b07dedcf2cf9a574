import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/app/app-root';
import { backUpIfDue } from '@/services/backup.service';
import { startBackupTask } from '@/services/device/backup-task';

registerRootComponent(AppRoot);
startBackupTask(backUpIfDue);
