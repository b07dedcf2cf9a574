import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { ExportReminder } from '@/components/backups/export-reminder';
import { CalendarCard } from '@/components/calendar/calendar-card';
import { AwayLine } from '@/components/catch-up/away-line';
import { CardShelf, useShelfHeight } from '@/components/home/card-shelf';
import { FrontPanel } from '@/components/home/front-panel';
import { FrontRoles } from '@/components/home/front-roles';
import { hasTile } from '@/components/home/grid-rows';
import { MemberGrid } from '@/components/home/member-grid';
import { UnreadNotesButton } from '@/components/notes/unread-notes-button';
import { UnreadNotesCard } from '@/components/notes/unread-notes-card';
import { ScreenFrame } from '@/components/ui/screens/screen-frame';
import { WeatherCard } from '@/components/weather/weather-card';
import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useMembers } from '@/hooks/use-members';
import { useNow } from '@/hooks/use-now';
import { useTheme } from '@/hooks/use-theme';

/** Under this height, counted in ordinary-sized text, a pinned panel leaves too few tiles. */
const ROOM_TO_PIN = 700;
/** After more tiles than this, cards at the end of the grid would go unseen. */
const TILES_IN_VIEW = 9;

function useTodayLabel(): string {
  return useFormat().parts(useNow(), { weekday: 'long', month: 'long', day: 'numeric' });
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: members = [] } = useMembers();
  const isPinned = useWindowDimensions().height / useTheme().textScale >= ROOM_TO_PIN;
  const shelfHeight = useShelfHeight();
  const isLong = members.filter(hasTile).length > TILES_IN_VIEW;
  const panel = members.length > 0 && <FrontPanel />;
  // Each card draws nothing while it is off or has nothing to say, and none lies above a tile.
  const dayCards = (
    <>
      <WeatherCard />
      <CalendarCard />
      <ExportReminder />
    </>
  );
  const footer = (
    <>
      {!isLong && dayCards}
      <View style={{ height: shelfHeight }} />
    </>
  );

  return (
    <ScreenFrame
      eyebrow={useTodayLabel()}
      title={t('navigation.home')}
      actions={<UnreadNotesButton />}
    >
      {isPinned && panel && <View style={styles.pinned}>{panel}</View>}
      <FrontRoles>
        <MemberGrid header={!isPinned && panel} footer={footer} />
      </FrontRoles>
      <CardShelf>
        <AwayLine />
        <UnreadNotesCard />
        {isLong && dayCards}
      </CardShelf>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  pinned: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
});
