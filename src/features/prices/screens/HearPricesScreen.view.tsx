import { BackHeader } from '../../../components/ui/Header';
import { Loadable, type LoadState } from '../../../components/ui/Loadable';
import { Screen, ScreenScroll } from '../../../components/ui/Screen';
import { Stack } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { RoundSummary } from '../../listening/components/RoundSummary';
import type { Round } from '../../listening/round';
import { MissingVoiceNotice } from '../../speech/components/MissingVoiceNotice';
import { useIsVoiceMissing } from '../../speech/useSpeech';
import { NumberPage, type NumberPageProps } from '../NumberPage';
import type { NumberQuestion } from '../numberQuestions';

interface HearPricesViewProps extends Omit<NumberPageProps, 'round' | 'question'> {
  round: LoadState<Round<NumberQuestion>>;
  onRestart: () => void;
  onBack: () => void;
}

export function HearPricesView({ round, onRestart, onBack, ...pageProps }: HearPricesViewProps) {
  const isVoiceMissing = useIsVoiceMissing(pageProps.languageCode);

  function renderRound(data: Round<NumberQuestion>) {
    const [question] = data.queue;
    if (!question)
      return <RoundSummary round={data} action={{ title: 'Practise again', onPress: onRestart }} />;
    return <NumberPage key={data.turnIndex} round={data} question={question} {...pageProps} />;
  }
  return (
    <Screen header={<BackHeader title="Hear prices" onBack={onBack} />}>
      {isVoiceMissing ? (
        <ScreenScroll>
          <Stack>
            <Text color="textSecondary">This exercise needs your phone to read numbers aloud.</Text>
            <MissingVoiceNotice code={pageProps.languageCode} />
          </Stack>
        </ScreenScroll>
      ) : (
        <Loadable state={round}>{renderRound}</Loadable>
      )}
    </Screen>
  );
}
