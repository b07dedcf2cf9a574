import type { SafetyPlan } from '@/types/safety-plan';

import type { Incoming, OwnParts } from '../incoming';
import type { Here } from './here';

export type PersonalParts = Omit<OwnParts, 'links' | 'importedFiles'> &
  Pick<Incoming, 'systemProfile'>;

const isBlankPlan = (sections: SafetyPlan['sections']): boolean =>
  sections.every(({ items }) => items.length === 0);

/** Our own export brings its safety plan and crisis message where those are empty here. */
export async function planPersonalParts(
  here: Here,
  { own, ...incoming }: Incoming,
  restoresSettings: boolean,
): Promise<PersonalParts> {
  const systemProfile = (await here.hasAny('system_profile')) ? null : incoming.systemProfile;
  if (!own) return { systemProfile, safetyPlan: null, crisisMessage: null, settings: null };
  const { safetyPlan, crisisMessage, settings } = own;
  const [plan] = await here.rows<[string]>('SELECT sections FROM safety_plan');
  const [message] = await here.rows<[string]>('SELECT body FROM crisis_message');
  // An empty one is no reason to overwrite another empty one.
  const bringsPlan =
    !plan ||
    (isBlankPlan(JSON.parse(plan[0]) as SafetyPlan['sections']) &&
      !isBlankPlan(safetyPlan?.sections ?? []));
  const bringsMessage = !message || (!message[0].trim() && Boolean(crisisMessage?.body.trim()));
  return {
    systemProfile,
    safetyPlan: bringsPlan ? safetyPlan : null,
    crisisMessage: bringsMessage ? crisisMessage : null,
    settings: restoresSettings ? settings : null,
  };
}
