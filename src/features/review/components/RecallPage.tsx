import { useRef, useState } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { DoubleTapGuard } from '../../../components/ui/DoubleTapGuard';
import { ScreenFooter, ScreenScroll } from '../../../components/ui/Screen';
import { Stack } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { LANGUAGES } from '../../../domain/languages';
import { isGendered } from '../../../domain/resolveLine';
import { useLineContext, useResolvedLine } from '../../../runtime/useLineContext';
import { radius, spacing } from '../../../theme/tokens';
import { RoundProgress } from '../../listening/components/RoundProgress';
import type { Round } from '../../listening/round';
import { CountryBadge } from '../../phrases/components/CountryBadge';
import { Pronunciation } from '../../phrases/components/Pronunciation';
import { GenderQuestion } from '../../speech/components/GenderQuestion';
import { MissingVoiceNotice } from '../../speech/components/MissingVoiceNotice';
import { PlaybackControls } from '../../speech/components/PlaybackControls';
import type { Step } from '../steps';

interface RecallPageProps {
  round: Round<Step>;
  step: Step;
  onGrade: (isKnown: boolean) => void;
}

/** Asks for the sentence of a traveller's phrase, and for the meaning of a staff phrase. */
export function RecallPage({ round, step, onGrade }: RecallPageProps) {
  const { phrase, slotValues, gradedItem } = step;
  const { id, languageCode, countryCodes } = phrase;
  const { name, locale } = LANGUAGES[languageCode];
  const [isRevealed, setIsRevealed] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const line = useResolvedLine(phrase, languageCode, slotValues);
  const context = useLineContext(languageCode).data;
  if (!line) return null;

  const isHeard = phrase.speakerRole === 'staff';
  const isNew = gradedItem !== undefined && !gradedItem.review;
  const tone = isHeard ? 'success' : 'primary';
  const english = <Text variant="headline">{line.english}</Text>;
  const target = (
    <Stack>
      <View>
        <Text variant="title" locale={locale}>
          {line.target}
        </Text>
        <Pronunciation text={line.pronunciation} tone={tone} />
      </View>
      <PlaybackControls line={{ id, phraseId: id, languageCode, audioText: line.audioText }} />
    </Stack>
  );
  return (
    <>
      <ScreenScroll
        ref={scrollRef}
        onContentSizeChange={() => isRevealed && scrollRef.current?.scrollToEnd()}
      >
        <Stack>
          <RoundProgress round={round} />
          <Card style={styles.card}>
            <Stack gap="xs">
              <Text variant="captionStrong" tone={tone}>
                {isNew && 'New · '}
                {isHeard ? 'What does this mean?' : `Say it in ${name}`}
              </Text>
              {countryCodes && <CountryBadge countryCodes={countryCodes} />}
              {isHeard ? target : english}
            </Stack>
            {isRevealed ? (
              <View aria-live="polite">{isHeard ? english : target}</View>
            ) : (
              <Text variant="small" color="textMuted">
                {isNew ? 'Have a go, or reveal it to learn it.' : 'Say it aloud, then check.'}
              </Text>
            )}
          </Card>
          {isRevealed && context && isGendered(phrase, slotValues, context) && <GenderQuestion />}
          {(isRevealed || isHeard) && <MissingVoiceNotice code={languageCode} />}
        </Stack>
      </ScreenScroll>
      <ScreenFooter>
        {/* The key restarts the guard, so that a double tap on Reveal does not grade. */}
        <DoubleTapGuard key={String(isRevealed)} style={styles.actions}>
          {isRevealed ? (
            <>
              <Button
                title="Not yet"
                variant="secondary"
                onPress={() => onGrade(false)}
                style={styles.action}
              />
              <Button title="I knew it" onPress={() => onGrade(true)} style={styles.action} />
            </>
          ) : (
            <Button title="Reveal" onPress={() => setIsRevealed(true)} style={styles.action} />
          )}
        </DoubleTapGuard>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.l, padding: 20, borderRadius: radius.xl },
  actions: { flexDirection: 'row', gap: spacing.s },
  action: { flex: 1, paddingHorizontal: spacing.s },
});
