import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { getFailureReason } from '../../../domain/PackError';
import type { TabScreenProps } from '../../../routes/types';
import { useSettings, useUpdateSettings } from '../../../runtime/useSettings';
import { usePackActions } from '../../packs/hooks/usePackActions';
import {
  useCurrentLanguage,
  useInstalledCodes,
  useLanguagePacks,
  usePackIndex,
} from '../../packs/hooks/usePacks';
import { getWidgetPhrase } from '../../widget/rotationSet';
import { useRotationSet, useWidgetLanguage } from '../../widget/useRotationSet';
import { usePackDeletion } from '../usePackDeletion';
import { SettingsView } from './SettingsScreen.view';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>) {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const index = usePackIndex(useIsFocused());
  const { requestDeletion, dialog } = usePackDeletion();
  const rotationSet = useRotationSet();
  const [openedAtMs] = useState(Date.now);
  return (
    <SettingsView
      settings={settings}
      packs={useLanguagePacks()}
      packActions={{ ...usePackActions(), onDelete: requestDeletion }}
      indexFailure={index.isError ? getFailureReason(index.error) : null}
      deleteDialog={dialog}
      currentCode={useCurrentLanguage()}
      widget={{
        phrase: rotationSet && getWidgetPhrase(rotationSet, openedAtMs),
        languageCode: useWidgetLanguage(),
        installedCodes: useInstalledCodes(),
        source: settings.widgetSource,
        onChange: updateSettings,
      }}
      onChange={updateSettings}
      onReloadIndex={() => void index.refetch()}
      onOpen={screen => navigation.navigate(screen)}
    />
  );
}
