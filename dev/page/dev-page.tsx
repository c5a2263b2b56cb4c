import './controls.css';
import './layout.css';

import type { ReactNode } from 'react';

import { PhonePanel } from './phone-panel';
import { ServerPanel } from './server-panel';
import { SwitchesPanel } from './switches-panel';

export function DevPage(): ReactNode {
  return (
    <div className="dev-page">
      <main>
        <header>
          <h1>Election Webcast</h1>
          <p>
            Grant the permissions, copy the server URL and stream key into Setup, and start the
            broadcast. Then try the switches.
          </p>
        </header>
        <PhonePanel />
        <ServerPanel />
        <SwitchesPanel />
      </main>
    </div>
  );
}
