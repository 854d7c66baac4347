import { create, sameData } from './dom';
import { illustrated } from './illustrated';
import { createOptions } from './options';
import { explanation, verdict } from './solution';
import type { Typesetter } from './typesetter';
import type { PageQuestion, QuestionPageView } from './view';

/** How much of the explanation is brought into view with the verdict, in points. */
const EXPLANATION_GLIMPSE = 120;

const contentOf = ({ id, stem, imageUrl, options }: PageQuestion) => [id, stem, imageUrl, options];

export function createQuestionPane(typesetter: Typesetter, onChoose: (index: number) => void) {
  const heading = create('h2', { class: 'caption' });
  const body = create('div');
  const outcome = create('div', { role: 'status' });
  const reasoning = create('div', { class: 'explanation' });
  const element = create(
    'section',
    { class: 'question', 'aria-label': 'Question', tabindex: '0' },
    create('div', { class: 'column' }, heading, body, outcome, reasoning),
  );
  let options: ReturnType<typeof createOptions> | undefined;

  function build({ stem, imageUrl, options: texts }: PageQuestion) {
    const hadFocus = body.matches(':focus-within');
    options = createOptions(typesetter, texts, onChoose);
    const wording = illustrated(typesetter, stem, imageUrl, 'Image for this question');
    wording.classList.add('stem');
    body.replaceChildren(wording, options.element);
    if (hadFocus) element.focus({ preventScroll: true });
  }

  // scrollIntoView would also move the host's own scrolling ancestors.
  function bringVerdictIntoView() {
    const { top, bottom } = outcome.getBoundingClientRect();
    const pane = element.getBoundingClientRect();
    const distance = Math.min(bottom + EXPLANATION_GLIMPSE - pane.bottom, top - pane.top);
    if (distance <= 0) return;
    const still = matchMedia('(prefers-reduced-motion: reduce)').matches;
    element.scrollBy({ top: distance, behavior: still ? 'auto' : 'smooth' });
  }

  function show(view: QuestionPageView, previous?: QuestionPageView) {
    const { question, reveal, chosenIndex } = view;
    const turned = question.id !== previous?.question.id;
    if (turned) element.scrollTop = 0;
    heading.textContent = view.heading ?? '';
    heading.hidden = !view.heading;
    if (!previous || !sameData(contentOf(question), contentOf(previous.question))) build(question);
    options?.paint(view);
    options?.annotate(view);

    if (turned || !sameData([reveal, chosenIndex], [previous?.reveal, previous?.chosenIndex])) {
      outcome.replaceChildren(...(reveal ? [verdict(reveal, chosenIndex)] : []));
    }
    if (reveal?.explanation !== previous?.reveal?.explanation) {
      reasoning.replaceChildren(...explanation(typesetter, reveal?.explanation ?? ''));
    }
    if (!turned && reveal && !previous?.reveal) bringVerdictIntoView();
  }

  return { element, show, paintOptions: (view: QuestionPageView) => options?.paint(view) };
}
