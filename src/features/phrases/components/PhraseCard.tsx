import Maximize from 'lucide-react-native/icons/maximize-2';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { Stack } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { LANGUAGES } from '../../../domain/languages';
import type { Phrase } from '../../../domain/models';
import { radius, spacing } from '../../../theme/tokens';
import { useLayoutDensity } from '../../../theme/useLayoutDensity';
import { PlaybackControls } from '../../speech/components/PlaybackControls';
import { Pronunciation } from './Pronunciation';

const LONG_TARGET_LENGTH = 48;

interface PhraseCardProps {
  phrase: Phrase;
  onShow: (isFeminine: boolean) => void;
}

export function PhraseCard({ phrase, onShow }: PhraseCardProps) {
  const { isCompact } = useLayoutDensity();
  const [isFeminine, setIsFeminine] = useState(false);
  const { id, languageCode, english, feminineForm } = phrase;
  const form = isFeminine && feminineForm ? feminineForm : phrase;
  const isHeard = phrase.speakerRole === 'staff';
  const tone = isHeard ? 'success' : 'primary';
  return (
    <Card style={styles.card}>
      <Stack gap="s">
        <Text variant="captionStrong" tone={tone}>
          {isHeard ? 'They say' : 'You say'}
        </Text>
        <Text
          variant={isCompact || form.target.length > LONG_TARGET_LENGTH ? 'title' : 'display'}
          locale={LANGUAGES[languageCode].locale}
          selectable
        >
          {form.target}
        </Text>
        <Pronunciation text={form.pronunciation} variant="bodyMedium" tone={tone} />
        <Text color="textSecondary">{english}</Text>
      </Stack>
      {feminineForm && (
        <SegmentedControl
          titles={['Said by a man', 'Said by a woman']}
          selectedIndex={isFeminine ? 1 : 0}
          onSelect={index => setIsFeminine(index === 1)}
        />
      )}
      <PlaybackControls
        line={{ id, phraseId: id, languageCode, audioText: form.audioText }}
        extraAction={
          isHeard ? undefined : { title: 'Show', icon: Maximize, onPress: () => onShow(isFeminine) }
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.l, padding: 20, borderRadius: radius.xl },
});
