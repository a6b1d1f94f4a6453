import { version } from '../../../../app.json';
import type { RootScreenProps } from '../../../navigation/types';
import { AboutView } from './AboutScreen.view';

export function AboutScreen({ navigation }: RootScreenProps<'About'>) {
  return <AboutView version={version} onBack={() => navigation.goBack()} />;
}
