import type { ClockReading, Subscription } from '../../modules/webcast';
import { getCameraSettings } from './create-model';
import type { SessionDependencies } from './dependencies';
import type { SessionEvent } from './events';

/** Translates what the engine, the phone and the other stores report into session events. */
export function subscribeToEvents(
  { services, setup, permissions }: SessionDependencies,
  dispatchEvent: (event: SessionEvent, eventTime?: ClockReading) => void,
): Subscription[] {
  const { engine, device } = services;
  return [
    engine.addListener('metrics', (status) =>
      dispatchEvent({ type: 'tick', status, random: services.getRandom() }, status),
    ),
    engine.addListener('stateChanged', (status) =>
      dispatchEvent({ type: 'statusChanged', status }, status),
    ),
    engine.addListener('error', (error) =>
      error.code === 'storage'
        ? dispatchEvent({ type: 'storageFailed', error }, error)
        : dispatchEvent({ type: 'linkFailed', error, random: services.getRandom() }, error),
    ),
    engine.addListener('fragmentOpened', (fragment) =>
      dispatchEvent({ type: 'fragmentOpened', fragment }, fragment),
    ),
    engine.addListener('fragmentClosed', (fragment) =>
      dispatchEvent({ type: 'fragmentClosed', fragment }, fragment),
    ),
    device.addListener('networkChanged', () => dispatchEvent({ type: 'networkChanged' })),
    device.addListener('volumesChanged', ({ volumes }) =>
      dispatchEvent({ type: 'volumesChanged', volumes }),
    ),
    device.addListener('captureChanged', (status) =>
      dispatchEvent({ type: 'captureChanged', status }),
    ),
    device.addListener('foregrounded', () => dispatchEvent({ type: 'foregrounded' })),
    {
      remove: setup.store.subscribe(({ settings }) =>
        dispatchEvent({ type: 'cameraSettingsSaved', cameraSettings: getCameraSettings(settings) }),
      ),
    },
    {
      remove: permissions.store.subscribe((statuses) =>
        dispatchEvent({ type: 'permissionsChanged', permissions: statuses }),
      ),
    },
  ];
}
