import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const samplePath = (name) => join(process.cwd(), 'tests/samples', name);

export const sampleBytes = (name) => new Uint8Array(readFileSync(samplePath(name)));

export const sample = (name = 'spec-only.json') => JSON.parse(readFileSync(samplePath(name), 'utf8'));

/** A whole backup file around the lists that are given. */
export function backupOf(data) {
  const empty = sample('empty.json');
  return { ...empty, data: { ...empty.data, ...data } };
}

export const bytesOf = (backup) => new Uint8Array(Buffer.from(JSON.stringify(backup)));

/** Seeded `random()`, and `prose(wordCount)` in made-up words that compress about as well as real ones. */
export function inventor(seed) {
  let state = seed;
  const random = () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
  const letter = () => 'eeeettaaooiinnsshhrrdlcumwfgypbvk'[Math.floor(random() * 33)];
  const words = Array.from({ length: 4000 }, () => Array.from({ length: 2 + random() * 7 }, letter).join(''));
  const prose = (count) =>
    Array.from({ length: count }, () => words[Math.floor(4000 ** random()) - 1]).join(' ');
  return { random, prose };
}

/** About 2 kB a note, 500 notes a campaign. */
export function largeBackup(noteCount, seed = 1) {
  const { prose } = inventor(seed);
  const updatedAt = '2026-12-01T20:00:00.000Z';
  const campaigns = Array.from({ length: Math.ceil(noteCount / 500) }, (_, at) => ({
    id: `campaign-${seed}-${at}`,
    name: `Campaign ${at + 1}`,
    createdAt: updatedAt,
    updatedAt,
  }));
  const notes = Array.from({ length: noteCount }, (_, at) => ({
    id: `note-${seed}-${at}`,
    campaignId: campaigns[Math.floor(at / 500)].id,
    title: `Session ${at + 1}`,
    sessionDate: '2026-12-01',
    summary: prose(190),
    keyEvents: prose(70),
    npcs: prose(10),
    locations: prose(10),
    plans: prose(30),
    updatedAt,
  }));
  return backupOf({ campaigns, notes });
}
