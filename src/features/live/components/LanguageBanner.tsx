import { getCountryName } from '../../../domain/countries';
import type { LanguageCode } from '../../../domain/models';
import type { Region } from '../../../domain/region';
import { useRuntime } from '../../../runtime/useRuntime';
import { useUpdateSettings } from '../../../runtime/useSettings';
import { useLanguagePacks, usePackIndex } from '../../packs/hooks/usePacks';
import { LanguageBannerView } from './LanguageBanner.view';

interface LanguageBannerProps {
  region: Region;
  localCode: LanguageCode;
  onDismiss: () => void;
}

/** Offers to switch to the local language, or to download it. */
export function LanguageBanner({ region, localCode, onDismiss }: LanguageBannerProps) {
  const { packManager } = useRuntime();
  const updateSettings = useUpdateSettings();
  const pack = useLanguagePacks().find(({ code }) => code === localCode);
  // The banner states the size of a download.
  usePackIndex(pack?.installedVersion === null);
  if (!pack || !region.countryCode) return null;
  return (
    <LanguageBannerView
      areaName={region.cityName ?? getCountryName(region.countryCode)}
      pack={pack}
      onSwitch={() => updateSettings({ currentLanguage: localCode })}
      onDownload={() => void packManager.downloadPack(localCode)}
      onDismiss={onDismiss}
    />
  );
}
