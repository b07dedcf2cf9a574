import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { OverlayHost } from '@/components/ui/overlay-host';
import { useTheme } from '@/hooks/use-theme';
import type { StackRoutes } from '@/types/navigation';

import { ChannelScreen } from './chat/channel-screen';
import { ChannelsScreen } from './chat/channels-screen';
import type { FirstMove } from './first-launch/first-launch';
import { GroundingScreen } from './grounding/grounding-screen';
import { GroupEditorScreen } from './groups/group-editor-screen';
import { GroupScreen } from './groups/group-screen';
import { GroupsScreen } from './groups/groups-screen';
import { MemberHistoryScreen } from './history/member-history-screen';
import { ImportScreen } from './import/import-screen';
import { JournalEditorScreen } from './journal/journal-editor-screen';
import { JournalEntryScreen } from './journal/journal-entry-screen';
import { JournalScreen } from './journal/journal-screen';
import { NoteEditorScreen } from './notes/note-editor-screen';
import { NotesScreen } from './notes/notes-screen';
import { PollEditorScreen } from './polls/poll-editor-screen';
import { PollScreen } from './polls/poll-screen';
import { PollsScreen } from './polls/polls-screen';
import { RemindersScreen } from './reminders/reminders-screen';
import { SafetyPlanScreen } from './safety-plan/safety-plan-screen';
import { MemberEditorScreen } from './members/member-editor-screen';
import { MemberProfileScreen } from './members/member-profile-screen';
import { AboutScreen } from './settings/about-screen';
import { BackupsScreen } from './settings/backups-screen';
import { DeleteAllScreen } from './settings/delete-all-screen';
import { ExportScreen } from './settings/export-screen';
import { SettingsScreen } from './settings/settings-screen';
import { STACK_OPTIONS } from './stack-options';
import { TabsNavigator } from './tabs/tabs-navigator';

const Routes = createNativeStackNavigator<StackRoutes>();
// A browser tab's title, which its history keeps, says nothing about what is open.
const FIXED_TITLE = { enabled: false };

/** There is no linking: no address leads into the app, so none leads past the lock. */
export function Navigator({ firstMove }: { firstMove: FirstMove }): ReactElement {
  const { isDark } = useTheme();
  return (
    <NavigationContainer
      theme={isDark ? DarkTheme : DefaultTheme}
      documentTitle={FIXED_TITLE}
      initialState={firstMove ? { index: 1, routes: [{ name: 'Tabs' }, firstMove] } : undefined}
    >
      <OverlayHost>
        <Routes.Navigator screenOptions={STACK_OPTIONS}>
          <Routes.Screen name="Tabs" component={TabsNavigator} />

          <Routes.Screen name="MemberHistory" component={MemberHistoryScreen} />
          <Routes.Screen name="Reminders" component={RemindersScreen} />
          <Routes.Screen name="MemberProfile" component={MemberProfileScreen} />
          <Routes.Screen name="MemberEditor" component={MemberEditorScreen} />

          <Routes.Screen name="Settings" component={SettingsScreen} />
          <Routes.Screen name="About" component={AboutScreen} />

          <Routes.Screen name="Import" component={ImportScreen} />
          <Routes.Screen name="Export" component={ExportScreen} />
          <Routes.Screen name="Backups" component={BackupsScreen} />
          <Routes.Screen name="DeleteAll" component={DeleteAllScreen} />
          <Routes.Screen name="Groups" component={GroupsScreen} />
          <Routes.Screen name="Group" component={GroupScreen} />
          <Routes.Screen name="GroupEditor" component={GroupEditorScreen} />
          <Routes.Screen name="Notes" component={NotesScreen} />
          <Routes.Screen name="NoteEditor" component={NoteEditorScreen} />
          <Routes.Screen name="Channels" component={ChannelsScreen} />
          <Routes.Screen name="Channel" component={ChannelScreen} />
          <Routes.Screen name="Journal" component={JournalScreen} />
          <Routes.Screen name="JournalEntry" component={JournalEntryScreen} />
          <Routes.Screen name="JournalEditor" component={JournalEditorScreen} />
          <Routes.Screen name="Polls" component={PollsScreen} />
          <Routes.Screen name="Poll" component={PollScreen} />
          <Routes.Screen name="PollEditor" component={PollEditorScreen} />
          <Routes.Screen name="SafetyPlan" component={SafetyPlanScreen} />
          <Routes.Screen name="Grounding" component={GroundingScreen} />
        </Routes.Navigator>
      </OverlayHost>
    </NavigationContainer>
  );
}
