import { StyleSheet, View } from 'react-native';
import { Card, RowGroup } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { LANGUAGES } from '../../../domain/languages';
import type { AnswerPath, LanguageCode, Response } from '../../../domain/models';
import { useResolvedLine } from '../../../runtime/useLineContext';
import { spacing } from '../../../theme/tokens';
import { SpeakerButton } from '../../speech/components/SpeakerButton';
import { AnswerChips } from './AnswerChips';
import { CountryBadge } from './CountryBadge';
import { LineRow } from './LineRow';
import { Pronunciation } from './Pronunciation';
import { UnsuitableBadge } from './UnsuitableBadge';

interface ResponseCardProps {
  response: Response;
  languageCode: LanguageCode;
  /** Without it, a heard reply hides its answers. */
  onOpenAnswer?: (answerPath: AnswerPath) => void;
}

/** A reply that staff may give. */
export function HeardResponseCard({ response, languageCode, onOpenAnswer }: ResponseCardProps) {
  const { target, pronunciation, english, countryCodes } = response;
  return (
    <Card style={styles.card}>
      {response.isUnsuitable && <UnsuitableBadge />}
      {countryCodes && <CountryBadge countryCodes={countryCodes} />}
      <View style={styles.row}>
        <View style={styles.text}>
          <Text variant="target" locale={LANGUAGES[languageCode].locale}>
            {target}
          </Text>
          <Pronunciation text={pronunciation} tone="success" />
          <Text variant="small" color="textSecondary">
            {english}
          </Text>
        </View>
        <SpeakerButton
          line={{ ...response, languageCode }}
          label={`Play: ${english}`}
          tone="success"
        />
      </View>
      {onOpenAnswer && <AnswerChips response={response} onOpen={onOpenAnswer} />}
    </Card>
  );
}

/** The traveller's answer to what staff say first. */
export function SaidResponseCard({
  response,
  languageCode,
  onOpenAnswer,
}: Required<ResponseCardProps>) {
  const { id, phraseId, countryCodes } = response;
  const line = useResolvedLine(response, languageCode);
  if (!line) return null;
  return (
    <RowGroup>
      <LineRow
        line={{ ...line, id, phraseId, languageCode }}
        meaning={line.english}
        isHeard={false}
        header={countryCodes && <CountryBadge countryCodes={countryCodes} />}
        onPress={() => onOpenAnswer({ responseId: id })}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.s,
    paddingRight: 14,
    paddingVertical: 14,
    borderBottomLeftRadius: spacing.xs,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.m },
  text: { flex: 1, gap: 2 },
});
