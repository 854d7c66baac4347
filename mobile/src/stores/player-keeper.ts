import { anchorClock, elapsedOn } from '@mba/domain/exam-clock';
import { SECOND } from '@mba/domain/india-time';
import { hasSurelyExpired, phaseOf, type Sitting } from '@mba/domain/sitting';
import { hasUnsent } from '@mba/domain/sitting-sync';
import { onWake } from '@/src/services/connectivity';
import { onServerTime } from '@/src/services/server-clock';
import { onServerEvent } from '@/src/services/socket';
import { outboxLoaded } from './outbox';
import {
  deviceTime,
  loadSittings,
  moveSitting,
  myAttempt,
  mySittings,
  storeSitting,
  usePlayer,
} from './player';
import { saveNow, stopAutosaves } from './player-autosave';
import { submissions, submitSitting } from './player-submission';

/** How much time a kill can lose, from the question's own time and from the clock's last known reading. */
const STORE_EVERY_MS = 5 * SECOND;

const beatOf = ({ clock }: Sitting) => Math.floor(elapsedOn(clock) / STORE_EVERY_MS);
const running = () => mySittings().filter(({ submitted }) => !submitted);

/** What `review` last saw of each sitting; moves between two reviews also bring the time forward. */
type Seen = Map<string, Sitting>;

/** Does whatever the passing of time has made due. */
function review(id: string, seen: Seen) {
  const before = seen.get(id);
  const sitting = moveSitting(id);
  if (!sitting) return;
  seen.set(id, sitting);
  const watched = usePlayer.getState().watchedId === id;
  if (watched && hasSurelyExpired(sitting)) return submitSitting(id);

  const jumped = sitting.clock.unsureMs > (before?.clock.unsureMs ?? 0);
  const locked = phaseOf(sitting) === 'timeUp' && (!before || phaseOf(before) === 'open');
  if (jumped || locked) saveNow(id);
  if (jumped || locked || !before || (watched && beatOf(sitting) !== beatOf(before))) void storeSitting(id);
}

/** Runs the signed-in user's clocks, saves and expiries, with the player open or not, until stopped. */
export function keepSittings(): () => void {
  const seen: Seen = new Map();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  function tick() {
    clearTimeout(timer);
    for (const { id } of running()) review(id, seen);
    const waits = running().map(({ clock }) => SECOND - (elapsedOn(clock) % SECOND));
    if (waits.length > 0) timer = setTimeout(tick, Math.ceil(Math.min(...waits)));
  }

  function anchor(serverTime: number) {
    for (const { id } of running()) {
      moveSitting(id, (sitting) => ({
        ...sitting,
        clock: anchorClock(sitting.clock, serverTime - sitting.startedAt, deviceTime()),
      }));
    }
    tick();
  }

  function wake() {
    for (const { id } of running()) saveNow(id);
    tick();
  }

  const stops = [
    onServerTime(anchor),
    onWake(wake),
    onServerEvent((event) => {
      if (event.type === 'attempt.scored' && myAttempt(event.attemptId)) saveNow(event.attemptId);
      if (event.type === 'ready') for (const { id } of running().filter(hasUnsent)) saveNow(id);
    }),
    usePlayer.subscribe((now, before) => {
      const added = Object.keys(now.attempts).some((id) => !before.attempts[id]);
      if (added || now.watchedId !== before.watchedId) {
        clearTimeout(timer);
        timer = setTimeout(tick);
      }
    }),
  ];

  void Promise.all([loadSittings(), outboxLoaded()]).then(() => {
    if (stopped) return;
    // A kill or a full disk can leave the lock without its queued submission, or the reverse.
    for (const { id, submitted } of mySittings())
      if (submitted || submissions.isPending(id)) submitSitting(id);
    wake();
  });

  return () => {
    stopped = true;
    clearTimeout(timer);
    stops.forEach((stop) => stop());
    stopAutosaves();
  };
}
