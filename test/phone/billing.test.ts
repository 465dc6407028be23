import { noStore } from '@/platform/billing';

test.each(Object.keys(noStore))('%s() rejects without store billing', async (method) => {
  await expect(noStore[method]('lifetime')).rejects.toThrow("Can't reach the store");
});
