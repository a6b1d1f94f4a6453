import { StyleSheet, View } from 'react-native';
import { Gradient } from '../../../components/ui/Gradient';
import { Text } from '../../../components/ui/Text';
import type { WidgetPhrase } from '../../../services/WidgetStore';
import { radius, spacing } from '../../../theme/tokens';
import { Pronunciation } from '../../phrases/components/Pronunciation';
import { EMPTY_MESSAGE } from '../rotationSet';

export function WidgetPreview({ phrase }: { phrase: WidgetPhrase | undefined }) {
  return (
    <View style={styles.preview}>
      <Gradient name="night" />
      <Text variant="barTitle" color="onPrimary" locale={phrase?.locale}>
        {phrase?.target ?? EMPTY_MESSAGE}
      </Text>
      {phrase && (
        <>
          <Pronunciation text={phrase.pronunciation} variant="small" color="onPrimaryMuted" />
          <Text variant="small" color="onPrimaryMuted">
            {phrase.english}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    justifyContent: 'center',
    minHeight: 84,
    padding: spacing.l,
    borderRadius: radius.l,
    overflow: 'hidden',
  },
});
