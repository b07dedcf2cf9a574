import { phone } from '@/locales/phone';
import type { Language } from '@/types/settings';

const android = (names: string[]): string[] => names.map((name) => `android.permission.${name}`);

/** Beyond those that the libraries ask for themselves. Without it a reminder can be an hour late. */
export const ANDROID_PERMISSIONS = android(['SCHEDULE_EXACT_ALARM']);

/** What the template and the libraries ask for and the app never uses. */
export const BLOCKED_ANDROID_PERMISSIONS = [
  ...android([
    'ACCESS_FINE_LOCATION',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_CALENDAR',
    'WRITE_EXTERNAL_STORAGE',
  ]),
  // Push, and the store's record of which link led to the install.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

/** The reasons that iOS shows in its questions. It picks by the phone's language, not the app's. */
export function iosPrompts(language: Language): Record<string, string> {
  const { prompts } = phone[language];
  return {
    NSFaceIDUsageDescription: prompts.faceId,
    NSLocationWhenInUseUsageDescription: prompts.location,
    NSCalendarsUsageDescription: prompts.calendar,
    NSCalendarsFullAccessUsageDescription: prompts.calendar,
    // The system's picker asks nothing, but the library links Photos, which needs a reason.
    NSPhotoLibraryUsageDescription: prompts.photos,
    // Never asked either. The App Store refuses an upload whose libraries could ask with no reason.
    NSCameraUsageDescription: prompts.camera,
    NSMotionUsageDescription: prompts.motion,
    NSRemindersUsageDescription: prompts.reminders,
    NSRemindersFullAccessUsageDescription: prompts.reminders,
  };
}
