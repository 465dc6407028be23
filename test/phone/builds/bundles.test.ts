import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const HERMES_SIGNATURE = 'c61fbc03c103191f';
const API_URL = 'https://api.fondays.example';
const output = mkdtempSync(path.join(tmpdir(), 'fondays-bundles-'));
const read = (name) => readFileSync(path.join(output, name));

beforeAll(() => {
  execFileSync('npm', ['run', 'build:phone', '--', '--source-maps', '--output-dir', output], {
    env: { ...process.env, NODE_ENV: 'production', EXPO_PUBLIC_API_URL: API_URL },
    stdio: 'pipe',
  });
});
afterAll(() => rmSync(output, { recursive: true, force: true }));

test.each(['ios', 'android'])(
  'the %s bundle is Hermes bytecode of the product alone',
  (platform) => {
    const { bundle } = JSON.parse(read('metadata.json')).fileMetadata[platform];
    const bytecode = read(bundle);
    expect(bytecode.toString('hex', 0, 8)).toBe(HERMES_SIGNATURE);
    expect(bytecode.includes(API_URL)).toBe(true);

    const { sources } = JSON.parse(read(`${bundle}.map`));
    const ours = sources.filter((source) => !source.includes('node_modules'));
    expect(ours).toEqual(expect.arrayContaining(['/index.tsx', '/src/platform/phone.ts']));
    expect(ours.filter((source) => /^\/(dev|test|bench|server)\/|\.test\./.test(source))).toEqual(
      [],
    );
  },
);
