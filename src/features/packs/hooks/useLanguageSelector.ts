import { useUpdateSettings } from '../../../runtime/useSettings';
import type { LanguageSelectorProps } from '../components/LanguageSelector';
import { useCurrentLanguage, useInstalledCodes } from './usePacks';

export function useLanguageSelector(onAddLanguage: () => void): LanguageSelectorProps {
  const updateSettings = useUpdateSettings();
  return {
    currentCode: useCurrentLanguage(),
    installedCodes: useInstalledCodes(),
    onSelect: currentLanguage => updateSettings({ currentLanguage }),
    onAddLanguage,
  };
}
