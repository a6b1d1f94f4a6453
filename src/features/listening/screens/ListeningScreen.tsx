import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { listResponses } from '../../../database/phraseRepository';
import type { PhraseSource } from '../../../domain/models';
import { closeScreen } from '../../../routes/closeScreen';
import type { RootScreenProps } from '../../../routes/types';
import { contentKeys } from '../../../runtime/queryKeys';
import type { Runtime } from '../../../runtime/Runtime';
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
  } = useContentQuery(contentKeys.exchanges(source), () => loadExchanges(runtime, source));
  const [round, setRound] = useState<Round>();

  const createRound = () =>
    exchanges &&
    startRound(
      createQuestions(exchanges.phrases, exchanges.responses, source.venueId, Math.random),
    );
  if (exchanges && !round) setRound(createRound());

  function submitAnswer(answer: string) {
    const meaning = round?.queue[0]?.response.english;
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
      onRestart={() => setRound(createRound())}
      onBack={() => closeScreen(navigation)}
    />
  );
}
