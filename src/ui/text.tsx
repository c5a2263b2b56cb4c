import { createContext, type ReactNode, use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { colors, typography } from './theme';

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
  return (
    <NativeText
      maxFontSizeMultiplier={use(MaxFontScaleContext)}
      style={[styles.text, typography[variant], bold && styles.bold, { color }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, fontVariant: ['tabular-nums'], textAlign: 'left' },
  bold: { fontWeight: '700' },
});
