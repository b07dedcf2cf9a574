import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarChoiceRow } from '@/components/calendar/calendar-choice-row';
import { ToggleRow } from '@/components/ui/controls/toggle-row';
import { Section } from '@/components/ui/layout/section';
import { turnCalendar, useCalendarRefusal } from '@/hooks/use-calendar';
import { askPermission, usePermission } from '@/hooks/use-permission';
import { turnWeather } from '@/hooks/use-weather';
import { useSettings } from '@/store/settings';

import { RefusalNotice } from './refusal-notice';

export function HomeCardsSection(): ReactElement {
  const { t } = useTranslation();
  const { weatherEnabled, calendarEnabled } = useSettings();
  const location = usePermission('location');
  const calendar = usePermission('calendar');
  const wasCalendarRefused = useCalendarRefusal((refusal) => refusal.isRefused);
  const hasCalendar = calendar !== 'unavailable';

  return (
    <>
      <Section title={t('weather.section')}>
        <ToggleRow
          icon="partly-sunny-outline"
          label={t('weather.title')}
          detail={t('weather.toggleDetail')}
          value={weatherEnabled}
          onChange={turnWeather}
        />
        <ToggleRow
          icon="calendar-outline"
          label={t('calendar.title')}
          detail={t(hasCalendar ? 'calendar.toggleDetail' : 'common.notAvailableHere')}
          disabled={!hasCalendar && !calendarEnabled}
          value={calendarEnabled}
          onChange={turnCalendar}
        />
        {calendarEnabled && hasCalendar && <CalendarChoiceRow />}
      </Section>
      {weatherEnabled && location && location !== 'granted' && (
        <RefusalNotice
          message={t('weather.needsLocation')}
          ask={
            location === 'askable' && {
              label: t('weather.allow'),
              onPress: () => askPermission('location'),
            }
          }
        />
      )}
      {wasCalendarRefused && calendar !== 'granted' && (
        <RefusalNotice message={t('calendar.denied')} />
      )}
    </>
  );
}
