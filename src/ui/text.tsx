import { createContext, type ReactNode, use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { BaseTextScaleContext } from './text-scale';
import { colors, MAX_COMPACT_FONT_SCALE, typography } from './theme';

/** The `maxFontSizeMultiplier` of all text below the provider. */
export const MaxFontScaleContext = createContext<number | undefined>(undefined);

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: string;
  bold?: boolean;
}

export function Text({
  variant = 'body',
  color = colors.text,
  bold = false,
  style,
  ...props
}: TextProps): ReactNode {
  const font = typography[variant];
  const scale = use(BaseTextScaleContext);
  const size = { fontSize: font.fontSize * scale, lineHeight: font.lineHeight * scale };
  const inheritedMaxScale = use(MaxFontScaleContext);
  // Headings are large already. At full scale they would leave no room for what they introduce.
  const maxScale = 'fontFamily' in font ? MAX_COMPACT_FONT_SCALE : inheritedMaxScale;
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[styles.text, font, size, bold && styles.bold, { color }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, fontVariant: ['tabular-nums'], textAlign: 'left' },
  bold: { fontWeight: '700' },
});
