const LONGEST = 50;

/** A title as a file name that is safe everywhere: no path, no reserved character, and under 255 bytes. */
export function fileName(title, ending) {
  const words = title
    .normalize('NFC')
    .replace(/['’]/g, '')
    .match(/[\p{L}\p{M}\p{N}]+/gu);
  const stem = [...(words ?? ['card']).join('-')].slice(0, LONGEST).join('');
  return stem.replace(/-$/, '') + ending;
}
