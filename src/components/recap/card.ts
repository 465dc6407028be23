/** In pixels: the portrait shape that feeds show whole. */
export const CARD = { width: 1080, height: 1350 };
