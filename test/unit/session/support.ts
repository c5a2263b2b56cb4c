import { INTERRUPTION_FILTERS } from '../../support/fake-device';

/** The fields of a `FakeDevice` that no session is using. */
export const RELEASED_DEVICE = {
  screenPinned: false,
  keepScreenOn: false,
  interruptionFilter: INTERRUPTION_FILTERS.all,
  notification: null,
  captureConfig: null,
};

export const hangForever = () => new Promise<never>(() => {});

export const rejectCall = () => Promise.reject(new Error('Injected failure'));

/** The app logs each failure that a test injects. */
export function silenceWarnings() {
  beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation());
  afterEach(() => void jest.restoreAllMocks());
}
