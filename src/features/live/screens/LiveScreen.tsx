import { useState } from 'react';
import { useStore } from 'zustand';
import type { TabScreenProps } from '../../../routes/types';
import { useRuntime } from '../../../runtime/useRuntime';
import { useSetting } from '../../../runtime/useSettings';
import { useLocationAccess } from '../../location/useLocationAccess';
import { useLanguageSelector } from '../../packs/hooks/useLanguageSelector';
import { useInstalledPacks } from '../../../runtime/useInstalledPacks';
import { usePhraseCollection } from '../../phrases/hooks/phraseQueries';
import { usePhraseActions } from '../../phrases/hooks/usePhraseActions';
import { ReadinessCard } from '../../readiness/ReadinessCard';
import { useScenarios } from '../../scenarios/catalogQueries';
import { useLiveContext } from '../hooks/useLiveContext';
import { getOptionSource } from '../liveOption';
import { LiveView } from './LiveScreen.view';

export function LiveScreen({ navigation }: TabScreenProps<'Live'>) {
  const { packManager } = useRuntime();
  const openSettings = () => navigation.navigate('Settings');
  const languageSelector = useLanguageSelector(openSettings);
  const languageCode = languageSelector.currentCode;
  const packs = useInstalledPacks();
  const scenarios = useScenarios(languageCode);
  const {
    option,
    chips,
    city,
    fallbackStatus,
    isRefreshing,
    canRetryQuery,
    selectOption,
    refreshDetection,
  } = useLiveContext(languageCode);
  const locationAccess = useLocationAccess();
  const hasNewPack = useStore(packManager.store, downloadState => downloadState.hasNewPack);
  const [dismissedCityId, setDismissedCityId] = useState<string | null>(null);
  const isBannerCity = city && city.languageCode !== languageCode && city.id !== dismissedCityId;

  return (
    <LiveView
      languageSelector={languageSelector}
      scenarios={packs.isSuccess ? scenarios : { ...packs, data: undefined }}
      option={option}
      chips={chips}
      cityName={city?.name}
      fallbackStatus={fallbackStatus}
      statusActions={{
        canRetryQuery,
        onRetry: () => void refreshDetection(),
        onRequestPermission: () => void locationAccess.requestPermission(),
        onOpenPermissionSettings: locationAccess.openPermissionSettings,
        onOpenLocationSettings: locationAccess.openLocationSettings,
      }}
      languageBanner={isBannerCity ? { city, onDismiss: () => setDismissedCityId(city.id) } : null}
      readinessCard={
        hasNewPack && (
          <ReadinessCard
            onAddLanguage={openSettings}
            onDismiss={() => packManager.store.setState({ hasNewPack: false })}
          />
        )
      }
      phraseList={{
        collection: usePhraseCollection(option && getOptionSource(option)),
        restrictions: useSetting('dietaryRestrictions'),
        actions: usePhraseActions(),
      }}
      isRefreshing={isRefreshing}
      onRefresh={() => void refreshDetection()}
      onSelect={selectOption}
      onOpenEssentials={() => navigation.navigate('Essentials')}
      onOpenSearch={code => navigation.navigate('Search', { languageCode: code })}
    />
  );
}
