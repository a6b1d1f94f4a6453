import { View } from 'react-native';
import { Gradient } from '../../../components/ui/Gradient';
import { Icon } from '../../../components/ui/Icon';
import { IconTile } from '../../../components/ui/IconTile';
import MapPin from 'lucide-react-native/icons/map-pin';
import { radius } from '../../../theme/tokens';
import { createStyles } from '../../../theme/useTheme';
import { getScenarioTraits } from '../../scenarios/scenarioTraits';

const RING_SIZES = [96, 180, 270];
const MARKERS = [
  { iconName: 'coffee', tone: 'warning', left: '15%', top: 22 },
  { iconName: 'pill', tone: 'success', left: '72%', top: 18 },
  { iconName: 'train-front', tone: 'primary', left: '22%', top: 92 },
  { iconName: 'landmark', tone: 'violet', left: '67%', top: 94 },
] as const;

export function RadarArtwork() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.canvas}>
      <Gradient name="primary" />
      {RING_SIZES.map(size => (
        <View key={size} style={[styles.ring, { width: size, height: size }]} />
      ))}
      <View>
        <Icon icon={MapPin} size={44} strokeWidth={1.7} color="onPrimary" />
      </View>
      {MARKERS.map(({ left, top, ...artwork }) => (
        <View key={left} style={[styles.marker, { left, top }]}>
          <IconTile {...getScenarioTraits(artwork)} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  canvas: {
    height: 152,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.xl,
    overflow: 'hidden',
  },
  ring: {
    position: 'absolute',
    borderRadius: radius.full,
    backgroundColor: colors.onPrimary,
    opacity: 0.08,
  },
  marker: { position: 'absolute' },
}));
