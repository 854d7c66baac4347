import { button, create, icon, sameData } from './dom';
import { illustrated } from './illustrated';
import type { Typesetter } from './typesetter';
import type { PageSet } from './view';

/** How a narrow screen is shared between passage and question. A wide one always shows both. */
type Layout = 'alone' | 'hidden' | 'split' | 'full';

export function createPassagePane(typesetter: Typesetter, onLayout: (layout: Layout) => void) {
  const element = create('section', { class: 'passage', 'aria-label': 'Passage', tabindex: '0' });
  const scrollTops = new Map<string, number>();
  let shown: PageSet | undefined;
  let layout: Layout = 'alone';

  const shrink = button({ class: 'resize' }, () => arrange(layout === 'full' ? 'split' : 'hidden'));
  const grow = button({ class: 'resize' }, () => arrange(layout === 'hidden' ? 'split' : 'full'));
  const bar = create('div', { class: 'divider' }, shrink, grow);

  /** A pane that is out of sight has no scroll position to read. */
  function rememberScroll() {
    if (shown && element.clientHeight > 0) scrollTops.set(shown.id, element.scrollTop);
  }

  function restoreScroll() {
    if (shown) element.scrollTop = scrollTops.get(shown.id) ?? 0;
  }

  function setLayout(next: Layout) {
    layout = next;
    shrink.replaceChildren(icon('up'), next === 'full' ? 'Show question' : 'Hide passage');
    grow.replaceChildren(icon('down'), next === 'hidden' ? 'Show passage' : 'Expand passage');
    shrink.hidden = next === 'hidden';
    grow.hidden = next === 'full';
    onLayout(next);
  }

  function arrange(next: Layout) {
    const hadFocus = bar.matches(':focus-within');
    // Expanding can pull the text back from its end; the reader's place moves only if they scroll.
    if (!(layout === 'full' && isAtEnd() && element.scrollTop < (scrollTops.get(shown?.id ?? '') ?? 0))) {
      rememberScroll();
    }
    setLayout(next);
    restoreScroll();
    if (hadFocus && next !== 'split') (next === 'full' ? shrink : grow).focus();
  }

  const isAtEnd = () => element.scrollTop + element.clientHeight >= element.scrollHeight - 1;

  function show(set: PageSet | undefined, questionTurned: boolean) {
    if (!sameData(set, shown)) {
      rememberScroll();
      if (set?.id !== shown?.id) setLayout(set ? 'split' : 'alone');
      shown = set;
      const passage = set && illustrated(typesetter, set.passage, set.imageUrl, 'Image for this passage');
      element.replaceChildren(create('div', { class: 'column' }, passage ?? ''));
      restoreScroll();
    }
    if (questionTurned && layout === 'full') arrange('split');
  }

  setLayout('alone');
  return { element, bar, show };
}
