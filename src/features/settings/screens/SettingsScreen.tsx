import type { TabScreenProps } from '../../../routes/types';
import { useSettings, useUpdateSettings } from '../../../runtime/useSettings';
import { useCurrentLanguage, useInstalledCodes } from '../../packs/hooks/usePacks';
import { ReadinessCard } from '../../readiness/ReadinessCard';
import { useWidgetLanguage } from '../../widget/useRotationSet';
import { useWidgetPreview } from '../../widget/useWidgetPreview';
import { usePackDeletion } from '../usePackDeletion';
import { usePackSettings } from '../usePackSettings';
import { SettingsView } from './SettingsScreen.view';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>) {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const packSettings = usePackSettings();
  const { requestDeletion, dialog } = usePackDeletion();
  return (
    <SettingsView
      {...packSettings}
      packActions={{ ...packSettings.packActions, onDelete: requestDeletion }}
      settings={settings}
      readinessCard={<ReadinessCard onAddLanguage={() => navigation.navigate('Languages')} />}
      deleteDialog={dialog}
      currentCode={useCurrentLanguage()}
      widget={{
        ...useWidgetPreview(),
        languageCode: useWidgetLanguage(),
        installedCodes: useInstalledCodes(),
        source: settings.widgetSource,
        onChange: updateSettings,
      }}
      onChange={updateSettings}
      onOpen={screen => navigation.navigate(screen)}
    />
  );
}
