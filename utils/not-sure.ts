import { i18n } from '@/locales/i18n';

/**
 * "Not sure who" is a custom front that is made on first use. Its id is the same on every phone,
 * so that an export from one adds no second one to another.
 */
export const NOT_SURE_ID = '00000000-0000-4000-8000-000000000000';

/** A member's name for showing. That of "Not sure who" follows the app's language. */
export function shownName(memberId: string, storedName: string): string {
  return memberId === NOT_SURE_ID ? i18n.t('front.notSure.name') : storedName;
}
