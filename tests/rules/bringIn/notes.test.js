import fc from 'fast-check';
import { orderOfPath } from '../../../app/rules/bringIn/notes';
import { NOTE_SECTIONS } from '../../../app/rules/notes';
import { sortBy } from '../../../app/rules/text';
import { findingsIn, namesOf, recordsIn } from '../../support/bringIn/reading';
import { SESSION_NOTE } from '../../support/bringIn/samples';

test('known headings fill their sections, and all else stays in the summary', () => {
  expect(recordsIn(SESSION_NOTE, 'notes', { path: 'Vault/Session 7.md' })).toMatchObject([
    {
      title: 'Session 7',
      sessionDate: '2026-03-14',
      summary:
        'We reached [[Hollow Ford|the ford]] and met [[Tam]]. ![[map.png]]\n\n## Loot Gained\nA brass key.\n\n%%\nplace: [[Mill]]\n%%',
      keyEvents: '- The bridge fell.',
      npcs: 'Mother Sedge: keeps the ferry; hates eels',
      locations: 'Hollow Ford',
      plans: 'Find the miller.',
    },
  ]);
});

test('prose under an NPCs heading is not taken for names, and a page in an NPCs folder is', () => {
  const prose = `## NPCs\n${'We met a great many people at the fair and '.repeat(3)}left.`;
  expect(recordsIn(prose, 'notes')).toMatchObject([{ summary: prose, npcs: '' }]);
  expect(recordsIn('A miller.', 'notes', { path: 'Vault/NPCs/Tam.md' })).toMatchObject([{ npcs: 'Tam' }]);
});

test.each([
  ['2026-01-31 Ford.md', 'We left.', '2026-01-31'],
  ['a.md', '# Ford\n\n2026-02-01\nWe left.', '2026-02-01'],
  ['a.md', '**Date of play:** 25/03-2023', '2023-03-25'],
  ['a.md', 'Date: March 5th, 2024', '2024-03-05'],
  ['a.md', 'Date: 1492-03-12', undefined],
  ['a.md', 'The will was signed on 2020-01-01 by Tam.', undefined],
])('%s holding %j is dated %s', (path, text, day) => {
  const [{ record, undated }] = findingsIn(text, { path });
  expect(undated ? undefined : record.sessionDate).toBe(day);
  expect(record.summary).toBe(text);
});

test('a date that could be two days is in doubt, and is not guessed', () => {
  expect(findingsIn('Date: 05/03-2023')).toMatchObject([
    { undated: true, doubts: [expect.stringContaining('05/03-2023')] },
  ]);
});

test('a file with a heading for each session gives a note for each, oldest first', () => {
  const notes = recordsIn(
    'Our log.\n## Session 2 (2026-01-09)\nTwo.\n### Fight\nOuch.\n## Session 1\nOne.',
    'notes',
    { path: 'Log.md' },
  );
  expect(notes.map(({ title, summary }) => [title, summary])).toEqual([
    ['Log', 'Our log.'],
    ['Session 1', 'One.'],
    ['Session 2 (2026-01-09)', 'Two.\n### Fight\nOuch.'],
  ]);
});

test('a text too long for one note goes on in another', () => {
  const text = 'Twenty letters here\n'.repeat(15_000).trim();
  const notes = recordsIn(text, 'notes', { path: 'Saga.txt' });
  expect(namesOf(notes)).toEqual(['Saga (part 1)', 'Saga (part 2)']);
  expect(notes.map(({ summary }) => summary).join('\n')).toBe(text);
});

test('files sort by their numbers, with sessions last', () => {
  const paths = ['World/Zed.md', 'Log/Session 2.md', 'Log/Session 10.md'];
  expect(sortBy([...paths].reverse(), orderOfPath)).toEqual(paths);
});

test('no word of a note is dropped', () => {
  const shapes = [
    '@',
    '',
    '# @',
    '## NPCs',
    '## Recap',
    '**NPCs:** @, @',
    '**@** @',
    '- @: @',
    '  - @',
    '> [!info] Locations',
    '> @',
    '---',
    '```',
    '### Session 1 @',
    '@: [[@|@]]',
    '## Next steps',
  ];
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...shapes), { maxLength: 25, size: 'max' }), (lines) => {
      let count = 0;
      const text = [...lines, '@'].join('\n').replace(/@/g, () => `word${(count += 1)}x`);
      const kept = recordsIn(text, 'notes').flatMap((note) => [
        note.title,
        ...NOTE_SECTIONS.map(({ key }) => note[key]),
      ]);
      expect(new Set(kept.join(' ').match(/word\d+x/g)).size).toBe(count);
    }),
    { numRuns: 400 },
  );
});

test('a late recap keeps its heading, and prose after a line of places names none', () => {
  const text = '## Loot\n5 gp\n\n## Recap\nWe fled.\n**Places:** Mill, Ford\nIt rained.';
  expect(recordsIn(text, 'notes')).toMatchObject([
    { summary: '## Loot\n5 gp\n\n## Recap\nWe fled.\n\nIt rained.', locations: 'Mill\nFord' },
  ]);
});
