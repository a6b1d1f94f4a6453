import { useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { ListRow } from '../../components/ui/ListRow';
import { GroupLabel } from '../../components/ui/SectionHeader';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { TextField } from '../../components/ui/TextField';
import type { SlotList, SlotValue } from '../../domain/models';
import { getTypedTextError } from '../../domain/typedText';
import { spacing } from '../../theme/tokens';
import { findItems, getValueKey, getValueLabel } from './slotChoices';

const MAX_UNSEARCHED_ITEM_COUNT = 12;
const MAX_ROW_COUNT = 60;

export interface PickerSheetProps {
  list: SlotList;
  value: SlotValue;
  recentValues: SlotValue[];
  onSelect: (value: SlotValue) => void;
  onClose: () => void;
}

function getFieldLabel({ items, typedTemplate }: SlotList): string {
  if (!typedTemplate) return 'Search';
  return items.length > 1 ? 'Search, or type your own' : 'Type your own';
}

export function ChoiceSheet({ list, value, recentValues, onSelect, onClose }: PickerSheetProps) {
  // The field is uncontrolled; see Sheet.
  const [input, setInput] = useState('');
  const fieldRef = useRef<TextInput>(null);
  const query = input.trim().replace(/\s+/g, ' ');
  const error = getTypedTextError(query);
  const hasField = Boolean(list.typedTemplate) || list.items.length > MAX_UNSEARCHED_ITEM_COUNT;
  const items = findItems(list.items, query);
  const typedValue = list.typedTemplate && query && !error ? { text: query } : undefined;
  const shownRecentValues =
    hasField && !query ? recentValues.filter(recent => getValueLabel(list, recent)) : [];
  // A listed item has the right form and a pronunciation, so it wins over the same text typed.
  const exactItem = items.find(({ label }) => label.toLowerCase() === query.toLowerCase());
  const submittedValue = exactItem?.value ?? typedValue;

  const renderRow = (rowValue: SlotValue, title = getValueLabel(list, rowValue) ?? '') => (
    <ListRow
      key={getValueKey(rowValue)}
      title={title}
      selection={{ role: 'radio', isChecked: getValueKey(rowValue) === getValueKey(value) }}
      onPress={() => onSelect(rowValue)}
    />
  );
  const renderHint = (text: string) => (
    <Text variant="small" color="textSecondary" style={styles.hint}>
      {text}
    </Text>
  );

  return (
    <Sheet
      title={list.label}
      isFullHeight={hasField}
      onOpen={() => list.items.length === 1 && fieldRef.current?.focus()}
      onClose={onClose}
    >
      {hasField && (
        <View style={styles.field}>
          <TextField
            ref={fieldRef}
            label={getFieldLabel(list)}
            error={error}
            enterKeyHint="done"
            onChangeText={setInput}
            onSubmitEditing={() => submittedValue && onSelect(submittedValue)}
          />
        </View>
      )}
      {shownRecentValues.length > 0 && (
        <>
          <View style={styles.label}>
            <GroupLabel title="Recent" isFirst />
          </View>
          {shownRecentValues.map(recentValue => renderRow(recentValue))}
          <View style={styles.label}>
            <GroupLabel title="All" />
          </View>
        </>
      )}
      {items.slice(0, MAX_ROW_COUNT).map(item => renderRow(item.value, item.label))}
      {items.length > MAX_ROW_COUNT &&
        renderHint(`Search to find ${items.length - MAX_ROW_COUNT} more.`)}
      {typedValue && !exactItem && renderRow(typedValue, `Use “${query}”`)}
      {typedValue && !exactItem && renderHint('Your own text is shown and spoken as you type it.')}
      {items.length === 0 && !list.typedTemplate && renderHint('Nothing in this list matches.')}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.l, paddingBottom: spacing.m },
  label: { paddingHorizontal: spacing.m },
  hint: { paddingHorizontal: spacing.l, paddingVertical: spacing.s },
});
