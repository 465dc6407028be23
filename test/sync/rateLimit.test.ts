import { expect, test } from 'vitest';
import { linkedPhones, syncAll } from '../backend/phones';
import { onEachBackend } from '../backend/servers';

const REQUESTS_PER_MINUTE = 40;

function defineTests(server) {
  test("1,000 queued edits all arrive after a 429 from the server's rate limiter", async () => {
    const [ada, ben] = await linkedPhones(server);
    ada.setOnline(false);
    await ada.addMemories(1000);
    await Promise.allSettled(Array.from({ length: REQUESTS_PER_MINUTE }, ada.app.account.devices));
    ada.setOnline(true);
    await expect(ada.sync()).rejects.toMatchObject({ code: 'too_many_requests' });

    // Restarts reset the request counter and the Retry-After timer, which saves a minute's wait.
    await server.restart();
    await Promise.all([ada.launch(), ben.launch()]);
    await syncAll(ada, ben);
    expect(await ben.titles()).toHaveLength(1000);
  });
}

onEachBackend('the rate limit', defineTests, {
  only: ['real'],
  settings: { REQUESTS_PER_MINUTE: String(REQUESTS_PER_MINUTE) },
});
