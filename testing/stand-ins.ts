import { i18n } from '@/locales/i18n';

// Stand-ins for the phone's facilities. They keep to the interfaces in services/device, and show
// how the app handles each answer; that a real phone answers so, only a real phone can show.

/** `permission` is the state now, and `answer` what the user will say to the system's question. */
function guarded() {
  return {
    permission: 'askable',
    answer: 'granted',
    timesAsked: 0,
    async permissionState() {
      return this.permission;
    },
    async requestPermission() {
      this.timesAsked += 1;
      if (this.permission === 'askable') this.permission = this.answer;
      return this.permission;
    },
  };
}

export function createLock() {
  return {
    isAvailable: true,
    passcode: true,
    /** The outcome of the next prompts, or a promise of it. */
    outcome: 'unlocked',
    prompts: 0,
    async hasPasscode() {
      return this.passcode;
    },
    async authenticate() {
      this.prompts += 1;
      return this.passcode ? this.outcome : 'noPasscode';
    },
  };
}

export function createScheduler() {
  return {
    ...guarded(),
    renewsOnReturn: false,
    scheduled: new Map(),
    async schedule(reminder) {
      this.scheduled.set(reminder.id, { ...reminder, text: i18n.t('reminders.notification') });
    },
    async cancel(id) {
      this.scheduled.delete(id);
    },
    async scheduledIds() {
      return [...this.scheduled.keys()];
    },
    /** The text of each notification that is due in that minute. */
    fire(at) {
      const date = new Date(at);
      const [time, weekday] = [date.toTimeString().slice(0, 5), date.getDay() || 7];
      return [...this.scheduled.values()]
        .filter((reminder) => reminder.time === time && reminder.weekdays.includes(weekday))
        .map(({ text }) => text);
    },
  };
}

export function createFrontDisplay(isActive = () => true) {
  return {
    ...guarded(),
    widget: undefined,
    activity: undefined,
    widgetUpdates: 0,
    renewals: 0,
    refusesActivity: false,
    async showWidget(card) {
      this.widget = card;
      this.widgetUpdates += 1;
    },
    async showActivity(card, { renew }) {
      if (card && this.refusesActivity) throw new Error('Live Activities are turned off');
      this.activity = card;
      // As on iOS, where only an active app can start one.
      if (card && renew && isActive()) this.renewals += 1;
    },
    serveWidget() {},
  };
}

export function createWeatherSource() {
  return {
    ...guarded(),
    online: true,
    connectionListeners: new Set(),
    onConnectionChange(listener) {
      this.connectionListeners.add(listener);
      listener(this.online);
      return () => this.connectionListeners.delete(listener);
    },
    setOnline(online) {
      this.online = online;
      for (const listener of this.connectionListeners) listener(online);
    },
    timesLocated: 0,
    requests: [],
    async isOnline() {
      return this.online;
    },
    async locate() {
      this.timesLocated += 1;
      return { latitude: 52.5163, longitude: 13.3777 };
    },
    async conditionsAt(place) {
      this.requests.push(place);
      return { celsius: 7.4, code: 3 };
    },
    prefersFahrenheit: () => false,
    openProviderPage: jest.fn(),
  };
}

export function createCalendarReader() {
  return {
    ...guarded(),
    phoneCalendars: [
      { id: 'home', title: 'Home', account: null },
      { id: 'work', title: 'Work', account: 'Office' },
    ],
    /** Each has a `calendarId`. */
    phoneEvents: [],
    async calendars() {
      return this.phoneCalendars;
    },
    async events(calendarIds) {
      return this.phoneEvents.filter(({ calendarId }) => calendarIds.includes(calendarId));
    },
  };
}
