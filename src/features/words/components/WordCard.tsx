import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import { LANGUAGES } from '../../../domain/languages';
import type { CardReference, Word } from '../../../domain/models';
import type { Person } from '../../../domain/people';
import { spacing } from '../../../theme/tokens';
import { getPersonName } from '../../cards/cardKinds';
import { CountryBadge } from '../../phrases/components/CountryBadge';
import { Pronunciation } from '../../phrases/components/Pronunciation';
import { SpeakerButton } from '../../speech/components/SpeakerButton';
import { describeClash, isFood, listClashes } from '../clashes';
import { formatKey } from '../formatKey';
import { NO_WARNING_CAUTION } from '../topics';

interface WordCardProps {
  word: Word;
  people: Person[];
  onOpenCard: (card: CardReference) => void;
}

export function WordCard({ word, people, onOpenCard }: WordCardProps) {
  const { languageCode, target, english, description, usualIngredients = [] } = word;
  const clashes = listClashes(word, people);
  const isAvoided = (ingredient: string) =>
    clashes.some(clash => clash.ingredients.includes(ingredient));
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.name}>
          <Text variant="title" locale={LANGUAGES[languageCode].locale}>
            {target}
          </Text>
          {word.pronunciation !== '' && (
            <Pronunciation aria-hidden text={word.pronunciation} tone="primary" />
          )}
        </View>
        <SpeakerButton line={{ ...word, phraseId: null }} label={`Play: ${english}`} />
      </View>
      <View>
        {english.toLowerCase() !== target.toLowerCase() && (
          <Text variant={word.topic === 'number' ? 'title' : 'bodyStrong'}>{english}</Text>
        )}
        {description !== undefined && <Text>{description}</Text>}
      </View>
      {word.countryCodes && <CountryBadge countryCodes={word.countryCodes} />}
      {usualIngredients.length > 0 && (
        <View style={styles.ingredients}>
          <Text variant="captionStrong" color="textSecondary" style={styles.label}>
            Usually contains
          </Text>
          {usualIngredients.map(ingredient => (
            <Badge
              key={ingredient}
              text={formatKey(ingredient)}
              tone={isAvoided(ingredient) ? 'danger' : 'neutral'}
              icon={isAvoided(ingredient) ? TriangleAlert : undefined}
            />
          ))}
        </View>
      )}
      {clashes.map(clash => (
        <Notice
          key={clash.person.id}
          tone="danger"
          icon={TriangleAlert}
          message={`${describeClash(clash)} Recipes vary, so always ask.`}
          action={{
            title:
              clash.person.relation === 'self'
                ? 'Show my card'
                : `Show card: ${getPersonName(clash.person)}`,
            onPress: () => onOpenCard({ kind: 'food', personId: clash.person.id, languageCode }),
          }}
        />
      ))}
      {isFood(word) && clashes.length === 0 && (
        <Text variant="caption" color="textSecondary">
          {NO_WARNING_CAUTION}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.s },
  heading: { flexDirection: 'row', gap: spacing.m },
  name: { flex: 1 },
  ingredients: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  label: { width: '100%' },
});
