const NOTCH = { top: 47, bottom: 34 };

/** `scale` is the size of its pictures on the contact sheet. */
export const DEVICES = [
  { name: 'phone', width: 390, height: 844, insets: NOTCH, scale: 1 },
  { name: 'large text', width: 390, height: 844, insets: NOTCH, fontSize: 34, scale: 1 },
  { name: 'small phone', width: 320, height: 568, insets: { top: 20 }, scale: 1 },
  {
    name: 'landscape',
    width: 844,
    height: 390,
    insets: { left: 47, right: 47, bottom: 21 },
    scale: 0.64,
  },
  { name: 'tablet', width: 1180, height: 820, insets: { top: 24, bottom: 20 }, scale: 0.32 },
];

/** Runs in the page. Logs and conversations keep their own place. */
export function scrollTo(end) {
  for (const element of document.querySelectorAll('div:not([role=log], [role=log] *), main')) {
    if (getComputedStyle(element).overflowY === 'auto') {
      element.scrollTop = end === 'bottom' ? element.scrollHeight : 0;
    }
  }
}
