import Info from 'lucide-react-native/icons/info';
import Speech from 'lucide-react-native/icons/speech';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { Button } from '../../../components/ui/Button';
import { BackHeader } from '../../../components/ui/Header';
import { IconButton } from '../../../components/ui/IconButton';
import { Loadable, type LoadState } from '../../../components/ui/Loadable';
import { Notice } from '../../../components/ui/Notice';
import { Screen, ScreenScroll } from '../../../components/ui/Screen';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { Stack } from '../../../components/ui/Stack';
import { DIETARY_CAUTION } from '../../../domain/dietaryRestrictions';
import type { InstalledPack, Phrase, PhraseDetail } from '../../../domain/models';
import { MissingVoiceNotice } from '../../speech/components/MissingVoiceNotice';
import { MissingContent } from '../components/MissingContent';
import { PhraseCard } from '../components/PhraseCard';
import { PronunciationKeySheet } from '../components/PronunciationKeySheet';
import { ResponseCard } from '../components/ResponseCard';

interface DetailContentProps {
  pack: InstalledPack | undefined;
  onShow: (isFeminine: boolean) => void;
}

interface PhraseDetailViewProps extends DetailContentProps {
  detail: LoadState<PhraseDetail | null>;
  isFavourite: boolean;
  onToggleFavourite: (phrase: Phrase) => void;
  onBack: () => void;
}

function DetailContent({ phrase, responses, pack, onShow }: DetailContentProps & PhraseDetail) {
  const [isKeyOpen, setIsKeyOpen] = useState(false);
  const areResponsesHeard = phrase.speakerRole === 'traveller';
  return (
    <ScreenScroll>
      <Stack>
        <PhraseCard phrase={phrase} onShow={onShow} />
        <MissingVoiceNotice code={phrase.languageCode} />
      </Stack>
      <SectionHeader
        title={areResponsesHeard ? 'You may hear' : 'You can answer'}
        count={responses.length}
      />
      <Stack gap="s">
        {responses.map(response => (
          <ResponseCard
            key={response.id}
            response={response}
            languageCode={phrase.languageCode}
            isHeard={areResponsesHeard}
          />
        ))}
        {phrase.dietaryRestriction && (
          <Notice tone="warning" icon={Info} message={DIETARY_CAUTION} />
        )}
        <Button
          title="Pronunciation key"
          icon={Speech}
          variant="plain"
          onPress={() => setIsKeyOpen(true)}
        />
      </Stack>
      {isKeyOpen && pack && (
        <PronunciationKeySheet pack={pack} onClose={() => setIsKeyOpen(false)} />
      )}
    </ScreenScroll>
  );
}

export function PhraseDetailView({
  detail,
  isFavourite,
  onToggleFavourite,
  onBack,
  ...contentProps
}: PhraseDetailViewProps) {
  const phrase = detail.data?.phrase;
  const header = (
    <BackHeader title={detail.data?.ownerTitle ?? 'Phrase'} onBack={onBack}>
      {phrase && (
        <IconButton
          icon={Star}
          label={isFavourite ? 'Remove from favourites' : 'Add to favourites'}
          color={isFavourite ? 'starStroke' : 'text'}
          fill={isFavourite ? 'starFill' : undefined}
          onPress={() => onToggleFavourite(phrase)}
        />
      )}
    </BackHeader>
  );
  return (
    <Screen header={header}>
      <Loadable state={detail}>
        {data =>
          data ? (
            <DetailContent key={data.phrase.id} {...data} {...contentProps} />
          ) : (
            <MissingContent onBack={onBack} />
          )
        }
      </Loadable>
    </Screen>
  );
}
