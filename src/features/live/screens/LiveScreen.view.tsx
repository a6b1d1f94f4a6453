import Languages from 'lucide-react-native/icons/languages';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { RefreshControl, View } from 'react-native';
import { RootHeader } from '../../../components/ui/Header';
import { IconButton } from '../../../components/ui/IconButton';
import { Loadable, type LoadState } from '../../../components/ui/Loadable';
import { Logo } from '../../../components/ui/Logo';
import { Notice } from '../../../components/ui/Notice';
import { Screen, ScreenScroll } from '../../../components/ui/Screen';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { Stack } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { LANGUAGES } from '../../../domain/languages';
import type { City, LanguageCode, Scenario } from '../../../domain/models';
import { useTheme } from '../../../theme/useTheme';
import {
  LanguageSelector,
  type LanguageSelectorProps,
} from '../../packs/components/LanguageSelector';
import { NoPackState } from '../../packs/components/NoPackState';
import { PhraseList, type PhraseListProps } from '../../phrases/components/PhraseList';
import { ScenarioGrid } from '../../scenarios/ScenarioGrid';
import { MissingVoiceNotice } from '../../speech/components/MissingVoiceNotice';
import { LivePlaceCard } from '../components/LivePlaceCard';
import { OptionChips } from '../components/OptionChips';
import { type FallbackStatus, type StatusActions, StatusNotice } from '../components/StatusNotice';
import type { LiveOption, LocatedOption } from '../liveOption';

export interface LiveViewProps {
  languageSelector: LanguageSelectorProps;
  scenarios: LoadState<Scenario[]>;
  /** Null shows the grid. */
  option: LiveOption | null;
  chips: LocatedOption[];
  cityName: string | undefined;
  fallbackStatus: FallbackStatus | null;
  statusActions: StatusActions;
  languageBanner: { city: City; onDismiss: () => void } | null;
  readinessCard: ReactNode;
  phraseList: PhraseListProps;
  isRefreshing: boolean;
  onRefresh: () => void;
  onSelect: (option: LiveOption | null) => void;
  onOpenEssentials: () => void;
  onOpenSearch: (code: LanguageCode) => void;
}

function LanguageBanner({ languageBanner, languageSelector }: LiveViewProps) {
  if (!languageBanner) return null;
  const { city, onDismiss } = languageBanner;
  const action = {
    title: `Switch to ${LANGUAGES[city.languageCode].name}`,
    onPress: () => languageSelector.onSelect(city.languageCode),
  };
  return (
    <Notice
      tone="violet"
      icon={Languages}
      message={`You’re in ${city.name}.`}
      action={action}
      onDismiss={onDismiss}
    />
  );
}

function PlaceHeader(props: LiveViewProps & { option: LiveOption }) {
  const { option, cityName, chips, fallbackStatus, readinessCard, onSelect } = props;
  return (
    <Stack>
      <LanguageBanner {...props} />
      <LivePlaceCard
        option={option}
        cityName={cityName}
        isLocating={fallbackStatus === 'locating'}
        onShowGrid={() => onSelect(null)}
      />
      <OptionChips options={chips} onSelect={onSelect} />
      {readinessCard || <MissingVoiceNotice code={option.scenario.languageCode} />}
    </Stack>
  );
}

function PlacePicker(props: LiveViewProps & { choices: Scenario[] }) {
  const { choices, chips, cityName, fallbackStatus, statusActions, readinessCard, onSelect } =
    props;
  return (
    <Stack>
      <LanguageBanner {...props} />
      {fallbackStatus && (
        <StatusNotice status={fallbackStatus} cityName={cityName} actions={statusActions} />
      )}
      {readinessCard}
      {chips.length > 0 && (
        <View>
          <SectionHeader title="Near you" isFirst />
          <OptionChips options={chips} onSelect={onSelect} />
        </View>
      )}
      <Text variant="title" role="heading">
        Pick where you are
      </Text>
      <ScenarioGrid
        scenarios={choices.filter(scenario => scenario.group !== 'essentials')}
        onSelect={scenario =>
          onSelect({ id: scenario.id, scenario, venue: null, placeName: null, distanceM: null })
        }
      />
    </Stack>
  );
}

export function LiveView(props: LiveViewProps) {
  const { languageSelector, scenarios, option, phraseList, isRefreshing, onRefresh } = props;
  const { currentCode, onAddLanguage } = languageSelector;
  const { colors } = useTheme();
  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      tintColor={colors.primaryText}
      colors={[colors.primary]}
    />
  );

  function renderContent(choices: Scenario[]) {
    if (!currentCode) {
      return (
        <ScreenScroll>
          <NoPackState onAddLanguage={onAddLanguage} />
        </ScreenScroll>
      );
    }
    if (option) {
      return (
        <PhraseList
          key={option.id}
          {...phraseList}
          refreshControl={refreshControl}
          header={<PlaceHeader {...props} option={option} />}
        />
      );
    }
    return (
      <ScreenScroll refreshControl={refreshControl}>
        <PlacePicker {...props} choices={choices} />
      </ScreenScroll>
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
