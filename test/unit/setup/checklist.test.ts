import { buildChecklist } from '../../../src/preflight/checklist';
import { setUpApplication } from '../../support/fake-application';
import { INTERNAL_VOLUME, SD_VOLUME } from '../../support/fake-services';

async function buildChecklistWith({ readings = {}, settings = {}, permissions = {} }) {
  const app = await setUpApplication();
  return buildChecklist({
    readings: { ...app.device.readings, ...readings },
    settings: { ...app.setup.store.getState().settings, ...settings },
    permissions: { ...app.permissions.store.getState(), ...permissions },
    targetBitrateKbps: 2000,
  });
}

test.each([
  [{}],
  [{ readings: { networkType: 'none' }, settings: { streamingEnabled: false } }],
  [{ readings: { networkType: 'ethernet', signalBars: 0 } }],
  [{ readings: { charging: false, batteryPct: 85 } }],
])('%j gives no warning', async (changes) => {
  const checklist = await buildChecklistWith(changes);
  expect(checklist.filter((item) => item.ok)).toHaveLength(5);
});

test.each([
  ['network', 'offline', { readings: { networkType: 'none' } }],
  ['network', 'weak', { readings: { signalBars: 1 } }],
  ['storage', 'low', { readings: { volumes: [{ ...INTERNAL_VOLUME, freeBytes: 10e9 }] } }],
  ['storage', 'sdCardMissing', { settings: { storageTarget: 'sd' } }],
  ['battery', 'unplugged', { readings: { charging: false, pluggedIn: false } }],
  ['battery', 'pluggedIn', { readings: { charging: false, batteryPct: 40 } }],
  ['doNotDisturb', 'missing', { permissions: { doNotDisturb: 'denied' } }],
  ['batteryExemption', 'missing', { permissions: { batteryExemption: 'denied' } }],
])('%s warns with the status %s', async (name, status, changes) => {
  const checklist = await buildChecklistWith(changes);
  expect(checklist.filter((item) => !item.ok)).toMatchObject([{ name, status }]);
});

// An hour at 2 Mbps takes 0.975 GB, and each volume keeps 0.5 GB free.
test.each([
  ['internal', 10.5, 10.2],
  ['sd', 10.5, 20.5],
  ['internal', 0.4, 0],
])(
  'target %s with %d GB on each volume lasts %d hours',
  async (storageTarget, freeGb, recordingHours) => {
    const volumes = [INTERNAL_VOLUME, SD_VOLUME].map((volume) => ({
      ...volume,
      freeBytes: freeGb * 1e9,
    }));
    const checklist = await buildChecklistWith({
      readings: { volumes },
      settings: { storageTarget },
    });
    expect(checklist).toContainEqual(expect.objectContaining({ recordingHours }));
  },
);
