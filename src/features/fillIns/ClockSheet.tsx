import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { GroupLabel } from '../../components/ui/SectionHeader';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { radius, sizes, spacing } from '../../theme/tokens';
import { useLayoutDensity } from '../../theme/useLayoutDensity';
import { createStyles } from '../../theme/useTheme';
import type { PickerSheetProps } from './ChoiceSheet';

interface OptionGridProps {
  title: string;
  options: string[];
  selectedOption: string;
  columnCount: number;
  onSelect: (option: string) => void;
}

function OptionGrid({ title, options, selectedOption, columnCount, onSelect }: OptionGridProps) {
  const styles = useGridStyles();
  return (
    <>
      <GroupLabel title={title} isFirst />
      <View role="radiogroup" style={styles.grid}>
        {[...new Set(options)].map(option => {
          const isSelected = option === selectedOption;
          return (
            <View key={option} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
              <Touchable
                role="radio"
                label={`${title} ${option}`}
                aria-checked={isSelected}
                onPress={() => onSelect(option)}
                style={[styles.option, isSelected && styles.selected]}
              >
                <Text variant="bodyStrong" color={isSelected ? 'onPrimary' : 'text'}>
                  {option}
                </Text>
              </Touchable>
            </View>
          );
        })}
      </View>
    </>
  );
}

/** The items of a clock have the values HH:MM. */
export function ClockSheet({ list, value, recentValues, onSelect, onClose }: PickerSheetProps) {
  const { hasLargeText } = useLayoutDensity();
  const [time, setTime] = useState(typeof value === 'string' ? value : '');
  const [hour = '', minute = ''] = time.split(':');
  const item = list.items.find(candidate => candidate.value === time);
  const recentTimes = recentValues.flatMap(
    recent => list.items.find(candidate => candidate.value === recent)?.value ?? [],
  );
  return (
    <Sheet title={list.label} onClose={onClose}>
      <View style={styles.content}>
        {recentTimes.length > 0 && (
          <OptionGrid
            title="Recent"
            options={recentTimes}
            selectedOption={time}
            columnCount={hasLargeText ? 2 : 4}
            onSelect={onSelect}
          />
        )}
        <OptionGrid
          title="Hour"
          options={list.items.map(({ value: itemTime }) => itemTime.slice(0, 2))}
          selectedOption={hour}
          columnCount={hasLargeText ? 4 : 6}
          onSelect={option => setTime(`${option}:${minute}`)}
        />
        <OptionGrid
          title="Minutes"
          options={list.items.map(({ value: itemTime }) => itemTime.slice(3))}
          selectedOption={minute}
          columnCount={4}
          onSelect={option => setTime(`${hour}:${option}`)}
        />
        <Button title={`Use ${time}`} disabled={!item} onPress={() => onSelect(time)} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: spacing.l } });

const useGridStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -2, paddingBottom: spacing.l },
  cell: { padding: 2 },
  option: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.m,
    backgroundColor: colors.fill,
  },
  selected: { backgroundColor: colors.primary },
}));
