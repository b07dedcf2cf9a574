import { getCalendarPermissions, requestCalendarPermissions } from 'expo-calendar';

import type { Instant } from '@/types/model';

import { type Guarded, toPermissionState } from './permission';

// iOS has no read-only access: reading needs what it calls full access.
export const calendarPermission: Guarded = {
  permissionState: async () => toPermissionState(await getCalendarPermissions()),
  requestPermission: async () => toPermissionState(await requestCalendarPermissions()),
};

/** iOS gives the edges of an all-day event in the phone's own zone. */
export function allDayInstant(edge: Date): Instant {
  return edge.getTime();
}
