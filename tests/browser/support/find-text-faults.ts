/**
 * Runs in the page, so it uses nothing from outside its body. Returns a description of each text
 * that is clipped, leaves its container, overlaps another text or breaks inside a word.
 * `appText` holds the catalogue's strings; any other text is the user's and may be truncated.
 */
export function findTextFaults(appText) {
  const TOLERANCE_PX = 1.5;
  const WORD_PATTERN = /[\p{Script=Latin}\p{Script=Cyrillic}]{3,}|\d+[.,]\d+/gu;
  const root = [...document.querySelectorAll('[role="dialog"]')].at(-1) ?? document.body;
  const faults = [];

  function getAncestors(element) {
    return element === document.body ? [] : [element, ...getAncestors(element.parentElement)];
  }

  function getLineRects(node, start = 0, end = node.length) {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter((rect) => rect.width > 0);
  }

  function isScroller(element, axis) {
    return ['auto', 'scroll'].includes(getComputedStyle(element)[`overflow${axis}`]);
  }

  function isSwiped(element) {
    return new DOMMatrix(getComputedStyle(element).transform).e !== 0;
  }

  function isTruncatable(element) {
    const { textOverflow, webkitLineClamp } = getComputedStyle(element);
    return textOverflow === 'ellipsis' || webkitLineClamp !== 'none';
  }

  /** Returns the central half of each line of text, which the glyphs certainly cover. */
  function getInkRects(node) {
    return [...node.data.matchAll(/\S+/g)]
      .flatMap(({ 0: word, index }) => getLineRects(node, index, index + word.length))
      .map(({ x, y, width, height }) => new DOMRect(x, y + height / 4, width, height / 2));
  }

  function isOutsideContainer({ element, rects }) {
    const ancestors = getAncestors(element);
    if (ancestors.some((ancestor) => isScroller(ancestor, 'X') || isSwiped(ancestor))) return false;
    const scrollerIndex = ancestors.findIndex((ancestor) => isScroller(ancestor, 'Y'));
    return ancestors.some((ancestor, index) => {
      const box = ancestor.getBoundingClientRect();
      if (box.width === 0 || box.height === 0) return false;
      const isHeightBinding = scrollerIndex === -1 || index < scrollerIndex;
      return rects.some(
        (rect) =>
          rect.left < box.left - TOLERANCE_PX ||
          rect.right > box.right + TOLERANCE_PX ||
          (isHeightBinding &&
            getComputedStyle(ancestor).overflowY === 'hidden' &&
            (rect.top < box.top || rect.bottom > box.bottom)),
      );
    });
  }

  function findBrokenWord({ node }) {
    return [...node.data.matchAll(WORD_PATTERN)].find(({ 0: word, index }) => {
      const lineTops = getLineRects(node, index, index + word.length).map((rect) =>
        Math.round(rect.top),
      );
      const followsSoftHyphen = node.data[index - 1] === '\u00ad';
      const isAppWord = appText.includes(word) || /^\d/.test(word);
      return isAppWord && !followsSoftHyphen && new Set(lineTops).size > 1;
    })?.[0];
  }

  function intersect(first, second) {
    return (
      Math.min(first.right, second.right) - Math.max(first.left, second.left) > TOLERANCE_PX &&
      Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) > TOLERANCE_PX
    );
  }

  const texts = [...root.querySelectorAll(':not(option, script, style, textarea)')]
    .filter((element) =>
      element.checkVisibility({ opacityProperty: true, visibilityProperty: true }),
    )
    .flatMap((element) => [...element.childNodes])
    .filter((node) => node.nodeType === Node.TEXT_NODE && node.data.trim() !== '')
    .map((node) => ({
      node,
      element: node.parentElement,
      rects: getInkRects(node),
      // Texts in different layers cover each other by design: a toast, or content under a footer.
      layer: getAncestors(node.parentElement).find(
        (ancestor) =>
          isScroller(ancestor, 'Y') ||
          ['absolute', 'fixed'].includes(getComputedStyle(ancestor).position),
      ),
    }));

  for (const { element, node } of texts.filter((text) => isTruncatable(text.element))) {
    const isTruncated =
      element.scrollWidth > element.clientWidth + TOLERANCE_PX ||
      element.scrollHeight > element.clientHeight * 1.3;
    if (isTruncated && appText.includes(`"${node.data}"`)) faults.push(`truncated: ${node.data}`);
  }

  const wrappingTexts = texts.filter((text) => !isTruncatable(text.element));
  for (const [index, text] of wrappingTexts.entries()) {
    if (isOutsideContainer(text)) faults.push(`outside its container: ${text.node.data}`);
    const brokenWord = findBrokenWord(text);
    if (brokenWord) faults.push(`breaks inside "${brokenWord}": ${text.node.data}`);
    const overlappedText = wrappingTexts
      .slice(index + 1)
      .find(
        ({ layer, rects }) =>
          layer === text.layer &&
          rects.some((rect) => text.rects.some((other) => intersect(rect, other))),
      );
    if (overlappedText) faults.push(`overlaps "${overlappedText.node.data}": ${text.node.data}`);
  }

  for (const input of root.querySelectorAll('input[inputmode="decimal"]')) {
    if (input.scrollWidth > input.clientWidth + TOLERANCE_PX)
      faults.push(`clipped field: ${input.value}`);
  }
  return faults.map((fault) => fault.slice(0, 160));
}
