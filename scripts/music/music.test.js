import fc from 'fast-check';
import { parseMidi } from 'midi-file';
import { AMBIENCE } from './ambience.mjs';
import { keyOf, readScore } from './notation.mjs';
import { perform } from './performance.mjs';
import SCORES from './scores/index.mjs';
import { RATE, loopFrames, mixInto, seamOf, seeded, silence } from './signal.mjs';

const sketch = (lead, chords = 'Am | F G') => ({
  stepsPerBar: 4,
  parts: { lead: { from: 'C3' } },
  sections: [{ name: 'Sketch', chords, dynamics: [1, 1], play: { lead } }],
});

test('a short line repeats, and its degrees follow the chords', () => {
  const { notes, steps } = readScore(sketch('1:2 - 10'));
  expect(steps).toBe(8);
  expect(notes.map(({ start, key }) => [start, key])).toEqual([
    [0, keyOf('A3')],
    [3, keyOf('C5')],
    [4, keyOf('F3')],
    [7, keyOf('B4')],
  ]);
});

test.each([
  ['C4:3', '"C4:3" has 3 steps, not 4.'],
  ['H4:4', '"H4" is not a note.'],
  ['2:4', '"2" is not a degree of a triad.'],
  ['1:4 | 1:4 | 1:4', 'The lead line does not fit "Sketch".'],
])('the line %s is refused', (line, message) => {
  expect(() => readScore(sketch(line))).toThrow(message);
});

test('a ringing key is let go before it is struck again', () => {
  const { notes } = readScore(sketch('C4 C4 C4 C4', 'C'));
  const midi = perform({ program: 0, hold: 3 }, notes, { stepMs: 200, loopMs: 800, between: seeded('a') });
  const types = parseMidi(midi).tracks[0].map(({ type }) => type);
  expect(types.filter((type) => type.startsWith('note'))).toEqual(notes.flatMap(() => ['noteOn', 'noteOff']));
});

test('any tempo gives a loop of whole AAC frames and whole milliseconds', () => {
  fc.assert(
    fc.property(fc.integer({ min: 40, max: 200 }), fc.integer({ min: 64, max: 999 }), (bpm, steps) => {
      const frames = loopFrames({ bpm, stepsPerBeat: 2 }, steps);
      expect([frames % 1024, frames % (RATE / 1000)]).toEqual([0, 0]);
      expect(Math.abs(frames / RATE - (steps * 30) / bpm)).toBeLessThan(0.033);
    }),
  );
});

test('a tail folds onto the beginning, and a plain cut shows as a step', () => {
  const fading = Float32Array.from({ length: 4000 }, (_, at) => Math.sin((Math.PI * (at >> 1)) / 2000));
  const cut = seamOf(fading.subarray(0, 3000));
  expect(cut.step).toBeGreaterThan(cut.ordinary * 100);
  expect(seamOf(mixInto(silence(1500), fading)).step).toBeLessThan(0.002);
});

test.each(SCORES)('$title stays in its key, uses every part and lasts over a minute', (score) => {
  const { notes, steps } = readScore(score);
  const scale = score.scale.split(' ').map((name) => keyOf(`${name}4`) % 12);
  expect(notes.filter(({ part, key }) => !score.parts[part].drums && !scale.includes(key % 12))).toEqual([]);
  expect(new Set(notes.map(({ part }) => part))).toEqual(new Set(Object.keys(score.parts)));
  expect(Object.keys(AMBIENCE)).toEqual(expect.arrayContaining(Object.keys(score.ambience)));
  expect(loopFrames(score, steps) / RATE).toBeGreaterThan(60);
});

test.each(['scale', 'bpm'])('no two scores share a %s', (field) => {
  expect(new Set(SCORES.map((score) => score[field])).size).toBe(SCORES.length);
});
