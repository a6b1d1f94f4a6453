import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { getFailureReason } from '../../domain/PackError';
import { sortBy } from '../../utils/collections';
import { usePackActions } from '../packs/hooks/usePackActions';
import { useInstalledCodes, useLanguagePacks, usePackIndex } from '../packs/hooks/usePacks';
import type { PackSettingsProps } from './components/PackSettings';

/** Installed languages come first. The order is fixed while the screen has focus, so no row moves. */
export function usePackSettings(): PackSettingsProps {
  const isFocused = useIsFocused();
  const index = usePackIndex(isFocused);
  const installedCodes = useInstalledCodes();
  const [leadingCodes, setLeadingCodes] = useState(installedCodes);
  if (!isFocused && leadingCodes !== installedCodes) setLeadingCodes(installedCodes);
  return {
    packs: sortBy(useLanguagePacks(), ({ code }) => (leadingCodes.includes(code) ? 0 : 1)),
    packActions: usePackActions(),
    indexFailure: index.isError ? getFailureReason(index.error) : null,
    onReloadIndex: () => void index.refetch(),
  };
}
