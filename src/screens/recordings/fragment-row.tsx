import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatByteSize, formatDuration, formatTimeOfDay } from '../../i18n/format';
import { getFileName } from '../../recordings/paths';
import type { ListedFragment } from '../../recordings/types';
import { IconButton } from '../../ui/icon-button';
import { Play, Share2, Trash2 } from '../../ui/icons';
import { StatusLabel } from '../../ui/status-label';
import { Text } from '../../ui/text';
import { colors, spacing } from '../../ui/theme';
import { runWithErrorToast, showToast } from '../../ui/toast';
import { useApplication } from '../application-context';

const STATUS_TONES = { writing: 'neutral', recovered: 'warning', damaged: 'danger' } as const;

interface FragmentRowProps {
  fragment: ListedFragment;
  selected: boolean;
  onDelete(): void;
}

export function FragmentRow({ fragment, selected, onDelete }: FragmentRowProps): ReactNode {
  const { t } = useTranslation();
  const { recordings } = useApplication();
  const { id, status, absent, missing } = fragment;
  const time = formatTimeOfDay(fragment.startedAt);

  function playFragment(): void {
    void runWithErrorToast(t('recordings.playFailed'), async () => {
      const opened = await recordings.playFragment(id);
      if (!opened) showToast({ tone: 'warning', title: t('recordings.noPlayer') });
    });
  }

  function shareFragment(): void {
    void runWithErrorToast(t('recordings.shareFailed'), () => recordings.shareFragment(id));
  }

  return (
    <View testID="fragment-row" style={[styles.row, selected && styles.selected]}>
      <View accessible aria-selected={selected} style={styles.description}>
        <View style={styles.details}>
          <Text variant="label">{time}</Text>
          <Text>{formatDuration(t, fragment.durationSec)}</Text>
          <Text>{formatByteSize(t, fragment.sizeBytes)}</Text>
          {status !== 'closed' && !missing && (
            <StatusLabel tone={STATUS_TONES[status]} label={t(`recordings.marker.${status}`)} />
          )}
          {absent && <StatusLabel tone="neutral" label={t('recordings.marker.absent')} />}
          {missing && <StatusLabel tone="danger" label={t('recordings.marker.missing')} />}
        </View>
        <Text variant="caption" color={colors.textMuted}>
          {getFileName(fragment.path)} · {t(`common.storage.${fragment.storageTarget}`)}
        </Text>
      </View>
      <IconButton
        icon={Play}
        accessibleName={t('recordings.play', { time })}
        disabled={absent || missing || status === 'damaged'}
        onPress={playFragment}
      />
      <IconButton
        icon={Share2}
        accessibleName={t('recordings.share', { time })}
        disabled={absent || missing}
        onPress={shareFragment}
      />
      <IconButton
        icon={Trash2}
        accessibleName={t('recordings.delete', { time })}
        disabled={!fragment.deletable}
        onPress={onDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: spacing.xxl,
    paddingLeft: spacing.xxl,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  selected: { borderWidth: 1, borderColor: colors.accent, backgroundColor: colors.surface },
  description: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.lg },
});
