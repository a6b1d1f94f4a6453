import { useState } from 'react';
import type { LanguageCode } from '../../../domain/models';
import { getFailureReason } from '../../../domain/PackError';
import type { RootScreenProps } from '../../../routes/types';
import { useRuntime } from '../../../runtime/useRuntime';
import { useUpdateSettings } from '../../../runtime/useSettings';
import { toggleItem } from '../../../utils/collections';
import { useLanguagePacks, usePackIndex } from '../../packs/hooks/usePacks';
import { LanguageChoiceView } from './LanguageChoiceScreen.view';

export function LanguageChoiceScreen({ navigation }: RootScreenProps<'LanguageChoice'>) {
  const { packManager } = useRuntime();
  const updateSettings = useUpdateSettings();
  const index = usePackIndex(true);
  const [selectedCodes, setSelectedCodes] = useState<LanguageCode[]>([]);
  const openExplainer = () => navigation.navigate('LocationExplainer');

  function downloadSelection() {
    for (const code of selectedCodes) void packManager.downloadPack(code);
    updateSettings({ currentLanguage: selectedCodes[0], widgetLanguage: selectedCodes[0] });
    setSelectedCodes([]);
    openExplainer();
  }

  return (
    <LanguageChoiceView
      packs={useLanguagePacks()}
      selectedCodes={selectedCodes}
      indexFailure={index.isError ? getFailureReason(index.error) : null}
      onToggle={code => setSelectedCodes(codes => toggleItem(codes, code))}
      onReloadIndex={() => void index.refetch()}
      onDownload={downloadSelection}
      onContinue={openExplainer}
    />
  );
}
