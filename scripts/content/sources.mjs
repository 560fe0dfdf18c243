const CC = 'CC-BY-4.0';
const OGL = 'OGL 1.0a';

/** In the order that entries of the same name are listed. `folder` is the book's under `data/v1/`. */
export const SOURCES = [
  {
    key: 'srd-2014',
    title: 'System Reference Document 5.1',
    short: 'SRD 5.1',
    licence: CC,
    folder: 'wotc-srd',
  },
  { key: 'srd-2024', title: 'System Reference Document 5.2', short: 'SRD 5.2', licence: CC },
  { key: 'tob', title: 'Tome of Beasts (2023)', short: 'ToB', licence: OGL, folder: 'tob-2023' },
  { key: 'tob2', title: 'Tome of Beasts 2', short: 'ToB 2', licence: OGL, folder: 'tob2' },
  { key: 'cc', title: 'Creature Codex', short: 'Codex', licence: OGL, folder: 'cc' },
  { key: 'menagerie', title: 'Monstrous Menagerie', short: 'Menagerie', licence: OGL, folder: 'menagerie' },
  { key: 'vom', title: 'Vault of Magic', short: 'VoM', licence: OGL, folder: 'vom' },
  { key: 'a5e', title: 'Level Up: Advanced 5th Edition', short: 'A5E', licence: CC, folder: 'a5e' },
  { key: 'toh', title: 'Tome of Heroes', short: 'ToH', licence: OGL, folder: 'toh' },
];

export const isOpenGameContent = (source) => source.licence === OGL;
