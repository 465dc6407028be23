const NOT_COMMON_JS = [
  '(@?react-native|@?expo)[^/]*',
  '@shopify',
  '@zip.js',
  'standard-navigation',
  'p-limit',
  'yocto-queue',
  'uuid',
];

const onPhone = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/phone'],
  testMatch: [
    '<rootDir>/test/phone/*.test.{ts,tsx}',
    `<rootDir>/test/phone/${platform}/*.test.{ts,tsx}`,
  ],
  setupFilesAfterEnv: ['<rootDir>/test/phone/support/nativeSide.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: {
    'src/App\\.tsx$': ['babel-jest', { plugins: ['./test/phone/support/requireContext.js'] }],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${NOT_COMMON_JS.join('|')})/)`,
    '/node_modules/(react-native-worklets/plugin|@react-native/babel-preset)/',
  ],
});

module.exports = {
  testTimeout: 600_000,
  projects: [
    onPhone('ios'),
    onPhone('android'),
    { displayName: 'Builds', roots: ['<rootDir>/test/phone/builds'] },
  ],
};
