export const TodaysQuestion = (): null => null;
