import fc from 'fast-check';
import { readNotes } from '../../../app/rules/bringIn/notes';
import { PAGE_LINES } from '../../../app/rules/markdown/pages';
import { recapOf, recapPages, recapText } from '../../../app/rules/notes/recap';
import { asSecret, splitSecrets, toggleSecret, withoutSecrets } from '../../../app/rules/notes/secrets';

const EMPTY = {
  title: 'The Ford',
  sessionDate: '2027-01-10',
  summary: '',
  keyEvents: '',
  npcs: '',
  locations: '',
  plans: '',
};

describe('a secret', () => {
  test.each([
    ['Open.\n\nSecret: x\nX too\n\nMore.', 'Open.\n\nMore.'],
    ['Open.\r\ngm: x\r\nMore.', 'Open.\nMore.'],
    ['Open.\nSecret: x, wrapped\nover x lines\nMore.', 'Open.\nMore.'],
    ['- Open\n- **Secret:** x\n  - x\n\n  x\n- More', '- Open\n\n- More'],
    ['1. Open\n2. DM note — x\n3. More', '1. Open\n3. More'],
    ['Open.\n\nSecret:\n\nX\nX\n\nMore.', 'Open.\n\nMore.'],
    ['Open.\nSecret: the spies are:\n\n- X\n\n- X\n\nMore.', 'Open.\n\nMore.'],
    ['Open.\n## Secrets\nX\n\n### X\n\nSecret: x\n\nX\n## More', 'Open.\n\n## More'],
    ['Open.\n> [!secret]- X\n> X\n>\n> X\n\nMore.', 'Open.\n\nMore.'],
    ['🤫 SECRET： x', ''],
    ['**Secret.** X', ''],
    ['We crossed. Secret: x. X.\nMore.', 'We crossed.\nMore.'],
    ['We crossed (GM: x)', 'We crossed'],
    ['Ysolde: secret: x', 'Ysolde'],
    ['> secret: x', ''],
    ['- GM: x', ''],
    ['Ysolde secret: x', 'Ysolde'],
    ['We met the ferryman Secret: x', 'We met the ferryman'],
    ['We met him **secret:** x', 'We met him'],
    ['Ysolde - secret - x', 'Ysolde'],
    ['Ysolde [GM only] x', 'Ysolde'],
    ['(Secret) x', ''],
    ['Secret #2: x', ''],
    ['Secret (Ysolde): x', ''],
    ['For the DM: x', ''],
    ['DM’s eyes only -- x', ''],
    ['==Spoiler:== x', ''],
    ['Open.\n## Secrets and Clues\n- X\n\n- X', 'Open.'],
    ['We met %%x%% Ysolde <!-- x --> there.', 'We met Ysolde there.'],
    ['Open.\n%%\nX\n\n## X\n%%\nMore.', 'Open.\nMore.'],
    ['- Open\n- <!-- x\nX -->\n- More', '- Open\n- More'],
    ['Secret: x\n%% x %%\nX\n\nMore. %% x\n\nX', 'More.'],
  ])('is left out of %j', (text, open) => expect(withoutSecrets(text)).toBe(open));

  test.each([
    'Secret door: behind the altar',
    'They learned the secret: it floats.',
    'Secretly, we left.',
    'Dogma: none',
    'The Secret: part two',
    'We kept it secret: nobody knew.',
    'She is 100%% sure.',
  ])('is not %j', (text) => expect(withoutSecrets(text)).toBe(text));

  test('is read in its place, without its label', () => {
    expect(splitSecrets('One.\n\n**GM:** Two\nThree\n\nFour (secret: five).')).toEqual([
      { text: 'One.', secret: false },
      { text: 'Two\nThree', secret: true },
      { text: 'Four', secret: false },
      { text: 'five.', secret: true },
    ]);
  });

  test('is switched on and off for the line with the cursor', () => {
    const on = toggleSecret('One\n- Two', 8);
    expect(on).toEqual({ text: 'One\n- Secret: Two', cursor: 16 });
    expect(toggleSecret(on.text, on.cursor)).toEqual({ text: 'One\n- Two', cursor: 8 });
    expect(toggleSecret('One\nTwo', 0).text).toBe('Secret: One\n\nTwo');
  });

  test('can be made of any text', () => {
    const piece = fc.constantFrom(
      'x',
      'X',
      '\n',
      '\n\n',
      '- ',
      '# ',
      '  ',
      'GM: ',
      'Secret: ',
      ':',
      '1. ',
      '> ',
      '%%',
    );
    fc.assert(
      fc.property(fc.array(piece, { maxLength: 12 }), (pieces) => {
        expect(withoutSecrets(asSecret(pieces.join('')))).toBe('');
      }),
      { numRuns: 2000 },
    );
  });
});

