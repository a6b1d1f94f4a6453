import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { Button } from '../../../components/ui/Button';
import { DoubleTapGuard } from '../../../components/ui/DoubleTapGuard';
import { FactRow } from '../../../components/ui/FactRow';
import { Stack } from '../../../components/ui/Stack';
import { PackList } from '../../packs/components/PackList';
import type { PackActions } from '../../packs/components/PackRow';
import type { LanguagePack } from '../../packs/languagePacks';
import { OnboardingLayout } from '../components/OnboardingLayout';
import { RadarArtwork } from '../components/RadarArtwork';

interface LocationExplainerViewProps {
  /** The packs that the previous step started to download. */
  packs: LanguagePack[];
  packActions: PackActions;
  onAllow: () => void;
  onSkip: () => void;
  onBack: () => void;
}

export function LocationExplainerView({
  packs,
  packActions,
  onAllow,
  onSkip,
  onBack,
}: LocationExplainerViewProps) {
  return (
    <OnboardingLayout
      onBack={onBack}
      artwork={<RadarArtwork />}
      title="The right phrases, as you walk in"
      message="With your location, Earshot recognises the café, pharmacy or station that you’re in."
      footer={
        <DoubleTapGuard>
          <Button title="Allow" onPress={onAllow} />
          <Button title="Not now" variant="plain" onPress={onSkip} />
        </DoubleTapGuard>
      }
    >
      <Stack gap="l">
        <PackList packs={packs} {...packActions} />
        <FactRow
          icon={Smartphone}
          title="Only while Earshot is open"
          text="Never in the background."
        />
        <FactRow
          icon={ShieldCheck}
          tone="success"
          title="Anonymous, and never kept"
          text="A rounded position goes to Earshot’s server, with nothing that says who you are."
        />
      </Stack>
    </OnboardingLayout>
  );
}
