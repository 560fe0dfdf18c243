/** The text of a rendered tree (`toJSON()`), with a line for each Text that stands by itself. */
export function drawnText(node) {
  if (typeof node === 'string') return node;
  const children = Array.isArray(node) ? node : (node?.children ?? []);
  return children.map(drawnText).join(node?.type === 'Text' ? '' : '\n');
}
