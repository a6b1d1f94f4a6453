import { closeScreen } from '../../../routes/closeScreen';
import type { RootScreenProps } from '../../../routes/types';
import { useSetting, useUpdateSettings } from '../../../runtime/useSettings';
import { toggleItem } from '../../../utils/collections';
import { NeedsView } from './NeedsScreen.view';

export function NeedsScreen({ navigation }: RootScreenProps<'Needs'>) {
  const restrictions = useSetting('dietaryRestrictions');
  const updateSettings = useUpdateSettings();
  return (
    <NeedsView
      restrictions={restrictions}
      onToggle={restriction =>
        updateSettings({ dietaryRestrictions: toggleItem(restrictions, restriction) })
      }
      onBack={() => closeScreen(navigation)}
    />
  );
}
