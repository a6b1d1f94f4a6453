import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import {
  type ColorName,
  fonts,
  HEADING_FONT,
  type TextVariant,
  type ToneName,
  typography,
} from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Takes precedence over `color`. */
  tone?: ToneName;
  /** Set on target-language text. It selects the screen reader's voice and the Japanese font. */
  locale?: string;
}

// Android's fallback font can draw kanji in their Chinese forms.
const JAPANESE_STYLE = { fontFamily: fonts.japanese, letterSpacing: 0 };

export function Text({
  variant = 'body',
  color = 'text',
  tone,
  locale,
  style,
  ...props
}: TextProps) {
  const { colors, tones } = useTheme();
  return (
    <NativeText
      accessibilityLanguage={locale}
      maxFontSizeMultiplier={
        typography[variant].fontSize >= HEADING_FONT.minSize ? HEADING_FONT.maxScale : undefined
      }
      style={[
        typography[variant],
        { color: tone ? tones[tone].foreground : colors[color] },
        locale?.startsWith('ja') && JAPANESE_STYLE,
        style,
      ]}
      {...props}
    />
  );
}
