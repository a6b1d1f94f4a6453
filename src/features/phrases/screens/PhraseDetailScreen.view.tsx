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
import { FOOD_CAUTION } from '../../../domain/foodCautions';
import type { AnswerPath, Phrase, SlotValues } from '../../../domain/models';
import { SlotPickers } from '../../fillIns/SlotPickers';
import { MissingVoiceNotice } from '../../speech/components/MissingVoiceNotice';
import { GenderQuestion } from '../../speech/components/GenderQuestion';
import { MissingContent } from '../components/MissingContent';
import { PhraseCard } from '../components/PhraseCard';
import { PronunciationKeySheet } from '../components/PronunciationKeySheet';
import { HeardResponseCard, SaidResponseCard } from '../components/ResponseCard';
import type { LineDetail } from '../lineDetail';
import { statesDose } from '../statesDose';

const UNLISTED_VALUE_NOTICE = 'An update removed a detail that you chose. Check each one below.';
const DOSE_CAUTION = 'These doses are only examples. Tap Show, and let them enter yours.';
const NO_PAD_DOSE_CAUTION = 'These doses are only examples. Ask them to write yours down.';

interface DetailContentProps {
  onChangeValues: (slotValues: SlotValues) => void;
  onOpenAnswer: (answerPath: AnswerPath) => void;
  onShow: () => void;
}

interface PhraseDetailViewProps extends DetailContentProps {
  detail: LoadState<LineDetail | null>;
  isFavourite: boolean;
  onToggleFavourite: (phrase: Phrase) => void;
  onBack: () => void;
}

function getCaution({ phrase, responses, pack }: LineDetail): string | undefined {
  if (phrase.answerInput === 'dose') return DOSE_CAUTION;
  if (!pack.showLabels && responses.some(statesDose)) return NO_PAD_DOSE_CAUTION;
  return phrase.dietaryRestriction && FOOD_CAUTION;
}

function DetailContent({
  detail,
  onChangeValues,
  onOpenAnswer,
  onShow,
}: DetailContentProps & { detail: LineDetail }) {
  const { phrase, responses, source, slotLists, slotValues, pack } = detail;
  const [isKeyOpen, setIsKeyOpen] = useState(false);
  const areResponsesHeard = phrase.speakerRole === 'traveller';
  const ResponseCard = areResponsesHeard ? HeardResponseCard : SaidResponseCard;
  const caution = getCaution(detail);
  return (
    <ScreenScroll>
      <Stack>
        {detail.hasUnlistedValue && (
          <Notice tone="warning" icon={Info} message={UNLISTED_VALUE_NOTICE} />
        )}
        <PhraseCard detail={detail} onShow={onShow} />
        {source.slots && (
          <SlotPickers
            slots={source.slots}
            slotLists={slotLists}
            slotValues={slotValues}
            onChange={onChangeValues}
          />
        )}
        {detail.dependsOnGender && <GenderQuestion />}
        <MissingVoiceNotice code={phrase.languageCode} />
      </Stack>
      {responses.length > 0 && (
        <SectionHeader title={areResponsesHeard ? 'You may hear' : 'You can answer'} />
      )}
      <Stack gap="s">
        {caution && responses.length > 0 && <Notice tone="warning" icon={Info} message={caution} />}
        {responses.map(response => (
          <ResponseCard
            key={response.id}
            response={response}
            languageCode={phrase.languageCode}
            onOpenAnswer={onOpenAnswer}
          />
        ))}
        <Button
          title="Pronunciation key"
          icon={Speech}
          variant="plain"
          onPress={() => setIsKeyOpen(true)}
        />
      </Stack>
      {isKeyOpen && <PronunciationKeySheet pack={pack} onClose={() => setIsKeyOpen(false)} />}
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
  const { phrase, ownerTitle = 'Phrase', question } = detail.data ?? {};
  const header = (
    <BackHeader title={question ? 'Your answer' : ownerTitle} onBack={onBack}>
      {phrase && !question && (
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
            <DetailContent key={data.phrase.id} detail={data} {...contentProps} />
          ) : (
            <MissingContent onBack={onBack} />
          )
        }
      </Loadable>
    </Screen>
  );
}
