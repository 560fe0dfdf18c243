// Organ, choir and brass in a limping 7/8, counted 2 + 2 + 3. A step is a quaver.
const THRONE_CHORDS = 'Cm | Cm | Ab | G | Cm | Fm | Ddim | G';
const THRONE = `
  C3:4! G3:3 | Eb3:2 D3:2 C3:3 | Ab3:4! C4:3 | B3:4! G3:2 - |
  C4:4! Eb4:3 | F4:2! C4:2 Ab3:3 | Ab3:2 F3:2 D3:3 | G3:6! -`;
const CHANT_CHORDS = 'Cm | Ab | Fm | G | Cm | Ab | Gsus | G';
const CHANT = `
  Eb4+G4:4 G4+C5:3 | Ab4+C5:4 C5+Eb5:3 | Ab4+F5:2 Ab4+C5:2 F4+Ab4:3 | G4+B4:6 - |
  G4+C5:4 C5+Eb5:3 | C5+Eb5:2 Ab4+C5:2 C5+Eb5:3 | C5+D5:4 G4+C5:3 | G4+B4:6 -`;
const WRATH_CHORDS = 'Fm | Cm | Ab | Cm | Fm | Ddim | G | G';
const WRATH = `
  F4:2! F4 G4 Ab4:3! | G4:2! Eb4:2 C4:3 | Eb4:2! Eb4 F4 Ab4:3! | G4:6! - |
  Ab4:2! Ab4 G4 C5:3! | D5:2! Ab4:2 F4:3 | G4:2! B4:2 D5:3! | B4:4! G4:2 -`;

const toccata = '8! 5 10 5 12 10 5 | 8! 5 10 8 15 12 10';
const grind = '1! 1 1! 1 5! 3 1 | 1! 1 1! 1 8! 5 3';
const tread = '1:2! 1:2 1:3';
const timpani = '1:4! 1:2 1? | 1:2! 1:2 1 1? 1?';
const toll = '1:7 | -:7';
const clash = 'crash+kick:4! kick:3 | kick:4 kick:3? | kick:4 kick:3? | kick:2 kick:2? snare? snare? snare';
const host = { strings: grind, tuba: tread, timpani };

export default {
  id: 'boss',
  title: 'The Tyrant Wakes',
  scale: 'C D Eb F G Ab B',
  bpm: 120,
  stepsPerBeat: 2,
  stepsPerBar: 7,
  room: 0.8,
  ambience: { gale: -20, thunder: -10 },
  parts: {
    brass: { program: 61, level: -2, pan: 0.25, hold: 0.92, swells: true },
    choir: { program: 52, level: -2, pan: -0.15, from: 'G3', reverb: 110, swells: true },
    organ: { program: 19, level: -5, pan: -0.25, from: 'F3', hold: 0.9, reverb: 100 },
    tremolo: { program: 44, level: -8, pan: 0.35, from: 'G4', swells: true },
    strings: { program: 48, level: -4, pan: 0.1, from: 'F2', hold: 0.7, reverb: 45 },
    tuba: { program: 58, level: -9, from: 'F1', hold: 0.8, reverb: 35 },
    timpani: { program: 47, level: -7, from: 'F2' },
    bell: { program: 14, level: -10, pan: -0.4, from: 'C4', reverb: 110 },
    drums: { program: 48, drums: true, level: -11 },
  },
  sections: [
    {
      name: 'Waking',
      chords: 'Cm | Cm | Ab | G',
      dynamics: [0.82, 0.88],
      play: { ...host, organ: '*:7', bell: toll },
    },
    { name: 'Throne', chords: THRONE_CHORDS, dynamics: [0.84, 0.88], play: { ...host, brass: THRONE } },
    {
      name: 'Chant',
      chords: CHANT_CHORDS,
      dynamics: [0.84, 0.9],
      play: { ...host, choir: CHANT, drums: clash },
    },
    {
      name: 'Toccata',
      chords: 'Cm | G | Ab | Fm | Cm | Fm | Ddim | G',
      dynamics: [0.8, 0.86],
      play: { organ: toccata, tuba: '1:7', bell: toll, choir: '*:7?' },
    },
    {
      name: 'Wrath',
      chords: WRATH_CHORDS,
      dynamics: [0.88, 0.94],
      play: { ...host, brass: WRATH, tremolo: '*:7', drums: clash },
    },
    {
      name: 'Drawing breath',
      chords: 'Ab | Fm | Ddim | G',
      dynamics: [0.76, 0.9],
      play: { tremolo: '*:7', choir: '*:7', timpani: '1:2 1:5?', tuba: '1:7', bell: toll },
    },
    {
      name: 'Throne and chant',
      chords: CHANT_CHORDS,
      dynamics: [0.92, 0.86],
      play: {
        ...host,
        choir: CHANT,
        organ: toccata,
        brass:
          'C3:4! G3:3 | Ab3:4! Eb3:3 | F3:4! C4:3 | B3:4! G3:2 - | C4:4! G3:3 | Ab3:4! C4:3 | D4:4! C4:3 | B3:4 G3:2 -',
        drums: clash,
      },
    },
  ],
};
