import { renderHtml } from '../render/render';
import { create, parseHtml } from './dom';
import type { PageQuestion } from './view';

const CACHED_TEXTS = 200;
/** Long enough for the question on show to be painted first. */
const IDLE_DELAY_MS = 120;

/** Turns authors' text into DOM, remembering recent texts and working ahead while the reader reads. */
export function createTypesetter() {
  const cache = new Map<string, DocumentFragment>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function typeset(text: string, option: boolean): DocumentFragment {
    const key = `${option}:${text}`;
    const fragment = cache.get(key) ?? parseHtml(renderHtml(text, { option }));
    cache.delete(key);
    cache.set(key, fragment);
    const [oldest] = cache.keys();
    if (cache.size > CACHED_TEXTS && oldest) cache.delete(oldest);
    return fragment;
  }

  return {
    prose: (text: string, option = false) =>
      create('div', { class: 'prose' }, typeset(text, option).cloneNode(true)),

    /** One text at a time, so that a tap never waits behind a whole question. */
    prepare(questions: readonly PageQuestion[], explanation?: string) {
      const queue = questions.flatMap(({ set, stem, options }) => [
        () => typeset(set?.passage ?? '', false),
        () => typeset(stem, false),
        ...options.map((text) => () => typeset(text, true)),
      ]);
      if (explanation) queue.unshift(() => typeset(explanation, false));
      const work = () => {
        queue.shift()?.();
        if (queue.length > 0) timer = setTimeout(work);
      };
      clearTimeout(timer);
      timer = setTimeout(work, IDLE_DELAY_MS);
    },

    stop: () => clearTimeout(timer),
  };
}

export type Typesetter = ReturnType<typeof createTypesetter>;
