import { Share } from 'react-native';
import type { Sharing } from '../Sharing';

export function createSharing(): Sharing {
  return {
    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}
