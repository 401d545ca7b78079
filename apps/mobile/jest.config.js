process.env.TZ = 'America/New_York';

const TRANSFORMED_PACKAGES = [
  '@expo',
  '@notifee',
  '@react-native',
  '@react-navigation',
  'expo',
  'lucide-react-native',
  'nativewind',
  'pretendard',
  'react-native',
  'standard-navigation',
];

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    clearMocks: true,
    // React schedules its work with these, and stops for good if a pending callback is cleared.
    fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
    moduleNameMapper: { '^~/(.*)$': '<rootDir>/src/$1' },
    roots: ['<rootDir>/src'],
    setupFilesAfterEnv: ['@portfolio-brief/dev/testing/jest-setup.js'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
    ],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a file also loads the app's modules.
  testTimeout: 60_000,
};
