import { once } from 'node:events';
import { createServer } from 'node:http';
import escapeHtml from 'escape-html';
import type { Inbox, Mail } from './inbox';

const renderMail = ({ to, code = '', receivedAt }: Mail): string =>
  `<li><b>${code}</b> <span>${escapeHtml(to)}<br>${new Date(receivedAt).toLocaleTimeString()}</span></li>`;

const page = (mails: Mail[]): string => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>Fondays inbox</title>
<style>
  :root { color-scheme: light dark; font: 12px/16px system-ui, sans-serif }
  body, ul { margin: 0; padding: 0 }
  li { display: flex; align-items: center; gap: 12px; padding: 8px 0; border-top: 1px solid #8884; overflow-wrap: anywhere }
  b { flex: none; font-size: 20px; letter-spacing: 1px; user-select: all }
</style>
<ul>${mails.map(renderMail).join('') || '<li>Sign-in codes show up here.</li>'}</ul>
<script>
  setInterval(async () => {
    if ((await (await fetch('/mails')).json()).length !== ${mails.length}) location.reload();
  }, 1000);
</script>`;

/** Shows the inbox as a page, and as JSON at `/mails`. Gives the page's address. */
export async function serveInboxPage({ mails }: Inbox, port: number): Promise<string> {
  const server = createServer(({ url }, response) => {
    const wantsJson = url === '/mails';
    response.setHeader('content-type', wantsJson ? 'application/json' : 'text/html');
    response.end(wantsJson ? JSON.stringify(mails) : page(mails));
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${port}`;
}
