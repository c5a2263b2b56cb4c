import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';

import type { DeviceReadings } from '../../../modules/webcast';
import { buildChecklist, type ChecklistInput, type ChecklistItem } from '../../preflight/checklist';
import { Banner } from '../../ui/banner';
import { colors } from '../../ui/theme';
import { useApplication } from '../application-context';
import { useRequestPermission } from '../permissions/use-request-permission';
import { useDeviceReadings } from '../use-device-readings';
import { ChecklistRow } from './checklist-row';

export function Checklist({
  settings,
  targetBitrateKbps,
}: Pick<ChecklistInput, 'settings' | 'targetBitrateKbps'>): ReactNode {
  const { t } = useTranslation();
  const permissions = useStore(useApplication().permissions.store);
  const requestPermission = useRequestPermission();
  const { readings, failed } = useDeviceReadings();
  if (failed) return <Banner tone="warning" title={t('preflight.checklistFailed')} />;
  if (!readings) return <ActivityIndicator color={colors.accent} />;

  return (
    <View>
      {buildChecklist({ readings, permissions, settings, targetBitrateKbps }).map((item) => (
        <ChecklistRow
          key={item.name}
          ok={item.ok}
          name={t(`preflight.${item.name}.name`)}
          description={describeItem(t, item, readings)}
          onPress={item.status === 'missing' ? () => requestPermission(item.name) : undefined}
        />
      ))}
    </View>
  );
}

function describeItem(t: TFunction, item: ChecklistItem, readings: DeviceReadings): string {
  switch (item.name) {
    case 'network':
      return t(`preflight.network.${item.status}`, {
        network: t(`common.network.${readings.networkType}`),
      });
    case 'storage':
      return t(`preflight.storage.${item.status}`, { hours: item.recordingHours.toFixed(1) });
    case 'battery':
      return t(`preflight.battery.${item.status}`, { batteryPct: readings.batteryPct });
    default:
      return t(`preflight.${item.name}.${item.status}`);
  }
}
