import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
const API_URL = 'https://api.fondays.example';
const NON_PRODUCTION_SOURCE = /^\/(dev|test|bench|server)\/|\.test\./;
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'fondays-bundles-'));

const readOutput = (name) => readFileSync(path.join(outputDirectory, name));
const getBundlePath = (platform) =>
  JSON.parse(readOutput('metadata.json')).fileMetadata[platform].bundle;

const listSources = (platform) => JSON.parse(readOutput(`${getBundlePath(platform)}.map`)).sources;
const listProjectSources = (platform) =>
  listSources(platform).filter((source) => !source.includes('node_modules'));

beforeAll(() => {
  const exportOptions = ['--source-maps', '--output-dir', outputDirectory];
  execFileSync('npm', ['run', 'build:phone', '--', ...exportOptions], {
    env: { ...process.env, NODE_ENV: 'production', EXPO_PUBLIC_API_URL: API_URL },
    stdio: 'pipe',
  });
});
afterAll(() => rmSync(outputDirectory, { recursive: true, force: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  test('is Hermes bytecode', () => {
    expect(readOutput(getBundlePath(platform)).toString('hex', 0, 8)).toBe(HERMES_MAGIC_NUMBER);
  });

  test('contains EXPO_PUBLIC_API_URL', () => {
    expect(readOutput(getBundlePath(platform)).includes(API_URL)).toBe(true);
  });

  test('contains the production entry and its adapters', () => {
    expect(listProjectSources(platform)).toEqual(
      expect.arrayContaining(['/index.tsx', '/src/platform/phone.ts']),
    );
  });

  test('contains the stream polyfill that zip.js needs', () => {
    expect(listSources(platform)).toContainEqual(expect.stringContaining('expo/virtual/streams'));
  });

  test('contains no dev, test, benchmark or server source', () => {
    const sources = listProjectSources(platform);
    expect(sources.filter((source) => NON_PRODUCTION_SOURCE.test(source))).toEqual([]);
  });
});
