import { create } from 'zustand';

import { MINUTE } from '@/constants/time';
import { i18n } from '@/locales/i18n';
import { calendarReader } from '@/services/device/calendar-reader';
import { listNextEvents } from '@/services/home-cards/calendar.service';
import { changeSettings, useSettings } from '@/store/settings';
import { showToast } from '@/store/toasts';
import type { CalendarEvent, PhoneCalendar } from '@/types/calendar';

import type { Data } from './use-data';
import { useDeviceQuery } from './use-device-query';
import { askPermission } from './use-permission';

/** Whether the calendar is off because the phone refused it, which Settings then explains. */
export const useCalendarRefusal = create(() => ({ isRefused: false }));

export async function turnCalendar(on: boolean): Promise<void> {
  const isRefused = on && (await askPermission('calendar')) !== 'granted';
  useCalendarRefusal.setState({ isRefused });
  await changeSettings({ calendarEnabled: on && !isRefused });
}

/** Turns the calendar off if its permission was taken away, or never came with a restore. */
async function canRead(): Promise<boolean> {
  const permission = await calendarReader.permissionState();
  if (permission === 'granted') return true;
  if (permission !== 'unavailable' && useSettings.getState().calendarEnabled) {
    useCalendarRefusal.setState({ isRefused: true });
    showToast({ message: i18n.t('calendar.denied'), isError: true });
    await changeSettings({ calendarEnabled: false });
  }
  return false;
}

async function readEvents(chosenIds: string[]): Promise<CalendarEvent[] | null> {
  return (await canRead()) ? listNextEvents(calendarReader, chosenIds, Date.now()) : null;
}

async function readCalendars(): Promise<PhoneCalendar[]> {
  return (await canRead()) ? calendarReader.calendars() : [];
}

/** Null where the calendars cannot be read. Events are held in memory only. */
export function useNextEvents(): Data<CalendarEvent[] | null> {
  const chosenIds = useSettings((settings) => settings.calendarIds);
  return useDeviceQuery(readEvents, [chosenIds], MINUTE);
}

export function useCalendars(): PhoneCalendar[] {
  return useDeviceQuery(readCalendars, []).data ?? [];
}
