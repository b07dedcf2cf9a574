import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { TimeRange } from './model';

export type TabRoutes = {
  Home: undefined;
  Members: undefined;
  History: undefined;
  Together: undefined;
  More: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  MemberProfile: { memberId: string };
  MemberEditor: { memberId?: string; isCustomFront?: boolean } | undefined;

  MemberHistory: { memberId: string; range?: TimeRange };

  Groups: undefined;
  Group: { groupId: string };
  GroupEditor: { groupId?: string; parentId?: string } | undefined;

  Notes: { unreadFor: string } | undefined;
  NoteEditor: { noteId: string } | undefined;
  Channels: undefined;
  Channel: { channelId: string };
  Journal: undefined;
  JournalEntry: { entryId: string };
  JournalEditor: { entryId: string } | undefined;
  Polls: undefined;
  Poll: { pollId: string };
  PollEditor: { pollId: string } | undefined;

  SafetyPlan: undefined;
  Grounding: undefined;

  Reminders: undefined;

  Settings: undefined;
  About: undefined;

  Import: { firstLaunch?: boolean } | undefined;

  Export: undefined;

  Backups: undefined;
  DeleteAll: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this is how useNavigation learns the routes
    interface RootParamList extends StackRoutes {}
  }
}
