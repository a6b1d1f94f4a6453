import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { DoubleTapGuard } from '../../components/ui/DoubleTapGuard';
import { ScreenFooter, ScreenScroll } from '../../components/ui/Screen';
import { Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import type { Currency } from '../../domain/currencies';
import { LANGUAGES } from '../../domain/languages';
import type { LanguageCode } from '../../domain/models';
import { radius, spacing } from '../../theme/tokens';
import { FeedbackFooter } from '../listening/components/FeedbackFooter';
import type { RoundActions } from '../listening/components/QuestionPage';
import { RoundProgress } from '../listening/components/RoundProgress';
import type { Round } from '../listening/round';
import { Keypad } from '../pads/Keypad';
import { describeEntry } from '../pads/padEntry';
import { PlaybackControls } from '../speech/components/PlaybackControls';
import { isCorrectEntry, type NumberQuestion } from './numberQuestions';

const PROMPTS = { price: 'How much?', time: 'What time?', platform: 'Which platform?' };

export interface NumberPageProps extends RoundActions {
  round: Round<NumberQuestion>;
  question: NumberQuestion;
  languageCode: LanguageCode;
  currency: Currency;
}

export function NumberPage(props: NumberPageProps) {
  const { round, question, languageCode, currency, onAnswer, onNext } = props;
  const { answer } = round;
  const { id, kind, correctEntry, target, audioText } = question;
  const [entry, setEntry] = useState('');
  const shownEntry = answer?.value ?? entry;
  const resultTone = answer?.isCorrect ? 'success' : 'danger';
  return (
    <>
      <ScreenScroll>
        <Stack>
          <RoundProgress round={round} />
          <Card style={styles.card}>
            <Text variant="captionStrong" tone="success">
              {PROMPTS[kind]}
            </Text>
            {answer && (
              <Text variant="target" locale={LANGUAGES[languageCode].locale}>
                {target}
              </Text>
            )}
            <PlaybackControls line={{ id, phraseId: null, languageCode, audioText }} />
          </Card>
          <Card style={styles.card}>
            <Text
              variant="title"
              color={shownEntry ? 'text' : 'textMuted'}
              tone={answer ? resultTone : undefined}
              aria-live="polite"
              style={styles.entry}
            >
              {shownEntry || 'Type it'}
            </Text>
            {!answer && (
              <DoubleTapGuard>
                <Keypad
                  kind={kind}
                  currency={currency}
                  entry={entry}
                  deleteLabel="Delete"
                  onChange={setEntry}
                />
              </DoubleTapGuard>
            )}
          </Card>
        </Stack>
      </ScreenScroll>
      {answer ? (
        <FeedbackFooter
          isCorrect={answer.isCorrect}
          correctAnswer={describeEntry(kind, correctEntry, currency) ?? correctEntry}
          onNext={onNext}
        />
      ) : (
        <ScreenFooter>
          <Button
            title="Check"
            disabled={describeEntry(kind, entry, currency) === null}
            onPress={() => onAnswer({ value: entry, isCorrect: isCorrectEntry(question, entry) })}
          />
        </ScreenFooter>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.s, padding: spacing.m, borderRadius: radius.xl },
  entry: { textAlign: 'center' },
});
