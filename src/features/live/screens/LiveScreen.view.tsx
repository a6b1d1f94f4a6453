import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { RefreshControl, type ScrollViewProps, StyleSheet } from 'react-native';
import { DoubleTapGuard } from '../../../components/ui/DoubleTapGuard';
import { RootHeader } from '../../../components/ui/Header';
import { IconButton } from '../../../components/ui/IconButton';
import { Loadable, type LoadState } from '../../../components/ui/Loadable';
import { Logo } from '../../../components/ui/Logo';
import { Screen, ScreenScroll } from '../../../components/ui/Screen';
import { Stack } from '../../../components/ui/Stack';
import type { LanguageCode, Phrase, Scenario } from '../../../domain/models';
import { useTheme } from '../../../theme/useTheme';
import {
  LanguageSelector,
  type LanguageSelectorProps,
} from '../../packs/components/LanguageSelector';
import { NoPackState } from '../../packs/components/NoPackState';
import { PhraseList, type PhraseListProps } from '../../phrases/components/PhraseList';
import { MissingVoiceNotice } from '../../speech/components/MissingVoiceNotice';
import { LivePlaceCard } from '../components/LivePlaceCard';
import { OptionChips } from '../components/OptionChips';
import { PlaceOffer } from '../components/PlaceOffer';
import { PlacePicker } from '../components/PlacePicker';
import type { StatusActions } from '../components/StatusNotice';
import type { LiveOption } from '../ranking/liveOption';
import type { LiveEvent } from '../state/liveState';
import type { LiveDisplay } from '../state/selectors';

const SCROLL_THROTTLE_MS = 100;

interface LiveViewProps extends LiveDisplay {
  languageSelector: LanguageSelectorProps;
  scenarios: LoadState<Scenario[]>;
  /** The first key phrase of `suggestion`. */
  keyPhrase: Phrase | undefined;
  statusActions: StatusActions;
  languageBanner: ReactNode;
  readinessCard: ReactNode;
  phraseList: PhraseListProps;
  onEvent: (event: LiveEvent) => void;
  onOpenEssentials: () => void;
  onOpenSearch: (code: LanguageCode) => void;
}

function PlaceHeader(props: LiveViewProps & { option: LiveOption }) {
  const { option, cityName, chips, isChosen, languageBanner, readinessCard, onEvent } = props;
  const isLocating = props.fallbackStatus === 'locating';
  const selectOption = (option: LiveOption | null) => onEvent({ type: 'choice', option });
  return (
    <Stack>
      {languageBanner}
      <LivePlaceCard
        option={option}
        cityName={cityName}
        isLocating={isLocating}
        isChosen={isChosen}
        action={{
          icon: LayoutGrid,
          title: 'Change',
          label: 'Change place',
          onPress: () => selectOption(null),
        }}
      />
      <OptionChips options={chips} isDisabled={isLocating} onSelect={selectOption} />
      {readinessCard || <MissingVoiceNotice code={option.scenario.languageCode} />}
    </Stack>
  );
}

export function LiveView(props: LiveViewProps) {
  const { languageSelector, scenarios, option, offer, phraseList, isRefreshing, onEvent } = props;
  const { currentCode, onAddLanguage } = languageSelector;
  const { colors } = useTheme();
  const scrollProps = {
    onScroll: ({ nativeEvent }) =>
      onEvent({ type: 'scroll', isAtTop: nativeEvent.contentOffset.y <= 0 }),
    refreshControl: (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={() => onEvent({ type: 'refresh' })}
        tintColor={colors.primaryText}
        colors={[colors.primary]}
      />
    ),
  } satisfies ScrollViewProps;

  function renderContent(choices: Scenario[]) {
    if (!currentCode) {
      return (
        <ScreenScroll>
          <NoPackState onAddLanguage={onAddLanguage} />
        </ScreenScroll>
      );
    }
    // The key gives each place a new list, without the last one's section or scroll offset.
    return (
      <DoubleTapGuard key={option?.id} style={styles.content}>
        {option ? (
          <PhraseList
            {...phraseList}
            {...scrollProps}
            header={<PlaceHeader {...props} option={option} />}
          />
        ) : (
          <ScreenScroll {...scrollProps} scrollEventThrottle={SCROLL_THROTTLE_MS}>
            <PlacePicker
              {...props}
              scenarios={choices}
              phraseActions={phraseList.actions}
              onSelect={option => onEvent({ type: 'choice', option })}
            />
          </ScreenScroll>
        )}
        {offer && <PlaceOffer option={offer} onAccept={() => onEvent({ type: 'offerAccepted' })} />}
      </DoubleTapGuard>
    );
  }

  const header = (
    <RootHeader title="Earshot" logo={<Logo size={26} />}>
      <IconButton icon={LifeBuoy} label="Essentials" onPress={props.onOpenEssentials} />
      {currentCode && (
        <IconButton icon={Search} label="Search" onPress={() => props.onOpenSearch(currentCode)} />
      )}
      <LanguageSelector {...languageSelector} />
    </RootHeader>
  );
  return (
    <Screen header={header}>
      <Loadable state={scenarios}>{renderContent}</Loadable>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
