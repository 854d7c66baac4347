import { paletteStateOf } from '@mba/domain/palette';
import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { type LocalAttempt, myAttempt, usePlayer } from '@/src/stores/player';

/**
 * Part of an attempt that is on this phone. The attempt changes every second, so select only what is shown.
 * It outlasts the attempt's removal, until the parent has unmounted the caller.
 */
export function useAttempt<Part>(id: string, select: (attempt: LocalAttempt) => Part): Part {
  const [first] = useState(() => myAttempt(id));
  if (!first) throw new Error('That attempt is not on this phone.');
  return usePlayer(useShallow(({ attempts }) => select(attempts[id] ?? first)));
}

/** Each section with its questions' positions and palette states. */
export function useSections(id: string) {
  const { test, questions } = useAttempt(id, ({ sitting: { test, questions } }) => ({ test, questions }));
  const states = useAttempt(id, ({ sitting }) => sitting.sheet.entries.map(paletteStateOf));
  return test.sections.map(({ section }, index) => {
    const cells = states
      .map((state, position) => ({ state, position }))
      .filter(({ position }) => questions[position]?.sectionIndex === index);
    return { section, cells, states: cells.map(({ state }) => state) };
  });
}
