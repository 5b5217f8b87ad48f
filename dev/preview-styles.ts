/**
 * A browser scrolls an `overflow: hidden` container to reveal a focused field, which displaces a
 * sheet that is still sliding in. A phone's views do not scroll, and neither does `overflow: clip`.
 */
export function addPreviewStyles(): void {
  const style = document.createElement('style')
  style.textContent = "[role='dialog'] > div { overflow: clip !important }"
  document.head.append(style)
}
