import { type ReactNode, useState } from 'react';

import { LAUNCH_PATH } from '../phone/app-process';
import { sendPhoneCommand } from '../phone/phone-commands';
import { INTERRUPTION_FILTERS, useSystemState } from '../phone/system-state';
import { Select } from './controls';

const SCREEN_SIZES = {
  'Small phone, 640 × 360': { width: 640, height: 360 },
  'Large phone, 915 × 412': { width: 915, height: 412 },
  'Tablet, 1280 × 800': { width: 1280, height: 800 },
};

export function PhonePanel(): ReactNode {
  const [screenSize, setScreenSize] = useState(SCREEN_SIZES['Small phone, 640 × 360']);
  // A new key replaces the iframe. The dev server sends SIGKILL to the engine when its socket closes.
  const [launchCount, setLaunchCount] = useState(1);

  return (
    <section className="phone">
      <header>
        <h2>Phone</h2>
        <Select label="Screen" options={SCREEN_SIZES} value={screenSize} onChange={setScreenSize} />
        <button onClick={() => setLaunchCount(launchCount + 1)}>Force-kill</button>
      </header>
      <div className="bezel">
        <iframe key={launchCount} title="Phone" src={LAUNCH_PATH} {...screenSize} />
        <nav>
          <button
            title="Home"
            aria-label="Home"
            onClick={() => sendPhoneCommand({ name: 'pressHome' })}
          >
            <svg viewBox="0 0 16 16">
              <circle cx="8" cy="8" r="6" />
            </svg>
          </button>
          <button
            title="Back"
            aria-label="Back"
            onClick={() => sendPhoneCommand({ name: 'pressBack' })}
          >
            <svg viewBox="0 0 16 16">
              <path d="M13 2v12L2 8z" />
            </svg>
          </button>
        </nav>
      </div>
      <SystemIndicators />
    </section>
  );
}

function SystemIndicators(): ReactNode {
  const screenPinned = useSystemState((state) => state.screenPinned);
  const keepScreenOn = useSystemState((state) => state.keepScreenOn);
  const interruptionFilter = useSystemState((state) => state.interruptionFilter);
  const notificationTitle = useSystemState((state) => state.notificationTitle);

  return (
    <div className="indicators">
      <Indicator label="Screen pinning" active={screenPinned} />
      <Indicator label="Do Not Disturb" active={interruptionFilter !== INTERRUPTION_FILTERS.all} />
      <Indicator label="Screen kept on" active={keepScreenOn} />
      <Indicator
        label="Notification"
        active={notificationTitle !== null}
        text={notificationTitle}
      />
    </div>
  );
}

function Indicator(props: { label: string; active: boolean; text?: string | null }): ReactNode {
  const { label, active, text } = props;
  return (
    <label>
      {label}
      <output data-active={active}>{text ?? (active ? 'On' : 'Off')}</output>
    </label>
  );
}
