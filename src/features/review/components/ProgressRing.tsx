import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '../../../components/ui/Text';
import { useTheme } from '../../../theme/useTheme';

const SIZE = 62;
const STROKE_WIDTH = 7;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

/** Decorative: the text beside it states the same counts. */
export function ProgressRing({ count, totalCount }: { count: number; totalCount: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.ring}>
      <View style={styles.artwork}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE} stroke={colors.onPrimaryShade} />
          {count > 0 && (
            <Circle
              {...CIRCLE}
              stroke={colors.onPrimary}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * count) / totalCount, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      <Text variant="barTitle" color="onPrimary" allowFontScaling={false}>
        {count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  artwork: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
