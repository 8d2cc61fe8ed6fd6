/** Runs in the page. Lists untranslated keys, clipped text, broken Tamil words, horizontal overflow and unusable controls. */
export function findLayoutDefects({isTextEnlarged}) {
  const MIN_TARGET_SIZE = 47.5;
  const MIN_CALENDAR_DAY_WIDTH = 44;
  const KEY_PATTERN = /^[a-z][a-zA-Z]+(\.\w+)+$|\{\{|\b(undefined|null|NaN)\b/;
  const TAMIL_WORD_PATTERN = /\p{Script=Tamil}+/gu;
  const FILE_NAME_PATTERN = /\.(csv|xlsx?|pdf)$/;
  const CONTROL_SELECTOR = ['button', 'tab', 'radio', 'checkbox', 'switch']
    .map(role => `[role=${role}]`)
    .join();

  // The map is a stand-in whose pins lie partly outside its viewport, so it is not checked.
  const isVisible = element =>
    element.checkVisibility({
      opacityProperty: true,
      visibilityProperty: true,
    }) && !element.closest('[aria-hidden=true], [inert], [data-testid=map]');

  /** Text may extend past an edge only inside something that scrolls in that direction. */
  function isCutOff(textNode) {
    const range = document.createRange();
    range.selectNodeContents(textNode);
    const {left, right} = range.getBoundingClientRect();
    const {parentElement} = textNode;
    // Wrapped text keeps a trailing space, which may hang over the edge.
    const tolerance = parseFloat(getComputedStyle(parentElement).fontSize) / 3;
    for (
      let element = parentElement;
      element;
      element = element.parentElement
    ) {
      const {overflowX} = getComputedStyle(element);
      if (overflowX === 'auto' || overflowX === 'scroll') {
        return false;
      }
      const bounds = element.getBoundingClientRect();
      if (
        overflowX !== 'visible' &&
        (left < bounds.left - tolerance || right > bounds.right + tolerance)
      ) {
        return true;
      }
    }
    return left < -tolerance || right > window.innerWidth + tolerance;
  }

  function listBrokenWords(textNode) {
    const range = document.createRange();
    return [...textNode.textContent.matchAll(TAMIL_WORD_PATTERN)]
      .filter(match => {
        range.setStart(textNode, match.index);
        range.setEnd(textNode, match.index + match[0].length);
        const lineTops = [...range.getClientRects()].map(({top}) => top);
        return new Set(lineTops).size > 1;
      })
      .map(([word]) => word);
  }

  const isLineClamped = element =>
    getComputedStyle(element).overflowY !== 'visible' &&
    element.scrollHeight > element.clientHeight + 4;

  const defects = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const text = node.textContent.trim();
    if (!text || !isVisible(node.parentElement)) {
      continue;
    }
    if (KEY_PATTERN.test(text) && !FILE_NAME_PATTERN.test(text)) {
      defects.push(`Untranslated text: ${text}`);
    }
    if (isCutOff(node) || isLineClamped(node.parentElement)) {
      defects.push(`Clipped text: ${text}`);
    }
    // Rows make room for a word by the system's font scale, which the enlarging CSS cannot set.
    if (!isTextEnlarged) {
      defects.push(
        ...listBrokenWords(node).map(word => `Broken word: ${word}`),
      );
    }
  }
  for (const control of [...document.querySelectorAll(CONTROL_SELECTOR)].filter(
    isVisible,
  )) {
    const name = control.ariaLabel || control.textContent;
    if (!name) {
      defects.push(`Control without a label: ${control.role}`);
    }
    // A calendar's seven columns cannot each be 48 dp wide on a 320 dp screen.
    const isNarrowCalendarDay =
      window.innerWidth < 7 * MIN_TARGET_SIZE &&
      control.closest('[data-testid=days]');
    const minWidth = isNarrowCalendarDay
      ? MIN_CALENDAR_DAY_WIDTH
      : MIN_TARGET_SIZE;
    if (
      control.offsetWidth < minWidth ||
      control.offsetHeight < MIN_TARGET_SIZE
    ) {
      defects.push(`Touch target below 48 dp: ${name}`);
    }
  }
  if (document.documentElement.scrollWidth > window.innerWidth) {
    defects.push('The page overflows horizontally');
  }
  return defects;
}
