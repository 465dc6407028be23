import { expect, test } from './support/fixtures';

test('Back on one phone of the studio does not navigate the other', async ({ page, appUrl }) => {
  await page.goto(`${appUrl}/studio`);
  const [phoneA, phoneB] = ['A', 'B'].map((name) => page.frameLocator(`[name=${name}]`));
  const getPaths = () => ['A', 'B'].map((name) => new URL(page.frame(name).url()).pathname);

  await phoneA.getByRole('button', { name: /^Couple/ }).click();
  await phoneB.getByRole('button', { name: 'I have an invite' }).click();
  await expect.poll(getPaths).toEqual(['/start-couple', '/join']);
  await phoneA.getByRole('button', { name: 'Back', exact: true }).click();

  await expect.poll(getPaths).toEqual(['/', '/join']);
});
