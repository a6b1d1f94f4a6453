import { version } from '../../../../app.json';
import { closeScreen } from '../../../navigation/closeScreen';
import type { RootScreenProps } from '../../../navigation/types';
import { AboutView } from './AboutScreen.view';

export function AboutScreen({ navigation }: RootScreenProps<'About'>) {
  return <AboutView version={version} onBack={() => closeScreen(navigation)} />;
}
