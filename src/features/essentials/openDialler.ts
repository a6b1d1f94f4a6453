import { Linking } from 'react-native';
import { showToast } from '../../components/ui/Toast';

export async function openDialler(number: string): Promise<void> {
  const url = `tel:${number}`;
  try {
    await Linking.openURL(url);
  } catch {
    // On iOS, `openURL` also rejects when the user cancels the call prompt.
    if (await Linking.canOpenURL(url).catch(() => false)) return;
    showToast({
      tone: 'danger',
      message: `This device can’t make calls. Dial ${number} on a phone.`,
    });
  }
}
