/** The chart's drawing area. `inset` keeps the dots at its edges whole. */
export const PLOT = { height: 148, inset: 8 };
