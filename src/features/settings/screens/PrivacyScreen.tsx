import { Linking } from 'react-native';
import { showToast } from '../../../components/ui/Toast';
import { closeScreen } from '../../../routes/closeScreen';
import type { RootScreenProps } from '../../../routes/types';
import { useRuntime } from '../../../runtime/useRuntime';
import { useAccessFlag } from '../../access/useAccessFlag';
import { useClearHistory } from '../useClearHistory';
import { PrivacyView } from './PrivacyScreen.view';

function openPolicy(url: string): void {
  Linking.openURL(url).catch(() =>
    showToast({ tone: 'warning', message: `Open ${url} in a browser` }),
  );
}

export function PrivacyScreen({ navigation }: RootScreenProps<'Privacy'>) {
  const { accessFlagStore, privacyPolicyUrl } = useRuntime();
  return (
    <PrivacyView
      isFlagSet={useAccessFlag().data?.unlocked ?? false}
      isFlagCloudBacked={accessFlagStore.isCloudBacked}
      onClearHistory={useClearHistory()}
      onOpenPolicy={privacyPolicyUrl ? () => openPolicy(privacyPolicyUrl) : undefined}
      onBack={() => closeScreen(navigation)}
    />
  );
}
