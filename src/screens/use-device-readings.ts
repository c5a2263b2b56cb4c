import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import type { DeviceReadings } from '../../modules/webcast';
import { useApplication } from './application-context';

const POLL_INTERVAL_MS = 2000;

interface ReadingsResult {
  /** Null until the first poll has answered, and after a failed one. */
  readings: DeviceReadings | null;
  failed: boolean;
}

/** Polls the device while the screen is focused. During a session, read `metrics` instead. */
export function useDeviceReadings(): ReadingsResult {
  const { device } = useApplication().services;
  const [result, setResult] = useState<ReadingsResult>({ readings: null, failed: false });
  useFocusEffect(
    useCallback(() => {
      function refreshReadings(): void {
        device.getReadings().then(
          (readings) => setResult({ readings, failed: false }),
          () => setResult({ readings: null, failed: true }),
        );
      }
      refreshReadings();
      const timer = setInterval(refreshReadings, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [device]),
  );
  return result;
}
