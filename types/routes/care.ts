export type CareRoutes = {
  SafetyPlan: undefined;
  Grounding: undefined;
  Reminders: undefined;
};
