import { type Context, createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Application } from '../application';
import type { CameraViews } from '../camera-views';
import { isRunning } from '../session/reduce-session';
import type { SessionStatus } from '../session/types';
import type { SetupState } from '../setup/types';

export const ApplicationContext = createContext<Application | null>(null);
export const CameraViewsContext = createContext<CameraViews | null>(null);

export function useApplication(): Application {
  return useRequiredContext(ApplicationContext);
}

export function useCameraViews(): CameraViews {
  return useRequiredContext(CameraViewsContext);
}

export function useSessionStatus<Value>(selector: (status: SessionStatus) => Value): Value {
  return useStore(useApplication().session.store, selector);
}

/** True from Start until the session has ended, which includes the `stopping` state. */
export function useSessionRunning(): boolean {
  return useSessionStatus((status) => isRunning(status) || status.state === 'stopping');
}

export function useSetupState<Value>(selector: (state: SetupState) => Value): Value {
  return useStore(useApplication().setup.store, selector);
}

/** Renders the caller again whenever stored fragments change. */
export function useRecordingsRevision(): number {
  return useStore(useApplication().recordings.store, (state) => state.revision);
}

function useRequiredContext<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (!value) throw new Error('context value is null: render screens inside <Root>');
  return value;
}
