const handlers = [];

document.addEventListener('keydown', (event) => event.key === 'Escape' && handlers.at(-1)?.(), true);

export function onBack(handler) {
  handlers.push(handler);
  return () => void handlers.splice(handlers.lastIndexOf(handler), 1);
}
