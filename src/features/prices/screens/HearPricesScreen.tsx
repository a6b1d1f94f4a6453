import { useState } from 'react';
import { getCurrency } from '../../../domain/currencies';
import { closeScreen } from '../../../routes/closeScreen';
import type { RootScreenProps } from '../../../routes/types';
import { useContentCountryCode } from '../../../runtime/useCountryCode';
import { useInstalledPack } from '../../../runtime/useInstalledPacks';
import { useLineContext } from '../../../runtime/useLineContext';
import { useRuntime } from '../../../runtime/useRuntime';
import { LANGUAGES } from '../../../domain/languages';
import { advanceRound, answerQuestion, type Round, startRound } from '../../listening/round';
import { createNumberQuestions, type NumberQuestion } from '../numberQuestions';
import { HearPricesView } from './HearPricesScreen.view';

export function HearPricesScreen({ navigation, route }: RootScreenProps<'HearPrices'>) {
  const { languageCode } = route.params;
  const { player } = useRuntime();
  const pack = useInstalledPack(languageCode);
  const { data: context, isError, refetch } = useLineContext(languageCode);
  const slotLists = context?.slotLists;
  const countryCode = useContentCountryCode(languageCode);
  const [currency] = useState(() =>
    getCurrency(countryCode ?? LANGUAGES[languageCode].locale.slice(-2)),
  );
  const [round, setRound] = useState<Round<NumberQuestion>>();

  function createRound() {
    const clockItems =
      slotLists?.flatMap(list => (list.picker === 'clock' ? list.items : [])) ?? [];
    const content = { currency, platformLabel: pack?.showLabels?.platform, clockItems };
    return startRound(createNumberQuestions(content, Math.random));
  }
  if (pack && slotLists && !round) setRound(createRound());

  function showRound(nextRound: Round<NumberQuestion>) {
    const [question] = nextRound.queue;
    setRound(nextRound);
    if (question) void player.play({ ...question, languageCode, phraseId: null }, 'normal');
  }

  return (
    <HearPricesView
      round={{ data: round, isError, refetch }}
      languageCode={languageCode}
      currency={currency}
      onAnswer={answer => setRound(current => current && answerQuestion(current, answer))}
      onNext={() => round && showRound(advanceRound(round))}
      onRestart={() => showRound(createRound())}
      onBack={() => closeScreen(navigation)}
    />
  );
}
