import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { Action } from '../../components/ui/Button';
import { Gradient } from '../../components/ui/Gradient';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { LANGUAGES } from '../../domain/languages';
import type { Scenario, Venue } from '../../domain/models';
import { getVenueTitle } from '../../domain/venueTitle';
import { radius, sizes, spacing } from '../../theme/tokens';
import { useLayoutDensity } from '../../theme/useLayoutDensity';
import { createStyles } from '../../theme/useTheme';
import { joinDetails } from '../../utils/format';
import { getScenarioTraits } from './scenarioTraits';

/** A longer title would wrap beside the action. */
const MAX_LARGE_TITLE_LENGTH = 14;

interface PlaceCardProps {
  scenario: Scenario;
  venue: Venue | null;
  /** Shown under a scenario's title. A venue shows its kind and city instead. */
  subtitle: string;
  caption: string;
  action: Action & { icon: LucideIcon; label: string };
}

export function PlaceCard({ scenario, venue, subtitle, caption, action }: PlaceCardProps) {
  const styles = useStyles();
  const { hasLargeText, isCompact } = useLayoutDensity();
  const { icon, tone } = getScenarioTraits(scenario);
  const title = venue ? getVenueTitle(venue) : scenario.title;
  const signName = venue && (venue.localName ?? venue.name);
  return (
    <View style={[styles.card, hasLargeText && styles.stackedCard]}>
      <Gradient name={tone} />
      <View style={styles.ring} />
      {!isCompact && (
        <View style={styles.tile}>
          <Icon icon={icon} size={28} strokeWidth={1.8} color="onPrimary" />
        </View>
      )}
      <View style={!hasLargeText && styles.fill}>
        <Text variant="captionStrong" color="onPrimary">
          {caption}
        </Text>
        <Text
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'target' : 'title'}
          color="onPrimary"
          role="heading"
        >
          {title}
        </Text>
        {venue && signName !== title && (
          <Text
            variant="smallStrong"
            color="onPrimary"
            locale={LANGUAGES[venue.languageCode].locale}
          >
            {signName}
          </Text>
        )}
        <Text variant="small" color="onPrimary">
          {venue ? joinDetails(venue.kind ?? scenario.title, venue.cityName) : subtitle}
        </Text>
      </View>
      <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
        <View style={styles.pill}>
          <Icon icon={action.icon} size={13} color="onPrimary" />
          <Text variant="captionStrong" color="onPrimary">
            {action.title}
          </Text>
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: 10,
    minHeight: 90,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.xl,
    overflow: 'hidden',
  },
  stackedCard: { flexDirection: 'column', alignItems: 'stretch' },
  ring: {
    position: 'absolute',
    width: 220,
    height: 220,
    right: -60,
    top: -50,
    borderRadius: radius.full,
    backgroundColor: colors.onPrimary,
    opacity: 0.06,
  },
  tile: {
    width: sizes.button,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.l,
    backgroundColor: colors.onPrimaryShade,
  },
  fill: { flex: 1 },
  action: { justifyContent: 'center', alignItems: 'flex-start', minHeight: sizes.touchTarget },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radius.full,
    backgroundColor: colors.onPrimaryShade,
  },
}));
