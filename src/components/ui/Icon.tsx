import type { LucideIcon } from 'lucide-react-native';
import type { ColorName, ToneName } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  strokeWidth?: number;
  color?: ColorName;
  /** Takes precedence over `color`. */
  tone?: ToneName;
  fill?: ColorName;
}

const FIXED_SIZE_STYLE = { flexShrink: 0 };

export function Icon({
  icon: Glyph,
  size = 20,
  strokeWidth = 2,
  color = 'text',
  tone,
  fill,
}: IconProps) {
  const { colors, tones } = useTheme();
  return (
    <Glyph
      aria-hidden
      size={size}
      strokeWidth={strokeWidth}
      color={tone ? tones[tone].foreground : colors[color]}
      fill={fill ? colors[fill] : 'none'}
      style={FIXED_SIZE_STYLE}
    />
  );
}
