import { createSharedStore } from './shared-store';

/** Android's `NotificationManager.INTERRUPTION_FILTER_*` values. */
export const INTERRUPTION_FILTERS = { all: 1, alarms: 4 };

/** The state that ends with the app's process. */
export const INITIAL_PROCESS_STATE = {
  screenPinned: false,
  keepScreenOn: false,
  notificationTitle: null as string | null,
  fastForwardRemainingMs: 0,
};

/** What Android would hold for the app. The phone writes it and the dev page displays it. */
export const useSystemState = createSharedStore('system', {
  ...INITIAL_PROCESS_STATE,
  interruptionFilter: INTERRUPTION_FILTERS.all,
  /** The phone's wall clock minus the computer's. */
  clockOffsetMs: 0,
  exitReason: 'other' as 'permissionChange' | 'other',
});
