import { isRunningInExpoGo } from 'expo';
import { dismissNotificationAsync, scheduleNotificationAsync } from 'expo-notifications';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import { WIDGET_NAMES } from '@/constants/widgets';
import { androidWidget } from '@/widgets/android-widget';

import type { FrontDisplay } from './front-display.types';
import { ACTIVITY_NOTIFICATION_ID, declareChannel, notificationPermission } from './notifications';

export const frontDisplay: FrontDisplay = {
  ...notificationPermission('activity'),

  async showWidget(card) {
    if (isRunningInExpoGo()) return;
    await requestWidgetUpdate({
      widgetName: WIDGET_NAMES.widget,
      renderWidget: (size) => androidWidget(card, size),
    });
  },

  // An ongoing notification. Posting under the same name replaces it, so each call renews it.
  async showActivity(card) {
    if (!card) return dismissNotificationAsync(ACTIVITY_NOTIFICATION_ID);
    await declareChannel('activity');
    await scheduleNotificationAsync({
      identifier: ACTIVITY_NOTIFICATION_ID,
      content: {
        title: card.headline,
        subtitle: card.title,
        body: card.detail,
        sticky: true,
        autoDismiss: false,
        sound: false,
      },
      trigger: { channelId: 'activity' },
    });
  },

  serveWidget(loadCard) {
    registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
      if (widgetAction === 'WIDGET_DELETED') return;
      renderWidget(androidWidget(await loadCard(), widgetInfo));
    });
  },
};
