import fc from 'fast-check';
import { fileName } from '../../../app/rules/fileName';
import {
  cardPages,
  cardParts,
  cardText,
  disguiseOf,
  hasCurse,
  withInnocentName,
  withOpenHeading,
} from '../../../app/rules/items/itemCard';
import { attunementText } from '../../../app/rules/items';
import { withoutCurse } from '../../support/content/itemCards';

describe('the curse', () => {
  test.each([
    '***Curse.*** It bites.',
    '**Curse**. It bites.',
    '_**Cursed.**_ It bites.',
    'curse: it bites',
    'CURSE - it bites',
    '- Curse. It bites.',
    '## Curse\nIt bites.',
    '**Curse of the Deep.** It bites.',
    '**Curse** It bites.',
    '**Trap.** It bites.',
    'Drawback: it bites',
    '## Hidden property\nIt bites.',
  ])('is left off when written as %j', (curse) => {
    expect(withoutCurse(`A fine ring.\n\n${curse}`)).toBe('A fine ring.');
    expect(withoutCurse(`A fine ring.\r\n${curse}`)).toBe('A fine ring.');
  });

  test('is left off when it starts in the middle of a paragraph', () => {
    expect(withoutCurse('A fine ring. Curse. It bites.')).toBe('A fine ring.');
  });

  test('takes its later paragraphs and its table with it, but not the next property', () => {
    const curse =
      '**Curse.** It bites.\n\nHard.\n\n**Table: Bites**\n\n| d2 |\n| - |\n| 1 |\n\n**Note:** Ouch.';
    expect(withoutCurse(`Fine.\n\n${curse}\n\n***Glow.*** It shines.`)).toBe(
      'Fine.\n\n***Glow.*** It shines.',
    );
  });

  test.each([
    'Sadly, it is also cursed. It bites.',
    'This ring is *cursed*: it bites.',
    'It’s cursed!',
    'A hag laid a curse on it.',
    'The curse makes you bark.',
    'This cursed band shrinks.',
    'A creature that attunes to it suffers the curse of the wolf.',
    'Only a remove curse spell gets it off.',
    'Once worn, it can’t be removed.',
    'You are unwilling to part with it.',
    'Unknown to the wearer, the hag hears all.',
    'It secretly reports to the lich.',
    'It is a mimic.',
    'As long as you remain cursed, it bites.',
    'Each dawn you must succeed on a save. It bites. A wish frees you from the curse.',
  ])('is left off with no label, from its first sentence: %j', (curse) => {
    expect(withoutCurse(`A fine ring. ${curse}\n\nHard.`)).toBe('A fine ring.');
  });

  test.each([
    'Curse. It grows.\n\n**Stage 1.** Itch.\n\n**Stage 2.** Scales.',
    '**Curse.** It grows.\n**First night:** Itch.\n**Breaking it.** A wish.',
    '**Curse.** It grows in three stages.\n\n**Hunger.** Itch.',
    '***Curse.*** It grows.\n\n**Hunger.** Itch.',
    '## Curse\n\n### Hunger\n\n***Thirst.*** Itch.',
  ])('takes its stages with it: %j', (curse) => {
    expect(withoutCurse(`Fine.\n\n${curse}\n\n## Glow\nIt shines.`)).toBe('Fine.\n\n## Glow\nIt shines.');
  });

  test('with no label, leaves the limit on the item’s own power', () => {
    const limit = 'Once you have used it, you can’t again until dawn.';
    expect(withoutCurse(`It speaks. As long as you remain cursed, you reek. ${limit}`)).toBe(
      `It speaks. ${limit}`,
    );
  });

  test('is one choice among the paragraphs, which together are the whole', () => {
    const description = 'Fine. Curse. It bites.\n\n- Hard\n- Often\n**Glow.** It shines.';
    const parts = cardParts(description);
    expect(parts.map(({ cursed }) => cursed)).toEqual([false, true, true, false]);
    expect(cardText(parts, () => true)).toBe(description);
    expect(cardText(parts, (_, at) => at === 0 || at === 2)).toBe('Fine.\n\n- Hard\n- Often');
  });

  test('on one card of a deck leaves the next card', () => {
    const next = '♠ **Rogue.** A friend turns on you.';
    expect(withoutCurse(`A deck.\n\n♠ **Euryale.** You are cursed.\n\n${next}`)).toBe(`A deck.\n\n${next}`);
  });

  test('takes the whole of a stat block that follows it', () => {
    const block = '**Armor Class** 19\n\n***Death Throes.*** The fiend explodes.';
    expect(withoutCurse(`Fine.\n\n**Curse.** A fiend lives in it.\n\n${block}`)).toBe('Fine.');
  });

  test('takes a later property that speaks of it', () => {
    expect(withoutCurse('Fine.\n\n**Curse.** It bites.\n\n**Escape.** A wish ends the curse.')).toBe('Fine.');
  });

  test.each([
    'The target is cursed. You must make a gesture.',
    'Some say it is a cursed relic.',
    'It ends a curse. Nice.',
    'Cast Remove Curse. Nice.',
    'Cursed foes flee.',
    'While you wear it, you can’t be cursed.',
    'You have advantage on saves against being cursed.',
    'Curses cannot affect you.',
    'Curse-breakers love it.',
  ])('is not a mere mention: %j', (text) => expect(withoutCurse(text)).toBe(text));
});

