export const NextPlan = (): null => null;
