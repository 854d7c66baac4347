import { button, create, icon } from './dom';

const MAX_ZOOM = 5;
const ZOOM_STEP = 1.5;

function pinchOf({ touches }: TouchEvent) {
  const [a, b] = [touches[0], touches[1]];
  if (!a || !b) return undefined;
  const span = Math.hypot(a.clientX - b.clientX, a.clientY - b.clientY);
  return { span, x: (a.clientX + b.clientX) / 2, y: (a.clientY + b.clientY) / 2 };
}

/** A full-screen view of one picture, zoomed by pinching or by buttons and panned by scrolling. */
export function createZoom() {
  const stage = create('div', { class: 'stage', tabindex: '0', role: 'group', 'aria-label': 'Picture' });
  const control = (name: string, onPress: () => void, mark: Node) =>
    button({ 'aria-label': name }, onPress, mark);
  const smaller = control('Zoom out', () => zoomTo(zoom / ZOOM_STEP), icon('minus'));
  const larger = control('Zoom in', () => zoomTo(zoom * ZOOM_STEP), icon('plus'));
  const close = control('Close picture', () => element.close(), icon('cross'));
  const controls = create('div', { class: 'controls' }, smaller, larger, close);
  const element = create('dialog', { class: 'zoom', 'aria-label': 'Enlarged picture' }, stage, controls);
  let zoom = 1;
  let pinchSpan = 0;

  /** Keeps the focus, a point on the screen, over the same spot of the picture. */
  function zoomTo(wanted: number, focus = { x: stage.clientWidth / 2, y: stage.clientHeight / 2 }) {
    const picture = stage.querySelector('.drawing, img');
    if (!picture) return;
    const before = picture.getBoundingClientRect();
    zoom = Math.min(MAX_ZOOM, Math.max(1, wanted));
    stage.style.setProperty('--zoom', String(zoom));
    smaller.setAttribute('aria-disabled', String(zoom === 1));
    larger.setAttribute('aria-disabled', String(zoom === MAX_ZOOM));
    const after = picture.getBoundingClientRect();
    const growth = after.width / before.width;
    stage.scrollBy(
      after.left + (focus.x - before.left) * growth - focus.x,
      after.top + (focus.y - before.top) * growth - focus.y,
    );
  }

  stage.addEventListener('touchstart', (event) => (pinchSpan = pinchOf(event)?.span ?? 0), { passive: true });
  stage.addEventListener('touchmove', (event) => {
    const pinch = pinchOf(event);
    if (!pinch || !pinchSpan) return;
    if (event.cancelable) event.preventDefault();
    zoomTo((zoom * pinch.span) / pinchSpan, pinch);
    pinchSpan = pinch.span;
  });
  // The host's shortcuts must not answer or turn the question behind the picture.
  element.addEventListener('keydown', (event) => event.stopPropagation());

  function open(picture: Element) {
    const copy = create(
      'figure',
      { class: picture.className },
      ...Array.from(picture.children, (part) => part.cloneNode(true)),
    );
    copy.querySelector('.enlarge')?.remove();
    stage.replaceChildren(copy);
    element.showModal();
    const { width = 1, height = 1 } = picture.querySelector('.drawing, img')?.getBoundingClientRect() ?? {};
    stage.style.setProperty('--aspect', String(width / height));
    zoomTo(1);
    stage.scrollTo(0, 0);
  }

  return { element, open, close: () => element.close() };
}
