import type { Clock } from '../src/clock';

export interface AdjustableClock extends Clock {
  set(instant: Date | string): void;
  advance(durationMs: number): void;
}

/** A clock at an adjustable offset from `baseClock`. With a constant `baseClock`, it stands still between adjustments. */
export function createAdjustableClock(baseClock: Clock): AdjustableClock {
  let offsetMs = 0;
  return {
    now: () => new Date(baseClock.now().getTime() + offsetMs),
    set(instant) {
      offsetMs = new Date(instant).getTime() - baseClock.now().getTime();
    },
    advance(durationMs) {
      offsetMs += durationMs;
    },
  };
}
