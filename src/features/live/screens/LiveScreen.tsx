import { useState } from 'react';
import { useStore } from 'zustand';
import type { LanguageCode } from '../../../domain/models';
import { getSuggestedLanguage } from '../../../domain/region';
import type { TabScreenProps } from '../../../routes/types';
import { useContentCountryCode } from '../../../runtime/useCountryCode';
import { useInstalledPacks } from '../../../runtime/useInstalledPacks';
import { useRuntime } from '../../../runtime/useRuntime';
import { useLocationAccess } from '../../location/useLocationAccess';
import { useLanguageSelector } from '../../packs/hooks/useLanguageSelector';
import { usePhraseCollection } from '../../phrases/hooks/phraseQueries';
import { usePhraseActions } from '../../phrases/hooks/usePhraseActions';
import { ReadinessCard } from '../../readiness/ReadinessCard';
import { useScenarios } from '../../scenarios/catalogQueries';
import { LanguageBanner } from '../components/LanguageBanner';
import { findKeyPhrase } from '../findKeyPhrase';
import { useLiveState } from '../hooks/useLiveState';
import { getOptionSource } from '../ranking/liveOption';
import { getLiveDisplay } from '../state/selectors';
import { LiveView } from './LiveScreen.view';

export function LiveScreen({ navigation }: TabScreenProps<'Live'>) {
  const { packManager } = useRuntime();
  const openLanguages = () => navigation.navigate('Languages');
  const languageSelector = useLanguageSelector(openLanguages);
  const languageCode = languageSelector.currentCode;
  const packs = useInstalledPacks();
  const scenarios = useScenarios(languageCode);
  const locationAccess = useLocationAccess();
  const hasNewPack = useStore(packManager.store, downloadState => downloadState.hasNewPack);

  const [state, dispatch] = useLiveState(languageCode);
  const display = getLiveDisplay(state);
  const owner = display.option ?? display.suggestion;
  const collection = usePhraseCollection(owner && getOptionSource(owner));
  const countryCode = useContentCountryCode(languageCode);

  const { region } = state;
  const localCode = region && getSuggestedLanguage(region, languageCode);
  const [dismissedCode, setDismissedCode] = useState<LanguageCode | null>(null);

  return (
    <LiveView
      {...display}
      languageSelector={languageSelector}
      scenarios={packs.isSuccess ? scenarios : { ...packs, data: undefined }}
      keyPhrase={collection.data ? findKeyPhrase(collection.data, countryCode) : undefined}
      statusActions={{
        onRetry: () => dispatch({ type: 'refresh' }),
        onRequestPermission: () => void locationAccess.requestPermission(),
        onOpenPermissionSettings: locationAccess.openPermissionSettings,
        onOpenLocationSettings: locationAccess.openLocationSettings,
      }}
      languageBanner={
        localCode &&
        localCode !== dismissedCode && (
          <LanguageBanner
            region={region}
            localCode={localCode}
            onDismiss={() => setDismissedCode(localCode)}
          />
        )
      }
      readinessCard={
        hasNewPack && (
          <ReadinessCard
            onAddLanguage={openLanguages}
            onDismiss={() => packManager.store.setState({ hasNewPack: false })}
          />
        )
      }
      phraseList={{
        collection,
        actions: usePhraseActions(),
      }}
      onEvent={dispatch}
      onOpenEssentials={() => navigation.navigate('Essentials')}
      onOpenSearch={code =>
        navigation.navigate('Search', { ...(owner && getOptionSource(owner)), languageCode: code })
      }
    />
  );
}
