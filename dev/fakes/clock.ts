import type { Clock } from '@yedina/backend/dependencies';
import { toSeconds, type Duration } from '../scenarios/time';

export interface FakeClock extends Clock {
  advance(duration: Duration): void;
}

/** The real time, plus however far it has been moved. */
export function createFakeClock(): FakeClock {
  let offsetMilliseconds = 0;
  return {
    now: () => new Date(Date.now() + offsetMilliseconds),
    advance(duration): void {
      offsetMilliseconds += toSeconds(duration) * 1000;
    },
  };
}
