import type { ReactNode } from 'react';

import { Text } from './text';
import { colors } from './theme';

export function FieldLabel({ label, note }: { label: string; note?: string }): ReactNode {
  return (
    <Text variant="caption">
      {label}
      {note !== undefined && (
        <Text variant="caption" color={colors.textMuted}>
          {` (${note})`}
        </Text>
      )}
    </Text>
  );
}
