import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { ScrollView, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { DoubleTapGuard } from '../../../components/ui/DoubleTapGuard';
import { BackHeader } from '../../../components/ui/Header';
import { IconButton } from '../../../components/ui/IconButton';
import { Loadable, type LoadState } from '../../../components/ui/Loadable';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { LANGUAGES } from '../../../domain/languages';
import type { PhraseDetail, Response } from '../../../domain/models';
import { spacing } from '../../../theme/tokens';
import { createStyles } from '../../../theme/useTheme';
import { MissingContent } from '../../phrases/components/MissingContent';
import { AnswerButton } from '../components/AnswerButton';
import { fitText, LINE_HEIGHT_RATIO } from '../fitText';

/** The share of the screen's height that the target text may fill. The replies take the rest. */
const TEXT_HEIGHT_SHARE = 0.32;
const TARGET_PADDING = spacing.xl;

interface ShowContentProps {
  answerPrompt: string;
  isFeminine: boolean;
  isFlipped: boolean;
  /** The id of the response that the other person tapped. */
  selectedId: string | null;
  onFlip: () => void;
  onSelect: (response: Response) => void;
  onClose: () => void;
}

function ShowContent({
  phrase,
  responses,
  answerPrompt,
  isFeminine,
  isFlipped,
  selectedId,
  onFlip,
  onSelect,
  onClose,
}: ShowContentProps & PhraseDetail) {
  const styles = useStyles();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();

  const { locale } = LANGUAGES[phrase.languageCode];
  const { target } = isFeminine && phrase.feminineForm ? phrase.feminineForm : phrase;
  const { text, fontSize } = fitText(target, {
    width: frame.width - 2 * TARGET_PADDING,
    height: frame.height * TEXT_HEIGHT_SHARE,
  });
  const flipStyle = isFlipped && styles.flipped;

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top + spacing.xs, paddingBottom: isFlipped ? insets.bottom : 0 },
      ]}
    >
      <View style={styles.toolbar}>
        <IconButton icon={X} label="Close" color="onPrimary" onPress={onClose} />
        <IconButton
          icon={RotateCw}
          label={isFlipped ? 'Turn back to face me' : 'Flip to face the other person'}
          color="onPrimary"
          onPress={onFlip}
        />
      </View>
      <ScrollView
        bounces={false}
        style={[styles.scroll, flipStyle]}
        contentContainerStyle={styles.content}
      >
        <View style={styles.targetArea}>
          <Text
            variant="display"
            color="onPrimary"
            locale={locale}
            allowFontScaling={false}
            style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}
          >
            {text}
          </Text>
          <Text color="onPrimary" style={flipStyle}>
            {phrase.english}
          </Text>
        </View>
        <DoubleTapGuard
          role="radiogroup"
          style={[styles.answers, !isFlipped && { paddingBottom: insets.bottom + spacing.l }]}
        >
          <Text variant="smallMedium" color="textSecondary" locale={locale} style={styles.prompt}>
            {answerPrompt}
          </Text>
          {responses.map(response => (
            <AnswerButton
              key={response.id}
              response={response}
              locale={locale}
              isSelected={response.id === selectedId}
              meaningStyle={flipStyle}
              onPress={() => onSelect(response)}
            />
          ))}
        </DoubleTapGuard>
      </ScrollView>
    </View>
  );
}

export function ShowView({
  detail,
  ...contentProps
}: ShowContentProps & { detail: LoadState<PhraseDetail | null> }) {
  if (detail.data) return <ShowContent {...detail.data} {...contentProps} />;
  return (
    <Screen header={<BackHeader title="Show" onBack={contentProps.onClose} />}>
      <Loadable state={detail}>{() => <MissingContent onBack={contentProps.onClose} />}</Loadable>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.primary },
  toolbar: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: spacing.m },
  scroll: { flex: 1 },
  content: { flexGrow: 1 },
  flipped: { transform: [{ rotate: '180deg' }] },
  targetArea: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.m,
    paddingHorizontal: TARGET_PADDING,
    paddingVertical: spacing.l,
  },
  answers: {
    gap: spacing.s,
    padding: spacing.l,
    borderTopLeftRadius: spacing.xl,
    borderTopRightRadius: spacing.xl,
    backgroundColor: colors.card,
  },
  prompt: { paddingHorizontal: spacing.xs, paddingBottom: 2 },
}));
