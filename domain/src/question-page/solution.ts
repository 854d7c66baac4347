import { create, icon } from './dom';
import { illustrated } from './illustrated';
import type { Typesetter } from './typesetter';
import type { PageReveal } from './view';

function outcomeOf(correctIndex: number | null, chosenIndex: number | null) {
  if (correctIndex === null) return { state: 'plain', mark: 'minus', words: 'Question voided' } as const;
  if (chosenIndex === null) return { state: 'plain', mark: 'minus', words: 'Not answered' } as const;
  if (chosenIndex === correctIndex) return { state: 'right', mark: 'tick', words: 'Correct' } as const;
  return { state: 'wrong', mark: 'cross', words: 'Incorrect' } as const;
}

export function verdict(reveal: PageReveal, chosenIndex: number | null): HTMLElement {
  const { state, mark, words } = outcomeOf(reveal.correctIndex, chosenIndex);
  const facts = (reveal.facts ?? []).map((fact) => create('div', { class: 'note' }, fact));
  return create(
    'div',
    { class: 'verdict', 'data-state': state },
    create('span', { class: 'disc' }, icon(mark)),
    create('div', { class: 'wording' }, create('strong', {}, reveal.verdict ?? words), ...facts),
  );
}

export const explanation = (typesetter: Typesetter, text: string): Node[] =>
  text.trim() ? [create('h2', { class: 'caption' }, 'Explanation'), illustrated(typesetter, text)] : [];
