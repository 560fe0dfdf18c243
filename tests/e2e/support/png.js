import { readFileSync } from 'node:fs';
import { PNG } from 'pngjs';

/** The share of the pixels between two heights (each 0 to 1) that are close to a `#rrggbb` colour. */
function shareOf({ width, height, data }, hex, from, to) {
  const wanted = [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));
  const [first, last] = [from, to].map((part) => Math.floor(part * height) * width);
  let close = 0;
  for (let pixel = first; pixel < last; pixel += 1) {
    if (wanted.every((level, channel) => Math.abs(data[pixel * 4 + channel] - level) < 24)) close += 1;
  }
  return close / (last - first);
}

/**
 * Taps a control that shares an image, and decodes the download.
 * Resolves to `{ name, path, width, height, data, opaque, shareOf(hex, from, to) }`.
 */
export async function sharedPng(app, control = 'Share image') {
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap(control)]);
  const path = await download.path();
  const png = PNG.sync.read(readFileSync(path));
  return {
    name: download.suggestedFilename(),
    path,
    width: png.width,
    height: png.height,
    data: png.data,
    opaque: png.data.every((level, at) => at % 4 !== 3 || level === 255),
    shareOf: (hex, from = 0, to = 1) => shareOf(png, hex, from, to),
  };
}
