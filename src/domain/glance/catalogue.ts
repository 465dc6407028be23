/** The widgets, under the names that the phones know them by. Renaming one removes it from home screens. */
export const WIDGETS = {
  DaysTogether: { label: 'Days together', description: 'Every day since it all began.' },
  NextPlan: { label: 'Next plan', description: 'The next date that you have planned.' },
  NextSpecialDay: { label: 'Next special day', description: 'A countdown to what is coming up.' },
} as const;

export type WidgetName = keyof typeof WIDGETS;
export const WIDGET_NAMES = Object.keys(WIDGETS) as WidgetName[];
