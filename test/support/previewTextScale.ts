interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/**
 * Runs in the page. It multiplies the current elements' font sizes and line heights by `textScale`,
 * as a phone's text setting does. A `textScale` of 1 restores them. It does not change the
 * `fontScale` that `useWindowDimensions` returns.
 */
export function emulateTextScale(textScale: number) {
  const textSelector = '[dir="auto"], [dir="auto"] span, input, textarea';

  // react-native-web drops the props that limit scaling, so they are read from React's tree.
  function getScale(element: HTMLElement) {
    const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
    let fiber = (entry?.[1] as Fiber | undefined)?.return;
    for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(textScale, maxFontSizeMultiplier);
    }
    return textScale;
  }

  function scaleElement(element: HTMLElement) {
    const style = getComputedStyle(element);
    for (const property of ['font-size', 'line-height']) {
      const pixels = parseFloat(style.getPropertyValue(property)) * getScale(element);
      element.style.setProperty(`--scaled-${property}`, pixels ? `${pixels}px` : 'normal');
    }
    element.setAttribute('data-scaled', '');
  }

  document.adoptedStyleSheets = [];
  if (textScale === 1) return;
  document.querySelectorAll<HTMLElement>(textSelector).forEach(scaleElement);
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(`[data-scaled] {
    font-size: var(--scaled-font-size) !important;
    line-height: var(--scaled-line-height) !important;
  }`);
  document.adoptedStyleSheets = [sheet];
}
