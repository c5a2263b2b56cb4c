import type { SessionCommand } from '../commands';
import { STARTUP_TIMEOUT_MS } from '../constants';
import type { SessionEvent } from '../events';
import type { SessionModel } from '../model';
import { getExpectedDirectories } from './directories';

/** Keeps the engine's recorder as the storage rules expect it. It reads nothing of the link. */
export function applyRecorderRules(session: SessionModel, event: SessionEvent): SessionCommand[] {
  updateRecorderHealth(session, event);

  const { recorder } = session;
  const directories = getExpectedDirectories(session);
  const changed =
    directories?.directory !== recorder.request?.directory ||
    directories?.fallbackDirectory !== recorder.request?.fallbackDirectory;
  if (changed) {
    recorder.request = directories && {
      ...directories,
      monotonicMs: session.eventTime.monotonicMs,
    };
    recorder.failed = false;
  }

  const mismatched = event.type === 'tick' && recorder.active !== (directories !== null);
  if (!changed && !mismatched) return [];
  return [directories ? { type: 'startRecording', directories } : { type: 'stopRecording' }];
}

function updateRecorderHealth(session: SessionModel, event: SessionEvent): void {
  const { recorder, storage, startTime, eventTime } = session;
  if (event.type === 'storageFailed') {
    recorder.fault ??= event.error.cause;
  } else if (event.type === 'statusChanged' || event.type === 'tick') {
    recorder.active = event.status.recording;
  } else {
    return;
  }

  const requestAgeMs = eventTime.monotonicMs - (recorder.request ?? startTime).monotonicMs;
  const starting = requestAgeMs < STARTUP_TIMEOUT_MS && recorder.fault !== 'writeFailed';
  recorder.failed = !recorder.active && !storage.critical && !starting;
  const writing = recorder.active && recorder.fragment?.endMonotonicMs === null;
  if (event.type === 'tick' && writing && !storage.critical) recorder.fault = null;
}
