import { button, create } from './dom';
import type { Typesetter } from './typesetter';
import type { QuestionPageView } from './view';

type Answering = Pick<QuestionPageView, 'chosenIndex' | 'disabled' | 'reveal'>;

/** Left and right are left to the host, which turns the page with them. */
const FOCUS_STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

function stateOf(index: number, { chosenIndex, reveal }: Answering) {
  if (reveal?.correctIndex === index) return 'right';
  if (chosenIndex !== index) return 'plain';
  return reveal && reveal.correctIndex !== null ? 'wrong' : 'chosen';
}

function noteOf(index: number, { chosenIndex, reveal }: Answering): string {
  if (!reveal) return '';
  const share = reveal.shares?.[index];
  const notes = [
    index === chosenIndex && 'Your answer',
    index === reveal.correctIndex && (index === chosenIndex ? 'Correct' : 'Correct answer'),
    share !== undefined && `${Math.round(share * 100)}% chose this`,
  ];
  return notes.filter(Boolean).join(' · ');
}

export function createOptions(
  typesetter: Typesetter,
  texts: readonly string[],
  onChoose: (index: number) => void,
) {
  let locked = false;
  const rows = texts.map((text, index) => {
    const letter = String.fromCharCode('A'.charCodeAt(0) + index);
    const note = create('div', { class: 'note' });
    const radio = button(
      { class: 'option', role: 'radio' },
      () => locked || onChoose(index),
      create('span', { class: 'disc' }, letter),
      create('div', { class: 'wording' }, typesetter.prose(text, true), note),
    );
    return { radio, note };
  });
  const radios = rows.map(({ radio }) => radio);
  const element = create('div', { class: 'options', role: 'radiogroup', 'aria-label': 'Options' }, ...radios);

  // Arrows move the focus without choosing, because in practice a choice is final.
  element.addEventListener('keydown', (event) => {
    const step = FOCUS_STEPS[event.key];
    if (!step) return;
    event.preventDefault();
    const focused = radios.findIndex((radio) => radio === event.target);
    radios[(focused + step + radios.length) % radios.length]?.focus();
  });

  function paint(answering: Answering) {
    locked = Boolean(answering.disabled || answering.reveal);
    radios.forEach((radio, index) => {
      radio.dataset.state = stateOf(index, answering);
      radio.tabIndex = index === (answering.chosenIndex ?? 0) ? 0 : -1;
      radio.setAttribute('aria-checked', String(index === answering.chosenIndex));
      radio.setAttribute('aria-disabled', String(locked));
    });
  }

  /** Apart from `paint`, since new text is the slowest part of a tap's first frame. */
  const annotate = (answering: Answering) =>
    rows.forEach(({ note }, index) => (note.textContent = noteOf(index, answering)));

  return { element, paint, annotate };
}
