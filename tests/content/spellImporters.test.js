import { checkCatalogue } from '../../scripts/content/check.mjs';
import {
  finishSpell,
  srd2014Spell,
  srd2024Spells,
  starterSpell,
} from '../../scripts/content/importers/spells.mjs';
import { markdownSpell, starterSpellRow, v2SpellRow } from './support/sourceRows';

const old = (fields) => finishSpell('srd-2014', srd2014Spell(v2SpellRow(fields)));
const revised = (text) => finishSpell('srd-2024', srd2024Spells(markdownSpell(text))[0]);

test('Open5e and the starter give the same 2014 spell', () => {
  expect(old()).toEqual({
    id: 'srd-2014:scalding-steam',
    name: 'Scalding Steam',
    edition: '2014',
    source: 'srd-2014',
    counterpartId: null,
    level: 2,
    school: 'Evocation',
    castingTime: '1 bonus action',
    range: '60 feet',
    components: 'V, M (a tea leaf)',
    duration: 'Concentration, up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['Bard', 'Wizard'],
    description: 'The target makes a Dexterity saving throw against 2d6 fire damage.',
    higherLevel: '',
  });
  expect(finishSpell('srd-2014', starterSpell(starterSpellRow()))).toEqual(old());
});

test.each([
  [{ casting_time: '10minutes' }, '10 minutes'],
  [{ casting_time: 'reaction', reaction_condition: 'when tea spills' }, '1 reaction, when tea spills'],
])('%j is cast in %s', (fields, time) => expect(old(fields).castingTime).toBe(time));

test("a cantrip's scaling moves out of its description", () => {
  const scaling = 'It gains a puff at 5th level, 11th level and 17th level.';
  expect(old({ level: 0, desc: `It puffs.\n\n${scaling}` })).toMatchObject({
    description: 'It puffs.',
    higherLevel: scaling,
  });
});

test('a 2024 spell is read although its fields and its text run on', () => {
  expect(revised(' The kettle sings.')).toMatchObject({
    castingTime: '10 minutes or Ritual',
    range: '60 feet',
    duration: 'Concentration, up to 1 minute',
    concentration: true,
    ritual: true,
    description: 'The kettle sings.',
  });
});

test('a 2024 spell keeps its stat block, and its sentences across a page break', () => {
  const text =
    '\n\nIt makes a\n\nWisdom save.\n\n**_Using a Higher-Level Spell Slot._** It boils.\n\n> #### Kettle\n>\n> **Hiss._** Loud.';
  expect(revised(text)).toMatchObject({
    description: 'It makes a Wisdom save.\n\n**Kettle**\n\n***Hiss.*** Loud.',
    higherLevel: 'It boils.',
  });
});

test.each([
  ['description', { description: '' }],
  ['school', { school: 'Cookery' }],
  ['castingTime', { castingTime: '1minute' }],
  ['duration', { duration: '1 minute The kettle sings.' }],
  ['classes', { classes: [] }],
  ['table', { description: '| d2 | Tea | | --- | --- | | 1 | Green |' }],
  ['scaling', { higherLevel: 'It gains 1d6 for each slot level above 3rd.' }],
  ['lost text', { description: 'Choose one of these:' }],
])("the checks stop on a spell's %s", (check, fields) => {
  expect(() => checkCatalogue({ spells: [{ ...old(), ...fields }] })).toThrow(`scalding-steam: ${check}: `);
});
