const preset = require('@react-native/jest-preset');

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['src', 'test'],
  testMatch: ['**/*.test.{ts,tsx}'],
  testTimeout: 60_000,
  fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask'] },
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    ...preset.setupFiles,
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['./test/setupJest.ts'],
  moduleNameMapper: {
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
    '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
  },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(@react-native|react-native|@react-navigation|@gorhom|@rapideditor|@shopify|lucide-react-native|@?storybook|standard-navigation|nanoid|stemmer|d3-random))',
  ],
};
