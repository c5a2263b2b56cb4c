import { useEffect, useState } from 'react';

import type { ClockReading } from '../../modules/webcast';
import { useApplication } from './application-context';

const CLOCK_INTERVAL_MS = 1000;

/** Renders the caller every second. For display only: Android stops timers in the background. */
export function useClock(): ClockReading {
  const { device } = useApplication().services;
  const [, setTickCount] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTickCount((count) => count + 1), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return device.readClock();
}
