import { captureRef } from 'react-native-view-shot';

/** Draws a laid-out, opaque view to a PNG and resolves to its uri. iOS gives a bare path. */
export async function capturePng(view) {
  const path = await captureRef(view, { format: 'png', result: 'tmpfile' });
  return path.startsWith('/') ? `file://${path}` : path;
}
