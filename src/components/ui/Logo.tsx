import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';

export function Logo({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 60 60">
      <Rect width="60" height="60" rx="16" fill={colors.primary} />
      <Path
        d="M24 13.5c-7 0-12.5 5.5-12.5 12.4C11.5 34.5 24 46.5 24 46.5s12.5-12 12.5-20.6c0-6.9-5.5-12.4-12.5-12.4z"
        fill={colors.onPrimary}
      />
      <Circle cx="24" cy="26" r="4.6" fill={colors.primary} />
      <Path
        d="M41.5 20.5a13 13 0 0 1 0 12M47 16.5a21 21 0 0 1 0 20"
        fill="none"
        stroke={colors.onPrimaryMuted}
        strokeWidth="2.8"
        strokeLinecap="round"
      />
    </Svg>
  );
}
