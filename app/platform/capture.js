/**
 * Draws a laid-out, opaque view and resolves to a PNG as a data URI. A temporary file would not do: Expo Go on
 * Android keeps it where the app may not read it.
 */
export async function capturePng(view) {
  const { captureRef } = await import('react-native-view-shot');
  return captureRef(view, { format: 'png', result: 'data-uri' });
}
