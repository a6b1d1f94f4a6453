import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { LANGUAGES } from '../../../domain/languages';
import { motion } from '../../../theme/tokens';
import { formatDistance, joinDetails } from '../../../utils/format';
import { PlaceCard } from '../../scenarios/PlaceCard';
import { getOptionTitle, HERE_DISTANCE_M, type LiveOption } from '../liveOption';

interface LivePlaceCardProps {
  option: LiveOption;
  cityName: string | undefined;
  isLocating: boolean;
  onShowGrid: () => void;
}

function describeDistance(distanceM: number | null): string {
  if (distanceM === null) return 'Your pick';
  return joinDetails(
    distanceM <= HERE_DISTANCE_M ? 'You’re here' : 'Nearby',
    distanceM > 0 && formatDistance(distanceM),
  );
}

export function LivePlaceCard({ option, cityName, isLocating, onShowGrid }: LivePlaceCardProps) {
  const { scenario, venue, placeName, distanceM } = option;
  const title = getOptionTitle(option);
  useEffect(() => AccessibilityInfo.announceForAccessibility(`Phrases for ${title}`), [title]);
  return (
    <Animated.View entering={FadeIn.duration(motion.entranceMs)}>
      <PlaceCard
        scenario={scenario}
        venue={venue}
        subtitle={joinDetails(placeName, cityName) || LANGUAGES[scenario.languageCode].name}
        badge={{
          icon: MapPin,
          text: isLocating && distanceM !== null ? 'Checking…' : describeDistance(distanceM),
        }}
        action={{ icon: LayoutGrid, title: 'Change', label: 'Change place', onPress: onShowGrid }}
      />
    </Animated.View>
  );
}
