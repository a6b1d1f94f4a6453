import { closeScreen } from '../../../routes/closeScreen';
import type { RootScreenProps } from '../../../routes/types';
import { useUpdateSettings } from '../../../runtime/useSettings';
import { useLocationAccess } from '../../location/useLocationAccess';
import { usePackActions } from '../../packs/hooks/usePackActions';
import { useStartedPacks } from '../../packs/hooks/useStartedPacks';
import { LocationExplainerView } from './LocationExplainerScreen.view';

export function LocationExplainerScreen({ navigation }: RootScreenProps<'LocationExplainer'>) {
  const updateSettings = useUpdateSettings();
  const { requestPermission } = useLocationAccess();
  const finishOnboarding = () => updateSettings({ locationPrompted: true });
  return (
    <LocationExplainerView
      packs={useStartedPacks()}
      packActions={usePackActions()}
      onAllow={() => void requestPermission().finally(finishOnboarding)}
      onSkip={finishOnboarding}
      onBack={() => closeScreen(navigation)}
    />
  );
}
