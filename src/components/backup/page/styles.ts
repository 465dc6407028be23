import { darkTheme, lightTheme, PASTELS, radius, type Theme } from '@/theme/tokens';

const colours = (theme: Theme): string => `:root {
  color-scheme: ${theme.scheme};
  --backdrop: ${theme.backdrop}; --text: ${theme.text}; --soft: ${theme.softText};
  --hairline: ${theme.hairline}; --card: ${theme.card}; --edge: ${theme.cardEdge};
  --control: ${theme.control}; --chip: ${theme.tones.neutral.fill}; --shadow: ${theme.shadow.card};
  ${PASTELS.map((name) => `--${name}: ${theme.patches[name]};`).join(' ')}
}
${PASTELS.map((name) => `.${name} { background: ${theme.tones[name].fill}; color: ${theme.tones[name].text} }`).join('\n')}`;

export const STYLES = `
${colours(lightTheme)}
@media screen and (prefers-color-scheme: dark) { ${colours(darkTheme)} }
* { box-sizing: border-box; margin: 0; min-width: 0 }
html { background: var(--backdrop); color: var(--text); font: 16px/1.45 'Golos Text', -apple-system, 'Segoe UI', Roboto, 'Helvetica Neue', Arial, sans-serif }
body { max-width: 1080px; margin: auto; padding: 0 20px; overflow-wrap: anywhere }
body::before {
  content: ''; position: fixed; inset: 0; z-index: -1; opacity: .88;
  background: radial-gradient(70% 50% at 4% 2%, var(--cream), transparent),
    radial-gradient(70% 50% at 100% 16%, var(--blush), transparent),
    radial-gradient(70% 44% at 0 52%, var(--lilac), transparent),
    radial-gradient(70% 44% at 100% 76%, var(--sky), transparent),
    radial-gradient(70% 40% at 10% 100%, var(--sage), transparent);
}
header { display: flex; flex-wrap: wrap; gap: 0 12px; justify-content: space-between; align-items: baseline; padding: 28px 4px 16px }
header p, footer { color: var(--soft); font-size: 14px }
footer { padding: 56px 0; text-align: center }
section + section { margin-top: 72px }
a { color: inherit; text-decoration: none }
img { display: block; width: 100%; object-fit: cover; border-radius: ${radius.photo}px; background: var(--chip) }
h2 { font-size: 29px; font-weight: 600; line-height: 1.2; letter-spacing: -.03em }
h4 { font-size: 19px; font-weight: 600; line-height: 1.3; letter-spacing: -.02em }
.overline { color: var(--soft); font-size: 12px; font-weight: 600; letter-spacing: .11em; text-transform: uppercase }
.line { white-space: pre-wrap }
.body { display: grid; gap: 6px; padding: 14px; align-content: start }
.body > p:not(.counter) { color: var(--soft) }
ul { display: flex; flex-wrap: wrap; gap: 6px; margin-top: 6px; padding: 0; list-style: none }
li { padding: 3px 10px; border-radius: ${radius.tile}px; background: var(--chip); font-size: 13px; font-weight: 500 }

.cards { display: grid; gap: 16px; grid-template-columns: repeat(auto-fill, minmax(min(280px, 100%), 1fr)) }
.card {
  padding: 8px; border: 1px solid var(--edge); border-radius: ${radius.card}px; break-inside: avoid;
  background: var(--card); box-shadow: var(--shadow);
}
article { display: grid; gap: 6px; grid-template-columns: repeat(4, 1fr); align-content: start }
article > a { order: 1 }
article > a:first-child, article > .body { order: 0; grid-column: 1 / -1 }
article img, .vault img { aspect-ratio: 1; border-radius: ${radius.field}px }
article > a:first-child img { aspect-ratio: 4 / 3; border-radius: ${radius.photo}px }
.cards:has(img) article:not(:has(img)) { align-content: center; background: linear-gradient(160deg, var(--blush), var(--card)) }
.vault { display: grid; gap: 8px; grid-template-columns: repeat(auto-fill, minmax(130px, 1fr)) }
blockquote { margin-top: 4px; padding: 12px 14px; border-radius: ${radius.field}px }
blockquote b, blockquote small { font-size: 13px }
blockquote p { color: var(--text) }

.hero { display: flex; flex-wrap: wrap; align-items: center; border-radius: ${radius.panel}px }
.hero > * { flex: 1 1 380px }
.hero > img { width: 380px; aspect-ratio: 4 / 3; border-radius: ${radius.card}px }
.hero .body { padding: clamp(16px, 4vw, 40px) }
.hero p { text-wrap: balance }
.hero ul { margin-top: 16px; gap: 8px }
.hero li { padding: 0; border-radius: ${radius.pill}px; background: var(--control); font-size: 14px }
.hero a { display: block; padding: 12px 16px }
.hero a span { margin-left: 4px; color: var(--soft) }
.counter { font-size: clamp(52px, 9vw, 88px); font-weight: 600; line-height: 1.05; letter-spacing: -.045em }
.counter span { margin-left: -.2em; font-size: .4em; letter-spacing: -.02em }

summary { display: flex; align-items: center; gap: 12px; margin-top: 20px; padding: 14px 4px; cursor: pointer; list-style: none }
summary::-webkit-details-marker { display: none }
summary::before { content: ''; order: 1; flex: 1; border-top: 1px solid var(--hairline) }
summary::after { content: 'Show'; order: 2; font-size: 14px; font-weight: 500 }
[open] > summary::after { content: 'Hide' }
@media print { body::before, footer, summary::after, .hero ul { display: none } .card { border-color: var(--hairline); box-shadow: none } }
`;
