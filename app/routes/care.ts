import type { ScreensOf } from '@/types/navigation';
import type { CareRoutes } from '@/types/routes/care';

import { GroundingScreen } from '../grounding/grounding-screen';
import { RemindersScreen } from '../reminders/reminders-screen';
import { SafetyPlanScreen } from '../safety-plan/safety-plan-screen';

export const CARE_SCREENS: ScreensOf<CareRoutes> = {
  SafetyPlan: () => SafetyPlanScreen,
  Grounding: () => GroundingScreen,
  Reminders: () => RemindersScreen,
};
