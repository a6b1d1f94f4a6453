import { closeScreen } from '../../../routes/closeScreen';
import type { RootScreenProps } from '../../../routes/types';
import { usePackSettings } from '../usePackSettings';
import { LanguagesView } from './LanguagesScreen.view';

export function LanguagesScreen({ navigation }: RootScreenProps<'Languages'>) {
  return <LanguagesView {...usePackSettings()} onBack={() => closeScreen(navigation)} />;
}
