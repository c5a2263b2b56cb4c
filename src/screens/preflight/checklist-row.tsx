import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Check, ChevronRight, TriangleAlert } from '../../ui/icons';
import { Text } from '../../ui/text';
import { colors, sizes, spacing, tones } from '../../ui/theme';

interface ChecklistRowProps {
  ok: boolean;
  name: string;
  description: string;
  onPress?(): void;
}

export function ChecklistRow({ ok, name, description, onPress }: ChecklistRowProps): ReactNode {
  const { t } = useTranslation();
  const StatusIcon = ok ? Check : TriangleAlert;
  const accessibleName = `${name}: ${t(ok ? 'preflight.ready' : 'preflight.warning')}. ${description}`;
  const content = (
    <>
      <StatusIcon size={sizes.icon} color={ok ? tones.success.text : tones.warning.text} />
      <View style={styles.text}>
        <Text variant="label">{name}</Text>
        <Text variant="caption" color={ok ? colors.textMuted : tones.warning.text}>
          {description}
        </Text>
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View accessible aria-label={accessibleName} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
      <ChevronRight size={sizes.icon} color={colors.accent} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  pressed: { backgroundColor: colors.pressed },
  text: { flex: 1 },
});
