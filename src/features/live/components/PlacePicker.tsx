import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { Stack } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import type { Phrase, Scenario } from '../../../domain/models';
import type { PhraseActions } from '../../phrases/components/PhraseRow';
import { ScenarioGrid } from '../../scenarios/ScenarioGrid';
import { createScenarioOption, type LiveOption } from '../ranking/liveOption';
import type { LiveDisplay } from '../state/selectors';
import { OptionChips } from './OptionChips';
import { type StatusActions, StatusNotice } from './StatusNotice';
import { SuggestedPlace } from './SuggestedPlace';

interface PlacePickerProps extends LiveDisplay {
  scenarios: Scenario[];
  keyPhrase: Phrase | undefined;
  phraseActions: PhraseActions;
  statusActions: StatusActions;
  languageBanner: ReactNode;
  readinessCard: ReactNode;
  onSelect: (option: LiveOption) => void;
}

/** The grid, under whatever the phone itself knows of the position. */
export function PlacePicker(props: PlacePickerProps) {
  const { suggestion, chips, cityName, fallbackStatus, statusActions, onSelect } = props;
  return (
    <Stack>
      {props.languageBanner}
      {suggestion && (
        <SuggestedPlace
          option={suggestion}
          cityName={cityName}
          keyPhrase={props.keyPhrase}
          phraseActions={props.phraseActions}
          onOpen={() => onSelect(suggestion)}
        />
      )}
      {suggestion && <OptionChips options={chips} onSelect={onSelect} />}
      {fallbackStatus && (
        <StatusNotice status={fallbackStatus} cityName={cityName} actions={statusActions} />
      )}
      {props.readinessCard}
      {!suggestion && chips.length > 0 && (
        <View>
          <SectionHeader title="Near you" isFirst />
          <OptionChips options={chips} onSelect={onSelect} />
        </View>
      )}
      <Text variant="title" role="heading">
        Pick where you are
      </Text>
      <ScenarioGrid
        scenarios={props.scenarios.filter(scenario => scenario.group !== 'essentials')}
        onSelect={scenario => onSelect(createScenarioOption(scenario))}
      />
    </Stack>
  );
}
