import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { FieldLabel } from './field-label';
import { Text } from './text';
import { colors, sizes, spacing } from './theme';

interface SegmentedControlProps<Value> {
  label: string;
  note?: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  note,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View style={styles.field}>
      <FieldLabel label={label} note={note} />
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map((option, index) => {
          const selected = option.value === value;
          return (
            <Pressable
              key={option.value}
              role="radio"
              aria-checked={selected}
              onPress={() => onChange(option.value)}
              style={({ pressed }) => [
                styles.option,
                index > 0 && styles.divided,
                pressed && styles.pressed,
                selected && styles.selected,
              ]}
            >
              <Text variant="label" color={selected ? colors.background : colors.text}>
                {option.label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  group: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: sizes.radius,
  },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
  divided: { borderLeftWidth: 1, borderColor: colors.rule },
  pressed: { backgroundColor: colors.pressed },
  selected: { backgroundColor: colors.accent },
});
