import type { Choice } from '@mba/domain/marking';
import { choose, goTo, positionOf, type Sitting, toggleMark } from '@mba/domain/sitting';
import { hasUnsent } from '@mba/domain/sitting-sync';
import { moveSitting, storeSitting, usePlayer } from './player';
import { saveNow, saveSoon } from './player-autosave';
import { submitSitting } from './player-submission';

/** What the taker can do. Each move is written to the phone at once. */
export function actionsFor(id: string) {
  function make(move: (sitting: Sitting) => Sitting) {
    const sitting = moveSitting(id, move);
    void storeSitting(id);
    if (sitting && hasUnsent(sitting)) saveSoon(id);
  }

  return {
    goTo(position: number) {
      moveSitting(id, (sitting) => goTo(sitting, position));
      // No answer is at stake, so the next question is painted first.
      setTimeout(() => void storeSitting(id));
    },
    choose: (position: number, choice: Choice) => make((sitting) => choose(sitting, position, choice)),
    toggleMark: (position: number) => make((sitting) => toggleMark(sitting, position)),
    submit: () => submitSitting(id),
    /** Time counts towards the question on screen until the returned function is called. */
    watch(): () => void {
      moveSitting(id);
      usePlayer.setState({ watchedId: id });
      make((sitting) => goTo(sitting, positionOf(sitting)));
      return () => {
        const sitting = moveSitting(id);
        if (usePlayer.getState().watchedId === id) usePlayer.setState({ watchedId: null });
        void storeSitting(id);
        // Timers stop in the background, so this may be the last chance to send.
        if (sitting && hasUnsent(sitting)) saveNow(id);
      };
    },
  };
}

export type PlayerActions = ReturnType<typeof actionsFor>;
