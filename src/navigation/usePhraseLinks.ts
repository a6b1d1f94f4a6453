import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { showToast } from '../components/ui/Toast';
import { parsePhraseLink } from '../domain/phraseLink';
import type { RootParamList } from '../routes/types';
import { useRuntime } from '../runtime/useRuntime';

/** Opens the phrase of each widget link, including the link that started the app. */
export function usePhraseLinks(
  navigation: NavigationContainerRef<RootParamList>,
  isReady: boolean,
): void {
  const { deepLinkSource } = useRuntime();
  useEffect(() => {
    if (!isReady) return;
    const openLink = (url: string | null) => {
      if (!url) return;
      const link = parsePhraseLink(url);
      if (link) navigation.navigate('PhraseDetail', link);
      else showToast({ tone: 'warning', message: 'That link doesn’t lead to a phrase' });
    };
    void deepLinkSource.getInitialUrl().then(openLink);
    return deepLinkSource.subscribe(openLink);
  }, [deepLinkSource, navigation, isReady]);
}
