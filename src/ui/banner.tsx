import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ButtonRow } from './button-row';
import { CircleCheck, type Icon, Info, OctagonAlert, TriangleAlert } from './icons';
import { Text } from './text';
import { sizes, spacing, type Tone, tones } from './theme';

const TONE_ICONS: Record<Tone, Icon> = {
  success: CircleCheck,
  warning: TriangleAlert,
  danger: OctagonAlert,
  neutral: Info,
};

const SIZE_STYLES = {
  small: { title: 'caption', detail: 'caption', iconSize: sizes.iconSmall },
  medium: { title: 'label', detail: 'caption', iconSize: sizes.icon },
  large: { title: 'alert', detail: 'body', iconSize: 32 },
} as const;

export interface BannerProps {
  tone: Tone;
  title: string;
  detail?: string;
  icon?: Icon;
  /** A `small` banner puts `detail` on the title's line where it fits. */
  size?: keyof typeof SIZE_STYLES;
  actions?: ReactNode;
}

export function Banner({
  tone,
  title,
  detail,
  icon: BannerIcon = TONE_ICONS[tone],
  size = 'medium',
  actions,
}: BannerProps): ReactNode {
  const { fill, onFill } = tones[tone];
  const sizeStyle = SIZE_STYLES[size];
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.banner, size === 'small' && styles.smallBanner, { backgroundColor: fill }]}
    >
      <View style={styles.message}>
        <BannerIcon size={sizeStyle.iconSize} color={onFill} />
        <View style={[styles.text, size === 'small' && styles.inlineText]}>
          <Text variant={sizeStyle.title} bold color={onFill}>
            {title}
          </Text>
          {detail !== undefined && (
            <Text variant={sizeStyle.detail} color={onFill}>
              {detail}
            </Text>
          )}
        </View>
      </View>
      {actions ? <ButtonRow>{actions}</ButtonRow> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: sizes.radius,
  },
  smallBanner: { paddingVertical: spacing.xs },
  // No `flexShrink`: Yoga ignores the `flexBasis` of a sole child that both grows and shrinks.
  message: {
    maxWidth: '100%',
    flexGrow: 1,
    flexBasis: 280,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
  inlineText: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
