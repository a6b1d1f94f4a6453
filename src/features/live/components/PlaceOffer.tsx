import MapPin from 'lucide-react-native/icons/map-pin';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { Button } from '../../../components/ui/Button';
import { floatingShadow, motion, spacing } from '../../../theme/tokens';
import { getOptionTitle, isHere, type LocatedOption } from '../ranking/liveOption';

interface PlaceOfferProps {
  option: LocatedOption;
  onAccept: () => void;
}

/** Floats over a scrolled list, which a new place must not replace by itself. */
export function PlaceOffer({ option, onAccept }: PlaceOfferProps) {
  const title = `${isHere(option) ? 'Now here' : 'Nearby'}: ${getOptionTitle(option)}`;
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <Animated.View entering={FadeInDown.duration(motion.entranceMs)} style={styles.offer}>
      <Button
        title={title}
        hint="Shows its phrases"
        icon={MapPin}
        onPress={onAccept}
        style={floatingShadow}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  offer: {
    position: 'absolute',
    bottom: spacing.l,
    left: spacing.xl,
    right: spacing.xl,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
