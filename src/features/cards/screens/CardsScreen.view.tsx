import Lock from 'lucide-react-native/icons/lock';
import User from 'lucide-react-native/icons/user';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Card, RowGroup } from '../../../components/ui/Card';
import { BackHeader } from '../../../components/ui/Header';
import { IconTile } from '../../../components/ui/IconTile';
import { ListRow } from '../../../components/ui/ListRow';
import { Notice } from '../../../components/ui/Notice';
import { Screen, ScreenScroll } from '../../../components/ui/Screen';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { Sheet } from '../../../components/ui/Sheet';
import { Stack } from '../../../components/ui/Stack';
import { type Person, type Relation, RELATIONS } from '../../../domain/people';
import { spacing } from '../../../theme/tokens';
import { formatCount } from '../../../utils/format';
import {
  LanguageSelector,
  type LanguageSelectorProps,
} from '../../packs/components/LanguageSelector';
import { NoPackState } from '../../packs/components/NoPackState';
import { type CardSummary, getPersonName, listCardSummaries, RELATION_TITLES } from '../cardKinds';
import { CardRow } from '../components/CardRow';
import { TypedTextField } from '../components/TypedTextField';

const INTRODUCTION =
  'Describe each person once, and get cards to show in all your languages. They stay on this phone unless you share one.';

interface CardsViewProps {
  people: Person[];
  address: string;
  languageSelector: LanguageSelectorProps;
  onOpenCard: (card: CardSummary) => void;
  onOpenPerson: (personId: string) => void;
  onAddPerson: (relation: Relation) => void;
  onChangeAddress: (address: string) => void;
  onBack: () => void;
}

export function CardsView({ people, address, languageSelector, ...actions }: CardsViewProps) {
  const [isRelationSheetOpen, setIsRelationSheetOpen] = useState(false);
  const cards = listCardSummaries(people, address);

  function addPerson(relation: Relation) {
    setIsRelationSheetOpen(false);
    actions.onAddPerson(relation);
  }

  return (
    <Screen header={<BackHeader title="My cards" onBack={actions.onBack} />}>
      <ScreenScroll automaticallyAdjustKeyboardInsets keyboardShouldPersistTaps="handled">
        <Notice tone="primary" icon={Lock} message={INTRODUCTION} />
        <SectionHeader title="People" />
        <Stack gap="s">
          <RowGroup>
            {people.map(person => (
              <ListRow
                key={person.id}
                title={getPersonName(person)}
                subtitle={
                  person.entries.length > 0
                    ? formatCount(person.entries.length, 'need')
                    : 'Add allergies, health or access needs'
                }
                leading={<IconTile icon={User} />}
                onPress={() => actions.onOpenPerson(person.id)}
              />
            ))}
          </RowGroup>
          <Button
            title="Add a companion"
            icon={UserPlus}
            variant="plain"
            onPress={() => setIsRelationSheetOpen(true)}
          />
          <Card>
            <TypedTextField
              label="Where you’re staying"
              placeholder="The address, for a taxi driver"
              multiline
              initialText={address}
              onSave={actions.onChangeAddress}
            />
          </Card>
        </Stack>
        {cards.length > 0 && (
          <>
            <View style={styles.cardsHeader}>
              <SectionHeader title="Ready to show" />
              <LanguageSelector {...languageSelector} />
            </View>
            {languageSelector.currentCode ? (
              <RowGroup>
                {cards.map(card => (
                  <CardRow
                    key={card.kind + card.personId}
                    card={card}
                    onOpen={actions.onOpenCard}
                  />
                ))}
              </RowGroup>
            ) : (
              <NoPackState onAddLanguage={languageSelector.onAddLanguage} />
            )}
          </>
        )}
      </ScreenScroll>
      {isRelationSheetOpen && (
        <Sheet title="Who are you travelling with?" onClose={() => setIsRelationSheetOpen(false)}>
          {RELATIONS.filter(relation => relation !== 'self').map(relation => (
            <ListRow
              key={relation}
              title={RELATION_TITLES[relation]}
              onPress={() => addPerson(relation)}
            />
          ))}
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cardsHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: spacing.s,
  },
});
