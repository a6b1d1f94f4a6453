import { DoubleTapGuard } from '../../../components/ui/DoubleTapGuard';
import { BackHeader } from '../../../components/ui/Header';
import { Screen, ScreenScroll } from '../../../components/ui/Screen';
import { PackSettings, type PackSettingsProps } from '../components/PackSettings';

export function LanguagesView({ onBack, ...props }: PackSettingsProps & { onBack: () => void }) {
  return (
    <Screen header={<BackHeader title="Languages" onBack={onBack} />}>
      <ScreenScroll>
        <DoubleTapGuard>
          <PackSettings {...props} />
        </DoubleTapGuard>
      </ScreenScroll>
    </Screen>
  );
}
