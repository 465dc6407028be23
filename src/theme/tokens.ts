export const space = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 } as const;
export type Space = keyof typeof space;

export const radius = { tile: 14, field: 16, photo: 20, card: 26, panel: 32, pill: 999 } as const;

export const size = {
  touch: 44,
  control: 52,
  tabBar: 66,
  /** Content is centred once the screen is wider than this. */
  page: 560,
} as const;

export const font = {
  regular: 'GolosText_400Regular',
  medium: 'GolosText_500Medium',
  semibold: 'GolosText_600SemiBold',
} as const;

export const typeScale = {
  counter: { fontFamily: font.semibold, fontSize: 64, lineHeight: 70, letterSpacing: -2.8 },
  longCounter: { fontFamily: font.semibold, fontSize: 52, lineHeight: 60, letterSpacing: -2.4 },
  title: { fontFamily: font.semibold, fontSize: 29, lineHeight: 35, letterSpacing: -0.9 },
  figure: { fontFamily: font.semibold, fontSize: 23, lineHeight: 29, letterSpacing: -0.6 },
  heading: { fontFamily: font.semibold, fontSize: 19, lineHeight: 25, letterSpacing: -0.4 },
  strong: { fontFamily: font.semibold, fontSize: 16, lineHeight: 21, letterSpacing: -0.2 },
  body: { fontFamily: font.regular, fontSize: 16, lineHeight: 23, letterSpacing: -0.1 },
  label: { fontFamily: font.medium, fontSize: 14, lineHeight: 19, letterSpacing: -0.1 },
  caption: { fontFamily: font.regular, fontSize: 13.5, lineHeight: 19 },
  small: { fontFamily: font.medium, fontSize: 12, lineHeight: 16, letterSpacing: -0.1 },
  overline: {
    fontFamily: font.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.3,
    textTransform: 'uppercase',
  },
} as const;

export const PASTELS = ['cream', 'blush', 'lilac', 'sky', 'sage'] as const;
export type Pastel = (typeof PASTELS)[number];
export type Tone = Pastel | 'neutral' | 'danger';

/** The same colour every time for the same id. */
export function pastelFor(id: string): Pastel {
  const sum = Array.from(id.slice(-4)).reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return PASTELS[sum % PASTELS.length] ?? 'lilac';
}

export const seatTone = { owner: 'lilac', partner: 'cream' } as const;

/** Over a photo, in either theme. */
export const onPhoto = { text: '#FFFFFF', scrim: 'rgba(44,40,53,0.76)', stage: '#000000' } as const;

export interface Theme {
  scheme: 'light' | 'dark';
  backdrop: string;
  patches: Record<Pastel, string>;
  text: string;
  softText: string;
  hairline: string;
  card: string;
  cardEdge: string;
  /** Fields and selected controls, which sit on a card or on the backdrop. */
  control: string;
  /** Sheets and the tab bar, which float over content. */
  floating: string;
  action: string;
  onAction: string;
  veil: string;
  shadow: { small: string; card: string; floating: string };
  tones: Record<Tone, { fill: string; text: string }>;
}

export const lightTheme: Theme = {
  scheme: 'light',
  backdrop: '#F3F0F4',
  patches: {
    cream: '#FBE5C3',
    blush: '#F7CBD8',
    lilac: '#DACEF7',
    sky: '#C4DDF5',
    sage: '#CBE6D2',
  },
  text: '#211E29',
  softText: 'rgba(33,30,41,0.72)',
  hairline: 'rgba(33,30,41,0.10)',
  card: 'rgba(255,255,255,0.50)',
  cardEdge: 'rgba(255,255,255,0.82)',
  control: 'rgba(255,255,255,0.74)',
  floating: '#FBF9FD',
  action: '#2C2835',
  onAction: '#FAF8FD',
  veil: 'rgba(33,26,48,0.40)',
  shadow: {
    small: '0px 2px 6px rgba(62,48,92,0.10)',
    card: '0px 1px 2px rgba(62,48,92,0.06), 0px 8px 20px -6px rgba(62,48,92,0.16)',
    // Text that scrolls through the tab bar's shadow has to keep a contrast of 4.5:1.
    floating: '0px 1px 3px rgba(62,48,92,0.10), 0px 4px 28px rgba(62,48,92,0.16)',
  },
  tones: {
    cream: { fill: '#FBE4BF', text: '#774A0B' },
    blush: { fill: '#FAD5E0', text: '#942A50' },
    lilac: { fill: '#E2D8FB', text: '#533A9E' },
    sky: { fill: '#D0E4F8', text: '#1E5488' },
    sage: { fill: '#D0E9D7', text: '#235C39' },
    neutral: { fill: 'rgba(33,30,41,0.07)', text: '#211E29' },
    danger: { fill: '#FBDBD7', text: '#9E2018' },
  },
};

export const darkTheme: Theme = {
  scheme: 'dark',
  backdrop: '#14101B',
  patches: {
    cream: '#3A2A20',
    blush: '#441F35',
    lilac: '#2B2253',
    sky: '#152D49',
    sage: '#16312A',
  },
  text: '#F6F2FB',
  softText: 'rgba(246,242,251,0.74)',
  hairline: 'rgba(246,242,251,0.12)',
  card: 'rgba(255,255,255,0.07)',
  cardEdge: 'rgba(255,255,255,0.11)',
  control: 'rgba(255,255,255,0.11)',
  floating: '#272131',
  action: '#F1ECF9',
  onAction: '#211E29',
  veil: 'rgba(5,3,9,0.62)',
  shadow: {
    small: '0px 2px 6px rgba(0,0,0,0.24)',
    card: '0px 8px 20px -6px rgba(0,0,0,0.38)',
    floating: '0px 14px 32px -4px rgba(0,0,0,0.55)',
  },
  tones: {
    cream: { fill: '#4D3A20', text: '#F6D49C' },
    blush: { fill: '#552940', text: '#FBBBD0' },
    lilac: { fill: '#3D3269', text: '#D5C8FC' },
    sky: { fill: '#233F5F', text: '#B2D5F9' },
    sage: { fill: '#244534', text: '#AFE2C0' },
    neutral: { fill: 'rgba(255,255,255,0.10)', text: '#F6F2FB' },
    danger: { fill: '#582626', text: '#FFB4AB' },
  },
};
