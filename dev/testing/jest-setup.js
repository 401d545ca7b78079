/* global beforeEach, jest */
require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: 'America/New_York' }],
  getLocales: jest.fn(() => [{ languageCode: 'en', regionCode: 'US', decimalSeparator: '.' }]),
}));

// Importing @react-navigation/stack 7 triggers this React Native deprecation notice.
const { warn } = console;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager has been deprecated')) {
    warn(message, ...details);
  }
};

const AsyncStorage = require('@react-native-async-storage/async-storage');

const { usePreferences } = require('~/preferences');

beforeEach(async () => {
  jest.clearAllTimers();
  // A Friday, half an hour after the US close.
  jest.setSystemTime(new Date('2027-01-08T21:30:00Z'));
  usePreferences.setState(usePreferences.getInitialState());
  await AsyncStorage.clear();
});
