import Download from 'lucide-react-native/icons/download';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { ListRow } from '../../../components/ui/ListRow';
import { Logo } from '../../../components/ui/Logo';
import { Notice } from '../../../components/ui/Notice';
import { LANGUAGES } from '../../../domain/languages';
import type { LanguageCode } from '../../../domain/models';
import { PACK_FAILURE_MESSAGES, type PackFailureReason } from '../../../domain/PackError';
import { spacing } from '../../../theme/tokens';
import { useLayoutDensity } from '../../../theme/useLayoutDensity';
import { createStyles } from '../../../theme/useTheme';
import { formatCount, formatSize, joinDetails } from '../../../utils/format';
import { FlagTile } from '../../packs/components/FlagTile';
import type { LanguagePack } from '../../packs/languagePacks';
import { OnboardingLayout } from '../components/OnboardingLayout';

interface LanguageChoiceViewProps {
  packs: LanguagePack[];
  selectedCodes: LanguageCode[];
  /** Why the sizes are unknown. */
  indexFailure: PackFailureReason | null;
  onToggle: (code: LanguageCode) => void;
  onReloadIndex: () => void;
  onDownload: () => void;
  onContinue: () => void;
}

function describePack({ code, state, sizeBytes, installedVersion }: LanguagePack): string {
  const { nativeName, variety } = LANGUAGES[code];
  if (state === 'downloading') return joinDetails(nativeName, 'Downloading');
  if (installedVersion !== null) return joinDetails(nativeName, 'Downloaded');
  return joinDetails(nativeName, variety, sizeBytes !== null && formatSize(sizeBytes));
}

function getDownloadTitle(selectedPacks: LanguagePack[]): string {
  if (selectedPacks.length === 0) return 'Download';
  const sizeBytes = selectedPacks.reduce((sum, pack) => sum + (pack.sizeBytes ?? 0), 0);
  return joinDetails(
    `Download ${formatCount(selectedPacks.length, 'language')}`,
    sizeBytes > 0 && formatSize(sizeBytes),
  );
}

export function LanguageChoiceView({
  packs,
  selectedCodes,
  indexFailure,
  onToggle,
  onReloadIndex,
  onDownload,
  onContinue,
}: LanguageChoiceViewProps) {
  const styles = useStyles();
  const { isCompact } = useLayoutDensity();
  const selectedPacks = packs.filter(pack => selectedCodes.includes(pack.code));
  const canContinue = selectedPacks.length === 0 && packs.some(pack => pack.state !== 'absent');
  return (
    <OnboardingLayout
      artwork={<Logo size={60} />}
      title="Where are you going?"
      message="Download a language once. Phrases and replies then work without a connection."
      footer={
        canContinue ? (
          <Button title="Continue" onPress={onContinue} />
        ) : (
          <>
            <Button
              title={getDownloadTitle(selectedPacks)}
              icon={isCompact ? undefined : Download}
              disabled={selectedPacks.length === 0}
              onPress={onDownload}
            />
            <Button title="Skip for now" variant="plain" size="small" onPress={onContinue} />
          </>
        )
      }
    >
      {indexFailure && (
        <Notice
          tone="warning"
          icon={WifiOff}
          message={`${PACK_FAILURE_MESSAGES[indexFailure]}. Downloads aren’t available right now.`}
          action={{ title: 'Try again', onPress: onReloadIndex }}
        />
      )}
      <View style={styles.list}>
        {packs.map((pack, index) => (
          <View key={pack.code}>
            {index > 0 && <View style={styles.divider} />}
            <ListRow
              title={LANGUAGES[pack.code].name}
              subtitle={describePack(pack)}
              leading={<FlagTile code={pack.code} />}
              selection={{ role: 'checkbox', isChecked: selectedCodes.includes(pack.code) }}
              onPress={() => onToggle(pack.code)}
            />
          </View>
        ))}
      </View>
    </OnboardingLayout>
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: { marginHorizontal: -spacing.l },
  divider: { height: 1, marginHorizontal: spacing.l, backgroundColor: colors.divider },
}));
