import { cssVariables } from '../look';
import { FONT_FACES, STYLES } from './assets.generated.js';
import { create } from './dom';
import { createPassagePane } from './passage-pane';
import { createQuestionPane } from './question-pane';
import { createTypesetter } from './typesetter';
import type { QuestionPage, QuestionPageEvent, QuestionPageView } from './view';
import { createZoom } from './zoom';

const FONTS_ID = 'question-page-fonts';
const COMMON_FACES = [
  '1em Question',
  'bold 1em Question',
  '1em KaTeX_Main',
  'italic 1em KaTeX_Math',
  '1em KaTeX_Size1',
];

/** Browsers ignore fonts declared in a shadow root. Loading them early keeps the first maths from flashing. */
export function installFonts() {
  if (document.getElementById(FONTS_ID)) return;
  document.head.append(create('style', { id: FONTS_ID }, FONT_FACES));
  void Promise.allSettled(COMMON_FACES.map((face) => document.fonts.load(face, 'x₹')));
}

/**
 * Fills `parent` with the question page. Given a height, the page scrolls inside it; given none, it grows.
 * This module carries KaTeX and its fonts, so load it with a dynamic import.
 */
export function mountQuestionPage(
  parent: HTMLElement,
  onEvent: (event: QuestionPageEvent) => void,
): QuestionPage {
  let current: QuestionPageView | undefined;
  const typesetter = createTypesetter();
  const panes = create('div', { class: 'panes' });
  const passage = createPassagePane(typesetter, (layout) => (panes.dataset.layout = layout));
  const question = createQuestionPane(typesetter, choose);
  const zoom = createZoom();
  const page = create('div', { class: 'page' }, panes, zoom.element);
  const host = create('div');

  panes.append(passage.element, passage.bar, question.element);
  panes.addEventListener('click', ({ target }) => {
    const picture = target instanceof Element && target.closest('.picture');
    if (picture && !picture.closest('.option')) zoom.open(picture);
  });
  installFonts();
  host.attachShadow({ mode: 'open' }).append(create('style', {}, STYLES), page);
  parent.append(host);

  /** Painted before the host hears of it, so that a tap never waits for the bridge. */
  function choose(index: number) {
    if (!current) return;
    question.paintOptions({ ...current, chosenIndex: index, reveal: current.revealOnChoice });
    onEvent({ type: 'choose', questionId: current.question.id, index });
  }

  function show(view: QuestionPageView) {
    const previous = current;
    const turned = view.question.id !== previous?.question.id;
    current = view;
    if (view.theme !== previous?.theme) {
      page.style.colorScheme = page.dataset.theme = view.theme;
      for (const [name, value] of Object.entries(cssVariables(view.theme)))
        page.style.setProperty(name, value);
    }
    page.style.setProperty('--scale', String(view.textScale));
    if (turned) zoom.close();
    passage.show(view.question.set ?? undefined, turned);
    question.show(view, previous);
    typesetter.prepare(view.upcoming ?? [], view.revealOnChoice?.explanation);
  }

  // Deferred, so that the listener can already use the page that this returns.
  queueMicrotask(() => host.parentNode && onEvent({ type: 'ready' }));

  return {
    show,
    destroy() {
      typesetter.stop();
      host.remove();
    },
  };
}
