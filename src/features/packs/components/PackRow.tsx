import Trash from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/ui/Badge';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Text } from '../../../components/ui/Text';
import { LANGUAGES } from '../../../domain/languages';
import type { LanguageCode } from '../../../domain/models';
import { PACK_FAILURE_MESSAGES } from '../../../domain/PackError';
import { spacing } from '../../../theme/tokens';
import { useLayoutDensity } from '../../../theme/useLayoutDensity';
import { formatSize, joinDetails } from '../../../utils/format';
import type { LanguagePack, PackState } from '../languagePacks';
import { FlagTile } from './FlagTile';

export interface PackActions {
  onDownload: (code: LanguageCode) => void;
  onCancel: (code: LanguageCode) => void;
  /** Without it, the row has no Delete action. */
  onDelete?: (code: LanguageCode) => void;
}

const DOWNLOAD_TITLES: Partial<Record<PackState, string>> = {
  absent: 'Download',
  updateAvailable: 'Update',
  failed: 'Retry',
};

function Detail({ text }: { text: string }) {
  return (
    <Text variant="caption" color="textMuted" style={styles.detail}>
      {text}
    </Text>
  );
}

function PackStatus({ pack }: { pack: LanguagePack }) {
  const { name, nativeName, variety } = LANGUAGES[pack.code];
  const size = pack.sizeBytes !== null && formatSize(pack.sizeBytes);
  const isInstalled = pack.installedVersion !== null;

  if (pack.state === 'downloading') {
    return (
      <>
        <Detail
          text={
            pack.isInstalling ? 'Installing' : `Downloading · ${Math.round(pack.progress * 100)}%`
          }
        />
        <ProgressBar label={`Downloading ${name}`} progress={pack.progress} />
      </>
    );
  }
  return (
    <View style={styles.status}>
      {pack.state === 'ready' && <Badge text="Ready" tone="success" />}
      {pack.failureReason && !isInstalled && <Badge text="Failed" tone="danger" />}
      {pack.failureReason && isInstalled && (
        <Text variant="captionStrong" tone="warning" style={styles.detail}>
          Update failed; version {pack.installedVersion} still works
        </Text>
      )}
      {pack.failureReason && <Detail text={PACK_FAILURE_MESSAGES[pack.failureReason]} />}
      {isInstalled && <Detail text={joinDetails(`Version ${pack.installedVersion}`, size)} />}
      {pack.state === 'absent' && <Detail text={joinDetails(nativeName, variety, size)} />}
    </View>
  );
}

export function PackRow({
  pack,
  onDownload,
  onCancel,
  onDelete,
}: PackActions & { pack: LanguagePack }) {
  const { hasLargeText, isCompact } = useLayoutDensity();
  const { name } = LANGUAGES[pack.code];
  const downloadTitle = DOWNLOAD_TITLES[pack.state];
  const isDownloading = pack.state === 'downloading';
  const canDelete = !isDownloading && pack.state !== 'absent';
  const isButtonWrapped = hasLargeText || (isCompact && canDelete && onDelete !== undefined);
  const downloadButton = downloadTitle && (
    <Button
      title={downloadTitle}
      label={`${downloadTitle} ${name}`}
      variant="tinted"
      size="small"
      onPress={() => onDownload(pack.code)}
      style={isButtonWrapped && styles.wrappedButton}
    />
  );
  return (
    <View style={styles.row}>
      <FlagTile code={pack.code} />
      <View style={styles.text}>
        <Text variant="bodyStrong">{name}</Text>
        <PackStatus pack={pack} />
        {isButtonWrapped && downloadButton}
      </View>
      {!isButtonWrapped && downloadButton}
      {isDownloading && !pack.isInstalling && (
        <View style={styles.iconSlot}>
          <IconButton
            icon={X}
            label={`Cancel ${name}`}
            size={20}
            color="textMuted"
            onPress={() => onCancel(pack.code)}
          />
        </View>
      )}
      {canDelete && onDelete && (
        <View style={styles.iconSlot}>
          <IconButton
            icon={Trash}
            label={`Delete ${name}`}
            size={20}
            color="textMuted"
            onPress={() => onDelete(pack.code)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  text: { flex: 1, gap: 2 },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 2 },
  detail: { flexShrink: 1 },
  wrappedButton: { alignSelf: 'flex-start', marginTop: spacing.xs },
  iconSlot: { marginHorizontal: -10 },
});
