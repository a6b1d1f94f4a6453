import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Notice } from '../../../components/ui/Notice';
import { GroupLabel } from '../../../components/ui/SectionHeader';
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
  const ownPacks = packs.filter(pack => pack.state !== 'absent');
  const absentPacks = packs.filter(pack => pack.state === 'absent');
  return (
    <>
      <GroupLabel title={ownPacks.length > 0 ? 'Your languages' : 'Languages'} />
      <Stack gap="s">
        {indexFailure && (
          <Notice
            tone="warning"
            icon={WifiOff}
            message={`${PACK_FAILURE_MESSAGES[indexFailure]}. Downloaded languages still work.`}
            action={{ title: 'Try again', onPress: onReloadIndex }}
          />
        )}
        <PackList packs={ownPacks} {...packActions} />
      </Stack>
      {ownPacks.length > 0 && absentPacks.length > 0 && <GroupLabel title="More languages" />}
      <PackList packs={absentPacks} {...packActions} />
    </>
  );
}
