import type { TextStyle } from 'react-native';

export const colors = {
  background: '#17120E',
  surface: '#241C16',
  pressed: '#3D3127',
  rule: '#45392E',
  outline: '#8F7E69',
  text: '#F3EAD8',
  textMuted: '#BBAD97',
  placeholder: '#988872',
  accent: '#B9AEF2',
  scrim: 'rgba(23, 18, 14, 0.95)',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  black: '#000000',
  white: '#FFFFFF',
};

export const tones = {
  success: { text: '#86D198', fill: '#86D198', onFill: colors.background },
  warning: { text: '#F4B63F', fill: '#F4B63F', onFill: colors.background },
  danger: { text: '#FF9A8F', fill: '#C62F27', onFill: colors.white },
  neutral: { text: colors.textMuted, fill: '#55524E', onFill: colors.text },
};

export type Tone = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const sizes = {
  touchTarget: 48,
  tileWidth: 72,
  icon: 20,
  iconSmall: 16,
  radius: 2,
  maxPageWidth: 1200,
};

export const HEADING_FONT_FAMILY = 'NotoSerifDevanagari_600SemiBold';

/** Line heights and padding leave room for the marks above and below Devanagari letters. */
export const typography = {
  display: { fontFamily: HEADING_FONT_FAMILY, fontSize: 28, lineHeight: 38, paddingTop: 4 },
  title: { fontFamily: HEADING_FONT_FAMILY, fontSize: 22, lineHeight: 30, paddingTop: 4 },
  heading: { fontFamily: HEADING_FONT_FAMILY, fontSize: 17, lineHeight: 24, paddingTop: 4 },
  alertLarge: { fontSize: 30, lineHeight: 40, fontWeight: '700' },
  alert: { fontSize: 20, lineHeight: 28, fontWeight: '700' },
  label: { fontSize: 15, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 22 },
  caption: { fontSize: 13, lineHeight: 19 },
  micro: { fontSize: 11, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export const DISABLED_OPACITY = 0.4;

/** The largest font scale of headings, and of text that shares its space with the picture. */
export const MAX_COMPACT_FONT_SCALE = 1.3;
