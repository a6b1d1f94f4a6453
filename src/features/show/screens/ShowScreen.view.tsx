import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { BackHeader } from '../../../components/ui/Header';
import { Loadable, type LoadState } from '../../../components/ui/Loadable';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { LANGUAGES } from '../../../domain/languages';
import { spacing } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { MissingContent } from '../../phrases/components/MissingContent';
import type { LineDetail } from '../../phrases/lineDetail';
import { statesDose } from '../../phrases/statesDose';
import { PhrasePanel, type PhrasePanelProps } from '../components/PhrasePanel';
import { ShowLayout, UprightView } from '../components/ShowLayout';
import { fitText, LINE_HEIGHT_RATIO } from '../fitText';

/** The share of the screen's height that the target text may fill. The panel takes the rest. */
const TEXT_HEIGHT_SHARES = { alone: 0.55, aboveReplies: 0.24, abovePad: 0.16 };
const TARGET_PADDING = spacing.xl;

interface ShowContentProps extends Omit<PhrasePanelProps, 'pack'> {
  onClose: () => void;
}

function ShowContent({
  detail: { phrase, responses, answerInput, line, playableLine, pack },
  onClose,
  ...panelProps
}: ShowContentProps & { detail: LineDetail }) {
  const { colors } = useTheme();
  const frame = useSafeAreaFrame();
  // A pack without labels has no dose pad to replace its sample doses.
  const replies = pack.showLabels ? responses : responses.filter(reply => !statesDose(reply));
  const hasPanel = replies.length > 0 || pack.showLabels !== null;
  const panelLayout = answerInput ? 'abovePad' : 'aboveReplies';
  const { text, fontSize } = fitText(line.target, {
    width: frame.width - 2 * TARGET_PADDING,
    height: frame.height * TEXT_HEIGHT_SHARES[hasPanel ? panelLayout : 'alone'],
  });
  return (
    <ShowLayout
      backgroundColor={colors.primary}
      playableLine={playableLine}
      panel={
        hasPanel && (
          <PhrasePanel
            phrase={phrase}
            responses={replies}
            answerInput={answerInput}
            pack={pack}
            {...panelProps}
          />
        )
      }
      onClose={onClose}
    >
      <View style={styles.targetArea}>
        <Text
          variant="display"
          color="onPrimary"
          locale={LANGUAGES[phrase.languageCode].locale}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}
        >
          {text}
        </Text>
        <UprightView>
          <Text color="onPrimary">{line.english}</Text>
        </UprightView>
      </View>
    </ShowLayout>
  );
}

export function ShowView({
  detail,
  ...contentProps
}: ShowContentProps & { detail: LoadState<LineDetail | null> }) {
  if (detail.data) return <ShowContent detail={detail.data} {...contentProps} />;
  return (
    <Screen header={<BackHeader title="Show" onBack={contentProps.onClose} />}>
      <Loadable state={detail}>{() => <MissingContent onBack={contentProps.onClose} />}</Loadable>
    </Screen>
  );
}

const styles = StyleSheet.create({
  targetArea: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.s,
    paddingHorizontal: TARGET_PADDING,
    paddingBottom: spacing.m,
  },
});
