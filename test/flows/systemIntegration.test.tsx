import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';
import { launchApp, openPhrase, openTab, pressControl } from '../appDriver';

describe('a rejected emergency call', () => {
  async function callEmergencyNumber(canMakeCalls) {
    Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL: tel:112'));
    Linking.canOpenURL.mockResolvedValueOnce(canMakeCalls);
    await launchApp();
    await pressControl(/^Essentials/);
    await pressControl(/^Call 112/);
  }

  test('shows no error when the user cancelled the prompt', async () => {
    await callEmergencyNumber(true);
    expect(screen.queryByText(/can’t make calls/)).toBeNull();
  });

  test('shows the number to dial when the device cannot make calls', async () => {
    await callEmergencyNumber(false);
    expect(await screen.findByText(/can’t make calls. Dial 112/)).toBeOnTheScreen();
  });
});

test('in light mode, only Show has a light status bar', async () => {
  await launchApp();
  await openPhrase('Café', 'A coffee, thanks.');
  await pressControl(/^Show/);
  const styles = screen.UNSAFE_getAllByType(ScreenStackItem).map(item => item.props.statusBarStyle);
  expect(styles).toEqual(['dark', 'dark', 'dark', 'light']);
});

test('Privacy opens the configured policy URL', async () => {
  Linking.openURL.mockResolvedValueOnce();
  const { services } = await launchApp();
  await openTab('Settings');
  await pressControl(/^Privacy/);
  await pressControl('Privacy policy and contact');
  expect(Linking.openURL).toHaveBeenLastCalledWith(services.privacyPolicyUrl);
});

test('a download succeeds while the system wrongly reports no connection', async () => {
  await launchApp({}, ({ services }) => (services.connectivity.isOnline = async () => false));
  await openTab('Settings');
  await pressControl('Download Italian');
  expect(await screen.findByRole('button', { name: 'Delete Italian' })).toBeVisible();
});
