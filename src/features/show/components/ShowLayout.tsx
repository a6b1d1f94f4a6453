import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Volume from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-x';
import X from 'lucide-react-native/icons/x';
import { createContext, type ReactNode, useContext, useState } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/ui/IconButton';
import { showToast } from '../../../components/ui/Toast';
import type { PlayableLine } from '../../../store/player';
import { spacing } from '../../../theme/tokens';
import { usePlayback } from '../../speech/useSpeech';

const IsFlippedContext = createContext(false);

interface ShowLayoutProps {
  backgroundColor: string;
  playableLine: PlayableLine;
  /** More buttons for the toolbar. */
  actions?: ReactNode;
  /** An AnswerPanel, drawn under the scrolling `children`. */
  panel?: ReactNode;
  children: ReactNode;
  onClose: () => void;
}

/** Keeps English upright for the traveller while the screen faces the other person. */
export function UprightView({ style, ...props }: ViewProps) {
  const isFlipped = useContext(IsFlippedContext);
  return <View testID="upright" style={[style, isFlipped && styles.flipped]} {...props} />;
}

/** Fills the screen for the other person, and can turn to face them. */
export function ShowLayout({
  backgroundColor,
  playableLine,
  actions,
  panel,
  children,
  onClose,
}: ShowLayoutProps) {
  const insets = useSafeAreaInsets();
  const [isFlipped, setIsFlipped] = useState(false);
  const { hint, play } = usePlayback(playableLine, 'normal');
  return (
    <View style={[styles.fill, { backgroundColor, paddingTop: insets.top + spacing.xs }]}>
      <View style={styles.toolbar}>
        <IconButton icon={X} label="Close" color="onPrimary" onPress={onClose} />
        <View style={styles.fill} />
        <IconButton
          icon={hint ? VolumeOff : Volume}
          label="Play"
          color="onPrimary"
          onPress={hint ? () => showToast({ tone: 'warning', message: hint }) : play}
        />
        {actions}
        <IconButton
          icon={RotateCw}
          label={isFlipped ? 'Turn back to face me' : 'Flip to face the other person'}
          color="onPrimary"
          onPress={() => setIsFlipped(!isFlipped)}
        />
      </View>
      <IsFlippedContext value={isFlipped}>
        <View style={[styles.fill, isFlipped && [styles.flipped, { marginBottom: insets.bottom }]]}>
          <ScrollView bounces={false} style={styles.fill} contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {panel}
        </View>
      </IsFlippedContext>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: { flexDirection: 'row', paddingHorizontal: 6 },
  content: { flexGrow: 1 },
  flipped: { transform: [{ rotate: '180deg' }] },
});
