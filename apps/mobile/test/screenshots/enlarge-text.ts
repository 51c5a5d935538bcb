/** Imitates the phone's 200% text size, which a browser lacks. Each text keeps the scaling limit in its React props. */
export function enlargeText(page) {
  return page.evaluate(() => {
    const updates = Array.from(document.querySelectorAll('#root [dir], #root span, input, textarea'), (element) => {
      let scale = 2;
      let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
      for (; fiber; fiber = fiber.return) {
        const { allowFontScaling = true, maxFontSizeMultiplier = scale } = fiber.memoizedProps ?? {};
        scale = allowFontScaling ? Math.min(scale, maxFontSizeMultiplier) : 1;
      }
      const { fontSize, lineHeight } = getComputedStyle(element);
      return [
        element,
        { fontSize: `${parseFloat(fontSize) * scale}px`, lineHeight: `${parseFloat(lineHeight) * scale}px` },
      ];
    });
    for (const [element, style] of updates) Object.assign(element.style, style);
  });
}
