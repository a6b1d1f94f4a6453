import { useUpdateSettings } from '../../../runtime/useSettings';
import { useLocationAccess } from '../../location/useLocationAccess';
import { usePackActions } from '../../packs/hooks/usePackActions';
import { useLanguagePacks } from '../../packs/hooks/usePacks';
import { LocationExplainerView } from './LocationExplainerScreen.view';

export function LocationExplainerScreen() {
  const updateSettings = useUpdateSettings();
  const { requestPermission } = useLocationAccess();
  const finishOnboarding = () => updateSettings({ locationPrompted: true });
  return (
    <LocationExplainerView
      packs={useLanguagePacks().filter(pack => pack.state !== 'absent')}
      packActions={usePackActions()}
      onAllow={() => void requestPermission().finally(finishOnboarding)}
      onSkip={finishOnboarding}
    />
  );
}
