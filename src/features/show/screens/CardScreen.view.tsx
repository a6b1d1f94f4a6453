import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DoubleTapGuard } from '../../../components/ui/DoubleTapGuard';
import { IconButton } from '../../../components/ui/IconButton';
import { Notice } from '../../../components/ui/Notice';
import { Stack } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { LANGUAGES } from '../../../domain/languages';
import type { InstalledPack } from '../../../domain/models';
import { spacing } from '../../../theme/tokens';
import { createStyles, useTheme } from '../../../theme/useTheme';
import { formatList } from '../../../utils/format';
import type { Card } from '../../cards/buildCard';
import { getCardAudioText, getVerdict } from '../../cards/cardOutput';
import { CardFace } from '../../cards/components/CardFace';
import { GenderQuestion } from '../../speech/components/GenderQuestion';
import { findReply, ReplyOptions, ReplyResult } from '../components/Replies';
import { ShowLayout, UprightView } from '../components/ShowLayout';

interface CardViewProps {
  card: Card;
  caption: string;
  pack: InstalledPack;
  replyId: string | null;
  onSelect: (replyId: string) => void;
  onShare: () => void;
  onUpdate: () => void;
  onClose: () => void;
}

function TranslationNotice({ card, pack, onUpdate }: CardViewProps) {
  const entries = card.untranslatedEntries;
  const { name } = LANGUAGES[pack.code];
  if (card.hasParts && entries.length === 0) return null;
  const subject = card.hasParts ? formatList(entries.map(entry => entry.label)) : 'this whole card';
  // No update translates what the user typed.
  const canUpdate = !card.hasParts || entries.some(entry => entry.key !== null);
  return (
    <UprightView>
      <Notice
        tone="warning"
        icon={TriangleAlert}
        title={`Not in ${name}: ${subject}`}
        message="The card shows this in English only, so they may not understand it."
        action={canUpdate ? { title: `Update ${name}`, onPress: onUpdate } : undefined}
      />
    </UprightView>
  );
}

/** The replies follow the card in one scroll view, so that nobody answers without passing it all. */
export function CardView(props: CardViewProps) {
  const { card, caption, pack, replyId, onSelect, onShare, onClose } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.m);
  const { locale } = LANGUAGES[pack.code];
  const replies = card.responses.map(response => ({
    ...response,
    ...getVerdict(card, response.suitability),
    id: response.target,
  }));
  const reply = findReply(replies, replyId);
  const audioText = getCardAudioText(card);

  return (
    <ShowLayout
      backgroundColor={card.isSevere ? colors.destructive : colors.primary}
      playableLine={{ id: 'card', phraseId: null, languageCode: pack.code, audioText }}
      actions={
        <IconButton icon={Share} label="Share as text" color="onPrimary" onPress={onShare} />
      }
      panel={
        reply && (
          <View style={[styles.result, { paddingBottom }]}>
            <ReplyResult reply={reply} />
          </View>
        )
      }
      onClose={onClose}
    >
      <Stack gap="s" style={styles.card}>
        <TranslationNotice {...props} />
        {card.dependsOnGender && (
          <UprightView>
            <GenderQuestion />
          </UprightView>
        )}
        <CardFace card={card} caption={caption} locale={locale} />
      </Stack>
      {replies.length > 0 && (
        <DoubleTapGuard style={[styles.replies, { paddingBottom: reply ? 0 : paddingBottom }]}>
          <Text variant="smallStrong" color="textSecondary" locale={locale}>
            {pack.answerPrompt}
          </Text>
          <ReplyOptions
            locale={locale}
            replies={replies}
            replyId={replyId}
            // Under a list of foods, "None of these" would read as "it contains none of these".
            labels={card.kind === 'food' ? null : pack.showLabels}
            onSelect={onSelect}
          />
        </DoubleTapGuard>
      )}
    </ShowLayout>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { flexGrow: 1, padding: spacing.l, paddingTop: spacing.xs },
  replies: {
    gap: spacing.s,
    padding: spacing.l,
    borderTopLeftRadius: spacing.xl,
    borderTopRightRadius: spacing.xl,
    backgroundColor: colors.card,
  },
  result: { paddingHorizontal: spacing.l, paddingTop: spacing.s, backgroundColor: colors.card },
}));
