import { Linking, Platform } from 'react-native';

type Opener = (() => void) | null;

/** Opens this app's page in the phone's settings. */
export const openSystemSettings: Opener = () => void Linking.openSettings();

// Android 14 stopped granting exact alarms at install, and no module here can ask whether it has.
const ALARMS_NEED_LEAVE = Platform.OS === 'android' && Platform.Version >= 34;

/** Null where reminders are on time without it. */
export const openAlarmSettings: Opener = ALARMS_NEED_LEAVE
  ? () => void Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
  : null;
