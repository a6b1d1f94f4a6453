import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { Action } from '../../components/ui/Button';
import { Gradient } from '../../components/ui/Gradient';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { LANGUAGES } from '../../domain/languages';
import type { Scenario, Venue } from '../../domain/models';
import { radius, sizes, spacing } from '../../theme/tokens';
import { useLayoutDensity } from '../../theme/useLayoutDensity';
import { createStyles } from '../../theme/useTheme';
import { joinDetails } from '../../utils/format';
import { getScenarioTraits } from './scenarioTraits';

const LONG_TITLE_LENGTH = 22;

interface PlaceCardProps {
  scenario: Scenario;
  venue: Venue | null;
  /** Shown under a scenario's title. A venue shows its kind and city instead. */
  subtitle: string;
  badge: { icon: LucideIcon; text: string };
  action: Action & { icon: LucideIcon; label: string };
}

export function PlaceCard({ scenario, venue, subtitle, badge, action }: PlaceCardProps) {
  const styles = useStyles();
  const { hasLargeText, isCompact } = useLayoutDensity();
  const title = venue?.name ?? scenario.title;
  return (
    <View style={[styles.card, hasLargeText && styles.spaciousCard]}>
      <Gradient name="primary" />
      <View style={[styles.ring, styles.outerRing]} />
      <View style={[styles.ring, styles.innerRing]} />
      <View style={styles.topRow}>
        <View style={styles.pill}>
          <Icon icon={badge.icon} size={13} color="onPrimary" />
          <Text variant="captionStrong" color="onPrimary" style={styles.shrinkable}>
            {badge.text}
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
      <View style={styles.bottomRow}>
        <View style={styles.text}>
          <Text
            variant={isCompact || title.length > LONG_TITLE_LENGTH ? 'title' : 'hero'}
            color="onPrimary"
            role="heading"
          >
            {title}
          </Text>
          {venue?.localName && venue.localName !== venue.name ? (
            <Text
              variant="smallStrong"
              color="onPrimary"
              locale={LANGUAGES[venue.languageCode].locale}
            >
              {venue.localName}
            </Text>
          ) : null}
          <Text variant="smallMedium" color="onPrimary">
            {venue ? joinDetails(venue.kind ?? scenario.title, venue.cityName) : subtitle}
          </Text>
        </View>
        {!hasLargeText && (
          <Icon
            icon={getScenarioTraits(scenario).icon}
            size={isCompact ? 52 : 68}
            strokeWidth={1.2}
            color="onPrimary"
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    minHeight: 150,
    justifyContent: 'space-between',
    gap: spacing.m,
    paddingHorizontal: 18,
    paddingTop: 6,
    paddingBottom: spacing.l,
    borderRadius: radius.xl,
    overflow: 'hidden',
  },
  spaciousCard: { paddingTop: spacing.l },
  ring: {
    position: 'absolute',
    borderRadius: radius.full,
    backgroundColor: colors.onPrimary,
    opacity: 0.06,
  },
  outerRing: { width: 250, height: 250, right: -73, bottom: -75 },
  innerRing: { width: 160, height: 160, right: -28, bottom: -30 },
  topRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.s,
    minHeight: sizes.touchTarget,
  },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 9,
    paddingVertical: 5,
    borderRadius: radius.s,
    backgroundColor: colors.onPrimaryShade,
  },
  action: { justifyContent: 'center', minHeight: sizes.touchTarget },
  shrinkable: { flexShrink: 1 },
  bottomRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.m },
  text: { flex: 1, gap: 2 },
}));
