import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Dot from 'lucide-react-native/icons/circle-dot';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { Text, type TextProps } from '../../../components/ui/Text';
import type { CardGroupKey } from '../../../domain/people';
import { radius, spacing, type ToneName } from '../../../theme/tokens';
import { useLayoutDensity } from '../../../theme/useLayoutDensity';
import { createStyles, useTheme } from '../../../theme/useTheme';
import type { Card, CardSection, CardText } from '../buildCard';

/** Each group has its own colour and title, so that a preference never reads as an allergy. */
const GROUP_STYLES: Record<CardGroupKey, { tone: ToneName; itemIcon: LucideIcon }> = {
  allergy: { tone: 'danger', itemIcon: Ban },
  coeliac: { tone: 'danger', itemIcon: Ban },
  intolerance: { tone: 'warning', itemIcon: Ban },
  diet: { tone: 'primary', itemIcon: Ban },
  medicineAllergy: { tone: 'danger', itemIcon: Ban },
  condition: { tone: 'primary', itemIcon: Dot },
  medicine: { tone: 'violet', itemIcon: Dot },
  access: { tone: 'primary', itemIcon: Dot },
};

/** The card's text starts large, and must keep long words whole on a narrow phone. */
const MAX_FONT_SCALE = 1.4;

function BilingualText({ text, locale, ...props }: TextProps & { text: CardText; locale: string }) {
  const styles = useStyles();
  return (
    <View style={styles.bilingual}>
      <Text
        locale={text.target === null ? undefined : locale}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.shrinkable}
        {...props}
      >
        {text.target ?? text.english}
      </Text>
      {text.target !== null && (
        <Text
          variant={props.variant === 'smallStrong' ? 'caption' : 'small'}
          color="textSecondary"
          style={styles.shrinkable}
        >
          {text.english}
        </Text>
      )}
    </View>
  );
}

function Section({ section, locale }: { section: CardSection; locale: string }) {
  const styles = useStyles();
  const { isCompact, hasLargeText } = useLayoutDensity();
  const { tone, itemIcon } = GROUP_STYLES[section.group];
  const backgroundColor = useTheme().tones[tone].background;
  const variant = isCompact ? 'headline' : 'title';
  return (
    <View style={styles.section}>
      <View style={styles.row}>
        {tone === 'danger' && !hasLargeText && <Icon icon={TriangleAlert} size={26} tone={tone} />}
        <View style={styles.fill}>
          <BilingualText
            text={section.title}
            locale={locale}
            variant={variant}
            tone={tone}
            role="heading"
          />
        </View>
      </View>
      {section.statement && (
        <BilingualText text={section.statement} locale={locale} variant="target" />
      )}
      {section.items.map((item, index) => (
        <View key={index} style={[styles.item, { backgroundColor }]}>
          <View style={styles.row}>
            {!hasLargeText && <Icon icon={item.target ? itemIcon : Dot} size={22} tone={tone} />}
            <View style={styles.fill}>
              <BilingualText text={item} locale={locale} variant={variant} />
            </View>
          </View>
          {item.detail && (
            <BilingualText text={item.detail} locale={locale} variant="smallStrong" />
          )}
        </View>
      ))}
    </View>
  );
}

export function CardFace({
  card,
  caption,
  locale,
}: {
  card: Card;
  caption: string;
  locale: string;
}) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Text variant="captionStrong" color="textMuted">
        {caption}
      </Text>
      {card.title && (
        <BilingualText text={card.title} locale={locale} variant="title" role="heading" />
      )}
      {card.sections.map(section => (
        <Section key={section.group} section={section} locale={locale} />
      ))}
      {card.closingTexts.map(text => (
        <BilingualText key={text.english} text={text} locale={locale} variant="target" />
      ))}
      {card.address !== undefined && (
        <Text variant="display" color="primaryText" locale={locale} selectable>
          {card.address}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    gap: spacing.m,
    padding: spacing.l,
    borderRadius: radius.xl,
    backgroundColor: colors.card,
  },
  section: {
    gap: spacing.s,
    paddingBottom: spacing.m,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  fill: { flex: 1 },
  shrinkable: { flexShrink: 1 },
  bilingual: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.m,
  },
  item: {
    gap: 2,
    paddingHorizontal: spacing.m,
    paddingVertical: spacing.s,
    borderRadius: radius.m,
  },
}));
