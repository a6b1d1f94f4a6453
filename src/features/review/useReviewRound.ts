import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { showToast } from '../../components/ui/Toast';
import { listResponses } from '../../database/phraseRepository';
import { type Review, saveReview } from '../../database/reviewRepository';
import type { LanguageCode } from '../../domain/models';
import { contentKeys, practiceKeys } from '../../runtime/queryKeys';
import { useContentCountryCode } from '../../runtime/useCountryCode';
import { useRuntime } from '../../runtime/useRuntime';
import { useClockValue } from '../../utils/useClockValue';
import { createQuestions, listExchanges } from '../listening/questions';
import {
  advanceRound,
  answerQuestion,
  type Round,
  type RoundAnswer,
  startRound,
} from '../listening/round';
import type { DeckItem } from './deck';
import { getDayNumber, scheduleReview } from './schedule';
import { selectSessionItems } from './session';
import { createSteps, prepareRepeat, type Step } from './steps';
import { useDeck } from './useDeck';

/** Runs one session, whose phrases are fixed when it loads. Each grade is saved at once. */
export function useReviewRound(code: LanguageCode) {
  const { database, player, queryClient } = useRuntime();
  const countryCode = useContentCountryCode(code);
  const today = useClockValue(getDayNumber);
  const deck = useDeck(code);
  const [items, setItems] = useState<DeckItem[]>();
  const [round, setRound] = useState<Round<Step>>();
  if (deck.data && !items) setItems(selectSessionItems(deck.data, today));

  const phrases = items?.map(({ phrase }) => phrase) ?? [];
  const phraseIds = phrases.map(({ id }) => id);
  const responses = useQuery({
    queryKey: contentKeys.responses(phraseIds),
    queryFn: () => listResponses(database, code, phraseIds),
    enabled: items !== undefined,
  });
  if (items && responses.data && !round) {
    const exchanges = listExchanges(phrases, responses.data, countryCode);
    setRound(startRound(createSteps(items, createQuestions(exchanges, Math.random), Math.random)));
  }

  const { mutate } = useMutation({
    mutationFn: (review: Review) => saveReview(database, review),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: practiceKeys.all }),
    onError: () => showToast({ tone: 'danger', message: 'Your progress couldn’t be saved' }),
  });

  function submitAnswer(answer: RoundAnswer) {
    const item = round?.queue[0]?.gradedItem;
    if (item) mutate(scheduleReview(item.phrase.id, item.review, answer.isCorrect, today));
    setRound(current => current && answerQuestion(current, answer));
  }

  function showNextStep() {
    player.stop();
    setRound(current => current && advanceRound(current, prepareRepeat));
  }

  const { isError, refetch } = items ? responses : deck;
  return { round: { data: round, isError, refetch }, onAnswer: submitAnswer, onNext: showNextStep };
}