describe('a recap', () => {
  const note = {
    ...EMPTY,
    summary: 'We met [[The Lich|a stranger]].',
    npcs: 'Ysolde: secretly serves the lich\nGrell (a spy)\n  - and a thief\nBrann secretly pays them\nSecret: x',
    plans: 'Ambush',
  };

  test('has names alone and no plans, unless asked', () => {
    expect(recapText(recapOf(note), 'Frost Crown')).toBe(
      'The Ford\nFrost Crown · 10 Jan 2027\n\nSummary\nWe met a stranger.\n\nNPCs\nYsolde\nGrell\nBrann',
    );
    const [npcs, plans] = recapOf(note, { keys: ['npcs', 'plans'], described: true }).sections;
    expect([npcs.text, plans.text]).toEqual([note.npcs.replace('\nSecret: x', ''), 'Ambush']);
  });

  test.each(['Ysolde → x', 'Ysolde->x', 'Ysolde | x', 'Ysolde / X', 'Ysolde Secret: x', 'Ysolde %%X%%'])(
    'has only the name of %j, in its title too',
    (npcs) => {
      const recap = recapOf({ ...EMPTY, title: 'The Ford Secret: x', npcs });
      expect([recap.title, recap.sections[0].text]).toEqual(['The Ford', 'Ysolde']);
    },
  );

  test.each([
    '## GM only\nXx\n### NPCs\n- Xx\n### Key events\nXx\n## Recap\nOpen',
    'Open\n%%\n## NPCs\n- Xx\n%%',
    '## NPCs\n- Open\n\n**Secret.** Xx\nXx\n\n- %% Xx %%',
    '**Summary:** Open\nSecret: the spies are:\n\nXx',
    '---\nvillain: Xx\n---\nOpen',
  ])('of the file %j, brought in, keeps its secrets', (file) => {
    const [{ record }] = readNotes(file, 'Session 1.md');
    const shared = recapText(recapOf({ ...record, sessionDate: EMPTY.sessionDate }), 'Frost Crown');
    expect(shared).toContain('Open');
    expect(shared).not.toContain('Xx');
    expect(JSON.stringify(record).match(/Xx/g)).toEqual(file.match(/Xx/g));
  });

  test('draws the callouts, tasks and highlights of other note apps', () => {
    const summary = '> [!quote]- Read aloud\n> [!tip]\n\n- [ ] ask\n- [x] ==pay== up';
    expect(recapOf({ ...EMPTY, summary }).sections[0].text).toBe(
      '> **Read aloud**\n> **Tip**\n\n- ☐ ask\n- ☑ **pay** up',
    );
  });

  test('has pages that hold every character in order, and none is blank or too long', () => {
    const piece = fc.oneof(
      fc.constantFrom(
        '\n',
        '\r\n',
        '\n\n\n',
        ' ',
        '\t',
        '👨‍👩‍👧',
        '**',
        '<b>',
        '\n- ',
        '\n# ',
        'W'.repeat(900),
        '\n'.repeat(90),
      ),
      fc.lorem({ maxCount: 60 }),
    );
    const text = fc.array(piece, { maxLength: 60, size: 'max' }).map((pieces) => pieces.join(''));
    const bare = (value) => value.replace(/\s/g, '');
    fc.assert(
      fc.property(text, text, (summary, keyEvents) => {
        const pages = recapPages(recapOf({ ...EMPTY, summary, keyEvents }));
        expect(bare(pages.flatMap((page) => page.map((part) => part.text)).join(''))).toBe(
          bare(summary + keyEvents),
        );
        for (const page of pages) {
          const lines = page.flatMap((part) => part.text.split('\n'));
          expect(lines.reduce((rows, line) => rows + Math.ceil([...line].length / 40), 0)).toBeLessThan(
            PAGE_LINES * 1.5,
          );
          for (const part of page) expect(part.text).toMatch(/^[^\s\u200d]/);
        }
      }),
    );
  });

  test('breaks a long paragraph between words, and says that a section continues', () => {
    const pages = recapPages(recapOf({ ...EMPTY, summary: 'lantern '.repeat(500) }));
    expect(pages.map(([part]) => part.continued)).toEqual([false, true, true]);
    for (const [part] of pages) expect(part.text).toMatch(/^lantern( lantern)*$/);
  });
});
