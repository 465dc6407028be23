import { execFileSync } from 'node:child_process';

function getCacheVersion(apiUrl) {
  return execFileSync(process.execPath, ['--print', "require('./metro.config').cacheVersion"], {
    env: { ...process.env, EXPO_PUBLIC_API_URL: apiUrl },
    encoding: 'utf8',
  });
}

test('builds with different EXPO_PUBLIC_API_URL values share no cached module', () => {
  expect(getCacheVersion('https://one.example')).not.toBe(getCacheVersion('https://two.example'));
});
