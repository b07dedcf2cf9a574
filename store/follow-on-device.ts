import { create } from 'zustand';

import { i18n } from '@/locales/i18n';
import { listReminders, scheduleReminders } from '@/services/care/reminder.service';
import type { Context } from '@/services/context';
import { frontDisplay } from '@/services/device/front-display';
import { openContext } from '@/services/device/open-context';
import { isInForeground, onBecomingActive, onPresenceChange } from '@/services/device/presence';
import { deviceTimeZone } from '@/services/device/region';
import { reminderScheduler } from '@/services/device/reminder-scheduler';
import { discreetCard, type FrontCards, getFrontCards } from '@/services/front/front-card.service';
import type { FrontCard } from '@/types/front-card';
import { createQueue } from '@/utils/queue';

import { useConnection } from './connection';
import { currentFormat } from './format';
import { loadSettings } from './settings';

/** The screen is drawn first, and a run of taps becomes one update. */
const SETTLE_MS = 300;
const FOLLOWED_TABLES = ['front_entries', 'members', 'reminders', 'settings'];

type Part = 'reminders' | 'widget' | 'activity';

/** Which parts the phone refused at the last try. Each is tried again at the next. */
export const useDeviceTrouble = create<Partial<Record<Part, boolean>>>(() => ({}));

let catchUp: (() => void) | undefined;

/** For a change that the database does not see, such as a permission just given. */
export function catchUpDevice(): void {
  catchUp?.();
}

function readCards(context: Context): Promise<FrontCards> {
  return getFrontCards(context, (at) => {
    const format = currentFormat();
    return `${format.parts(at, { month: 'short', day: 'numeric' })}, ${format.time(at)}`;
  });
}

/**
 * Returns a function that tells the phone whatever differs from what it was last told, and
 * renews the parts that are `stale` even if nothing does.
 */
function createDeviceUpdater(context: Context, stale: Set<Part>): () => Promise<void> {
  const told = new Map<Part, string>();

  async function tell(part: Part, state: unknown, send: () => Promise<void>): Promise<void> {
    const fingerprint = JSON.stringify(state);
    if (told.get(part) === fingerprint && !stale.has(part)) return;
    try {
      await send();
      told.set(part, fingerprint);
    } catch {
      told.delete(part);
    }
    useDeviceTrouble.setState({ [part]: !told.has(part) });
  }

  return async () => {
    const { widget, activity } = await readCards(context);
    await tell('widget', widget, () => frontDisplay.showWidget(widget));
    await tell('activity', [activity, await frontDisplay.permissionState()], () => {
      // Under Face ID's prompt iOS starts no activity, so the renewal stays owed until it is gone.
      const renew = isInForeground() && stale.delete('activity');
      return frontDisplay.showActivity(activity, { renew });
    });
    // Android sets each alarm for an instant, which a change of time zone makes wrong.
    const around = [i18n.language, deviceTimeZone()];
    const reminders = [await listReminders(context), await reminderScheduler.permissionState()];
    await tell('reminders', [reminders, around], () => {
      stale.delete('reminders');
      return scheduleReminders(context, reminderScheduler);
    });
  };
}

/**
 * Keeps the reminders, the widget and the lock-screen activity equal to the database, for as long
 * as it is the open one. Whatever writes to it need not know of them.
 */
export function followOnDevice(context: Context): void {
  const stale = new Set<Part>(['activity']);
  const update = createDeviceUpdater(context, stale);
  const queue = createQueue();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isAway = false;

  function updateNow(): void {
    clearTimeout(timer);
    timer = undefined;
    // A database that cannot be read is reported by the screens.
    queue(update).catch(() => undefined);
  }

  // Android runs no timers in the background, where an import can still finish.
  function updateSoon(): void {
    if (isAway) updateNow();
    else timer ??= setTimeout(updateNow, SETTLE_MS);
  }

  const stops = [
    context.db.onChange((tables) => {
      if (FOLLOWED_TABLES.some((table) => tables.has(table))) updateSoon();
    }),
    onPresenceChange((isHere) => {
      isAway = !isHere;
      if (isHere) stale.add('activity');
      if (isHere && reminderScheduler.renewsOnReturn) stale.add('reminders');
      if (isHere || timer !== undefined) updateSoon();
    }),
    onBecomingActive(() => stale.size > 0 && updateSoon()),
    useConnection.subscribe(() => {
      clearTimeout(timer);
      catchUp = undefined;
      stops.forEach((stop) => stop());
    }),
  ];
  catchUp = updateSoon;
  updateSoon();
}

/** For a widget that the system wants drawn while no screen is open. */
export async function loadWidgetCard(): Promise<FrontCard> {
  try {
    const context = await openContext();
    await loadSettings(context);
    return (await readCards(context)).widget;
  } catch {
    return discreetCard();
  }
}
