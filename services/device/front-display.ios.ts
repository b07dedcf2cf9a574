import { requireOptionalNativeModule } from 'expo';
import type * as ExpoWidgets from 'expo-widgets';

import { WIDGET_NAMES } from '@/constants/widgets';
import type * as Layouts from '@/widgets/ios-layouts';
import { toIosProps } from '@/widgets/ios-props';

import { type FrontDisplay, NO_FRONT_DISPLAY } from './front-display.types';
import { isInForeground } from './presence';

function createDisplay(): FrontDisplay {
  /* eslint-disable @typescript-eslint/no-require-imports -- both throw on import in Expo Go */
  const { createLiveActivity, createWidget }: typeof ExpoWidgets = require('expo-widgets');
  const { activityLayout, widgetLayout }: typeof Layouts = require('@/widgets/ios-layouts');
  /* eslint-enable @typescript-eslint/no-require-imports */
  const widget = createWidget(WIDGET_NAMES.widget, widgetLayout);
  const activities = createLiveActivity(WIDGET_NAMES.activity, activityLayout);

  return {
    // iOS asks on the lock screen itself. A refusal shows only when `start` throws.
    permissionState: async () => 'granted',
    requestPermission: async () => 'granted',

    showWidget: async (card) => widget.updateSnapshot(toIosProps(card)),

    async showActivity(card, { renew }) {
      const running = activities.getInstances();
      // An activity lasts eight hours, and only an app in the foreground can start one.
      const starts = (renew || running.length === 0) && isInForeground();
      if (card && !starts) {
        await Promise.all(running.map((activity) => activity.update(toIosProps(card))));
        return;
      }
      try {
        if (card) activities.start(toIosProps(card));
      } finally {
        await Promise.all(running.map((activity) => activity.end('immediate')));
      }
    },

    // The widget draws itself from the props that it was last given.
    serveWidget: () => undefined,
  };
}

export const frontDisplay = requireOptionalNativeModule('ExpoWidgets')
  ? createDisplay()
  : NO_FRONT_DISPLAY;
