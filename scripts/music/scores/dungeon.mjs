// Slow and sparse: the harmony keeps leaning on the note above its home. A step is a quaver.
const LAMENT = '-:2 B3:2 D4:2 F#4:2 | G4:4 E4:2 C4:2 | E4:3 D4 C4:4 | B3:6 -:2';
const DEEPER = '-:2 E4:2 G4:2 B4:2 | C5:3 B4 G4:4 | A4:2 E4:2 C4:2 E4:2 | C4:3 A3 F#3:3 -';
const MUSIC_BOX = 'B5 G5 D5:2 -:2 G5 B5 | C6 G5 E5:2 -:4 | B5 G5 E5:2 -:2 F#5 G5 | E5:2 C5:2 A4:4';

const drone = '1+8:8';
const stairs = '1 5 8:2 -:2 10 5 | 1 5 10:3 8 5:2';
const heartbeat = 'kick:0.5 kick:3.5? kick:0.5 kick:3.5?';

export default {
  id: 'dungeon',
  title: 'Beneath the Barrow',
  scale: 'B C D E F# G A',
  bpm: 52,
  stepsPerBeat: 2,
  stepsPerBar: 8,
  room: 0.9,
  ambience: { draught: -11, drips: -12 },
  parts: {
    corAnglais: { program: 69, level: -3, pan: 0.25, reverb: 110, swells: true },
    musicBox: { program: 10, level: -5, pan: -0.35, reverb: 127, hold: 2 },
    voices: { program: 53, level: -6, from: 'A3', reverb: 127, hold: 1.02, swells: true },
    glass: { program: 92, level: -10, pan: 0.4, from: 'F#4', reverb: 127 },
    harp: { program: 46, level: -5, pan: -0.3, from: 'E2', reverb: 110, hold: 3 },
    basses: { program: 49, level: -5, from: 'E2', hold: 1.02, swells: true },
    bell: { program: 14, level: -10, pan: 0.15, reverb: 127 },
    drum: { program: 48, drums: true, level: -11 },
  },
  sections: [
    {
      name: 'The door',
      chords: 'Bm | C | Bm | Am',
      dynamics: [0.7, 0.72],
      play: { basses: drone, glass: '1+5:8', bell: 'B3:8 | -:8', harp: '-:8 | -:4 10 8 5:2' },
    },
    {
      name: 'Lament',
      chords: 'Bm | C | Am | Bm',
      dynamics: [0.68, 0.72],
      play: { corAnglais: LAMENT, basses: drone, harp: stairs },
    },
    {
      name: 'Deeper',
      chords: 'Em | C | Am | F#dim',
      dynamics: [0.7, 0.8],
      play: { corAnglais: DEEPER, basses: drone, voices: '*:8', drum: heartbeat },
    },
    {
      name: 'A toy in the dust',
      chords: 'G | C | Em | Am',
      dynamics: [0.7, 0.68],
      play: { musicBox: MUSIC_BOX, glass: '*:8', basses: '1+5:8?' },
    },
    {
      name: 'The sleepers',
      chords: 'Bm | C | Em | Am | C | C',
      dynamics: [0.78, 0.66],
      play: {
        voices: 'B3+F#4:4 D4+B4:4 | E4+C5:6 E4+G4:2 | G4+B4:4 E4+G4:4 | C4+A4:4 C4+E4:4 | E4+G4:8 | C4+E4:8',
        basses: drone,
        harp: stairs,
        drum: 'kick:0.5 kick:7.5?',
        bell: 'B3:8 | -:8 | E4:8? | -:8 | C4:8? | -:8',
      },
    },
  ],
};
