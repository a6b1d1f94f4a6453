import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Storybook's composeStories reads the user agent on import.
globalThis.navigator ??= { userAgent: 'jest' };

configure({ asyncUtilTimeout: 10_000 });
