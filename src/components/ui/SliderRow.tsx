import Slider from '@react-native-community/slider';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Text } from './Text';

interface SliderRowProps {
  title: string;
  value: number;
  range: { minimum: number; maximum: number; step: number };
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
  /** Drawn beside the slider. */
  children?: ReactNode;
}

export function SliderRow({
  title,
  value,
  range,
  formatValue,
  onChange,
  children,
}: SliderRowProps) {
  const { colors } = useTheme();
  // The native slider jumps if its value prop changes during a drag.
  const [dragStartValue, setDragStartValue] = useState<number | null>(null);
  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <Text variant="bodyMedium" style={styles.flexible}>
          {title}
        </Text>
        <Text variant="smallMedium" color="textSecondary">
          {formatValue(value)}
        </Text>
      </View>
      <View style={styles.line}>
        <Slider
          accessibilityLabel={title}
          accessibilityValue={{ text: formatValue(value) }}
          value={dragStartValue ?? value}
          minimumValue={range.minimum}
          maximumValue={range.maximum}
          step={range.step}
          minimumTrackTintColor={colors.primaryText}
          maximumTrackTintColor={colors.fillPressed}
          thumbTintColor={colors.primaryText}
          onSlidingStart={setDragStartValue}
          onSlidingComplete={() => setDragStartValue(null)}
          onValueChange={newValue => onChange(Number(newValue.toFixed(2)))}
          style={[styles.flexible, styles.slider]}
        />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.l, paddingTop: spacing.m, paddingBottom: spacing.s },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.m },
  flexible: { flex: 1 },
  slider: { height: sizes.touchTarget },
});
