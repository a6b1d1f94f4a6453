import { View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { LANGUAGES } from '../../../domain/languages';
import type { LanguageCode, Response, SpokenLine } from '../../../domain/models';
import { spacing } from '../../../theme/tokens';
import { createStyles } from '../../../theme/useTheme';
import { SpeakerButton } from '../../speech/components/SpeakerButton';
import { Pronunciation } from './Pronunciation';
import { UnsuitableBadge } from './UnsuitableBadge';

interface ResponseCardProps {
  response: Response;
  languageCode: LanguageCode;
  /** True when staff say the response, false when it is the traveller's answer. */
  isHeard: boolean;
}

export function ResponseCard({ response, languageCode, isHeard }: ResponseCardProps) {
  const styles = useStyles();
  const { id, phraseId, english: meaning, isUnsuitable, feminineForm } = response;
  const tone = isHeard ? 'success' : 'primary';

  const renderForm = (form: SpokenLine, isFeminine: boolean) => (
    <View style={[styles.form, isFeminine && styles.feminineForm]}>
      <View style={styles.text}>
        {isFeminine && (
          <Text variant="captionStrong" color="textMuted">
            Said by a woman
          </Text>
        )}
        <Text variant="target" locale={LANGUAGES[languageCode].locale}>
          {form.target}
        </Text>
        <Pronunciation text={form.pronunciation} tone={tone} />
        {!isFeminine && (
          <Text variant="small" color="textSecondary">
            {meaning}
          </Text>
        )}
      </View>
      <SpeakerButton
        line={{
          id: isFeminine ? `${id}:feminine` : id,
          phraseId,
          languageCode,
          audioText: form.audioText,
        }}
        label={isFeminine ? `Play as a woman says it: ${meaning}` : `Play: ${meaning}`}
        tone={tone}
      />
    </View>
  );

  return (
    <Card style={[styles.card, isHeard ? styles.heardBubble : styles.saidBubble]}>
      {isUnsuitable && <UnsuitableBadge />}
      {renderForm(response, false)}
      {feminineForm && renderForm(feminineForm, true)}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.s, paddingRight: 14 },
  heardBubble: { borderBottomLeftRadius: spacing.xs },
  saidBubble: { borderBottomRightRadius: spacing.xs },
  form: { flexDirection: 'row', alignItems: 'center', gap: spacing.m },
  feminineForm: {
    marginTop: spacing.xs,
    paddingTop: spacing.m,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  text: { flex: 1, gap: 3 },
}));
