import { SECOND } from './india-time';

/** The device's two clocks. The wall clock can be set; the monotonic one stops in sleep and restarts with the app. */
export interface DeviceTime {
  wall: number;
  monotonic: number;
}

/** How long an attempt has run, as at the device time that it holds. */
export interface ExamClock extends DeviceTime {
  /** Vouched for by the server and the monotonic clock. */
  sureMs: number;
  /** Further time that only the wall clock saw: a sleep, a restart, or a clock set forward. */
  unsureMs: number;
}

/** The two clocks are never read at quite the same instant, and that noise must not add up. */
const NOISE_MS = 250;
/** A reply can be this old when it arrives, since that is when a request gives up. */
const SLOWEST_REPLY_MS = 15 * SECOND;

export const elapsedOn = ({ sureMs, unsureMs }: ExamClock): number => sureMs + unsureMs;

export const clockAt = (elapsedMs: number, device: DeviceTime): ExamClock => ({
  ...device,
  sureMs: Math.max(0, elapsedMs),
  unsureMs: 0,
});

/** Moves on by the larger of the two clocks' gaps, so neither sleep nor setting the clock back gains time. */
export function advanceClock(clock: ExamClock, device: DeviceTime): ExamClock {
  const sureGap = Math.max(0, device.monotonic - clock.monotonic);
  const beyond = device.wall - clock.wall - sureGap;
  return {
    ...device,
    sureMs: clock.sureMs + sureGap,
    unsureMs: clock.unsureMs + (beyond > NOISE_MS ? beyond : 0),
  };
}

/** Takes the server's word, except that a slow reply does not wind the clock back and reopen a section. */
export function anchorClock(clock: ExamClock, serverElapsedMs: number, device: DeviceTime): ExamClock {
  const { sureMs } = advanceClock(clock, device);
  const lag = sureMs - serverElapsedMs;
  return clockAt(lag > 0 && lag <= SLOWEST_REPLY_MS ? sureMs : serverElapsedMs, device);
}

/** A clock read back after a restart, of which the monotonic clock knows nothing. */
export const restartClock = (stored: ExamClock, device: DeviceTime): ExamClock =>
  advanceClock({ ...stored, monotonic: device.monotonic }, device);

/** "35:00" or "1:59:07". */
export function formatTimer(seconds: number): string {
  const twoDigits = (value: number) => String(value % 60).padStart(2, '0');
  const hours = Math.floor(seconds / 3600);
  return `${hours > 0 ? `${hours}:` : ''}${twoDigits(Math.floor(seconds / 60))}:${twoDigits(seconds)}`;
}
