// Makes a browser treat the document viewport the way a phone does.
const VIEWPORT_SELECTOR = '[data-testid$="viewport"]';
const PAGES_SELECTOR = '[data-testid="viewport-pages"]';
const GESTURE_SELECTOR = `${PAGES_SELECTOR}, [data-testid="selection-outline"]`;

function dispatchTrackpadEvent({ target, clientX, clientY }, deltaX, deltaY) {
  // Chromium replaces a deltaY of 0 with one derived from wheelDeltaY.
  const deltas = { deltaX, deltaY: deltaY || Number.EPSILON, wheelDeltaY: 1 };
  target.dispatchEvent(new WheelEvent('wheel', { clientX, clientY, ...deltas, bubbles: true }));
}

/**
 * Gesture Handler reads wheel events as a trackpad pan, but it reverses their direction, drops the
 * first, and ignores a mouse wheel, which it recognizes by a wheelDeltaY that is a multiple of 120.
 */
function replaceWheelEvent(event) {
  if (event.isTrusted && event.target.closest(PAGES_SELECTOR)) {
    event.stopPropagation();
    dispatchTrackpadEvent(event, 0, 0);
    dispatchTrackpadEvent(event, -event.deltaX, -event.deltaY);
  }
}

/** A browser follows a tap with mouse events, which would blur the input that the tap focused. */
function preventMouseEffects({ target, pointerType }) {
  if (target.closest(GESTURE_SELECTOR) && !target.closest('button')) {
    // The listener is on the target, because the tap may unmount it before the touch ends.
    const eventName = pointerType === 'touch' ? 'touchend' : 'mousedown';
    target.addEventListener(eventName, event => event.cancelable && event.preventDefault(), {
      once: true,
    });
  }
}

export function adaptViewportScrolling() {
  window.addEventListener('wheel', replaceWheelEvent, { capture: true });
  window.addEventListener('pointerdown', preventMouseEffects, { capture: true });

  // A browser scrolls a view with hidden overflow to show the caret.
  const styleSheet = new CSSStyleSheet();
  styleSheet.insertRule(`${VIEWPORT_SELECTOR} { overflow: clip !important }`);
  document.adoptedStyleSheets.push(styleSheet);
}
