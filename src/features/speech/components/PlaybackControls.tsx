import AudioLines from 'lucide-react-native/icons/audio-lines';
import Turtle from 'lucide-react-native/icons/turtle';
import Volume from 'lucide-react-native/icons/volume-2';
import { StyleSheet, View } from 'react-native';
import { type Action, Button } from '../../../components/ui/Button';
import type { LucideIcon } from 'lucide-react-native';
import { spacing } from '../../../theme/tokens';
import type { PlayableLine } from '../player';
import { usePlayback } from '../useSpeech';

interface PlaybackControlsProps {
  line: PlayableLine;
  extraAction?: Action & { icon: LucideIcon };
}

export function PlaybackControls({ line, extraAction }: PlaybackControlsProps) {
  const normal = usePlayback(line, 'normal');
  const slow = usePlayback(line, 'slow');
  return (
    <View style={styles.controls}>
      <Button
        title="Play"
        icon={normal.isPlaying ? AudioLines : Volume}
        hint={normal.hint}
        disabled={normal.isDisabled}
        onPress={normal.play}
        style={styles.button}
      />
      <Button
        title="Slow"
        icon={slow.isPlaying ? AudioLines : Turtle}
        variant={slow.isPlaying ? 'tinted' : 'secondary'}
        hint={slow.hint}
        disabled={slow.isDisabled}
        onPress={slow.play}
        style={styles.button}
      />
      {extraAction && <Button {...extraAction} variant="secondary" style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.s },
  button: { flexGrow: 1, paddingHorizontal: spacing.m },
});
