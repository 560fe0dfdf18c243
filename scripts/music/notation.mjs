// Turns a score into timed notes. docs/music.md describes the notation.
const LETTERS = { C: 0, D: 2, E: 4, F: 5, G: 7, A: 9, B: 11 };
const ACCIDENTALS = { '': 0, '#': 1, b: -1 };
/** Semitones from a chord's root to its third and its fifth. */
const QUALITIES = { '': [4, 7], m: [3, 7], dim: [3, 6], sus: [5, 7] };
const MARKS = { '': 1, '!': 1.22, '?': 0.72 };
/** Keys of the General MIDI drum kits. */
const DRUMS = { kick: 36, snare: 38, low: 41, high: 45, jingle: 54, crash: 57, shaker: 70, ting: 81 };

function match(pattern, text, kind) {
  const found = pattern.exec(text);
  if (!found) throw new Error(`"${text}" is not a ${kind}.`);
  return found.slice(1);
}

const barsOf = (text) => text.split('|').map((bar) => bar.trim().split(/\s+/));

/** The MIDI key of a name such as `F#4`. */
export function keyOf(name) {
  const [letter, accidental, octave] = match(/^([A-G])([#b]?)(\d)$/, name, 'note');
  return 12 * (Number(octave) + 1) + LETTERS[letter] + ACCIDENTALS[accidental];
}

function chordOf(name) {
  const [root, quality] = match(/^([A-G][#b]?)(m|dim|sus|)$/, name, 'chord');
  return { root: keyOf(`${root}4`), tones: [0, ...QUALITIES[quality]] };
}

function keysOf(sound, chord, part) {
  if (sound === '-') return [];
  if (sound in DRUMS) return [DRUMS[sound]];
  if (!/^(\*|\d+)$/.test(sound)) return [keyOf(sound)];

  const floor = keyOf(part.from);
  const inRegister = (key) => floor + ((((key - floor) % 12) + 12) % 12);
  if (sound === '*') return chord.tones.map((tone) => inRegister(chord.root + tone)).sort((a, b) => a - b);
  const tone = chord.tones[((sound - 1) % 7) / 2];
  if (tone === undefined) throw new Error(`"${sound}" is not a degree of a triad.`);
  return [inRegister(chord.root) + tone + 12 * Math.floor((sound - 1) / 7)];
}

function readBar(tokens, stepsPerBar) {
  let step = 0;
  const events = tokens.map((token) => {
    const [sounds, length = 1, mark] = match(/^([^:!?]+)(?::([\d.]+))?([!?]?)$/, token, 'note');
    const event = { sounds: sounds.split('+'), step, length: Number(length), weight: MARKS[mark] };
    step += event.length;
    return event;
  });
  if (step !== stepsPerBar) throw new Error(`"${tokens.join(' ')}" has ${step} steps, not ${stepsPerBar}.`);
  return events;
}

function sectionNotes({ stepsPerBar, parts }, section, firstStep) {
  const harmony = barsOf(section.chords).map((bar) => bar.map(chordOf));
  const [opening, closing] = section.dynamics;
  return Object.entries(section.play).flatMap(([part, line]) => {
    const bars = barsOf(line).map((tokens) => readBar(tokens, stepsPerBar));
    if (harmony.length % bars.length) throw new Error(`The ${part} line does not fit "${section.name}".`);
    return harmony.flatMap((chords, bar) =>
      bars[bar % bars.length].flatMap(({ sounds, step, length, weight }) => {
        const chord = chords[Math.floor((step / stepsPerBar) * chords.length)];
        const dynamic = opening + ((closing - opening) * (bar + step / stepsPerBar)) / harmony.length;
        const start = firstStep + bar * stepsPerBar + step;
        return sounds
          .flatMap((sound) => keysOf(sound, chord, parts[part]))
          .map((key, voice) => ({ part, key, voice, start, length, strength: dynamic * weight }));
      }),
    );
  });
}

/** Every note of a score, with `start` and `length` in steps, and the steps in the whole loop. */
export function readScore(score) {
  let steps = 0;
  const notes = score.sections.flatMap((section) => {
    const firstStep = steps;
    steps += barsOf(section.chords).length * score.stepsPerBar;
    return sectionNotes(score, section, firstStep);
  });
  return { notes, steps };
}
