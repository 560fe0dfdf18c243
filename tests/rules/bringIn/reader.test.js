import fc from 'fast-check';
import { BackupChosen } from '../../../app/rules/bringIn/recognise';
import { HABITAT_WORDS } from '../../../app/rules/bringIn/records/habitats';
import { Refusal } from '../../../app/rules/refusal';
import { HABITATS } from '../../../scripts/content/habitats.mjs';
import { findingsIn } from '../../support/bringIn/reading';
import * as samples from '../../support/bringIn/samples';

test.each([
  [
    '<?xml version="1.0"?><!-- list --><collection><doc href="a.xml"/></collection>',
    /only lists other files/,
  ],
  ['<?xml version="1.0"?><svg></svg>', /not from Fight Club 5.*“svg”/],
  ['<!DOCTYPE html><html></html>', /web page/],
  ['{"colour": "red"}', /not from Improved Initiative or 5etools/],
  ['{\n"name": "Pup",\n"hp": {"average": 3,}\n}', /mistake on or after line 3/],
  ['{"monster": [\n{"name": "Pup"', /cut short.*line 2/],
  [' \n', /empty/],
  ['a\0b', /not a text file/],
  [`{"monster":${'['.repeat(3000)}`, /more than 64 levels/],
  [`<compendium>${'<a>'.repeat(3000)}`, /more than 64 levels/],
  [`{"monster":[${'{},'.repeat(50_001)}{}]}`, /At most 50,000 records/],
  [`{"monster":["${'a'.repeat(10_100_000)}"]}`, /larger than 10 MB/],
])('a wrong file is refused with its cause (%#)', (text, cause) => {
  expect(() => findingsIn(text, { pieceSize: 65_536 })).toThrow(cause);
});

test('a backup is known for one', () => {
  expect(() => findingsIn('{"version":1,"format":"gm-toolkit-backup","data":{}}')).toThrow(BackupChosen);
});

test('habitats are those of the catalogue', () => expect(Object.keys(HABITAT_WORDS)).toEqual(HABITATS));

describe('fuzzing', () => {
  const numRuns = Number(process.env.FUZZ_RUNS ?? 150);
  const tools = samples.toolsFile({
    monster: [
      samples.toolsMonster({
        spellcasting: [{ will: ['a'], daily: { '1e': ['b'] }, spells: { 1: { slots: 2, spells: ['c'] } } }],
      }),
      {
        name: 'B',
        _copy: {
          name: 'Moth Oracle',
          source: 'Lamp',
          _mod: {
            action: [
              { mode: 'replaceArr', replace: 'Dust', items: {} },
              { mode: 'replaceTxt', replace: 'a', with: 'b' },
            ],
          },
        },
      },
    ],
    spell: [
      {
        name: 'C',
        time: [{}],
        range: { distance: { type: 'feet' } },
        duration: [{ duration: {} }],
        entries: [{ type: 'table', rows: [['a', { roll: {} }]] }],
      },
    ],
    item: [{ name: 'D', rarity: 'rare', type: 'M', entries: [{ name: 'a', items: ['b'] }] }],
  });
  const FILES = {
    'PDF text': samples.PDF_2014 + samples.PDF_2024,
    Markdown: samples.GM_BINDER + samples.HOMEBREWERY,
    'a compendium': samples.largeCompendium(2),
    'a campaign': samples.CAMPAIGN,
    'Improved Initiative': samples.INITIATIVE_EXPORT,
    '5etools': tools,
    notes: samples.SESSION_NOTE,
  };
  const SPLINTERS = [
    ...'<>{}[]()"\'\\*_|#:,.&\n -1a\u00ad\ud83d',
    ...[
      '<!--',
      '{{',
      '}}',
      '{@',
      '[[',
      '](',
      '**',
      '\n\n',
      '1 ',
      'A. ',
      'Str ',
      'ft.',
      '\nAC 1',
      '\nA. B c.',
      '\n# a',
      '&#99999999;',
    ],
    ...[
      '</monster>',
      '<name>',
      '<text/>',
      '</campaign>',
      '<a>',
      'constructor',
      '__proto__',
      'null',
      '9'.repeat(30),
    ],
  ];

  /** A reader gives findings or refuses. Any other error is a crash. */
  function expectNoCrash(text, pieceSize) {
    try {
      for (const finding of findingsIn(text, { pieceSize })) {
        expect(finding.record ?? finding.skipped ?? finding.title ?? finding.campaign).toBeTruthy();
      }
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
  }

  test.each(Object.keys(FILES))('%s, cut and spliced at random', (name) => {
    const edit = fc.tuple(fc.nat(FILES[name].length), fc.nat(40), fc.constantFrom('', ...SPLINTERS));
    const apply = (text, [at, removed, added]) => text.slice(0, at) + added + text.slice(at + removed);
    fc.assert(
      fc.property(fc.array(fc.noBias(edit), { minLength: 1 }), (edits) =>
        expectNoCrash(edits.reduce(apply, FILES[name])),
      ),
      { numRuns },
    );
  });

  test.each(['Improved Initiative', '5etools'])('%s, with any value in any field', (name) => {
    const value = fc.oneof(
      fc.jsonValue({ maxDepth: 2 }),
      fc.constantFrom(...SPLINTERS, [null], { toString: 1 }),
    );
    fc.assert(
      fc.property(fc.array(fc.tuple(fc.noBias(fc.nat(250)), value)), (swaps) => {
        const byPlace = new Map(swaps);
        let place = -2;
        expectNoCrash(
          JSON.stringify(JSON.parse(FILES[name]), (_, old) =>
            byPlace.has((place += 1)) ? byPlace.get(place) : old,
          ),
        );
      }),
      { numRuns },
    );
  });

  test.each(['a compendium', 'a campaign'])('%s, with any text in any element', (name) => {
    const texts = fc.array(
      fc.tuple(
        fc.noBias(fc.nat(90)),
        fc.constantFrom('', '-7', '0', '99', 'length', '<a>1</a>', ...SPLINTERS),
      ),
    );
    fc.assert(
      fc.property(texts, (swaps) => {
        const byPlace = new Map(swaps);
        let place = -1;
        expectNoCrash(FILES[name].replace(/(?<=>)[^<]+(?=<\/)/g, (old) => byPlace.get((place += 1)) ?? old));
      }),
      { numRuns },
    );
  });

  // A pattern that backtracks would not finish one of these within the test's time limit.
  test.each(Object.keys(FILES))('%s, with one thing repeated 20,000 times', (name) => {
    fc.assert(
      fc.property(fc.noBias(fc.nat(FILES[name].length)), fc.constantFrom(...SPLINTERS), (at, splinter) =>
        expectNoCrash(FILES[name].slice(0, at) + splinter.repeat(20_000) + FILES[name].slice(at), 65_536),
      ),
      { numRuns: numRuns / 10 },
    );
  });
});

test.each([
  ['PDF text', samples.PDF_2014 + samples.PDF_2024],
  ['Markdown', samples.GM_BINDER + samples.HOMEBREWERY],
  ['a compendium', samples.largeCompendium(1)],
  ['a campaign', samples.CAMPAIGN],
  ['5etools', samples.toolsFile({ monster: [samples.toolsMonster()] })],
  ['notes', samples.SESSION_NOTE],
])('%s reads the same as Windows saves it', (_, text) => {
  expect(findingsIn(`\ufeff${text.replaceAll('\n', '\r\n')}`)).toEqual(findingsIn(text));
});
