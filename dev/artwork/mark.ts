// The mark: a fan of instant photos with a heart on the top one. It is drawn around the origin.
import type { Theme } from '@/theme/tokens';

const HEART =
  'M0 104C-10 104-112 40-112-34C-112-74-84-98-54-98C-30-98-10-85 0-62C10-85 30-98 54-98C84-98 112-74 112-34C112 40 10 104 0 104Z';
const LEFT = 'translate(-168 26) rotate(-15) scale(.84)';
const RIGHT = 'translate(168 26) rotate(14) scale(.84)';

const frame = (attributes: string) =>
  `<rect x="-210" y="-255" width="420" height="510" rx="58" ${attributes}/>`;
const picture = (fill: string) =>
  `<rect x="-176" y="-221" width="352" height="368" rx="32" fill="${fill}"/>`;
const heart = (fill: string) => `<path transform="translate(0 -38)" d="${HEART}" fill="${fill}"/>`;

export const gradient = (id: string, [from, to]: readonly string[]): string =>
  `<linearGradient id="${id}" x2="1" y2="1"><stop stop-color="${from}"/><stop offset="1" stop-color="${to}"/></linearGradient>`;

export function mark({ scheme }: Theme): string {
  const paper = scheme === 'light' ? '#FFFFFF' : '#F1ECF9';
  const print = (fill: string) =>
    frame(`fill="${paper}" filter="url(#lift)"`) + picture(`url(#${fill})`);
  return `
    ${gradient('dawn', ['#FFD99A', '#F7B27E'])}
    ${gradient('dusk', ['#B9A4F5', '#8FBDF2'])}
    ${gradient('rose', ['#F7859F', '#C93F78'])}
    <filter id="lift" x="-40%" y="-40%" width="180%" height="180%" color-interpolation-filters="sRGB">
      <feDropShadow dx="0" dy="16" stdDeviation="22" flood-color="#2A1C4A" flood-opacity=".24"/>
    </filter>
    <g transform="${LEFT}">${print('dawn')}</g>
    <g transform="${RIGHT}">${print('dusk')}</g>
    ${print('rose')}${heart('#FFFFFF')}`;
}

/** In white alone, for the phone to tint. Without the fan it stays legible in a status bar. */
export function stencil({ fanned }: { fanned: boolean }): string {
  const fan = [LEFT, RIGHT].map((place) => frame(`transform="${place}" fill="#fff"`)).join('');
  return `
    <mask id="cut">
      ${fanned ? fan : ''}${frame('stroke="#000" stroke-width="56"')}
      ${frame('fill="#fff"')}${picture('#000')}${heart('#fff')}
    </mask>
    <rect x="-512" y="-512" width="1024" height="1024" fill="#fff" mask="url(#cut)"/>`;
}

/** The app's backdrop, made square. */
export function wash({ backdrop, patches }: Theme): string {
  const corners = [
    [patches.cream, -480, -480],
    [patches.blush, 500, -420],
    [patches.lilac, -480, 440],
    [patches.sky, 500, 500],
  ];
  const patchesDrawn = corners.map(
    ([colour, x, y], index) => `
      <radialGradient id="patch${index}">
        <stop offset=".3" stop-color="${colour}"/><stop offset="1" stop-color="${colour}" stop-opacity="0"/>
      </radialGradient>
      <circle cx="${x}" cy="${y}" r="900" fill="url(#patch${index})"/>`,
  );
  return `<rect x="-512" y="-512" width="1024" height="1024" fill="${backdrop}"/>${patchesDrawn.join('')}`;
}
