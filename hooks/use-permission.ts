import { calendarReader } from '@/services/device/calendar-reader';
import { frontDisplay } from '@/services/device/front-display';
import type { PermissionState } from '@/services/device/permission';
import { reminderScheduler } from '@/services/device/reminder-scheduler';
import { weatherSource } from '@/services/device/weather-source';
import { catchUpDevice } from '@/store/follow-on-device';
import { keyFor, queryClient } from '@/store/query-cache';

import { useDeviceQuery } from './use-device-query';

const FACILITIES = {
  reminders: reminderScheduler,
  activity: frontDisplay,
  location: weatherSource,
  calendar: calendarReader,
};
type Facility = keyof typeof FACILITIES;

function checkPermission(facility: Facility): Promise<PermissionState> {
  return FACILITIES[facility].permissionState().catch(() => 'unavailable');
}

/** Undefined until the phone has answered. It follows a change made in the phone's settings. */
export function usePermission(facility: Facility): PermissionState | undefined {
  return useDeviceQuery(checkPermission, [facility]).data;
}

/** Shows the system's question, if it would still show one. */
export async function askPermission(facility: Facility): Promise<PermissionState> {
  let state = await checkPermission(facility);
  if (state === 'askable') {
    state = await FACILITIES[facility].requestPermission().catch(() => 'denied' as const);
    catchUpDevice();
  }
  queryClient.setQueryData(keyFor(checkPermission, [facility]), state);
  return state;
}
