/** Runs in the page. Lists what is wrong with the layout of the top sheet or screen. */
export function findFlaws({ top = 0, right = 0, bottom = 0, left = 0 }) {
  const MIN_TARGET = 44;
  /** Such a word must fit on a line. A path or an address may be split. */
  const ORDINARY_WORD = /^[\w’]{1,12}\W?$/;
  const RAW_VALUE =
    /[\da-f]{8}-[\da-f]{4}-|\d{4}-\d\d-\d\dT|\b[a-z]+_(project|machine|pressure|expiry|fix|process)\b|\b(undefined|null|NaN)\b/;
  const safe = { top, left, right: innerWidth - right, bottom: innerHeight - bottom };
  const root = document.querySelector('[role=dialog]') ?? document.querySelector('#root');
  const flaws = [];

  /** Whether part of a box is hidden along one axis, where no scrolling would bring it back. */
  function isCut(box, element, overflow, from, to) {
    const sticksOut = (frame) => box[from] < frame[from] - 2 || box[to] > frame[to] + 2;
    for (let parent = element; parent !== document.body; parent = parent.parentElement) {
      const style = getComputedStyle(parent);
      if (style[overflow] === 'auto') return false;
      if (style.textOverflow === 'ellipsis') box = parent.getBoundingClientRect();
      if (style[overflow] !== 'visible' && sticksOut(parent.getBoundingClientRect())) return true;
    }
    return sticksOut(safe);
  }

  function checkText(node) {
    const { data: text, parentElement: element } = node;
    const range = document.createRange();
    range.selectNode(node);
    const box = range.getBoundingClientRect();
    if (isCut(box, element, 'overflowY', 'top', 'bottom')) flaws.push(`cut off: ${text}`);
    if (RAW_VALUE.test(text) && !text.startsWith('TypeError')) flaws.push(`raw value: ${text}`);
    for (const { 0: word, index } of text.matchAll(/\S+/g)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const [first, ...rest] = range.getClientRects();
      if (!first) continue;
      if (isCut(first, element, 'overflowX', 'left', 'right')) flaws.push(`cut off: ${text}`);
      if (ORDINARY_WORD.test(word) && rest.some((part) => part.top > first.top + 2)) {
        flaws.push(`broken word: ${word}`);
      }
    }
  }

  const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const { currentNode: node } = texts;
    if (node.data.trim() && node.parentElement.checkVisibility()) checkText(node);
  }

  for (const target of root.querySelectorAll(
    'button, input, textarea, [role=tab], [aria-checked]',
  )) {
    const { width, height } = target.getBoundingClientRect();
    if (target.checkVisibility() && Math.round(Math.min(width, height)) < MIN_TARGET) {
      flaws.push(`small target: ${target.ariaLabel ?? target.textContent}`);
    }
  }
  for (const element of root.querySelectorAll('div')) {
    const scrolls = getComputedStyle(element).overflowY === 'auto';
    if (scrolls && element.getBoundingClientRect().bottom > innerHeight + 2) {
      flaws.push('a scrolling area ends below the screen');
    }
  }
  return [...new Set(flaws)];
}
