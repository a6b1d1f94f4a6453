import type { Relation } from '../../../domain/people';
import { closeScreen } from '../../../routes/closeScreen';
import type { RootScreenProps } from '../../../routes/types';
import { useSetting, useUpdateSettings } from '../../../runtime/useSettings';
import { useLanguageSelector } from '../../packs/hooks/useLanguageSelector';
import { CardsView } from './CardsScreen.view';

export function CardsScreen({ navigation }: RootScreenProps<'Cards'>) {
  const people = useSetting('people');
  const updateSettings = useUpdateSettings();
  const languageSelector = useLanguageSelector(() => navigation.navigate('Languages'));
  const languageCode = languageSelector.currentCode;

  function addPerson(relation: Relation) {
    // An unused person is reused, so that a double tap or a change of mind adds only one.
    const unusedPerson = people.find(
      person => person.relation === relation && !person.name && person.entries.length === 0,
    );
    const person = unusedPerson ?? { id: String(Date.now()), relation, name: '', entries: [] };
    if (!unusedPerson) updateSettings({ people: [...people, person] });
    navigation.navigate('Person', { personId: person.id });
  }

  return (
    <CardsView
      people={people}
      address={useSetting('stayAddress')}
      languageSelector={languageSelector}
      onOpenCard={({ kind, personId }) =>
        languageCode && navigation.navigate('Card', { kind, personId, languageCode })
      }
      onOpenPerson={personId => navigation.navigate('Person', { personId })}
      onAddPerson={addPerson}
      onChangeAddress={stayAddress => updateSettings({ stayAddress })}
      onBack={() => closeScreen(navigation)}
    />
  );
}
