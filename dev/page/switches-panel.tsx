import { type ReactNode, useEffect } from 'react';

import { setIngestConditions } from '../phone/server-client';
import { DEFAULT_SWITCHES, useSwitches } from '../phone/switches';
import { Group, SelectSwitch, ToggleSwitch } from './controls';
import { PermissionsGroup } from './permissions-group';
import { TimeGroup } from './time-group';

const NETWORK_TYPES = { 'Wi-Fi': 'wifi', Cellular: 'cellular', Ethernet: 'ethernet' } as const;
const SIGNAL_BARS = { '4 bars': 4, '3 bars': 3, '2 bars': 2, '1 bar': 1, '0 bars': 0 };
const UPLOAD_KBPS = {
  None: null,
  '2.8 Mbps': 2800,
  '1.4 Mbps': 1400,
  '800 kbps': 800,
  '400 kbps': 400,
  '150 kbps': 150,
};
const FREE_GB = { '64 GB': 64, '8 GB': 8, '1.5 GB': 1.5, '0.4 GB': 0.4, Full: 0 };
const BATTERY_PCT = { '100%': 100, '85%': 85, '40%': 40, '15%': 15, '5%': 5 };
const THERMAL_STATUSES = { Normal: 0, Warm: 2, Hot: 3 };
const LANGUAGE_TAGS = { English: 'en-IN', Hindi: 'hi-IN' };

export function SwitchesPanel(): ReactNode {
  return (
    <section className="switches" aria-label="Switches">
      <header>
        <h2>Switches</h2>
        <button onClick={resetSwitches}>Reset switches</button>
      </header>
      <div className="groups">
        <Group title="Network">
          <ToggleSwitch label="Network connected" field="networkConnected" />
          <SelectSwitch label="Network type" field="networkType" options={NETWORK_TYPES} />
          <SelectSwitch label="Signal" field="signalBars" options={SIGNAL_BARS} />
          <SelectSwitch label="Upload limit" field="uploadKbps" options={UPLOAD_KBPS} />
        </Group>
        <ServerGroup />
        <Group title="Storage">
          <SelectSwitch label="Internal free space" field="internalFreeGb" options={FREE_GB} />
          <ToggleSwitch label="SD card inserted" field="sdCardInserted" />
          <SelectSwitch label="SD card free space" field="sdCardFreeGb" options={FREE_GB} />
        </Group>
        <Group title="Power">
          <ToggleSwitch label="Charger connected" field="pluggedIn" />
          <SelectSwitch label="Battery level" field="batteryPct" options={BATTERY_PCT} />
          <SelectSwitch label="Temperature" field="thermalStatus" options={THERMAL_STATUSES} />
        </Group>
        <Group title="Capture">
          <ToggleSwitch label="Use webcam" field="webcamEnabled" />
          <ToggleSwitch label="Camera lost" field="cameraLost" />
          <ToggleSwitch label="Microphone lost" field="microphoneLost" />
          <ToggleSwitch label="Only one encoder" field="encoderShared" />
        </Group>
        <Group title="System">
          <ToggleSwitch label="Pinning declined" field="pinningDeclined" />
          <SelectSwitch label="Language" field="languageTag" options={LANGUAGE_TAGS} />
        </Group>
        <PermissionsGroup />
        <TimeGroup />
      </div>
    </section>
  );
}

function ServerGroup(): ReactNode {
  const { serverPaused, keyRejected, loginRequired } = useSwitches();
  useEffect(() => {
    void setIngestConditions({ paused: serverPaused, keyRejected, loginRequired });
  }, [serverPaused, keyRejected, loginRequired]);

  return (
    <Group title="Server">
      <ToggleSwitch label="Server paused" field="serverPaused" />
      <ToggleSwitch label="Server rejects the key" field="keyRejected" />
      <ToggleSwitch label="Server requires a login" field="loginRequired" />
    </Group>
  );
}

/** Keeps the permissions, because revoking one kills the app. */
function resetSwitches(): void {
  useSwitches.setState(({ permissions }) => ({ ...DEFAULT_SWITCHES, permissions }));
}
