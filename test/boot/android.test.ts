import { testBoot } from './testBoot';

// Jest resolves the iOS variant of a module, whereas Metro resolves this one on Android.
jest.mock('../../src/services/device/createAccessFlagStore', () =>
  jest.requireActual('../../src/services/device/createAccessFlagStore.ts'),
);

testBoot('android');
