import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Ear from 'lucide-react-native/icons/ear';
import Maximize from 'lucide-react-native/icons/maximize-2';
import { memo } from 'react';
import { View } from 'react-native';
import { Badge } from '../../../components/ui/Badge';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import type { Phrase } from '../../../domain/models';
import { radius, sizes, spacing } from '../../../theme/tokens';
import { createStyles } from '../../../theme/useTheme';
import { formatCount } from '../../../utils/format';
import { LineRow, type LineRowProps } from './LineRow';

export interface PhraseActions {
  onOpen: (phraseId: string) => void;
  onShow: (phraseId: string) => void;
}

interface PhraseRowProps extends Pick<
  LineRowProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  phrase: Phrase;
  canShow?: boolean;
  actions: PhraseActions;
}

export const PhraseRow = memo(function PhraseRow({
  phrase,
  canShow,
  actions,
  ...accessibilityProps
}: PhraseRowProps) {
  const styles = useStyles();
  const isHeard = phrase.speakerRole === 'staff';
  const responseTone = isHeard ? 'primary' : 'success';
  return (
    <LineRow
      line={{ ...phrase, phraseId: phrase.id }}
      meaning={phrase.english}
      isHeard={isHeard}
      onPress={() => actions.onOpen(phrase.id)}
      header={isHeard && <Badge text="They say" tone="success" icon={Ear} />}
      footer={
        <View aria-hidden style={styles.responses}>
          <Icon icon={CornerDownRight} size={14} tone={responseTone} />
          <Text variant="captionStrong" tone={responseTone} style={styles.responseCount}>
            {isHeard
              ? formatCount(phrase.responseCount, 'way to answer', 'ways to answer')
              : formatCount(phrase.responseCount, 'likely reply', 'likely replies')}
          </Text>
        </View>
      }
      accessory={
        canShow && (
          <Touchable
            label={`Show: ${phrase.english}`}
            onPress={() => actions.onShow(phrase.id)}
            style={styles.showButton}
          >
            <Icon icon={Maximize} size={15} color="onPrimary" />
            <Text variant="captionStrong" color="onPrimary" allowFontScaling={false}>
              Show
            </Text>
          </Touchable>
        )
      }
      {...accessibilityProps}
    />
  );
});

const useStyles = createStyles(({ colors }) => ({
  responses: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: 2 },
  responseCount: { flexShrink: 1 },
  showButton: {
    width: sizes.touchTarget,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: radius.control,
    backgroundColor: colors.primary,
  },
}));
