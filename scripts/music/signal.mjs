// Sound is a Float32Array of interleaved stereo frames. A loop has no end: what passes it wraps round.
export const RATE = 48_000;
/** The least length that is both whole AAC frames (1,024 samples) and whole milliseconds. */
const BLOCK = 3072;

export const silence = (frames) => new Float32Array(frames * 2);
export const gainOf = (decibels) => 10 ** (decibels / 20);

/** The loop length nearest to the written tempo that the encoder will not pad. */
export function loopFrames({ bpm, stepsPerBeat }, steps) {
  const seconds = (steps / stepsPerBeat) * (60 / bpm);
  return Math.round((seconds * RATE) / BLOCK) * BLOCK;
}

/** Adds `sound` to `loop`, folding its tail onto the beginning. */
export function mixInto(loop, sound, gain = 1) {
  for (let at = 0; at < sound.length; at++) loop[at % loop.length] += sound[at] * gain;
  return loop;
}

/** Repeatable chance, so that a score always renders the same. Returns `between(low, high)`. */
export function seeded(name) {
  const MODULUS = 2 ** 31 - 1;
  let state = [...name].reduce((sum, letter) => (sum * 131 + letter.charCodeAt(0)) % MODULUS, 7);
  return (low, high) => {
    state = (state * 48_271) % MODULUS;
    return low + ((high - low) * state) / MODULUS;
  };
}

/** The jump from the last frame to the first, and the 99th percentile of all other jumps. */
export function seamOf(loop) {
  const jump = (at) => Math.abs(loop[at] - loop.at(at - 2));
  const jumps = loop.map((_, at) => jump(at)).sort();
  return { step: Math.max(jump(0), jump(1)), ordinary: jumps[Math.floor(jumps.length * 0.99)] };
}

/** The level in decibels of the 10 ms before the seam and of the 10 ms after it. */
export function edgeLevels(loop) {
  const span = (2 * RATE) / 100;
  return [loop.subarray(-span), loop.subarray(0, span)].map(
    (edge) => 10 * Math.log10(edge.reduce((sum, sample) => sum + sample * sample, 0) / span),
  );
}
