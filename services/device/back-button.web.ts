const handlers: (() => void)[] = [];

// While capturing, since a text field keeps its key presses to itself.
document.addEventListener('keydown', ({ key }) => key === 'Escape' && handlers.at(-1)?.(), true);

/** In the browser, Escape is the back button. */
export function onBackButton(handler: () => void): () => void {
  handlers.push(handler);
  return () => void handlers.splice(handlers.indexOf(handler), 1);
}
