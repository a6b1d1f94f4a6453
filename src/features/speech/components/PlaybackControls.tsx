import AudioLines from 'lucide-react-native/icons/audio-lines';
import Turtle from 'lucide-react-native/icons/turtle';
import Volume from 'lucide-react-native/icons/volume-2';
import { StyleSheet, View } from 'react-native';
import { type Action, Button } from '../../../components/ui/Button';
import type { LucideIcon } from 'lucide-react-native';
import type { PlayableLine } from '../../../store/player';
import { spacing } from '../../../theme/tokens';
import { usePlayback } from '../useSpeech';

interface PlaybackControlsProps {
  line: PlayableLine;
  extraAction?: Action & { icon: LucideIcon };
}

export function PlaybackControls({ line, extraAction }: PlaybackControlsProps) {
  const normalPlayback = usePlayback(line, 'normal');
  const slowPlayback = usePlayback(line, 'slow');
  return (
    <View style={styles.controls}>
      <Button
        title="Play"
        icon={normalPlayback.isPlaying ? AudioLines : Volume}
        hint={normalPlayback.hint}
        disabled={normalPlayback.isDisabled}
        onPress={normalPlayback.play}
        style={styles.button}
      />
      <Button
        title="Slow"
        icon={slowPlayback.isPlaying ? AudioLines : Turtle}
        variant={slowPlayback.isPlaying ? 'tinted' : 'secondary'}
        hint={slowPlayback.hint}
        disabled={slowPlayback.isDisabled}
        onPress={slowPlayback.play}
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
