// A walking tune over a picked guitar, which opens onto a wide view. A step is a quaver.
const ROAD_CHORDS = 'Am | G | D | Am | C | G | D | Em';
const ROAD = `
  A4:3 B4 C5:2 E5:2 | D5:3 B4 G4:4 | A4:2 D5:2 F#5:2 E5 D5 | E5:6 -:2 |
  G5:3 E5 C5:2 E5:2 | D5:2 B4 A4 G4:2 B4:2 | A4:3 F#4 D4:2 F#4:2 | E4:6 -:2`;
const ONWARD_CHORDS = 'Am | G | D | Em | C | D | G Em | Am';
const ONWARD = `
  E5:3 D5 E5:2 A5:2 | G5:3 A5 B5:2 G5:2 | F#5:2 A5:2 D5:3 F#5 | E5:4 B4:2 -:2 |
  C5:2 E5:2 G5:3 E5 | F#5:2 D5:2 A5:3 F#5 | G5:2 D5:2 E5:2 B4:2 | A4:6 -:2`;
const UNDER_ONWARD = `
  C4:4 E4:4 | D4:4 B3:4 | A3:4 F#4:4 | G4:4 E4:4 | E4:4 C4:4 | D4:4 F#4:4 | B3:4 G3:4 | A3:6 -:2`;

const VIEW_CHORDS = 'C | G | Bm | Em | C | G | Dsus | D';
const VIEW = `
  G3:2 C4:2 E4:4 | D4:3 E4 G4:4 | F#4:4 D4:2 B3:2 | E4:6 -:2 |
  E4:2 G4:2 C5:4 | B4:3 A4 G4:2 D4:2 | G4:4 A4:4 | F#4:6 -:2`;

const picking = '1! 5 8 10 5 8 12 8 | 1! 5 10 8 5 12 10 8';
const strum = '1+5+8+10:3! 5+8+10:2 8+10? 5+8+10:2';
const stride = '1:3 1? 1:2 1:2?';
const pace = 'low:2 shaker? shaker? high? low? shaker shaker?';

export default {
  id: 'travel',
  title: 'The Long Road North',
  scale: 'A B C D E F# G',
  bpm: 100,
  stepsPerBeat: 2,
  stepsPerBar: 8,
  room: 0.65,
  ambience: { wind: -16, footsteps: -25 },
  parts: {
    oboe: { program: 68, level: -3, pan: 0.2, swells: true },
    panpipe: { program: 75, level: -3, pan: -0.25, swells: true },
    horns: { program: 60, level: -2, pan: -0.3, swells: true },
    cello: { program: 42, level: -6, pan: 0.35, swells: true },
    guitar: { program: 25, level: -4, pan: -0.1, from: 'G2', hold: 1.8, strumMs: 13 },
    strings: { program: 49, level: -8, pan: 0.15, from: 'B3', hold: 1.02, swells: true },
    bass: { program: 45, level: -8, from: 'A1', reverb: 40 },
    drum: { program: 40, drums: true, level: -13 },
  },
  sections: [
    {
      name: 'Setting out',
      chords: 'Am | D | Am | G',
      dynamics: [0.78, 0.78],
      play: { guitar: picking, bass: '1:4 1:4?', strings: '*:8?' },
    },
    {
      name: 'Road',
      chords: ROAD_CHORDS,
      dynamics: [0.74, 0.78],
      play: { oboe: ROAD, guitar: picking, bass: stride },
    },
    {
      name: 'Onward',
      chords: ONWARD_CHORDS,
      dynamics: [0.76, 0.8],
      play: { panpipe: ONWARD, guitar: picking, bass: stride, drum: pace },
    },
    {
      name: 'The view from the pass',
      chords: VIEW_CHORDS,
      dynamics: [0.78, 0.88],
      play: { horns: VIEW, strings: '*:8', guitar: strum, bass: stride, drum: pace },
    },
    {
      name: 'Halt',
      chords: 'Em | Bm | C | D',
      dynamics: [0.74, 0.74],
      play: {
        cello: 'E3:2 G3:2 B3:4 | D4:3 B3 F#3:4 | G3:2 C4:2 E4:3 D4 | D4:4 A3:3 -',
        guitar: '1:2 5:2 10:2 8:2',
        strings: '*:8?',
      },
    },
    {
      name: 'Onward, in company',
      chords: ONWARD_CHORDS,
      dynamics: [0.8, 0.82],
      play: {
        oboe: ONWARD,
        cello: UNDER_ONWARD,
        guitar: strum,
        strings: '*:4? *:4?',
        bass: stride,
        drum: pace,
      },
    },
    {
      name: 'Dusk',
      chords: 'C | G | D | Em',
      dynamics: [0.76, 0.7],
      play: {
        panpipe: 'G5:3 E5 C5:4 | D5:2 B4 A4 G4:4 | A4:3 D5 F#5:4 | E5:6 -:2',
        guitar: picking,
        bass: '1:4 1:4?',
      },
    },
  ],
};
