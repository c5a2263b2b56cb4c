import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Check, ChevronRight, TriangleAlert } from '../../ui/icons';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { colors, sizes, tones } from '../../ui/theme';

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
  return (
    <ListRow accessible aria-label={accessibleName} onPress={onPress}>
      <StatusIcon size={sizes.icon} color={ok ? tones.success.text : tones.warning.text} />
      <View style={styles.text}>
        <Text variant="label">{name}</Text>
        <Text variant="caption" color={ok ? colors.textMuted : tones.warning.text}>
          {description}
        </Text>
      </View>
      {onPress && <ChevronRight size={sizes.icon} color={colors.accent} />}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
