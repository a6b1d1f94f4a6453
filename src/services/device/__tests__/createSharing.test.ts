import { NativeModules } from 'react-native';
import { createSharing } from '../createSharing';

jest.mock('react-native/Libraries/ActionSheetIOS/NativeActionSheetManager', () => ({
  __esModule: true,
  default: (jest.requireActual('react-native').NativeModules.ActionSheetManager = {
    showShareActionSheetWithOptions: jest.fn((_options, _onError, onClose) => onClose(false)),
  }),
}));

test('a dismissed share sheet is not a failure', async () => {
  await expect(createSharing().shareText('Bonjour')).resolves.toBeUndefined();
});

test('text that looks like a URL is shared as a message', async () => {
  await createSharing().shareText('tel:112');
  const [options] = NativeModules.ActionSheetManager.showShareActionSheetWithOptions.mock.lastCall;
  expect(options).toEqual({ message: 'tel:112' });
});
