import type { ReactElement } from 'react';

import { CalendarCard } from '@/components/calendar/calendar-card';
import { UnreadNotesCard } from '@/components/notes/unread-notes-card';
import { WeatherCard } from '@/components/weather/weather-card';

/**
 * The cards that come and go on Home. Each draws nothing while it is off or has nothing to say.
 * They are always placed under the tiles, so that one appearing moves none.
 */
export function HomeCards(): ReactElement {
  return (
    <>
      <UnreadNotesCard />
      <WeatherCard />
      <CalendarCard />
    </>
  );
}
