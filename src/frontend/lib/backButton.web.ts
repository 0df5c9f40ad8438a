/** In a browser, Escape is Back, unless an open sheet takes it. */
export function interceptBack(handler: () => void): () => void {
  function onKey({key}: KeyboardEvent) {
    if (key === 'Escape' && !document.querySelector('[aria-modal]')) handler();
  }
  document.addEventListener('keydown', onKey);
  return () => document.removeEventListener('keydown', onKey);
}
