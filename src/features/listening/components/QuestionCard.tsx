import { StyleSheet } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Stack } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { LANGUAGES } from '../../../domain/languages';
import { radius, spacing } from '../../../theme/tokens';
import { Pronunciation } from '../../phrases/components/Pronunciation';
import { PlaybackControls } from '../../speech/components/PlaybackControls';
import { useIsVoiceMissing } from '../../speech/useSpeech';
import type { Question } from '../questions';

export function QuestionCard({
  question,
  isAnswered,
}: {
  question: Question;
  isAnswered: boolean;
}) {
  const { phrase, response } = question;
  const { languageCode } = phrase;
  // Without a voice, the exercise becomes reading practice.
  const isResponseVisible = useIsVoiceMissing(languageCode) || isAnswered;
  return (
    <Card style={styles.card}>
      <Stack gap="xs">
        <Text variant="captionStrong" tone="primary">
          You said
        </Text>
        <Text color="textSecondary">{phrase.english}</Text>
      </Stack>
      <Stack gap="xs">
        <Text variant="captionStrong" tone="success">
          They reply
        </Text>
        {isResponseVisible ? (
          <>
            <Text variant="target" locale={LANGUAGES[languageCode].locale}>
              {response.target}
            </Text>
            <Pronunciation text={response.pronunciation} tone="success" />
          </>
        ) : (
          <Text variant="target">Play it and listen</Text>
        )}
      </Stack>
      <PlaybackControls line={{ ...response, languageCode }} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.m, padding: 20, borderRadius: radius.xl },
});
