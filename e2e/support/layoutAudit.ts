// Both functions run in the page, so they reference nothing outside their own bodies.

/** Scales each text to the cap of its typography token, as a phone at the largest size does. */
export function emulateLargeText(tokens) {
  const styleSheet = new CSSStyleSheet();
  document.adoptedStyleSheets = [styleSheet];
  const scaledClassNames = new Set();

  new MutationObserver(() => {
    for (const element of document.querySelectorAll('[dir=auto], [dir=auto] > span')) {
      if (scaledClassNames.has(element.className)) continue;
      scaledClassNames.add(element.className);
      const { fontSize, lineHeight, fontWeight } = getComputedStyle(element);
      const token = tokens.find(
        (t) =>
          `${t.fontSize}px ${t.lineHeight}px ${t.fontWeight}` ===
          `${fontSize} ${lineHeight} ${fontWeight}`,
      );
      if (!token) continue;
      styleSheet.insertRule(`[class="${element.className}"] {
        font-size: ${token.fontSize * token.maxScale}px !important;
        line-height: ${token.lineHeight * token.maxScale}px !important;
      }`);
    }
  }).observe(document, { childList: true, subtree: true, attributeFilter: ['class'] });
}

/** Lists text that is clipped, overlapped or broken inside a word, and targets under 44 px. */
export function findLayoutFaults() {
  const root = document.querySelector('[aria-modal=true]') ?? document.body;
  const isShown = (element) =>
    element.checkVisibility({ visibilityProperty: true }) && !element.closest('[inert]');
  const isScroller = (element) => getComputedStyle(element).overflowY === 'auto';
  const faults = [];
  const words = [];

  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    if (!isShown(node.parentElement)) continue;
    // A time includes the no-break space before AM or PM.
    for (const { 0: text, index } of node.data.matchAll(/[^ \n–/-]+/g)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + text.length);
      const rectangle = range.getBoundingClientRect();
      if (range.getClientRects().length > 1 && text.length < 20) faults.push(`broken: ${text}`);

      let container = node.parentElement;
      for (; container !== root && !isScroller(container); container = container.parentElement) {
        const bounds = container.getBoundingClientRect();
        const overflowsX = rectangle.left < bounds.left - 1 || rectangle.right > bounds.right + 1;
        const clipsY =
          getComputedStyle(container).overflowY === 'hidden' &&
          rectangle.bottom > bounds.bottom + 1;
        if (bounds.width > 0 && (overflowsX || clipsY)) faults.push(`clipped: ${text}`);
      }
      words.push({ text, rectangle, container, node });
    }
  }

  words.forEach((first, index) => {
    for (const second of words.slice(index + 1)) {
      if (first.container !== second.container || first.node === second.node) continue;
      const getOverlap = (low, high) =>
        Math.min(first.rectangle[high], second.rectangle[high]) -
        Math.max(first.rectangle[low], second.rectangle[low]);
      if (getOverlap('left', 'right') > 1 && getOverlap('top', 'bottom') > 4) {
        faults.push(`overlap: ${first.text} and ${second.text}`);
      }
    }
  });

  const targets = root.querySelectorAll('button, input, [role=tab], [aria-checked]');
  for (const target of [...targets].filter(isShown)) {
    if (target.offsetHeight < 44)
      faults.push(`small target: ${target.ariaLabel ?? target.textContent}`);
  }
  return words.length > 0 ? [...new Set(faults)] : ['no visible text'];
}
