// Sounds of places, made from noise and sine waves. Each takes a loop's length and a source of chance.
import { RATE, silence } from './signal.mjs';

const TURN = 2 * Math.PI;

/** A resonant band-pass filter whose centre may move from sample to sample. */
function bandPass(sharpness) {
  let low = 0;
  let band = 0;
  return (sample, hertz) => {
    const pull = 2 * Math.sin((Math.PI * hertz) / RATE);
    low += pull * band;
    band += pull * (sample - low - band / sharpness);
    return band / sharpness;
  };
}

/** Filtered noise that rises and falls in gusts, a whole number of them in a loop. */
const air =
  ({ hertz, sweep, sharpness, gustiness }) =>
  (frames, between) => {
    const loop = silence(frames);
    const waves = [3, 7, 11, 19].map((cycles) => ({ cycles, phase: between(0, TURN) }));
    for (const side of [0, 1]) {
      const noise = Float32Array.from({ length: frames }, () => between(-1, 1));
      const [first, second] = [bandPass(sharpness), bandPass(sharpness)];
      // Starting a second before the seam leaves the filters as the loop's end will leave them.
      for (let frame = -RATE; frame < frames; frame++) {
        const angle = (TURN * frame) / frames;
        let gust = 0;
        for (const { cycles, phase } of waves) gust += Math.sin(cycles * angle + phase + side * 0.6) / 4;
        const centre = hertz * 2 ** (sweep * gust);
        const sample = second(first(noise.at(frame), centre), centre);
        if (frame >= 0) loop[frame * 2 + side] = sample * 2 ** (gustiness * gust);
      }
    }
    return loop;
  };

/** Short sounds at uneven gaps. `echoes` are [seconds, gain] pairs, heard from the other side. */
const scattered =
  ({ gap, make, echoes = [] }) =>
  (frames, between) => {
    const loop = silence(frames);
    for (let time = between(...gap) / 2; time < frames / RATE; time += between(...gap)) {
      const sound = make(between);
      const near = between(0.35, 1);
      const place = between(0.15, 0.85);
      for (const [delay, gain] of [[0, 1], ...echoes]) {
        const right = delay ? 1 - place : place;
        const start = Math.round((time + delay) * RATE);
        sound.forEach((sample, offset) => {
          const at = ((start + offset) % frames) * 2;
          loop[at] += sample * near * gain * Math.sqrt(1 - right);
          loop[at + 1] += sample * near * gain * Math.sqrt(right);
        });
      }
    }
    return loop;
  };

const lasting = (seconds, sampleAt) =>
  Float32Array.from({ length: Math.round(seconds * RATE) }, (_, frame) => sampleAt(frame / RATE));

/** A quick rise, then a fall to nothing at `seconds`. */
const struck = (time, seconds, rise = 0.001) => Math.min(1, time / rise) * (1 - time / seconds) ** 4;

/** A bubble rings higher as it closes. */
const bubble = (hertz, seconds) =>
  lasting(
    seconds,
    (time) => Math.sin(TURN * hertz * time * (1 + (0.6 * time) / seconds)) * struck(time, seconds),
  );

function burst(between, { hertz, seconds, sharpness = 1.5, rise }) {
  const filter = bandPass(sharpness);
  return lasting(seconds, (time) => filter(between(-1, 1), hertz) * struck(time, seconds, rise));
}

/** Metal and crockery ring at partials that are not harmonics; the high ones die first. */
const ring = (hertz, seconds) =>
  lasting(seconds, (time) =>
    [1, 1.59, 2.32, 2.91, 3.76].reduce(
      (sum, ratio) => sum + (Math.sin(TURN * hertz * ratio * time) * struck(time, seconds) ** ratio) / ratio,
      0,
    ),
  );

/** A few gliding, trilled whistles. */
function song(between) {
  const [pitch, glide, syllable] = [between(2400, 4200), between(-0.35, 0.35), between(0.07, 0.2)];
  const [trill, drift] = [between(25, 70), between(-0.18, 0.1)];
  let phase = 0;
  return lasting(syllable * Math.round(between(3, 8)), (time) => {
    const through = (time / syllable) % 1;
    phase +=
      (TURN * pitch * (1 + glide * through + drift * time + 0.03 * Math.sin(TURN * trill * time))) / RATE;
    return Math.sin(phase) * Math.sin(Math.PI * Math.min(1, through / 0.65)) ** 2;
  });
}

function thunderclap(between) {
  const seconds = between(6, 9);
  const [first, second] = [bandPass(0.8), bandPass(0.8)];
  const rolls = [between(1, 2), between(2.5, 5)];
  return lasting(seconds, (time) => {
    const hertz = 70 + 330 * Math.exp(-time);
    const roll = rolls.reduce((level, rate) => level + 0.3 * Math.sin(TURN * rate * time), 1);
    return second(first(between(-1, 1), hertz), hertz) * roll * struck(time, seconds, 0.25);
  });
}

const CAVERN = [0.19, 0.31, 0.47, 0.66, 0.91, 1.23].map((delay) => [delay, 0.45 * Math.exp(-2 * delay)]);

export const AMBIENCE = {
  wind: air({ hertz: 520, sweep: 1, sharpness: 2.5, gustiness: 2 }),
  gale: air({ hertz: 760, sweep: 1.2, sharpness: 7, gustiness: 2 }),
  draught: air({ hertz: 210, sweep: 0.8, sharpness: 4, gustiness: 1.6 }),
  hearth: air({ hertz: 170, sweep: 0.3, sharpness: 0.8, gustiness: 0.6 }),
  rain: air({ hertz: 2800, sweep: 0.2, sharpness: 0.8, gustiness: 0.6 }),
  crackle: scattered({
    gap: [0.01, 0.3],
    make: (between) => {
      const size = between(0.3, 1) ** 3;
      const pop = burst(between, { hertz: between(900, 4000), seconds: between(0.006, 0.03) });
      return pop.map((sample) => sample * size);
    },
  }),
  mugs: scattered({ gap: [3, 11], make: (between) => ring(between(1300, 2300), 0.3), echoes: [[0.11, 0.5]] }),
  blades: scattered({
    gap: [1, 7],
    make: (between) => ring(between(1700, 2700), 0.8),
    echoes: [[0.23, 0.3]],
  }),
  drips: scattered({ gap: [0.7, 4.5], make: (between) => bubble(between(750, 1700), 0.09), echoes: CAVERN }),
  brook: scattered({
    gap: [0.002, 0.025],
    make: (between) => bubble(between(450, 2000), between(0.02, 0.06)),
  }),
  birds: scattered({ gap: [1.2, 6], make: song, echoes: [[0.14, 0.15]] }),
  footsteps: scattered({
    gap: [0.57, 0.63],
    make: (between) =>
      burst(between, { hertz: between(700, 1300), seconds: 0.22, sharpness: 0.9, rise: 0.03 }),
  }),
  thunder: scattered({ gap: [14, 26], make: thunderclap, echoes: [[0.4, 0.6]] }),
};
