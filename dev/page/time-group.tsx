import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';

import { sendPhoneCommand } from '../phone/phone-commands';
import { useSystemState } from '../phone/system-state';
import { Group } from './controls';

const FAST_FORWARD_MINUTES = [1, 10, 25];

export function TimeGroup(): ReactNode {
  const remainingMinutes = useSystemState((state) =>
    Math.ceil(state.fastForwardRemainingMs / millisecondsInMinute),
  );
  const offsetMinutes = useSystemState((state) =>
    Math.round(state.clockOffsetMs / millisecondsInMinute),
  );

  return (
    <Group title="Time">
      <label className="row">
        Fast-forward
        <output>{remainingMinutes > 0 ? `${remainingMinutes} min left` : 'Off'}</output>
      </label>
      <div className="buttons">
        {FAST_FORWARD_MINUTES.map((minutes) => (
          <button
            key={minutes}
            aria-label={`Fast-forward ${minutes} min`}
            onClick={() =>
              sendPhoneCommand({ name: 'fastForward', durationMs: minutes * millisecondsInMinute })
            }
          >
            {minutes} min
          </button>
        ))}
      </div>
      <label className="row">
        Phone’s clock
        <output>{formatOffset(offsetMinutes)}</output>
      </label>
      <div className="buttons">
        <button onClick={() => shiftClock(-millisecondsInHour)}>−1 h</button>
        <button onClick={() => shiftClock(millisecondsInHour)}>+1 h</button>
        <button onClick={() => shiftClock(-useSystemState.getState().clockOffsetMs)}>Now</button>
      </div>
    </Group>
  );
}

function shiftClock(offsetMs: number): void {
  sendPhoneCommand({ name: 'shiftClock', offsetMs });
}

function formatOffset(minutes: number): string {
  if (minutes === 0) return 'On time';
  return minutes > 0 ? `${minutes} min ahead` : `${-minutes} min behind`;
}
