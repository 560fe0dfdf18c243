import fc from 'fast-check';
import { finishItem, v1Item, v2Item } from '../../scripts/content/importers/items.mjs';
import { srd2024Items } from '../../scripts/content/importers/srd2024Items.mjs';
import { starterItem } from '../../scripts/content/importers/starter.mjs';
import { cleanMarkdown } from '../../scripts/content/text/markdown.mjs';
import { slug } from '../../scripts/content/text/plain.mjs';
import { starterItemRow, v1ItemRow, v2ItemRow } from './support/sourceRows';

const TABLE = '| d2 | Soup |\n| --- | --- |\n| 1 | Leek |\n| 2 | Pea |';

test.each([
  [{}, { id: 'toh:patient-ladle', type: 'Wondrous Item', rarity: 'uncommon', attunement: false }],
  [{ rarity: 'rarity varies' }, { rarity: 'varies' }],
  [
    { rarity: 'rare or very rare' },
    { rarity: 'varies', description: expect.stringMatching(/^\*Rarity: rare or very rare\.\*\n\nIt/) },
  ],
  [{ type: 'Shield' }, { type: 'Armor', typeNote: 'shield' }],
  [{ type: 'Weapon (Any Spoon)' }, { type: 'Weapon', typeNote: 'any spoon' }],
  [
    { requires_attunement: 'requires attunement by a cook' },
    { attunement: true, attunementNote: 'by a cook' },
  ],
])('an item of the first format with %j has %j', (fields, expected) => {
  expect(finishItem('toh', v1Item(v1ItemRow(fields)))).toMatchObject(expected);
});

test('a variant of the second format names its armour in words', () => {
  const row = v2ItemRow({
    name: 'Warm Half-Plate',
    category: 'armor',
    armor: 'srd_half-plate',
    rarity: 'very-rare',
  });
  expect(finishItem('vom', v2Item(row))).toMatchObject({
    name: 'Warm Half Plate',
    type: 'Armor',
    typeNote: 'half plate',
    rarity: 'very rare',
  });
});

test('SRD 5.2 takes rarity and attunement from the markdown, and items that only it has', () => {
  const markdown = `### Soup Blade

*Weapon (Any Sword), Rare (+1) or Very Rare (+2) (Requires Attunement by a Cook)*

It *simmers*.

### Lost Lid

*Ring, Common*

It fits no pot.`;
  const variant = v2ItemRow({
    name: 'Soup Blade (+2)',
    category: 'weapon',
    weapon: 'srd_rapier',
    desc: 'It simmers.',
  });
  expect(srd2024Items([variant], markdown).map((draft) => finishItem('srd-2024', draft))).toMatchObject([
    {
      id: 'srd-2024:soup-blade-2',
      typeNote: 'rapier',
      rarity: 'very rare',
      attunementNote: 'by a Cook',
      description: 'It *simmers*.',
    },
    { id: 'srd-2024:lost-lid', type: 'Ring', rarity: 'common', attunement: false },
  ]);
});

test("a starter item's first line gives its note and attunement", () => {
  const row = starterItemRow({
    type: 'Weapon',
    description: 'Weapon (ladle), uncommon (requires attunement by a cook)\nIt stirs.',
  });
  expect(finishItem('srd-2014', starterItem(row))).toMatchObject({
    typeNote: 'ladle',
    attunement: true,
    attunementNote: 'by a cook',
    description: 'It stirs.',
  });
});

describe('item text', () => {
  test.each([
    ['literal \\n', TABLE.replaceAll('\n', '\\n'), TABLE],
    ['carriage returns', TABLE.replaceAll('\n', '\r\n'), TABLE],
    ['blank lines between rows', TABLE.replaceAll('\n', '\n\n'), TABLE],
    ['an empty column', TABLE.replace(/$/gm, ' |'), TABLE],
    ['a table run into sentences', `Roll. ${TABLE} Eat.`, `Roll.\n\n${TABLE}\n\nEat.`],
    ['two tables run together', `${TABLE} ${TABLE}`, `${TABLE}\n\n${TABLE}`],
    ['a list run into a sentence', 'Pick: - Leek. - Pea.', 'Pick:\n\n- Leek.\n- Pea.'],
    ['a line broken mid-sentence', 'It stirs the\n\npot.', 'It stirs the pot.'],
    ['a curse run into a sentence', 'It stirs. Curse. It burns.', 'It stirs.\n\n***Curse.*** It burns.'],
    ['underscores', '_**Stir.**_ Cast __steep_ or _brew ._', '***Stir.*** Cast *steep* or *brew.*'],
    ['a heading and escapes', '### Soups\nRoll a d2\\.', '**Soups**\n\nRoll a d2.'],
    ['a footnote', 'Cast steep* once.', 'Cast steep† once.'],
    ['a star for a hyphen', 'A 5* foot ladle.', 'A 5-foot ladle.'],
  ])('mends %s, and is then left alone', (_, text, mended) => {
    expect(cleanMarkdown(text)).toBe(mended);
    expect(cleanMarkdown(mended)).toBe(mended);
  });
});

describe("an id's slug", () => {
  test.each([
    ['Cook’s Ladle (+1)', 'cooks-ladle-1'],
    ['Vætt/Grød-Ðing, Élder', 'vaett-gr-d-ding-elder'],
  ])("of %j is %j, for as long as users' records hold it", (name, expected) => {
    expect(slug(name)).toBe(expected);
  });

  test('is lower-case words and hyphens, however the name is encoded', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (name) => {
        expect(slug(name)).toMatch(/^([a-z\d]+(-[a-z\d]+)*)?$/);
        expect(slug(name.normalize('NFC'))).toBe(slug(name));
      }),
    );
  });
});

test.each([
  ['When you attune to this ladle, it warms.', true, ''],
  ['You must be a cook to attune to this ladle.', true, 'by a cook'],
  ['It stirs. ***Second Helping (Requires Attunement).*** It serves.', true, 'for Second Helping'],
  ['It ends your attunement to any spoon.', false, ''],
])('"%s" decides attunement where the item\'s line is silent', (desc, attunement, attunementNote) => {
  expect(finishItem('toh', v1Item(v1ItemRow({ desc })))).toMatchObject({ attunement, attunementNote });
});
