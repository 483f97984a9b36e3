// Makes a browser scroll the document viewport the way a phone does.
const VIEWPORT_SELECTOR = '[data-testid$="viewport"]';

/**
 * Gesture Handler reads a browser's wheel as a trackpad pan, but reverses its direction and ignores
 * a mouse wheel, which it recognizes by a wheelDeltaY that is a multiple of 120.
 */
function replaceWheelEvent(event) {
  if (event.isTrusted && event.target.closest('[data-testid="viewport-pages"]')) {
    event.stopPropagation();
    const { clientX, clientY, deltaX, deltaY } = event;
    const options = { clientX, clientY, deltaX: -deltaX, deltaY: -deltaY, wheelDeltaY: 1 };
    event.target.dispatchEvent(new WheelEvent('wheel', { ...options, bubbles: true }));
  }
}

export function adaptViewportScrolling() {
  window.addEventListener('wheel', replaceWheelEvent, { capture: true });

  // A browser scrolls a view with hidden overflow to show the caret.
  const styleSheet = new CSSStyleSheet();
  styleSheet.insertRule(`${VIEWPORT_SELECTOR} { overflow: clip !important }`);
  document.adoptedStyleSheets.push(styleSheet);
}
