import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DoubleTapGuard } from '../../../components/ui/DoubleTapGuard';
import { ListRow } from '../../../components/ui/ListRow';
import { Sheet } from '../../../components/ui/Sheet';
import { TextField } from '../../../components/ui/TextField';
import type { Word } from '../../../domain/models';
import type { CardEntry, CardGroupKey } from '../../../domain/people';
import { getTypedTextError } from '../../../domain/typedText';
import { spacing } from '../../../theme/tokens';
import { isSameEntry, listChoices } from '../cardChoices';
import { GROUP_TITLES } from '../cardKinds';

interface EntrySheetProps {
  group: CardGroupKey;
  entries: CardEntry[];
  vocabulary: Word[];
  onToggle: (entry: CardEntry) => void;
  onClose: () => void;
}

export function EntrySheet({ group, entries, vocabulary, onToggle, onClose }: EntrySheetProps) {
  // The field is uncontrolled; see Sheet.
  const [input, setInput] = useState('');
  const query = input.trim();
  const error = getTypedTextError(query);
  const choices = listChoices(group, vocabulary, query);
  const isListed = choices.some(({ label }) => label.toLowerCase() === query.toLowerCase());
  // An unchecked entry keeps its row, so that no other row moves under the finger.
  const [seenEntries, setSeenEntries] = useState(entries);
  const addedEntries = entries.filter(entry => !seenEntries.some(seen => isSameEntry(seen, entry)));
  if (addedEntries.length > 0) setSeenEntries([...seenEntries, ...addedEntries]);
  const unlistedEntries = seenEntries.filter(
    entry => entry.group === group && !choices.some(choice => isSameEntry(choice, entry)),
  );
  const rows = query === '' ? [...unlistedEntries, ...choices] : choices;

  const renderRow = (entry: CardEntry, subtitle?: string) => (
    <ListRow
      key={`${entry.key} ${entry.label}`}
      title={entry.label}
      subtitle={subtitle}
      selection={{ role: 'checkbox', isChecked: entries.some(other => isSameEntry(other, entry)) }}
      onPress={() => onToggle(entry)}
    />
  );
  return (
    <Sheet title={GROUP_TITLES[group]} isFullHeight onClose={onClose}>
      <View style={styles.field}>
        <TextField label="Search" error={error} onChangeText={setInput} />
      </View>
      <DoubleTapGuard>{rows.map(entry => renderRow(entry))}</DoubleTapGuard>
      {query !== '' &&
        !error &&
        !isListed &&
        renderRow({ group, key: null, label: query }, 'Add as typed. It won’t be translated.')}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.l, paddingBottom: spacing.s },
});
