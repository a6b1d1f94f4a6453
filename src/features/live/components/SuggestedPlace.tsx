import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { Pressable } from 'react-native';
import { CardSegment } from '../../../components/ui/Card';
import { Stack } from '../../../components/ui/Stack';
import type { Phrase } from '../../../domain/models';
import { type PhraseActions, PhraseRow } from '../../phrases/components/PhraseRow';
import { getOptionTitle, type LocatedOption } from '../ranking/liveOption';
import { LivePlaceCard } from './LivePlaceCard';

interface SuggestedPlaceProps {
  option: LocatedOption;
  cityName: string | undefined;
  keyPhrase: Phrase | undefined;
  phraseActions: PhraseActions;
  onOpen: () => void;
}

/** The place that the phone's own data gives, above the grid. */
export function SuggestedPlace(props: SuggestedPlaceProps) {
  const { option, cityName, keyPhrase, phraseActions, onOpen } = props;
  const label = `Open ${getOptionTitle(option)}`;
  return (
    <Stack gap="s">
      {/* A screen reader and a keyboard reach the card's own button. */}
      <Pressable accessible={false} tabIndex={-1} onPress={onOpen}>
        <LivePlaceCard
          option={option}
          cityName={cityName}
          action={{ icon: ArrowRight, title: 'Open', label, onPress: onOpen }}
        />
      </Pressable>
      {keyPhrase && (
        <CardSegment isFirst isLast>
          <PhraseRow phrase={keyPhrase} actions={phraseActions} />
        </CardSegment>
      )}
    </Stack>
  );
}