test.each([
  [
    'It looks, smells, and tastes like a *potion of healing* or another.',
    { posesAs: 'potion of healing', isSure: true },
  ],
  [
    'It appears to be a Ring of Feather Falling until you fall.',
    { posesAs: 'Ring of Feather Falling', isSure: true },
  ],
  ['It looks like fine wine, but is actually lamp oil.', { posesAs: undefined, isSure: true }],
  ['It looks like a ring of thorns.', { posesAs: 'ring of thorns', isSure: false }],
  ['It appears to be made of golden links.', undefined],
  ['It looks like a ring of the old kings.', undefined],
  ['It glows. Secret: it appears to be a ring of warmth.', undefined],
])('the disguise in %j is %j', (description, disguise) => {
  expect(disguiseOf({ description })).toEqual(disguise);
});

test.each([
  ['Cursed Ring of Warmth', 'Ring of Warmth'],
  ['Ring of Warmth (cursed)', 'Ring of Warmth'],
  ['Ring of Warmth (cursed!)', 'Ring of Warmth'],
  ['Ring of Clumsiness', 'Ring'],
  ['Berserker Axe', 'Axe'],
  ['Curse', 'Ring'],
  ['Ring of Warmth', 'Ring of Warmth'],
])('with its curse off, %j is called %j', (name, innocent) => {
  expect(withInnocentName({ name, type: 'Ring' }).name).toBe(innocent);
});

test('a name alone can tell of a curse', () => {
  expect(hasCurse({ name: 'Cursed Ring', description: 'It glows.' })).toBe(true);
  expect(hasCurse({ name: 'Staff of Minor Curses', description: 'It glows.' })).toBe(false);
});

describe('pages', () => {
  const squeezed = (text) => text.replace(/\s/g, '');

  test('hold every character once, and none is blank or overlong', () => {
    const line = fc.array(fc.constantFrom('ring ', 'Ends. ', '龍', '🐉', 'x'.repeat(90)), {
      maxLength: 300,
      size: 'max',
    });
    fc.assert(
      fc.property(fc.array(line), fc.integer({ min: 20, max: 60 }), (lines, budget) => {
        const text = `Start\n${lines.map((parts) => parts.join('')).join('\n')}`;
        const pages = cardPages(text, budget);
        expect(squeezed(pages.join(''))).toBe(squeezed(text));
        expect(pages.filter((page) => !page || page.length > budget * 45 || !page.isWellFormed())).toEqual(
          [],
        );
      }),
    );
  });

  test('repeat the head of a table that runs on', () => {
    const head = '| d100 | Effect |\n| --- | --- |';
    const rows = Array.from({ length: 100 }, (_, at) => `| ${at} | Something odd happens |`);
    const pages = cardPages([head, ...rows].join('\n'));
    expect(pages.length).toBeGreaterThan(2);
    expect(pages.every((page) => page.startsWith(head))).toBe(true);
    expect(pages.flatMap((page) => page.split('\n').slice(2))).toEqual(rows);
  });

  test('never split an item of a list, and go on with its numbers', () => {
    const item = `${'Something odd happens. '.repeat(5)}\n   - and then some`;
    const pages = cardPages(`1. ${item}\n`.repeat(30));
    expect(pages.length).toBeGreaterThan(2);
    for (const page of pages) expect(page).toMatch(/^\d+\. Something[^]*then some$/);
    expect(pages.join('\n').match(/^\d+/gm).map(Number)).toEqual(
      Array.from({ length: 30 }, (_, at) => at + 1),
    );
  });

  test('are one for an item with no description', () => expect(cardPages('')).toEqual(['']));
});

test.each([
  [null, 'Requires attunement'],
  ['by a bard', 'Requires attunement by a bard'],
  ['By a Bard', 'Requires attunement by a Bard'],
  ['(requires attunement by a bard)', 'Requires attunement by a bard'],
  ['Bards only', 'Requires attunement: Bards only'],
])('the attunement note %j reads %j', (attunementNote, text) => {
  expect(attunementText({ attunement: true, attunementNote })).toBe(text);
});

test('a file name keeps a title’s words, and is never a path or too long', () => {
  expect(fileName('Tinker’s Ring, +1', '.png')).toBe('Tinkers-Ring-1.png');
  expect(fileName('../../🐉', '.png')).toBe('card.png');
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 400, size: 'max' }), (title) => {
      const name = fileName(title, '.png');
      expect(name).toMatch(/^[^\s/\\:*?"<>|.%#]+\.png$/);
      expect(Buffer.byteLength(name)).toBeLessThan(255);
    }),
  );
});

test('the head of a card holds no secret', () => {
  const item = {
    name: 'Plain Ring (GM: a phylactery)',
    type: 'Ring',
    attunementNote: 'by an elf. Secret: or a lich',
  };
  expect(withOpenHeading(item)).toEqual({ name: 'Plain Ring', type: 'Ring', attunementNote: 'by an elf.' });
});
