const MOST_DRIFT = 8;
const LONGEST_TAP_MS = 400;
/** A touch this soon after scrolling may be meant only to stop it. */
const SETTLING_MS = 200;
const PRESS_EVENTS = [
  ...['pointerdown', 'gotpointercapture', 'pointerup', 'lostpointercapture'],
  ...['touchstart', 'touchmove', 'touchend', 'touchcancel'],
];

const isOnOption = (event: Event) =>
  event.composedPath().some((node) => node instanceof HTMLButtonElement && node.className === 'option');

function isTap(began: TouchEvent, ended: TouchEvent): boolean {
  const [from, to] = [began.changedTouches[0], ended.changedTouches[0]];
  if (!from || !to || ended.timeStamp - began.timeStamp > LONGEST_TAP_MS) return false;
  return Math.hypot(to.screenX - from.screenX, to.screenY - from.screenY) <= MOST_DRIFT;
}

/**
 * Clicks a button as the finger lifts. A browser would first act out a mouse's moves and a change of focus,
 * which on a slow phone is half of the wait. A doubtful touch is left to the browser. Answers how to stop.
 */
export function quickenTaps(): () => void {
  const stopping = new AbortController();
  const watching = { capture: true, passive: true, signal: stopping.signal };
  let began: TouchEvent | undefined;
  let scrolledAt = -Infinity;
  const noteScroll = ({ timeStamp }: Event) => (scrolledAt = timeStamp);

  function begin(event: TouchEvent) {
    began = event.touches.length === 1 ? event : undefined;
    // Scroll events stay inside their shadow root.
    (event.composedPath()[0] as Node).getRootNode().addEventListener('scroll', noteScroll, watching);
  }

  function end(event: TouchEvent) {
    // With two question pages mounted, the first to hear of a tap takes it.
    if (!began || !event.cancelable || event.defaultPrevented || !isTap(began, event)) return;
    // A field needs its change of focus, which puts the keyboard away.
    if (scrolledAt > began.timeStamp - SETTLING_MS || document.activeElement?.matches('input, textarea'))
      return;
    const button = event.composedPath().find((node) => node instanceof HTMLButtonElement);
    if (!button) return;
    event.preventDefault();
    button.click();
  }

  // A finger does not hover, and React would search its tree for each of these.
  const dropHover = (event: PointerEvent) => event.pointerType === 'touch' && event.stopPropagation();
  addEventListener('pointerover', dropHover, watching);
  addEventListener('pointerout', dropHover, watching);
  // Nor does the host act on an option's own events, and its handlers for them are slow.
  const keepFromHost = (event: Event) => isOnOption(event) && event.stopPropagation();
  for (const name of PRESS_EVENTS) addEventListener(name, keepFromHost, watching);
  addEventListener('touchstart', begin, watching);
  addEventListener('touchend', end, { ...watching, passive: false });
  return () => stopping.abort();
}
