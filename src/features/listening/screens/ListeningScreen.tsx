import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { PhraseSource } from '../../../database/models';
import { listResponses } from '../../../database/phraseRepository';
import { closeScreen } from '../../../navigation/closeScreen';
import type { RootScreenProps } from '../../../navigation/types';
import type { Runtime } from '../../../runtime/createRuntime';
import { useContentQuery } from '../../../runtime/useContentQuery';
import { useRuntime } from '../../../runtime/useRuntime';
import { loadPhraseCollection } from '../../phrases/hooks/phraseQueries';
import { createQuestions } from '../questions';
import { advanceRound, answerQuestion, type Round, startRound } from '../round';
import { ListeningView } from './ListeningScreen.view';

async function loadExchanges(runtime: Runtime, source: PhraseSource) {
  const collection = await loadPhraseCollection(runtime, source);
  const phrases = collection ? [...collection.venuePhrases, ...collection.scenarioPhrases] : [];
  const responses = await listResponses(
    runtime.database,
    source.languageCode,
    phrases.map(phrase => phrase.id),
  );
  return { phrases, responses };
}

export function ListeningScreen({ navigation, route }: RootScreenProps<'Listening'>) {
  const source = route.params;
  const runtime = useRuntime();
  const {
    data: exchanges,
    isError,
    refetch,
  } = useContentQuery(['exchanges', source], () => loadExchanges(runtime, source));
  const [round, setRound] = useState<Round>();

  const drawRound = () =>
    exchanges &&
    startRound(
      createQuestions(exchanges.phrases, exchanges.responses, source.venueId, Math.random),
    );
  if (exchanges && !round) setRound(drawRound());

  function submitAnswer(answer: string) {
    const meaning = round?.queue[0]?.response.meaning;
    AccessibilityInfo.announceForAccessibility(
      answer === meaning ? 'That’s right' : `Not quite. It means: ${meaning}`,
    );
    setRound(current => current && answerQuestion(current, answer));
  }

  return (
    <ListeningView
      round={{ data: round, isError, refetch }}
      onAnswer={submitAnswer}
      onNext={() => {
        runtime.player.stop();
        setRound(current => current && advanceRound(current));
      }}
      onRestart={() => setRound(drawRound())}
      onBack={() => closeScreen(navigation)}
    />
  );
}
