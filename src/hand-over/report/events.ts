import type { TFunction } from 'i18next';

import type { JournalEntry } from '../../journal/types';
import { formatDurationMs } from '../labels';

/** Null for an entry that the table of breaks already states. */
export function describeEvent(t: TFunction, { kind, cause, detail }: JournalEntry): string | null {
  switch (kind) {
    case 'sessionStarted':
    case 'sessionCrashed':
      return t(`handOver.report.event.${kind}`);
    case 'sessionEnded':
      return cause === 'permissionRevoked' || cause === 'startFailed'
        ? t(`handOver.cause.${cause}`)
        : t('handOver.cause.operator');
    case 'clockChanged': {
      const jumpMs = Number(detail);
      const duration = formatDurationMs(t, Math.abs(jumpMs));
      return t(`handOver.report.event.${jumpMs < 0 ? 'clockBack' : 'clockForward'}`, { duration });
    }
    case 'cameraSwitched':
      return t(`handOver.report.event.${detail === 'front' ? 'frontCamera' : 'rearCamera'}`);
    case 'storageSwitched':
      return t('handOver.report.event.storageSwitched', {
        storage: t(`common.storage.${detail === 'sd' ? 'sd' : 'internal'}`),
      });
    case 'fragmentRecovered':
    case 'fragmentDeleted':
    case 'fragmentShared':
      return t(`handOver.report.event.${kind}`, { fileName: detail });
    default:
      return null;
  }
}
