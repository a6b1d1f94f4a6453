import Languages from 'lucide-react-native/icons/languages';
import { Notice } from '../../../components/ui/Notice';
import { LANGUAGES } from '../../../domain/languages';
import { formatSize, joinDetails } from '../../../utils/format';
import type { LanguagePack } from '../../packs/languagePacks';

interface LanguageBannerViewProps {
  areaName: string;
  pack: LanguagePack;
  onSwitch: () => void;
  onDownload: () => void;
  onDismiss: () => void;
}

export function LanguageBannerView({ areaName, pack, ...actions }: LanguageBannerViewProps) {
  const { name } = LANGUAGES[pack.code];
  const isInstalled = pack.installedVersion !== null;
  if (pack.state === 'downloading' && !isInstalled) {
    const message = `Downloading ${name} · ${Math.round(pack.progress * 100)}%`;
    return <Notice tone="violet" message={message} />;
  }
  const size = pack.sizeBytes !== null && formatSize(pack.sizeBytes);
  return (
    <Notice
      tone="violet"
      icon={Languages}
      message={`You’re in ${areaName}.`}
      action={
        isInstalled
          ? { title: `Switch to ${name}`, onPress: actions.onSwitch }
          : { title: joinDetails(`Download ${name}`, size), onPress: actions.onDownload }
      }
      onDismiss={actions.onDismiss}
    />
  );
}
