/** Loaded on demand, because in a browser view-shot brings a whole page renderer with it. */
export async function capturePng(view) {
  const { captureRef } = await import('react-native-view-shot');
  return captureRef(view, { format: 'png', result: 'data-uri' });
}
