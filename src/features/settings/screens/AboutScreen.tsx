import { version } from '../../../../app.json';
import { closeScreen } from '../../../routes/closeScreen';
import type { RootScreenProps } from '../../../routes/types';
import { AboutView } from './AboutScreen.view';

export function AboutScreen({ navigation }: RootScreenProps<'About'>) {
  return <AboutView version={version} onBack={() => closeScreen(navigation)} />;
}
