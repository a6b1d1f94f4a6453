import { type ComponentProps, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { LANGUAGES } from '../../../domain/languages';
import { motion } from '../../../theme/tokens';
import { formatDistance, joinDetails } from '../../../utils/format';
import { PlaceCard } from '../../scenarios/PlaceCard';
import { getOptionTitle, isHere, type LiveOption } from '../ranking/liveOption';

/** A shorter distance is within the error of any position. */
const MIN_SHOWN_DISTANCE_M = 10;

interface LivePlaceCardProps {
  option: LiveOption;
  cityName: string | undefined;
  isLocating?: boolean;
  isChosen?: boolean;
  action: ComponentProps<typeof PlaceCard>['action'];
}

function getCaption({ option, isLocating, isChosen }: LivePlaceCardProps): string {
  const { footprint, distanceM } = option;
  if (distanceM !== null) {
    const distance = distanceM > MIN_SHOWN_DISTANCE_M && formatDistance(distanceM);
    return joinDetails(isHere(option) ? 'You’re here' : 'Nearby', distance);
  }
  if (footprint && isLocating) return 'Checking…';
  return isChosen || !footprint ? 'Your pick' : 'Last place found';
}

export function LivePlaceCard(props: LivePlaceCardProps) {
  const { option, cityName, action } = props;
  const { scenario, venue, placeName } = option;
  const title = getOptionTitle(option);
  useEffect(() => AccessibilityInfo.announceForAccessibility(`Phrases for ${title}`), [title]);
  return (
    <Animated.View entering={FadeIn.duration(motion.entranceMs)}>
      <PlaceCard
        scenario={scenario}
        venue={venue}
        subtitle={joinDetails(placeName, cityName) || LANGUAGES[scenario.languageCode].name}
        caption={getCaption(props)}
        action={action}
      />
    </Animated.View>
  );
}
