/** Hands `onText` any paste that is longer than `limit`, before a text box spends seconds laying it out. */
export function watchLongPastes(limit, onText) {
  function intercept(event) {
    const text = event.clipboardData.getData('text/plain');
    if (text.length <= limit) return;
    event.preventDefault();
    onText(text);
  }
  addEventListener('paste', intercept);
  return () => removeEventListener('paste', intercept);
}
