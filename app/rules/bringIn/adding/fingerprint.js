import { strToU8 } from 'fflate';

const inBase36 = (hash) => (hash >>> 0).toString(36).padStart(7, '0');

/**
 * 64 bits that tell one record's bytes from another's. It is no defence against a forger.
 * It takes four bytes a step, since a compendium is tens of megabytes and Hermes has no JIT.
 */
export function fingerprintOfBytes(bytes) {
  const aligned = bytes.byteOffset % 4 === 0 ? bytes : bytes.slice();
  const words = new Int32Array(aligned.buffer, aligned.byteOffset, aligned.length >> 2);
  const { imul } = Math;
  let first = bytes.length;
  let second = bytes.subarray(words.length * 4).reduce((tail, byte) => (tail << 8) | byte, 1);
  for (let at = 0, end = words.length; at < end; at += 1) {
    first = imul(first ^ words[at], 0x9e3779b1);
    first ^= first >>> 15;
    second = imul(second + first, 0x85ebca6b);
    second ^= second >>> 13;
  }
  return inBase36(first) + inBase36(second);
}

export const fingerprintOf = (value) => fingerprintOfBytes(strToU8(JSON.stringify(value)));
