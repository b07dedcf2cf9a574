import type { FrontCard } from '@/types/front-card';

import { type Guarded, UNAVAILABLE } from './permission';

/** What shows who is fronting outside the app. The permission is that of the activity. */
export interface FrontDisplay extends Guarded {
  showWidget(card: FrontCard): Promise<void>;
  /** Null ends the activity. `renew` asks for a new one, as the system ends old ones. */
  showActivity(card: FrontCard | null, options: { renew: boolean }): Promise<void>;
  /** Answers the system when it wants a widget drawn while no screen is open. */
  serveWidget(loadCard: () => Promise<FrontCard>): void;
}

export const NO_FRONT_DISPLAY: FrontDisplay = {
  ...UNAVAILABLE,
  showWidget: async () => undefined,
  showActivity: async () => undefined,
  serveWidget: () => undefined,
};
