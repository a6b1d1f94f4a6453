export type ToneName = 'primary' | 'success' | 'warning' | 'danger' | 'violet' | 'neutral';

export interface Tone {
  foreground: string;
  background: string;
  border: string;
}

const lightColors = {
  primary: '#1344FF',
  primaryPressed: '#0D34CC',
  primaryText: '#1344FF',

  page: '#F1F3F5',
  card: '#FFFFFF',
  fill: '#F1F3F5',
  fillPressed: '#E5E7EB',
  border: '#E5E7EB',
  borderStrong: '#8B93A1',
  divider: '#F3F4F6',
  text: '#1A1A1A',
  textSecondary: '#4B5563',
  /** Reaches a contrast of 4.5 on `card` only. */
  textMuted: '#6B7280',
  onPrimary: '#FFFFFF',
  onPrimaryMuted: '#E3E9FF',
  onPrimaryShade: 'rgba(0, 0, 0, 0.24)',
  destructive: '#B91C1C',
  starFill: '#FBBF24',
  starStroke: '#D97706',
  scrim: 'rgba(10, 14, 22, 0.5)',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  ...lightColors,
  primary: '#2B57FF',
  primaryPressed: '#1F45D6',
  primaryText: '#94ADFF',

  page: '#0D1015',
  card: '#181C23',
  fill: '#262B35',
  fillPressed: '#323845',
  border: '#2A303A',
  borderStrong: '#6F7989',
  divider: '#232831',
  text: '#F3F4F6',
  textSecondary: '#C3C9D4',
  textMuted: '#9AA3B2',
  scrim: 'rgba(0, 0, 0, 0.66)',
};

const lightTones: Record<ToneName, Tone> = {
  primary: { foreground: '#1344FF', background: '#F0F4FF', border: '#D5DFFF' },
  success: { foreground: '#047857', background: '#ECFDF5', border: '#B7EFD5' },
  warning: { foreground: '#B45309', background: '#FFFBEB', border: '#FDE68A' },
  danger: { foreground: '#B91C1C', background: '#FEF2F2', border: '#FECACA' },
  violet: { foreground: '#6D28D9', background: '#F5F3FF', border: '#DDD6FE' },
  neutral: { foreground: '#4B5563', background: '#F3F4F6', border: '#E5E7EB' },
};

const darkTones: Record<ToneName, Tone> = {
  primary: { foreground: '#94ADFF', background: '#192243', border: '#283668' },
  success: { foreground: '#5EE0AE', background: '#102B23', border: '#1B4A3B' },
  warning: { foreground: '#FBC56A', background: '#2D2310', border: '#51401A' },
  danger: { foreground: '#FCA5A5', background: '#341819', border: '#5C2729' },
  violet: { foreground: '#C4B5FD', background: '#261E44', border: '#3D3070' },
  neutral: { foreground: '#C3C9D4', background: '#262B35', border: '#323845' },
};

export const themes = {
  light: { isDark: false, colors: lightColors, tones: lightTones },
  dark: { isDark: true, colors: darkColors, tones: darkTones },
};

export type Theme = (typeof themes)['light'];

/** Start and end colours. Both carry white text, in either theme. */
export const gradients = {
  primary: ['#0B2AB0', '#2B57FF'],
  success: ['#064E3B', '#047857'],
  warning: ['#7C2D12', '#AB4E08'],
  danger: ['#7F1D1D', '#C62828'],
  violet: ['#4C1D95', '#7C3AED'],
  night: ['#141A33', '#2A3775'],
} as const;

export const spacing = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;
export const radius = { s: 8, m: 12, control: 14, l: 16, sheet: 18, xl: 20, full: 999 } as const;
export const sizes = { touchTarget: 44, button: 52, header: 56 } as const;
export const motion = { pushMs: 250, entranceMs: 240, pressedScale: 0.97 } as const;
export const floatingShadow = { boxShadow: '0 6px 20px rgba(10, 14, 22, 0.16)' } as const;

/** Headers and the tab bar stop growing here, as the systems' own bars do. */
export const MAX_BAR_FONT_SCALE = 1.35;

/** Text of this size or more starts large, so it grows less, as the systems' own titles do. */
export const HEADING_FONT = { minSize: 24, maxScale: 1.5 } as const;

export const fonts = {
  regular: 'PretendardStd-Regular',
  medium: 'PretendardStd-Medium',
  semibold: 'PretendardStd-SemiBold',
  bold: 'PretendardStd-Bold',
  japanese: 'PretendardJP-Bold',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 37, letterSpacing: -0.6 },
  hero: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 32, letterSpacing: -0.4 },
  headline: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 28, letterSpacing: -0.3 },
  target: { fontFamily: fonts.bold, fontSize: 19, lineHeight: 25, letterSpacing: -0.2 },
  section: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 26, letterSpacing: -0.2 },
  barTitle: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  smallMedium: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12.5, lineHeight: 16 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 12.5, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof typography;
