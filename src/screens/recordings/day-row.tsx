import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ArrowRight, ChartNoAxesGantt } from '../../ui/icons';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { colors, sizes } from '../../ui/theme';
import type { DayTreeRow } from './tree-rows';

export function DayRow({ day }: { day: DayTreeRow }): ReactNode {
  const { t } = useTranslation();
  const { acNumber, psNumber, psSuffix } = day.election;
  return (
    <ListRow indented onPress={() => router.navigate(`/day/${day.sessionId}`)}>
      <ChartNoAxesGantt size={sizes.icon} color={colors.accent} />
      <Text variant="label" color={colors.accent}>
        {t('recordings.dayLink')}
      </Text>
      <Text variant="caption" color={colors.textMuted}>
        {t('home.booth', { acNumber, psNumber, psSuffix })}
      </Text>
      <ArrowRight size={sizes.iconSmall} color={colors.accent} />
    </ListRow>
  );
}
