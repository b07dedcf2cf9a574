import { PermissionsAndroid } from 'react-native';

import type { Instant } from '@/types/model';

import type { Guarded } from './permission';

const READ = 'android.permission.READ_CALENDAR';

// The library's own request also wants to write, which our manifest rules out.
export const calendarPermission: Guarded = {
  permissionState: async () => ((await PermissionsAndroid.check(READ)) ? 'granted' : 'askable'),
  requestPermission: async () =>
    (await PermissionsAndroid.request(READ)) === 'granted' ? 'granted' : 'denied',
};

/** Android stores the edges of an all-day event as midnight in UTC, wherever the phone is. */
export function allDayInstant(edge: Date): Instant {
  return new Date(edge.getUTCFullYear(), edge.getUTCMonth(), edge.getUTCDate()).getTime();
}
