import { once } from 'node:events';
import { createServer } from 'node:http';
import axios from 'axios';
import { expect, onTestFinished, test } from 'vitest';
import { createHttpBackend } from './httpBackend';

async function backendAnswering(status, headers, body) {
  const server = createServer((_, response) => response.writeHead(status, headers).end(body));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const baseURL = `http://127.0.0.1:${server.address().port}`;
  return createHttpBackend(axios.create({ baseURL, proxy: false }));
}

const photo = { journalId: 'personal', id: 'id', size: 'full' };

test.each([200, 401, 502])('a web page with status %i is no answer to any call', async (status) => {
  const backend = await backendAnswering(status, { 'content-type': 'text/html' }, '<h1>Wi-Fi</h1>');
  const session = backend.session('token');
  const outcomes = await Promise.allSettled([
    backend.requestCode('sam@example.com'),
    session.push([]),
    session.pull(null, 0),
    session.upload(photo, new Uint8Array(4)),
    session.download(photo),
    session.deleteAccount(),
  ]);
  expect(outcomes.map(({ reason }) => reason?.code)).toEqual(Array(6).fill('unreachable'));
});

test('a refusal keeps its code, its words and the time to wait, also for a photo', async () => {
  const error = { code: 'too_many_requests', message: 'Wait — please.' };
  const backend = await backendAnswering(429, { 'retry-after': '7' }, JSON.stringify({ error }));
  const expected = { ...error, retryAfterMs: 7000 };
  await expect(backend.session('token').push([])).rejects.toMatchObject(expected);
  await expect(backend.session('token').download(photo)).rejects.toMatchObject(expected);
});

test('a build with no server address finds it unreachable', async () => {
  const asked = createHttpBackend(axios.create()).requestCode('sam@example.com');
  await expect(asked).rejects.toMatchObject({ code: 'unreachable' });
});
