import { i18n } from '@/locales/i18n';
import type { FrontCard } from '@/types/front-card';
import type { Instant } from '@/types/model';
import { cutText } from '@/utils/text';

import type { Context } from '../context';
import { getCurrentFront } from './front.service';
import { getSettings } from '../settings/settings.service';

// More would not fit, and a Live Activity refuses content over 4 KB.
const MAX_NAMES = 4;
const MAX_NAME_LENGTH = 32;

export type FrontCards = {
  widget: FrontCard;
  /** Null while the lock-screen activity is turned off or nobody is fronting. */
  activity: FrontCard | null;
};

/** Tells a stranger nothing, not even what the app is for. */
export function discreetCard(): FrontCard {
  const title = i18n.t('common.appName');
  return { title, headline: i18n.t('widget.discreet'), detail: '', colors: [] };
}

function listNames(names: string[]): string {
  const shown = names.slice(0, MAX_NAMES).map((name) => {
    const cut = cutText(name, MAX_NAME_LENGTH);
    return cut === name ? name : `${cut}…`;
  });
  const rest = names.length - shown.length;
  return shown.join(', ') + (rest > 0 ? ` +${rest}` : '');
}

/** `formatTime` must give the date too: a widget is not drawn again when the day changes. */
export async function getFrontCards(
  context: Context,
  formatTime: (at: Instant) => string,
): Promise<FrontCards> {
  const [settings, front] = await Promise.all([getSettings(context), getCurrentFront(context)]);
  const hidesNames = settings.biometricLock && !settings.showNamesWhileLocked;
  if (!settings.firstLaunchDone) return { widget: discreetCard(), activity: null };

  const members = front.map(({ member }) => member);
  const named = {
    title: i18n.t('widget.fronting'),
    headline: listNames(members.map(({ name }) => name)) || i18n.t('widget.nobody'),
    colors: members.slice(0, MAX_NAMES).map(({ color }) => color),
  };
  const [first] = front;
  const widget = {
    ...(hidesNames ? discreetCard() : named),
    detail: first ? i18n.t('widget.since', { time: formatTime(first.startAt) }) : '',
  };
  return { widget, activity: first && settings.lockScreenActivity ? widget : null };
}
