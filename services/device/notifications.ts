import {
  AndroidImportance,
  getNotificationChannelAsync,
  getPermissionsAsync,
  type NotificationPermissionsStatus,
  requestPermissionsAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';

import { i18n } from '@/locales/i18n';

import { type Guarded, type PermissionState, toPermissionState } from './permission';

// Every notification is made on the phone. Nothing may ever ask for a push token.

export type Channel = 'reminders' | 'activity';
export const ACTIVITY_NOTIFICATION_ID = 'activity';

// Without a handler, a notification that is due while the app is open is dropped.
setNotificationHandler({
  async handleNotification({ request }) {
    const alerts = request.identifier !== ACTIVITY_NOTIFICATION_ID;
    return {
      shouldShowList: true,
      shouldShowBanner: alerts,
      shouldPlaySound: alerts,
      shouldSetBadge: false,
    };
  },
});

/** Creates an Android channel, or renames it in the app's language. On iOS it does nothing. */
export async function declareChannel(channel: Channel): Promise<void> {
  await setNotificationChannelAsync(
    channel,
    channel === 'reminders'
      ? { name: i18n.t('reminders.title'), importance: AndroidImportance.HIGH }
      : {
          name: i18n.t('widget.channel'),
          // Silent by having no sound: lock screens can hide what has a lower importance.
          importance: AndroidImportance.DEFAULT,
          sound: null,
          enableVibrate: false,
          showBadge: false,
        },
  );
}

export function notificationPermission(channel: Channel): Guarded {
  async function stateOf(answer: NotificationPermissionsStatus): Promise<PermissionState> {
    if (answer.status !== 'granted') return toPermissionState(answer);
    const isMuted =
      (await getNotificationChannelAsync(channel))?.importance === AndroidImportance.NONE;
    return isMuted ? 'denied' : 'granted';
  }

  return {
    permissionState: async () => stateOf(await getPermissionsAsync()),
    async requestPermission() {
      await declareChannel(channel);
      return stateOf(
        await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
      );
    },
  };
}
