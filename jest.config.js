const UNTRANSPILED_PACKAGES = [
  '(@?react-native|@?expo)[^/]*',
  '@shopify',
  '@zip.js',
  'standard-navigation',
  'p-limit',
  'yocto-queue',
  'uuid',
];

const createPlatformProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/phone'],
  testMatch: [
    '<rootDir>/test/phone/*.test.{ts,tsx}',
    `<rootDir>/test/phone/${platform}/*.test.{ts,tsx}`,
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/phone/support/nativeMocks.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // zip.js exports lib/ under the "import" condition only, which Jest's resolver doesn't match.
    '^@zip\\.js/zip\\.js/(lib/.*)$': '<rootDir>/node_modules/@zip.js/zip.js/$1',
  },
  transform: {
    'src/App\\.tsx$': ['babel-jest', { plugins: ['./test/phone/support/requireContext.js'] }],
    'src/components/photos/PhotoPager\\.tsx$': [
      'babel-jest',
      { plugins: ['./test/phone/support/dynamicImport.js'] },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
    '/node_modules/(react-native-worklets/plugin|@react-native/babel-preset)/',
  ],
});

module.exports = {
  // Covers the bundle build, and the first render with a cold Babel cache.
  testTimeout: 600_000,
  projects: [
    createPlatformProject('ios'),
    createPlatformProject('android'),
    { displayName: 'Builds', roots: ['<rootDir>/test/phone/builds'] },
  ],
};
