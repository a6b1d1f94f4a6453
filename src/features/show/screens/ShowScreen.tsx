import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { Response } from '../../../domain/models';
import { closeScreen } from '../../../routes/closeScreen';
import type { RootScreenProps } from '../../../routes/types';
import { joinDetails } from '../../../utils/format';
import { useInstalledPack } from '../../../runtime/useInstalledPacks';
import { usePhraseDetail } from '../../phrases/hooks/phraseQueries';
import { ShowView } from './ShowScreen.view';

export function ShowScreen({ navigation, route }: RootScreenProps<'Show'>) {
  const { phraseId, isFeminine = false } = route.params;
  const detail = usePhraseDetail(phraseId);
  const pack = useInstalledPack(detail.data?.phrase.languageCode);
  const [isFlipped, setIsFlipped] = useState(false);
  const [selectedId, setSelectedId] = useState<string | null>(null);

  function selectResponse({ id, english, isUnsuitable }: Response) {
    setSelectedId(id);
    AccessibilityInfo.announceForAccessibility(joinDetails(english, isUnsuitable && 'Unsuitable'));
  }

  return (
    <ShowView
      detail={detail}
      answerPrompt={pack?.answerPrompt ?? ''}
      isFeminine={isFeminine}
      isFlipped={isFlipped}
      selectedId={selectedId}
      onFlip={() => setIsFlipped(!isFlipped)}
      onSelect={selectResponse}
      onClose={() => closeScreen(navigation)}
    />
  );
}
