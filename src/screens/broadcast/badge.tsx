import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Icon } from '../../ui/icons';
import { Text } from '../../ui/text';
import { sizes, spacing, type Tone, tones } from '../../ui/theme';

interface BadgeProps {
  tone: Tone;
  label: string;
  detail?: string;
  icon?: Icon;
  large?: boolean;
}

export function Badge({
  tone,
  label,
  detail,
  icon: BadgeIcon,
  large = false,
}: BadgeProps): ReactNode {
  const { fill, onFill } = tones[tone];
  return (
    <View accessible style={[styles.badge, { backgroundColor: fill }]}>
      {BadgeIcon && <BadgeIcon size={sizes.icon} strokeWidth={2.5} color={onFill} />}
      <View>
        <Text
          accessibilityLiveRegion="polite"
          variant={large ? 'alert' : 'caption'}
          bold
          color={onFill}
        >
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="micro" color={onFill}>
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: sizes.radius,
  },
});
