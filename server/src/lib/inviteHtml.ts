export const PAGE_STYLE = `
  :root {
    color-scheme: light dark;
    --text: #211e29; --soft: #211e29c2; --ground: #f3f0f4; --card: #ffffffa8; --edge: #fff;
    --well: #211e290d; --action: #2c2835; --on-action: #fff;
    --cream: #fbe5c3; --blush: #f7cbd8; --lilac: #dacef7; --sky: #c4ddf5;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --text: #f6f2fb; --soft: #f6f2fbc2; --ground: #14101b; --card: #ffffff12; --edge: #ffffff24;
      --well: #ffffff12; --action: #f6f2fb; --on-action: #211e29;
      --cream: #3a2a20; --blush: #441f35; --lilac: #2b2253; --sky: #152d49;
    }
  }
  * { box-sizing: border-box; margin: 0; }
  body {
    min-height: 100dvh; display: grid; place-items: center; padding: 20px;
    font: 16px/1.45 'Golos Text', system-ui, sans-serif; color: var(--text); text-align: center;
    background:
      radial-gradient(70% 45% at 5% 5%, var(--cream), transparent),
      radial-gradient(70% 45% at 100% 25%, var(--blush), transparent),
      radial-gradient(70% 45% at 0% 75%, var(--lilac), transparent),
      radial-gradient(70% 45% at 95% 100%, var(--sky), transparent), var(--ground);
  }
  main {
    width: 100%; max-width: 400px; display: grid; gap: 16px; padding: 36px 24px 28px;
    background: var(--card); border: 1px solid var(--edge); border-radius: 32px;
    box-shadow: 0 24px 60px #211e291a;
  }
  svg { justify-self: center; }
  h1 { font-size: 29px; font-weight: 600; line-height: 1.15; letter-spacing: -0.02em; }
  p { color: var(--soft); text-wrap: balance; }
  .brand { font-size: 12px; font-weight: 600; letter-spacing: 0.14em; text-transform: uppercase; }
  .small { font-size: 14px; }
  a {
    margin: 8px 0; padding: 16px; border-radius: 28px; font-weight: 600; text-decoration: none;
    background: var(--action); color: var(--on-action);
  }
  a:active { opacity: 0.8; }
  code {
    padding: 14px 0; border-radius: 16px; background: var(--well);
    font: 600 24px ui-monospace, monospace; letter-spacing: 0.14em;
    -webkit-user-select: all; user-select: all;
  }
`;

function page(title: string, content: string): string {
  return `<!doctype html>
<html lang="en-GB">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${title} · Fondays</title>
<style>${PAGE_STYLE}</style>
<main>
  <svg width="88" height="56" fill="none" stroke-width="5" aria-hidden="true">
    <circle cx="30" cy="28" r="23" stroke="#e58c9f"/><circle cx="58" cy="28" r="23" stroke="#9d8be0"/>
    <path d="M30 5a23 23 0 0 1 23 23" stroke="#e58c9f"/>
  </svg>
  <p class="brand">Fondays</p>
  <h1>${title}</h1>
  ${content}
</main>
</html>`;
}

/** `code` must have passed `inviteCode`, which leaves only letters and digits. */
export function invitePage(code: string): string {
  return page(
    'You’re invited',
    `<p>Count your days and keep your memories in one journal, together.</p>
  <a href="fondays://invite/${code}">Open in Fondays</a>
  <p class="small">Or open the app, choose “I have an invite” and enter this code.</p>
  <code>${code}</code>
  <p class="small">An invite works once, within 24 hours.</p>`,
  );
}

export function brokenLinkPage(): string {
  return page('This link is incomplete', '<p>Ask your partner to send their invite again.</p>');
}
