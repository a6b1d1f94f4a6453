import Maximize from 'lucide-react-native/icons/maximize-2';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Stack } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { LANGUAGES } from '../../../domain/languages';
import { radius, spacing } from '../../../theme/tokens';
import { useLayoutDensity } from '../../../theme/useLayoutDensity';
import { SlotText } from '../../fillIns/SlotText';
import { PlaybackControls } from '../../speech/components/PlaybackControls';
import type { LineDetail } from '../lineDetail';
import { CountryBadge } from './CountryBadge';
import { Pronunciation } from './Pronunciation';

const LONG_TARGET_LENGTH = 32;

export function PhraseCard({ detail, onShow }: { detail: LineDetail; onShow: () => void }) {
  const { phrase, source, line, playableLine, question } = detail;
  const { isCompact } = useLayoutDensity();
  const isHeard = phrase.speakerRole === 'staff' && !question;
  const tone = isHeard ? 'success' : 'primary';
  // A fill-in keeps one size, so that its pickers move as little as possible.
  const isLong = isCompact || source.slots || line.target.length > LONG_TARGET_LENGTH;
  return (
    <Card style={styles.card}>
      <Stack gap="s">
        <Text variant="captionStrong" tone={tone}>
          {isHeard ? 'They say' : question ? `You answer “${question.english}”` : 'You say'}
        </Text>
        <SlotText
          parts={line.targetParts}
          variant={isLong ? 'title' : 'display'}
          locale={LANGUAGES[phrase.languageCode].locale}
          selectable
        />
        <Pronunciation text={line.pronunciation} variant="bodyMedium" tone={tone} />
        <Text color="textSecondary">{line.english}</Text>
        {phrase.countryCodes && <CountryBadge countryCodes={phrase.countryCodes} />}
      </Stack>
      <PlaybackControls
        line={playableLine}
        extraAction={isHeard ? undefined : { title: 'Show', icon: Maximize, onPress: onShow }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.m, padding: 18, borderRadius: radius.xl },
});
