// Renders the scores into assets/audio/ and checks the encoded files: `npm run music [-- tavern boss]`.
import { existsSync, mkdirSync, statSync } from 'node:fs';
import { AMBIENCE } from './ambience.mjs';
import { readScore } from './notation.mjs';
import { perform } from './performance.mjs';
import SCORES from './scores/index.mjs';
import { RATE, edgeLevels, gainOf, loopFrames, mixInto, seamOf, seeded, silence } from './signal.mjs';
import * as studio from './studio.mjs';

const OUTPUT = 'assets/audio';
const LOUDNESS = -18;
const MAX_BYTES = 12e6 / SCORES.length;

/** Each stem is measured and set to its written level, so the balance does not depend on the samples. */
function mix(score) {
  const { notes, steps } = readScore(score);
  const frames = loopFrames(score, steps);
  const loopMs = (frames / RATE) * 1000;
  const loop = silence(frames);
  const addAt = (level, stem, into) => mixInto(into, stem, gainOf(level - studio.measure(stem).loudness));

  for (const [name, part] of Object.entries(score.parts)) {
    const stem = `${score.id}-${name}`;
    const own = notes.filter((note) => note.part === name);
    const midi = perform(part, own, { stepMs: loopMs / steps, loopMs, between: seeded(stem) });
    addAt(LOUDNESS + part.level, studio.synthesise(stem, midi, score.room), loop);
  }
  for (const [name, level] of Object.entries(score.ambience)) {
    addAt(LOUDNESS + level, AMBIENCE[name](frames, seeded(`${score.id}-${name}`)), loop);
  }
  return addAt(LOUDNESS, loop, silence(frames));
}

/** Measures the file as a player would decode it. */
function inspect(file, master) {
  const decoded = studio.decode(file);
  const { loudness, range, peak } = studio.measure(decoded, 'true');
  const { step, ordinary } = seamOf(decoded);
  const wanted = edgeLevels(master);
  const dip = Math.max(...edgeLevels(decoded).map((level, side) => wanted[side] - level));
  const extra = (decoded.length - master.length) / 2;
  const { size } = statSync(file);
  const rules = {
    [`loudness within 0.5 LU of ${LOUDNESS} LUFS`]: Math.abs(loudness - LOUDNESS) <= 0.5,
    'true peak at most -1 dBTP': peak <= -1,
    'no samples added or lost': extra === 0,
    'seam step no larger than ordinary steps': step <= ordinary,
    'level at the seam within 1 dB of the mix': dip <= 1,
    [`at most ${MAX_BYTES} bytes`]: size <= MAX_BYTES,
  };
  return {
    broken: Object.keys(rules).filter((rule) => !rules[rule]),
    figures: {
      seconds: decoded.length / 2 / RATE,
      kB: Math.round(size / 1000),
      LUFS: loudness,
      'range LU': range,
      dBTP: peak,
      'extra samples': extra,
      'seam step': Number(step.toFixed(4)),
      'ordinary step': Number(ordinary.toFixed(4)),
      'seam dip dB': Number(dip.toFixed(2)),
    },
  };
}

const ids = SCORES.map((score) => score.id);
const asked = process.argv.length > 2 ? process.argv.slice(2) : ids;
const unknown = asked.find((id) => !ids.includes(id));
if (unknown) throw new Error(`There is no score "${unknown}". Choose from ${ids.join(', ')}.`);
if (!existsSync(studio.SOUNDFONT)) throw new Error(`No soundfont at ${studio.SOUNDFONT}. ${studio.INSTALL}`);
for (const folder of [OUTPUT, studio.SCRATCH]) mkdirSync(folder, { recursive: true });

const table = {};
for (const score of SCORES.filter(({ id }) => asked.includes(id))) {
  console.log(`Rendering ${score.title}…`);
  const file = `${OUTPUT}/${score.id}.m4a`;
  const master = mix(score);
  studio.encode(master, file);
  studio.drawSpectrogram(master, `${studio.SCRATCH}/${score.id}.png`);
  const { figures, broken } = inspect(file, master);
  table[score.id] = figures;
  for (const rule of broken) console.error(`${file} fails the check: ${rule}.`);
  if (broken.length) process.exitCode = 1;
}
console.table(table);
console.log(`Spectrograms are in ${studio.SCRATCH}/.`);
