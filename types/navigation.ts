import type { ComponentType } from 'react';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CareRoutes } from './routes/care';
import type { HistoryRoutes } from './routes/history';
import type { MembersRoutes } from './routes/members';
import type { SettingsRoutes } from './routes/settings';
import type { TogetherRoutes } from './routes/together';
import type { TransferRoutes } from './routes/transfer';

export type TabRoutes = {
  Home: undefined;
  Members: undefined;
  History: undefined;
  Together: undefined;
  More: undefined;
};

export type StackRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & HistoryRoutes &
  MembersRoutes &
  TogetherRoutes &
  CareRoutes &
  SettingsRoutes &
  TransferRoutes;

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

/** Each screen is behind a function, so that its code is not loaded before it is first opened. */
export type ScreensOf<Routes> = {
  [Name in keyof Routes & keyof StackRoutes]: () => ComponentType<ScreenProps<Name>>;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this is how useNavigation learns the routes
    interface RootParamList extends StackRoutes {}
  }
}
