import type { BoothDay } from '../../hand-over/timeline/types';
import { useApplication, useRecordingsRevision, useSessionStatus } from '../application-context';

/** Reads the day again whenever the recordings or the session's state change. */
export function useBoothDay(sessionId: string): BoothDay | null {
  const { handOver } = useApplication();
  useRecordingsRevision();
  useSessionStatus((status) => status.state);
  return handOver.getDay(sessionId);
}
