export const colors = {
  night: '#0a192f',
  dusk: '#172b4a',
  panel: '#152d4a',
  raised: '#1e3a5f',
  well: '#0a1929',
  line: '#3a5a82',
  text: '#f4e7d1',
  muted: '#a9bdd6',
  gold: '#f0c56e',
  link: '#4dabf7',
  danger: '#ff8f8f',
  heal: '#8bc34a',
  arcane: '#c9a7f5',
  ink: '#0a192f',
  shade: 'rgba(0, 0, 0, 0.45)',
  scrim: 'rgba(3, 8, 16, 0.72)',
  clear: 'transparent',
  tabBar: '#034251',
  hpHigh: '#4caf50',
  hpMid: '#ff9800',
  hpLow: '#f44336',
};

export const backdrop = [colors.night, colors.dusk, colors.night];

/** A panel: the face's gradient, its rim, and the ledge beneath. `lit` is the tone at its brightest. */
export const frames = {
  ally: { face: ['#1e3a5f', '#152d4a'], lit: '#4a90d9', edge: '#2d5a87', ledge: '#07111f' },
  foe: { face: ['#4a1515', '#3a1010'], lit: '#d94a4a', edge: '#872d2d', ledge: '#1f0707' },
  wood: { face: ['#3e2208', '#2f1903'], lit: '#c4904a', edge: '#8b6232', ledge: '#170b00' },
  dim: { face: ['#12243d', '#0f2038'], lit: '#3a5a82', edge: '#1e3a5f', ledge: '#07111f' },
};

/** A bevel: the face's gradient, the highlight along its top, and the ledge beneath. */
export const buttons = {
  primary: { face: ['#f0c56e', '#c98930'], lit: '#f7dca3', ledge: '#5a3a0c', text: 'ink' },
  plain: { face: ['#2d5a87', '#1e3a5f'], lit: '#407ebe', ledge: '#07111f', text: 'text' },
  danger: { face: ['#a83232', '#6e1c1c'], lit: '#d14d4d', ledge: '#1f0707', text: 'text' },
  heal: { face: ['#2e7032', '#1b4d1f'], lit: '#4f9c53', ledge: '#061a08', text: 'text' },
};
