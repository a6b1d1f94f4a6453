import AudioLines from 'lucide-react-native/icons/audio-lines';
import Volume from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-x';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { Touchable } from '../../../components/ui/Touchable';
import type { PlaybackRate } from '../../../domain/models';
import type { PlayableLine } from '../../../store/player';
import { radius, sizes } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { usePlayback } from '../useSpeech';

interface SpeakerButtonProps {
  line: PlayableLine;
  label: string;
  tone?: 'primary' | 'success';
  rate?: PlaybackRate;
}

export function SpeakerButton({
  line,
  label,
  tone = 'primary',
  rate = 'normal',
}: SpeakerButtonProps) {
  const { tones } = useTheme();
  const { isDisabled, isPlaying, hint, play } = usePlayback(line, rate);
  const shownTone = isDisabled ? 'neutral' : tone;
  const backgroundColor = isPlaying ? tones[tone].foreground : tones[shownTone].background;
  return (
    <Touchable
      label={label}
      accessibilityHint={hint}
      disabled={isDisabled}
      onPress={play}
      style={[styles.button, { backgroundColor }]}
    >
      {isPlaying ? (
        <Icon icon={AudioLines} color="card" />
      ) : (
        <Icon icon={isDisabled ? VolumeOff : Volume} tone={shownTone} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
