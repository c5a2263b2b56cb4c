import { useStore } from 'zustand';

import type { BoothDay } from '../../hand-over/timeline/types';
import { useApplication, useSessionStatus } from '../application-context';

/** Reads the day again whenever the recordings or the session's state change. */
export function useBoothDay(sessionId: string): BoothDay | null {
  const { handOver, recordings } = useApplication();
  useStore(recordings.store, (state) => state.revision);
  useSessionStatus((status) => status.state);
  return handOver.getDay(sessionId);
}
