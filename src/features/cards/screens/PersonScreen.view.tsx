import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Card, RowGroup } from '../../../components/ui/Card';
import { ConfirmDialog } from '../../../components/ui/ConfirmDialog';
import { DoubleTapGuard } from '../../../components/ui/DoubleTapGuard';
import { BackHeader } from '../../../components/ui/Header';
import { ListRow } from '../../../components/ui/ListRow';
import { Screen, ScreenFooter, ScreenScroll } from '../../../components/ui/Screen';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { Text } from '../../../components/ui/Text';
import { SAFETY_LIMIT } from '../../../domain/foodCautions';
import type { Word } from '../../../domain/models';
import {
  type CardEntry,
  type CardGroupKey,
  COELIAC_ENTRY,
  type Person,
} from '../../../domain/people';
import { spacing } from '../../../theme/tokens';
import { GenderQuestion } from '../../speech/components/GenderQuestion';
import { isSameEntry } from '../cardChoices';
import { CARD_GROUPS, getPersonName, GROUP_TITLES, RELATION_TITLES } from '../cardKinds';
import { EntrySheet } from '../components/EntrySheet';
import { TypedTextField } from '../components/TypedTextField';

const SECTIONS = [
  ['Food', CARD_GROUPS.food],
  ['Health', CARD_GROUPS.health],
  ['Access', CARD_GROUPS.access],
] as const;

interface PersonViewProps {
  person: Person;
  vocabulary: Word[];
  onChange: (person: Person) => void;
  onRemove: () => void;
  onBack: () => void;
}

export function PersonView({ person, vocabulary, onChange, onRemove, onBack }: PersonViewProps) {
  const [openGroup, setOpenGroup] = useState<CardGroupKey | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const { entries, relation } = person;

  function toggleEntry(entry: CardEntry) {
    const otherEntries = entries.filter(other => !isSameEntry(other, entry));
    const wasChosen = otherEntries.length < entries.length;
    onChange({ ...person, entries: wasChosen ? otherEntries : [...entries, entry] });
  }

  function renderGroup(group: CardGroupKey) {
    const labels = entries.filter(entry => entry.group === group).map(entry => entry.label);
    return group === 'coeliac' ? (
      <ListRow
        key={group}
        title={GROUP_TITLES[group]}
        selection={{ role: 'checkbox', isChecked: labels.length > 0 }}
        onPress={() => toggleEntry(COELIAC_ENTRY)}
      />
    ) : (
      <ListRow
        key={group}
        title={GROUP_TITLES[group]}
        subtitle={labels.join(', ') || 'None'}
        onPress={() => setOpenGroup(group)}
      />
    );
  }

  return (
    <Screen header={<BackHeader title={RELATION_TITLES[relation]} onBack={onBack} />}>
      <ScreenScroll keyboardShouldPersistTaps="handled">
        {relation === 'self' ? (
          <GenderQuestion />
        ) : (
          <Card>
            <TypedTextField
              label="Name (optional)"
              initialText={person.name}
              onSave={name => onChange({ ...person, name })}
            />
          </Card>
        )}
        {SECTIONS.map(([title, groups]) => (
          <DoubleTapGuard key={title}>
            <SectionHeader title={title} />
            <RowGroup>{groups.map(renderGroup)}</RowGroup>
          </DoubleTapGuard>
        ))}
        <Text variant="small" color="textSecondary" style={styles.caution}>
          {SAFETY_LIMIT} If an answer is unclear, don’t eat it.
        </Text>
        {relation !== 'self' && (
          <Button
            title="Remove this person"
            variant="destructive"
            onPress={() => setIsConfirming(true)}
          />
        )}
      </ScreenScroll>
      <ScreenFooter>
        <Button title="Done" onPress={onBack} />
      </ScreenFooter>
      {openGroup && (
        <EntrySheet
          group={openGroup}
          entries={entries}
          vocabulary={vocabulary}
          onToggle={toggleEntry}
          onClose={() => setOpenGroup(null)}
        />
      )}
      {isConfirming && (
        <ConfirmDialog
          title={`Remove ${getPersonName(person).replace(/^My/, 'your')}?`}
          message="Their cards will be deleted from this phone."
          confirmTitle="Remove"
          onConfirm={onRemove}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ caution: { paddingVertical: spacing.l, paddingHorizontal: 2 } });
