// Strings and war drums drive 3 + 3 + 2 under horn calls. A step is a quaver.
const CALL_CHORDS = 'Em | Em | C | D | Em | G | Am | Bm';
const CALL = `
  E4:3! B3:3 E4 F#4 | G4:3! F#4 E4:4 | G4:3! E4:3 C4 E4 | F#4:3! D4 A3:3 - |
  E4:3! G4:3 B4:2 | D5:3! B4 G4:4 | A4:3! C5:3 A4:2 | B4:3! F#4:4 -`;
const ANSWER_CHORDS = 'Em | D | C | G | Am | C | D | Em';
const ANSWER = `
  B4:2! B4 B4 E5:3! B4 | D5:3! A4:3 F#4 A4 | C5:2! C5 C5 E5:3! C5 | D5:3! B4:4 - |
  A4 B4 C5 E5:3! C5:2 | G5:3! E5:3 C5:2 | D5:2 A4:2 D5 E5 F#5:2 | E5:6! -:2`;

const RALLY_CHORDS = 'C | D | Bm | Em | C | D | Bsus | Bm';
const RALLY = `
  E5:4 G5:4 | F#5:3 E5 D5:2 A5:2 | B5:4 F#5:2 D5:2 | E5:3 F#5 G5:4 |
  G5:2 C6:4 G5:2 | A5:3 G5 F#5:2 D5:2 | E5:4 F#5:4 | F#5:2 D5:2 B4:3 -`;
const UNDER_RALLY =
  'G4:4 E4:4 | D4:4 F#4:4 | F#4:4 B4:4 | B4:4 E4:4 | E4:4 G4:4 | F#4:4 A4:4 | B4:8 | B4:4 F#4:3 -';

const drive = '1! 1 5 1! 1 5 8! 5 | 1! 1 5 1! 1 3 5! 3';
const flurry = '8:0.5! 5:0.5 8:0.5 10:0.5 12! 8:0.5 10:0.5 12:0.5 10:0.5 8 5! 8';
const stabs = '1+5:2! - 1+5:2 - 1+5 -';
const roots = '1:3! 1:3 1:2';
const war = 'C3:3! C3:3 C3 G3? | C3:2! G3? C3:2 G3? C3 G3:0.5? G3:0.5?';
const march = 'snare! snare:0.5? snare:0.5? snare? snare! snare:0.5? snare:0.5? snare? snare! snare?';
const charge = `crash+kick:3 snare:3 snare snare? | ${march} | ${march} | ${march}`;
const melee = { strings: drive, basses: roots, taiko: war };

export default {
  id: 'combat',
  title: 'Steel and Sparks',
  scale: 'E F# G A B C D',
  bpm: 144,
  stepsPerBeat: 2,
  stepsPerBar: 8,
  room: 0.6,
  ambience: { rain: -23, blades: -19 },
  parts: {
    horns: { program: 60, level: -2, pan: -0.3, swells: true },
    trumpet: { program: 56, level: -3, pan: 0.25, hold: 0.9, swells: true },
    violins: { bank: 20, program: 48, level: -4, pan: -0.35, from: 'A3' },
    trombones: { program: 57, level: -8, pan: 0.35, from: 'A2', hold: 0.8 },
    strings: { program: 48, level: -3, pan: 0.15, from: 'A2', hold: 0.65, reverb: 45 },
    basses: { program: 43, level: -8, from: 'A1', hold: 0.8, reverb: 35 },
    taiko: { program: 116, level: -6, reverb: 50 },
    snare: { program: 48, drums: true, level: -12, pan: -0.1 },
  },
  sections: [
    {
      name: 'Blades out',
      chords: 'Em | Em | C | D',
      dynamics: [0.84, 0.88],
      play: { ...melee, trombones: stabs },
    },
    { name: 'Horn call', chords: CALL_CHORDS, dynamics: [0.84, 0.88], play: { ...melee, horns: CALL } },
    {
      name: 'Answer',
      chords: ANSWER_CHORDS,
      dynamics: [0.84, 0.9],
      play: { ...melee, trumpet: ANSWER, trombones: stabs, snare: charge },
    },
    {
      name: 'Circling',
      chords: 'Am | Am | Em | Em | Am | C | Bm | Bm',
      dynamics: [0.76, 0.88],
      play: {
        violins: `${flurry} | 8! -:2 5 -:2 3 5`,
        strings: '1! -:2 1! -:2 1 1',
        basses: roots,
        taiko: war,
        trombones: '-:8 | 1:3 3:3 5:2',
      },
    },
    {
      name: 'Rally',
      chords: RALLY_CHORDS,
      dynamics: [0.86, 0.92],
      play: { ...melee, violins: RALLY, horns: UNDER_RALLY, snare: 'kick:4 snare:3 snare?' },
    },
    {
      name: 'Drums alone',
      chords: 'Em | Em | Em | D',
      dynamics: [0.9, 0.95],
      play: { taiko: war, snare: charge, basses: roots, trombones: '1+5:2! -:6 | -:3 1+5:2 - 1+5:2' },
    },
    {
      name: 'Horn call, pressed',
      chords: CALL_CHORDS,
      dynamics: [0.86, 0.9],
      play: { ...melee, horns: CALL, violins: flurry, snare: march },
    },
    {
      name: 'Last push',
      chords: ANSWER_CHORDS,
      dynamics: [0.92, 0.86],
      play: {
        ...melee,
        trumpet: ANSWER,
        horns: 'G4:8 | F#4:8 | E4:4 G4:4 | G4:8 | E4:8 | E4:4 G4:4 | F#4:4 A4:4 | G4:6 -:2',
        trombones: stabs,
        snare: charge,
      },
    },
  ],
};
