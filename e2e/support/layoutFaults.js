/** Runs in the page, so it uses nothing from outside its body. Returns one line per fault. */
function findLayoutFaults() {
  const MIN_TARGET_SIZE = 44;
  const TOLERANCE_PX = 1.5;
  const CONTROLS =
    '[role=button], [role=tab], [role=checkbox], [role=radio], [role=link], input:not([role=switch]), textarea';
  // Thai and Chinese break between any two words or characters.
  const SPACED_WORD = /[\p{Script=Latin}\p{Script=Cyrillic}\d]{2,24}/gu;
  // An icon is a private-use character.
  const READABLE_TEXT = /[\p{L}\p{N}]/u;
  const ADDRESS = /@|:\/\//;
  const phone = document.querySelector('.phone');
  const faults = new Set();

  const isShown = element =>
    element.checkVisibility({opacityProperty: true}) &&
    !element.closest('.map, svg');
  const quote = text => `"${text.trim().slice(0, 50)}"`;

  function getTextRects(node, start = 0, end = node.length) {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(rect => rect.width > 0);
  }

  function checkTargetSize(control) {
    const {offsetWidth: width, offsetHeight: height} = control;
    const isInlineLink = getComputedStyle(control).display === 'inline';
    if (!isInlineLink && Math.min(width, height) < MIN_TARGET_SIZE) {
      const name = control.ariaLabel ?? control.textContent;
      faults.add(`target of ${width}x${height}: ${quote(name)}`);
    }
  }

  /** Text may be cut only by its own ellipsis, or by an ancestor that scrolls. */
  function checkClipping(node) {
    const box = node.parentElement.getBoundingClientRect();
    for (
      let ancestor = node.parentElement.parentElement;
      phone.contains(ancestor);
      ancestor = ancestor.parentElement
    ) {
      const {overflowX, overflowY} = getComputedStyle(ancestor);
      const bounds = ancestor.getBoundingClientRect();
      const isCutX =
        box.left < bounds.left - TOLERANCE_PX ||
        box.right > bounds.right + TOLERANCE_PX;
      const isCutY =
        box.top < bounds.top - TOLERANCE_PX ||
        box.bottom > bounds.bottom + TOLERANCE_PX;
      const isControl = ancestor.matches(CONTROLS);
      const isLimit = overflow => isControl || /hidden|clip/.test(overflow);
      if ((isCutX && isLimit(overflowX)) || (isCutY && isLimit(overflowY))) {
        faults.add(`text outside its container: ${quote(node.data)}`);
        return;
      }
      if (overflowX === 'auto' || overflowY === 'auto') {
        return;
      }
    }
  }

  function checkWordBreaks(node) {
    if (ADDRESS.test(node.data)) {
      return;
    }
    for (const {0: word, index} of node.data.matchAll(SPACED_WORD)) {
      const rects = getTextRects(node, index, index + word.length);
      if (rects.some(rect => rect.top >= rects[0].bottom - rect.height / 2)) {
        faults.add(`word broken across lines: ${quote(word)}`);
      }
    }
  }

  [...phone.querySelectorAll(CONTROLS)]
    .filter(isShown)
    .forEach(checkTargetSize);
  const walker = document.createTreeWalker(phone, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    if (READABLE_TEXT.test(node.data) && isShown(node.parentElement)) {
      checkClipping(node);
      checkWordBreaks(node);
    }
  }
  return [...faults];
}

module.exports = {findLayoutFaults};
