import { closeScreen } from '../../../routes/closeScreen';
import type { RootScreenProps } from '../../../routes/types';
import { useRuntime } from '../../../runtime/useRuntime';
import { useAccessFlag } from '../../access/useAccessFlag';
import { useClearPracticeHistory } from '../../practice/usePracticeHistory';
import { PrivacyView } from './PrivacyScreen.view';

export function PrivacyScreen({ navigation }: RootScreenProps<'Privacy'>) {
  return (
    <PrivacyView
      isFlagSet={useAccessFlag().data?.unlocked ?? false}
      isFlagCloudBacked={useRuntime().accessFlagStore.isCloudBacked}
      onClearHistory={useClearPracticeHistory()}
      onBack={() => closeScreen(navigation)}
    />
  );
}
