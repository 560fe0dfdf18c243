// A gentle waltz: a flute's song, a walk round the market, and the chapel's bells. A step is a quaver.
const SONG_CHORDS = 'F | Am | Bb | F | Dm | Gm | Csus | C';
const SONG = `
  A4:2 C5:2 F5:2 | E5:3 D5 C5:2 | D5:2 F5 E5 D5 Bb4 | C5:5 - |
  A4:2 D5:2 F5:2 | G5:3 F5 D5:2 | F5:2 C5:2 G4:2 | E5:4 -:2`;
const CLOSE_CHORDS = 'F | Am | Bb | Dm | Gm | C | Bb | F';
const CLOSE = `
  A4 Bb4 C5:2 F5:2 | A5:3 G5 E5:2 | F5:2 D5 F5 Bb5:2 | A5:4 F5:2 |
  G5:2 D5:2 Bb4:2 | C5:2 E5:2 G5:2 | F5:3 E5 D5:2 | F5:5 -`;
const UNDER_CLOSE = `
  F4:4 A4:2 | C5:4 A4:2 | Bb4:4 D5:2 | D5:2 A4:4 | Bb4:4 G4:2 | E4:2 G4:2 C5:2 | D5:2 Bb4:4 | A4:5 -`;

const MARKET_CHORDS = 'Dm | Am | Bb | F | Gm | Dm | Bb | C';
const MARKET = `
  D4 E4 F4:2 A4 - | C5 Bb4 A4:2 E4 - | F4 G4 Bb4:2 D5 - | C5:2 A4:2 F4 - |
  G4 A4 Bb4:2 D5 - | F5 E5 D5:2 A4 - | Bb4 C5 D5:2 F4:2 | G4:4 -:2`;
const MARKET_REPLY = `
  F5:3 E5 D5:2 | E5:4 C5:2 | D5:3 C5 Bb4:2 | A4 Bb4 C5:2 F5:2 |
  Bb5:3 A5 G5:2 | A5:2 F5:2 D5:2 | F5 G5 F5:2 D5:2 | E5:2 D5 E5 C5 -`;

const BELLS = 'D6:2 Bb5:2 F5:2 | C6:2 A5:2 F5:2 | Bb5:2 G5:2 D5:2 | A5:6';

const flowing = '1 5 8 10 12 10 | 1 5 10 8 5 8';
const waltz = '1:2 *:2? *:2?';

export default {
  id: 'village',
  title: 'Morning in Thistledown',
  scale: 'F G A Bb C D E',
  bpm: 92,
  stepsPerBeat: 2,
  stepsPerBar: 6,
  room: 0.55,
  ambience: { birds: -14, brook: -22 },
  parts: {
    flute: { program: 73, level: -2, pan: -0.2, swells: true },
    clarinet: { program: 71, level: -4, pan: 0.3, swells: true },
    celesta: { program: 8, level: -5, pan: 0.35, hold: 1.5 },
    harp: { program: 46, level: -3, pan: -0.35, from: 'F2', hold: 3, strumMs: 35 },
    pizzicato: { program: 45, level: -7, pan: 0.2, from: 'D3' },
    strings: { program: 49, level: -9, from: 'G3', hold: 1.02, swells: true },
    bassoon: { program: 70, level: -10, pan: 0.1, from: 'D2', hold: 0.85 },
  },
  sections: [
    {
      name: 'First light',
      chords: 'F | Bb | F | Csus',
      dynamics: [0.72, 0.72],
      play: { harp: flowing, strings: '*:6?' },
    },
    { name: 'Song', chords: SONG_CHORDS, dynamics: [0.7, 0.75], play: { flute: SONG, harp: flowing } },
    {
      name: 'Song, closed',
      chords: CLOSE_CHORDS,
      dynamics: [0.72, 0.75],
      play: { flute: CLOSE, harp: flowing, strings: '*:6' },
    },
    {
      name: 'Market',
      chords: MARKET_CHORDS,
      dynamics: [0.8, 0.8],
      play: { clarinet: MARKET, pizzicato: waltz, bassoon: '1:2 -:4 | 1:2 -:2 5:2?' },
    },
    {
      name: 'Market, answered',
      chords: MARKET_CHORDS,
      dynamics: [0.75, 0.8],
      play: { flute: MARKET_REPLY, pizzicato: waltz, harp: '1+5+8+10:6', bassoon: '1:4 5:2?' },
    },
    {
      name: 'Chapel bells',
      chords: 'Bb | F | Gm | Dm | Bb | F | Gm | C',
      dynamics: [0.7, 0.75],
      play: {
        celesta: `${BELLS} | F5 Bb5 D6:2 Bb5:2 | F5 A5 C6:2 A5:2 | G5:2 Bb5:2 D6:2 | C6:2 G5:2 E5:2`,
        strings: '*:6',
        harp: '1:2 5:2 10:2',
      },
    },
    {
      name: 'Song, as a duet',
      chords: CLOSE_CHORDS,
      dynamics: [0.78, 0.66],
      play: { flute: CLOSE, clarinet: UNDER_CLOSE, harp: flowing, strings: '*:6?', bassoon: '1:6?' },
    },
  ],
};
