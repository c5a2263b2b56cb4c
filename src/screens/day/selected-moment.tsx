import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDayTime } from '../../hand-over/labels';
import { findInterval } from '../../hand-over/timeline/intervals';
import {
  findFragmentAt,
  getWallTimeMs,
  listFragmentOffsetsMs,
} from '../../hand-over/timeline/moments';
import type { BoothDay } from '../../hand-over/timeline/types';
import { formatDuration } from '../../i18n/format';
import { getFileName } from '../../recordings/paths';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { ArrowLeft, ArrowRight } from '../../ui/icons';
import { Text } from '../../ui/text';
import { colors, spacing } from '../../ui/theme';

interface SelectedMomentProps {
  day: BoothDay;
  offsetMs: number | null;
  onSelect(offsetMs: number): void;
}

/** A fragment is a few dp wide on a day's chart, so two buttons correct an imprecise tap. */
export function SelectedMoment({ day, offsetMs, onSelect }: SelectedMomentProps): ReactNode {
  const { t } = useTranslation();
  const fragmentOffsetsMs = listFragmentOffsetsMs(day);
  const previousMs = fragmentOffsetsMs.findLast(
    (startMs) => offsetMs !== null && startMs < offsetMs,
  );
  const nextMs = fragmentOffsetsMs.find((startMs) => offsetMs === null || startMs > offsetMs);
  const fragmentId = offsetMs === null ? undefined : findFragmentAt(day, offsetMs)?.fragment.id;
  return (
    <View style={styles.container}>
      <View style={styles.controls}>
        <View style={styles.action}>
          {fragmentId === undefined ? (
            <Text variant="caption" color={colors.textMuted}>
              {t('handOver.timelineHint')}
            </Text>
          ) : (
            <Button
              label={t('handOver.showFragment')}
              onPress={() => router.push({ pathname: '/recordings', params: { fragmentId } })}
            />
          )}
        </View>
        <IconButton
          icon={ArrowLeft}
          accessibleName={t('handOver.previousFragment')}
          disabled={previousMs === undefined}
          onPress={() => onSelect(previousMs ?? 0)}
        />
        <IconButton
          icon={ArrowRight}
          accessibleName={t('handOver.nextFragment')}
          disabled={nextMs === undefined}
          onPress={() => onSelect(nextMs ?? 0)}
        />
      </View>
      {offsetMs !== null && <MomentDescription day={day} offsetMs={offsetMs} />}
    </View>
  );
}

function MomentDescription({ day, offsetMs }: { day: BoothDay; offsetMs: number }): ReactNode {
  const { t } = useTranslation();
  const state = findInterval(day.segments, offsetMs)?.state ?? 'nothingCaptured';
  const position = findFragmentAt(day, offsetMs);
  return (
    <View accessible aria-live="polite">
      <Text variant="label">
        {formatDayTime(t, day, getWallTimeMs(day, offsetMs))} · {t(`handOver.state.${state}`)}
      </Text>
      <Text variant="caption" color={colors.textMuted}>
        {position
          ? t('handOver.fragmentPosition', {
              fileName: getFileName(position.fragment.path),
              position: formatDuration(t, position.positionSec),
            })
          : t('handOver.noFragment')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    gap: spacing.xs,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  action: { flex: 1 },
});
