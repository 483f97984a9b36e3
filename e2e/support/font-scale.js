/**
 * Runs in the page. react-native-web has no system text size, so this enlarges each Text and
 * TextInput as a phone would: by fontScale, up to its maxFontSizeMultiplier.
 */
export function simulateFontScale(fontScale) {
  const scaledElements = new WeakSet();

  function getMaxMultiplier(element) {
    const fiberKey = Object.keys(element).find(key => key.startsWith('__reactFiber'));
    for (
      let fiber = element[fiberKey]?.return;
      fiber && !fiber.stateNode?.tagName;
      fiber = fiber.return
    ) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) {
        return 1;
      }
      if (maxFontSizeMultiplier) {
        return maxFontSizeMultiplier;
      }
    }
    return Infinity;
  }

  function scaleElement(element) {
    scaledElements.add(element);
    const multiplier = Math.min(fontScale, getMaxMultiplier(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `${parseFloat(fontSize) * multiplier}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * multiplier}px`;
  }

  new MutationObserver(() => {
    const elements = [...document.querySelectorAll('[dir=auto]')];
    elements.filter(element => !scaledElements.has(element)).forEach(scaleElement);
  }).observe(document, { childList: true, subtree: true });
}
