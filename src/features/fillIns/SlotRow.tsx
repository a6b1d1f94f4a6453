import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import Hash from 'lucide-react-native/icons/hash';
import List from 'lucide-react-native/icons/list';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import type { SlotItem, SlotList, SlotValue } from '../../domain/models';
import { radius, sizes, spacing } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';
import { getValueLabel } from './slotChoices';

const PICKER_ICONS: Record<string, LucideIcon> = { stepper: Hash, clock: Clock, day: Calendar };

interface SlotRowProps {
  list: SlotList;
  value: SlotValue;
  onChange: (value: SlotValue) => void;
  onOpenPicker: () => void;
}

export function SlotRow({ list, value, onChange, onOpenPicker }: SlotRowProps) {
  const styles = useStyles();
  const valueLabel = getValueLabel(list, value);
  const label = `${list.label}, ${valueLabel}`;
  const title = (
    <View style={styles.title}>
      <Icon icon={PICKER_ICONS[list.picker] ?? List} color="primaryText" />
      <Text variant="bodyMedium" style={styles.shrinkable}>
        {list.label}
      </Text>
    </View>
  );

  if (list.picker !== 'stepper') {
    return (
      <Touchable
        label={label}
        accessibilityHint="Changes this part of the phrase"
        onPress={onOpenPicker}
        style={styles.row}
        isRow
        pressedStyle={styles.pressed}
      >
        {title}
        <View style={styles.control}>
          <Text variant="bodyStrong" color="primaryText" style={styles.shrinkable}>
            {valueLabel}
          </Text>
          <Icon icon={ChevronRight} size={18} color="textMuted" />
        </View>
      </Touchable>
    );
  }

  const index = list.items.findIndex(item => item.value === value);
  const renderStep = (verb: string, icon: LucideIcon, item: SlotItem | undefined) => (
    <Touchable
      label={`${verb} ${list.label}`}
      disabled={!item}
      onPress={() => item && onChange(item.value)}
      style={[styles.step, !item && styles.disabledStep]}
    >
      <Icon icon={icon} color={item ? 'primaryText' : 'borderStrong'} />
    </Touchable>
  );
  return (
    <View style={styles.row}>
      {title}
      <View style={styles.control}>
        {renderStep('Decrease', Minus, list.items[index - 1])}
        <Touchable label={label} onPress={onOpenPicker} style={styles.count}>
          <Text variant="section">{valueLabel}</Text>
        </Touchable>
        {renderStep('Increase', Plus, list.items[index + 1])}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => {
  const touchTarget = {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  } as const;
  return {
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      alignContent: 'center',
      columnGap: spacing.m,
      minHeight: 54,
      paddingHorizontal: spacing.l,
      paddingVertical: 5,
    },
    pressed: { backgroundColor: colors.fill },
    title: { flexDirection: 'row', alignItems: 'center', gap: spacing.m, maxWidth: '100%' },
    control: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 2,
      marginLeft: 'auto',
      maxWidth: '100%',
    },
    shrinkable: { flexShrink: 1 },
    count: { ...touchTarget, paddingHorizontal: spacing.xs },
    step: {
      ...touchTarget,
      borderRadius: radius.control,
      backgroundColor: tones.primary.background,
    },
    disabledStep: { backgroundColor: colors.fill },
  };
});
