import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Notice } from '../../../components/ui/Notice';
import { Stack } from '../../../components/ui/Stack';
import { PACK_FAILURE_MESSAGES, type PackFailureReason } from '../../../domain/PackError';
import { PackList } from '../../packs/components/PackList';
import type { PackActions } from '../../packs/components/PackRow';
import type { LanguagePack } from '../../packs/languagePacks';

export interface PackSettingsProps {
  packs: LanguagePack[];
  packActions: PackActions;
  /** Why updates and sizes are unknown. */
  indexFailure: PackFailureReason | null;
  onReloadIndex: () => void;
}

export function PackSettings({
  packs,
  packActions,
  indexFailure,
  onReloadIndex,
}: PackSettingsProps) {
  return (
    <Stack gap="s">
      {indexFailure && (
        <Notice
          tone="warning"
          icon={WifiOff}
          message={`${PACK_FAILURE_MESSAGES[indexFailure]}. Downloaded languages still work.`}
          action={{ title: 'Try again', onPress: onReloadIndex }}
        />
      )}
      <PackList packs={packs} {...packActions} />
    </Stack>
  );
}
