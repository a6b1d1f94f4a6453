import { closeScreen } from '../../../routes/closeScreen';
import type { RootScreenProps } from '../../../routes/types';
import { useInstalledPacks } from '../../../runtime/useInstalledPacks';
import { useSetting, useUpdateSettings } from '../../../runtime/useSettings';
import { useCardContent } from '../useCards';
import { PersonView } from './PersonScreen.view';

export function PersonScreen({ navigation, route }: RootScreenProps<'Person'>) {
  const people = useSetting('people');
  const updateSettings = useUpdateSettings();
  const person = people.find(({ id }) => id === route.params.personId);
  // Every pack of schema 2 has the same vocabulary in English.
  const wordPack = useInstalledPacks().data?.find(pack => pack.showLabels);
  const vocabulary = useCardContent(wordPack?.code ?? null).data?.vocabulary ?? [];
  if (!person) return null;

  return (
    <PersonView
      person={person}
      vocabulary={vocabulary}
      onChange={changed =>
        updateSettings({ people: people.map(other => (other === person ? changed : other)) })
      }
      onRemove={() => {
        closeScreen(navigation);
        updateSettings({ people: people.filter(other => other !== person) });
      }}
      onBack={() => closeScreen(navigation)}
    />
  );
}
