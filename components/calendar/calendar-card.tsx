import type { ReactElement } from 'react';
import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/controls/row';
import { Section } from '@/components/ui/layout/section';
import { Loaded } from '@/components/ui/screens/loaded';
import { useCalendars, useNextEvents } from '@/hooks/use-calendar';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { shownCalendarIds } from '@/services/home-cards/calendar.service';
import { useSettings } from '@/store/settings';
import type { CalendarEvent } from '@/types/calendar';

function NextEvents(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const query = useNextEvents();
  const calendars = useCalendars();
  const chosenIds = useSettings((settings) => settings.calendarIds);
  if (!query.data && !query.error) return null;
  const areGone = calendars.length > 0 && shownCalendarIds(calendars, chosenIds).length === 0;

  function when({ allDay, startAt, endAt }: CalendarEvent): string {
    const isToday = startAt <= now || isSameDay(startAt, now);
    if (allDay) return t(isToday ? 'calendar.when.allDay' : 'calendar.when.allDayTomorrow');
    if (startAt > now) {
      const time = format.time(startAt);
      return t(isToday ? 'calendar.when.today' : 'calendar.when.tomorrow', { time });
    }
    const time = isSameDay(endAt, now) ? format.time(endAt) : format.dateTime(endAt);
    return t('calendar.when.running', { time });
  }

  return (
    <Loaded query={query}>
      {(events) => (
        <Section title={t('calendar.next')}>
          {events?.length === 0 && (
            <Row
              icon="calendar-outline"
              label={t(areGone ? 'calendar.chosenGone' : 'calendar.nothing')}
            />
          )}
          {events?.map((event) => (
            <Row
              key={`${event.id} ${event.startAt}`}
              icon={event.allDay ? 'calendar-outline' : 'time-outline'}
              label={event.title ?? t('calendar.untitled')}
              detail={when(event)}
            />
          ))}
        </Section>
      )}
    </Loaded>
  );
}

/** While the calendar is off, nothing of it is even asked for. */
export function CalendarCard(): ReactElement | null {
  return useSettings((settings) => settings.calendarEnabled) ? <NextEvents /> : null;
}
