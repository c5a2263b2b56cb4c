import { type ReactNode, useEffect, useState } from 'react';

import type { IngestDetails } from '../ingest/ingest';
import { fetchConfig } from '../phone/server-client';
import { useSwitches } from '../phone/switches';
import { IngestPlayer } from './ingest-player';

export function ServerPanel(): ReactNode {
  const [details, setDetails] = useState<IngestDetails | null>(null);
  useEffect(() => {
    void fetchConfig().then((config) => setDetails(config.ingest));
  }, []);

  return (
    <section className="server">
      <header>
        <h2>What the server receives</h2>
      </header>
      <IngestPlayer />
      {details && <SetupValues details={details} />}
    </section>
  );
}

function SetupValues({ details }: { details: IngestDetails }): ReactNode {
  const loginRequired = useSwitches((switches) => switches.loginRequired);
  return (
    <div className="setup-values">
      <CopyField label="Server URL" value={details.rtmpUrl} />
      {details.srtUrl && <CopyField label="or over SRT" value={details.srtUrl} />}
      <CopyField label="Stream key" value={details.streamKey} />
      {loginRequired && <CopyField label="Username" value={details.username} />}
      {loginRequired && <CopyField label="Password" value={details.password} />}
      {!details.srtUrl && <p>SRT is off: it needs an FFmpeg with SRT on PATH.</p>}
    </div>
  );
}

function CopyField({ label, value }: { label: string; value: string }): ReactNode {
  const [copied, setCopied] = useState(false);

  async function copyValue(): Promise<void> {
    await navigator.clipboard.writeText(value);
    setCopied(true);
  }

  return (
    <div className="row" role="group" aria-label={label}>
      <span>{label}</span>
      <code>{value}</code>
      <button onClick={copyValue} onBlur={() => setCopied(false)}>
        {copied ? 'Copied' : 'Copy'}
      </button>
    </div>
  );
}
