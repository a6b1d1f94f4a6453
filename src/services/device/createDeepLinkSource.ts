import { Linking } from 'react-native';
import type { DeepLinkSource } from '../DeepLinkSource';

export function createDeepLinkSource(): DeepLinkSource {
  return {
    getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
    subscribe(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}
