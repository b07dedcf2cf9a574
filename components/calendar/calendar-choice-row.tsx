import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/controls/row';
import { PickerSheet } from '@/components/ui/overlays/picker-sheet';
import { useCalendars } from '@/hooks/use-calendar';
import { useOpenOverlay } from '@/hooks/use-overlay';
import { shownCalendarIds } from '@/services/home-cards/calendar.service';
import { changeSettings, useSettings } from '@/store/settings';

export function CalendarChoiceRow(): ReactElement {
  const { t } = useTranslation();
  const open = useOpenOverlay();
  const calendars = useCalendars();
  const chosenIds = useSettings((settings) => settings.calendarIds);
  const shownIds = shownCalendarIds(calendars, chosenIds);
  const total = calendars.length;

  // "All" is stored as no choice, so that it takes in calendars that are added later. Choosing
  // none must not come to the same, so it turns the calendar off.
  const store = (ids: string[]): Promise<boolean> =>
    changeSettings({
      calendarEnabled: ids.length > 0,
      calendarIds: ids.length === total ? [] : ids,
    });

  const choose = (): void =>
    open(
      <PickerSheet
        multiple
        title={t('calendar.which')}
        emptyMessage={t('calendar.noCalendars')}
        options={calendars.map(({ id, title, account }) => ({
          value: id,
          label: title,
          detail: account === title ? null : account,
        }))}
        values={shownIds}
        onChange={store}
      />,
    );

  const chosen = shownIds.length;
  return (
    <Row
      icon="list-outline"
      label={t('calendar.which')}
      value={chosen === total ? t('calendar.all') : t('calendar.chosen', { chosen, total })}
      onPress={choose}
    />
  );
}
