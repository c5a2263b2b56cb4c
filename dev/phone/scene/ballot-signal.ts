/** Each vote in the test scene lights a lamp and sounds a beep, which start at the same instant. */

export const VOTE_INTERVAL_MS = 6000;
const SIGNAL_DURATION_MS = 1000;
const BEEP_FREQUENCY_HZ = 880;
const BEEP_AMPLITUDE = 0.2;
const ROOM_NOISE_AMPLITUDE = 0.002;

/** In pixels of the rear camera's 720p picture. */
export const LAMP = { x: 1080, y: 190, radius: 18 };

export function isSignalOn(timeMs: number): boolean {
  return timeMs % VOTE_INTERVAL_MS < SIGNAL_DURATION_MS;
}

export function getSceneAmplitude(timeMs: number): number {
  if (!isSignalOn(timeMs)) return ROOM_NOISE_AMPLITUDE * (2 * Math.random() - 1);
  return BEEP_AMPLITUDE * Math.sin((2 * Math.PI * BEEP_FREQUENCY_HZ * timeMs) / 1000);
}
