import { useState } from 'react';
import { listResponses } from '../../../database/phraseRepository';
import type { PhraseSource } from '../../../domain/models';
import { closeScreen } from '../../../routes/closeScreen';
import type { RootScreenProps } from '../../../routes/types';
import { contentKeys } from '../../../runtime/queryKeys';
import type { Runtime } from '../../../runtime/Runtime';
import { useContentQuery } from '../../../runtime/useContentQuery';
import { useContentCountryCode } from '../../../runtime/useCountryCode';
import { useRuntime } from '../../../runtime/useRuntime';
import { loadPhraseCollection } from '../../phrases/hooks/phraseQueries';
import {
  createQuestions,
  listExchanges,
  type Question,
  rotateOptions,
  selectRoundQuestions,
} from '../questions';
import { advanceRound, answerQuestion, type Round, startRound } from '../round';
import { ListeningView } from './ListeningScreen.view';

async function loadLines(runtime: Runtime, source: PhraseSource) {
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
    data: lines,
    isError,
    refetch,
  } = useContentQuery(contentKeys.exchanges(source), () => loadLines(runtime, source));
  const countryCode = useContentCountryCode(source.languageCode);
  const [round, setRound] = useState<Round<Question>>();

  function createRound() {
    if (!lines) return undefined;
    const exchanges = listExchanges(lines.phrases, lines.responses, countryCode);
    const questions = createQuestions(exchanges, Math.random);
    return startRound(selectRoundQuestions(questions, source.venueId));
  }
  if (lines && !round) setRound(createRound());

  return (
    <ListeningView
      round={{ data: round, isError, refetch }}
      onAnswer={answer => setRound(current => current && answerQuestion(current, answer))}
      onNext={() => {
        runtime.player.stop();
        setRound(current => current && advanceRound(current, rotateOptions));
      }}
      onRestart={() => setRound(createRound())}
      onBack={() => closeScreen(navigation)}
    />
  );
}
