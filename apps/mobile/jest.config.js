const untranspiledPackages = [
  '@?react-native',
  '@?expo',
  '@shopify/flash-list',
  'standard-navigation',
  'pretendard-std',
];

function createProject(platform, testDirectories) {
  return {
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: testDirectories.map((directory) => `<rootDir>/test/${directory}/*.test.ts?(x)`),
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transform: {
      '\\.m?[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${untranspiledPackages.join('|')})`],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    createProject('ios', ['model', 'screens', 'ios']),
    createProject('android', ['screens', 'android']),
  ],
};
