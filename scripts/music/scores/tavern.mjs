// A jig in 6/8, with a slow air in the middle while the dancers rest. A step is a quaver.
const TUNE_CHORDS = 'D | C | D | Am | D | C | G Am | D';
const TUNE = `
  D4! F#4 A4 D5:2 A4 | C5! B4 C5 G4:2 E4 | F#4! A4 D5 F#5 E5 D5 | E5:2! C5 A4:2 G4 |
  F#4! A4 D5 A4 F#4 A4 | G4! C5 E5 G5:2 E5 | D5! B4 G4 A4 C5 E5 | D5:3! A4:2 F#4`;
const TUNE_AGAIN = `
  D4! F#4 A4 D5 E5 F#5 | E5! C5 G4 C5:2 E5 | F#5:2! D5 A4 B4 D5 | C5! A4 E4 A4:2 G4 |
  F#4:2! A4 D5 A4 F#4 | E4! G4 C5 E5 D5 C5 | B4! A4 G4 E4 A4 G4 | F#4! D4 D4 D4:2 -`;

const TURN_CHORDS = 'G | D | Em | Bm | G | D | C Am | D';
const TURN = `
  G5:2! D5 B4 D5 G5 | F#5:2! D5 A4 D5 F#5 | E5! F#5 G5 B5 A5 G5 | F#5:2! D5 B4:3 |
  B4! D5 G5 B5:2 G5 | A5! F#5 D5 A4:2 D5 | E5! G5 E5 C5 A4 C5 | D5:5! -`;
const TURN_AGAIN = `
  B5! A5 G5 D5:2 G5 | A5! G5 F#5 D5:2 F#5 | G5! F#5 E5 B4 E5 G5 | F#5! D5 B4 F#5:2 A5 |
  G5:2! B5 G5 D5 B4 | A4! D5 F#5 A5:2 F#5 | G5! E5 C5 E5 D5 C5 | D5:3! D5:2 -`;
const UNDER_TURN = `
  B4:3 G4:3 | A4:3 F#4:3 | G4:3 E4:2 G4 | B4:3 F#4:3 | G4:3 D4:2 E4 | F#4:3 D4:3 | G4:3 E4:3 | F#4:5 -`;

const AIR_CHORDS = 'Bm | G | D | Am | Bm | G | Em | Am';
const AIR = `
  F#4:3 B4:2 D5 | D5:4 B4:2 | A4:3 F#4:2 A4 | E4:5 - | F#4:3 B4:2 D5 | G5:3 D5:2 B4 | E5:3 B4:2 G4 | A4:5 -`;
const AIR_AGAIN = `
  B5:3 F#5:2 D5 | G5:4 B5:2 | A5:3 F#5:2 D5 | E5:5 - | D5:2 E5 F#5:3 | G5:2 A5 B5:3 | G5:2 F#5 E5:3 | C5:2 B4 A4:2 -`;

const strum = '1+5+8+10:2! 8+10? 5+8+10:2 8+10?';
const picked = '1 5 8 10 8 5';
const bass = '1:2 - 1:2? - | 1:2 - 5:2? -';
const bodhran = 'low:2! high? low high? high? | low:2! high? low:2 high?';
const dancing = { guitar: strum, bass, drum: 'low:2! high? low+jingle high? high?' };

export default {
  id: 'tavern',
  title: 'The Crooked Flagon',
  scale: 'D E F# G A B C',
  bpm: 104,
  stepsPerBeat: 3,
  stepsPerBar: 6,
  room: 0.35,
  ambience: { hearth: -22, crackle: -24, mugs: -21 },
  parts: {
    fiddle: { program: 110, level: -2, pan: -0.3, swells: true },
    recorder: { program: 74, level: -3, pan: 0.3, hold: 0.9, swells: true },
    accordion: { program: 21, level: -7, pan: 0.45, from: 'A3', hold: 0.9 },
    guitar: { program: 24, level: -3, pan: -0.15, from: 'G2', strumMs: 11, hold: 1.3 },
    bass: { program: 32, level: -7, from: 'G1', reverb: 25 },
    drum: { program: 40, drums: true, level: -11, pan: 0.1 },
  },
  sections: [
    {
      name: 'Tuning up',
      chords: 'D | C | D | Am',
      dynamics: [0.75, 0.8],
      play: { guitar: strum, bass, drum: bodhran },
    },
    { name: 'Tune', chords: TUNE_CHORDS, dynamics: [0.75, 0.8], play: { fiddle: TUNE, guitar: strum, bass } },
    {
      name: 'Tune, with the drum',
      chords: TUNE_CHORDS,
      dynamics: [0.8, 0.8],
      play: { fiddle: TUNE_AGAIN, guitar: strum, bass, drum: bodhran },
    },
    {
      name: 'Turn',
      chords: TURN_CHORDS,
      dynamics: [0.8, 0.85],
      play: { ...dancing, recorder: TURN, accordion: '-:2 *? -:2 *?' },
    },
    {
      name: 'Turn, as a duet',
      chords: TURN_CHORDS,
      dynamics: [0.85, 0.8],
      play: { ...dancing, recorder: TURN_AGAIN, fiddle: UNDER_TURN },
    },
    {
      name: 'Slow air',
      chords: AIR_CHORDS,
      dynamics: [0.8, 0.8],
      play: { accordion: AIR, guitar: picked, bass: '1:6?' },
    },
    {
      name: 'Slow air, answered',
      chords: AIR_CHORDS,
      dynamics: [0.72, 0.8],
      play: { recorder: AIR_AGAIN, accordion: '*:6?', guitar: picked, bass },
    },
    {
      name: 'Guitar takes the tune',
      chords: TUNE_CHORDS,
      dynamics: [0.9, 0.9],
      play: { guitar: TUNE, accordion: '*:2? - *:2? -', bass, drum: bodhran },
    },
    {
      name: 'Turn, on the fiddle',
      chords: TURN_CHORDS,
      dynamics: [0.8, 0.85],
      play: { ...dancing, fiddle: TURN, accordion: UNDER_TURN },
    },
    {
      name: 'Everyone',
      chords: TUNE_CHORDS,
      dynamics: [0.88, 0.78],
      play: {
        ...dancing,
        fiddle: TUNE_AGAIN,
        accordion: TUNE_AGAIN,
        recorder: 'A5:6? | G5:6? | A5:3? F#5:3? | E5:6? | F#5:6? | G5:6? | D5:3? C5:3? | D5:5? -',
      },
    },
  ],
};
