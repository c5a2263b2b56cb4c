import mpegts from 'mpegts.js';
import { type ReactNode, useEffect, useRef, useState } from 'react';

import { ROUTES } from '../server/routes';

const RETRY_DELAY_MS = 500;
const MIN_LATENCY_SEC = 1;
const MAX_LATENCY_SEC = 2.5;
const STALL_CHECK_INTERVAL_MS = 1000;

mpegts.LoggingControl.enableAll = false;

/** Plays the bytes that the stand-in ingest receives. Each new stream gets a new player. */
export function IngestPlayer(): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [streamCount, setStreamCount] = useState(0);
  const [receiving, setReceiving] = useState(false);
  const [muted, setMuted] = useState(true);

  useEffect(() => {
    if (!videoRef.current) return;
    let retryTimer: number | undefined;
    // A player with an audio track stalls while the stream has no sound, even if it is muted.
    const player = playStream(videoRef.current, !muted, () => {
      retryTimer ??= window.setTimeout(() => setStreamCount(streamCount + 1), RETRY_DELAY_MS);
    });
    return () => {
      clearTimeout(retryTimer);
      player.destroy();
    };
  }, [streamCount, muted]);

  useEffect(() => {
    let lastPositionSec = 0;
    const timer = setInterval(() => {
      const positionSec = videoRef.current?.currentTime ?? 0;
      setReceiving(positionSec > lastPositionSec);
      lastPositionSec = positionSec;
    }, STALL_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <div className="monitor">
      <video ref={videoRef} aria-label="Received stream" autoPlay muted={muted} />
      {!receiving && <p>No picture is arriving</p>}
      <button onClick={() => setMuted(!muted)}>{muted ? 'Unmute' : 'Mute'}</button>
    </div>
  );
}

function playStream(video: HTMLVideoElement, hasAudio: boolean, onEnd: () => void): mpegts.Player {
  const url = location.origin + ROUTES.ingestStream;
  const player = mpegts.createPlayer(
    // The server writes the FLV header before it has seen either track.
    { type: 'flv', isLive: true, hasAudio, hasVideo: true, url },
    {
      enableStashBuffer: false,
      lazyLoad: false,
      liveBufferLatencyChasing: true,
      liveBufferLatencyMinRemain: MIN_LATENCY_SEC,
      liveBufferLatencyMaxLatency: MAX_LATENCY_SEC,
      autoCleanupSourceBuffer: true,
    },
  );
  player.on(mpegts.Events.LOADING_COMPLETE, onEnd);
  player.on(mpegts.Events.ERROR, onEnd);
  player.attachMediaElement(video);
  player.load();
  return player;
}
