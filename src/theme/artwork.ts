/** Colours of drawn pictures and confetti. Like photos, they are the same in both themes. */
export const artworkColors = {
  sunlight: '#FFF4D6',
  gold: '#FFC56B',
  peach: '#FFD9A6',
  coral: '#F58A7E',
  rose: '#F2759B',
  pink: '#F6A9BC',
  violet: '#9A84E8',
  dusk: '#6A5BAE',
  night: '#2F2858',
  sky: '#86BDF0',
  mist: '#E4F0FA',
  slate: '#A3B4E2',
  leaf: '#7CC296',
  forest: '#4C9472',
} as const;
