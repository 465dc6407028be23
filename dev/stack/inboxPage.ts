import { once } from 'node:events';
import { createServer } from 'node:http';
import escapeHtml from 'escape-html';
import type { Inbox, Mail } from './inbox';

const entry = ({ to, subject, code = '', receivedAt }: Mail): string =>
  `<li><b>${code}</b> ${escapeHtml(to)}<small>${escapeHtml(subject)} · ${new Date(receivedAt).toLocaleTimeString()}</small></li>`;

const page = (mails: Mail[]): string => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>Fondays inbox</title>
<style>
  :root { color-scheme: light dark; font: 14px system-ui, sans-serif }
  h1 { font-size: 16px }
  ul { padding: 0; list-style: none }
  li { padding: 10px 0; border-top: 1px solid #8884; overflow-wrap: anywhere }
  b, small { display: block }
  b { font-size: 22px; letter-spacing: 2px; user-select: all }
</style>
<h1>Inbox</h1>
<ul>${mails.map(entry).join('') || '<li>Sign-in codes show up here.</li>'}</ul>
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
