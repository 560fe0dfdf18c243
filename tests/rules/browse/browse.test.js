import fc from 'fast-check';
import { createTestApp } from '../../support/testApp';
import { browseEntries, setEditionOverride } from '../../../app/services/browse';
import { crValue, RATINGS } from '../../../app/rules/boss/crBands';
import { facetValues, filterEntries, sortEntries, toEntry } from '../../../app/rules/browse/entries';
import { facetsOf } from '../../../app/rules/browse/facets';
import { search } from '../../../app/rules/search/search';

const searchEntries = (...asked) => search(...asked).found;
const ids = (entries) => entries.map(({ row }) => row.id);
const names = (entries) => entries.map(({ row }) => row.name);
const named = (source, name) => toEntry({ id: `${source}:${name}`, name });

let app, facets;
const facet = (key) => facets.find((each) => each.key === key);
const monsters = (edition = '2024') => browseEntries(app, 'monster', edition);

beforeEach(async () => {
  app = await createTestApp();
  await app.library.loadList('monster');
  facets = facetsOf('monster', app.library.sources);
});

test('a creature in both editions is one row, found by either name', () => {
  expect(ids(searchEntries(monsters('2024'), 'goblin'))).toEqual(['srd-2024:goblin-warrior']);
  expect(ids(searchEntries(monsters('2014'), 'warrior'))).toEqual(['srd-2014:goblin']);
});

test('an override changes its own row only, until it is cleared', async () => {
  const goblin = app.library.find('monster', 'srd-2024:goblin-warrior');
  await setEditionOverride(app, goblin, '2014');
  expect(ids(monsters())).toEqual(expect.arrayContaining(['srd-2014:goblin', 'srd-2024:adult-red-dragon']));
  await setEditionOverride(app, goblin, null);
  expect(ids(monsters())).toContain(goblin.id);
});

test.each(['CAFE', 'will o the café', 'Will-o’-the', 'cafe, will', ' café\u00a0will '])(
  'search ignores case, accents, punctuation and word order: “%s”',
  (query) => expect(names(searchEntries(monsters(), query))).toEqual(["Will-o'-the-Café"]),
);

test('search ranks exact names, then prefixes, then words, each with the SRD first', () => {
  const ranked = [
    named('srd-2014', 'Wolf'),
    named('cc', 'Wolf'),
    named('cc', 'Wolf Spirit'),
    named('srd-2024', 'Wolfhound'),
    named('srd-2014', 'Winter Wolf'),
    named('tob', 'Ash Wolf'),
    named('srd-2014', 'Werewolf'),
  ];
  fc.assert(
    fc.property(fc.shuffledSubarray(ranked, { minLength: ranked.length }), (shuffled) => {
      expect(searchEntries(shuffled, 'wolf')).toEqual(ranked);
      expect(searchEntries(shuffled, 'wolf', false)).toEqual(shuffled);
    }),
  );
});

test('any name finds itself first, whatever characters it has', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      const own = named('tob', `x${text}`);
      expect(searchEntries([named('srd-2014', `x${text} king`), own], own.row.name)[0]).toBe(own);
    }),
  );
});

test('challenge ratings sort as numbers, either way', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...RATINGS)), fc.boolean(), (ratings, descending) => {
      const entries = ratings.map((cr) => toEntry({ id: cr, name: cr, cr }));
      const expected = ratings.map(crValue).sort((a, b) => (descending ? b - a : a - b));
      expect(sortEntries(entries, facet('cr'), descending).map(({ row }) => crValue(row.cr))).toEqual(
        expected,
      );
    }),
  );
});

test('sizes sort from small to large, not by the alphabet', () => {
  const sizes = sortEntries(monsters(), facet('size')).map(({ row }) => row.size);
  expect(sizes).toEqual(['Tiny', 'Small', 'Medium or Small', 'Medium', 'Large', 'Huge']);
});

test.each([false, true])(
  'creatures with no habitat or alignment come last (descending: %s)',
  (descending) => {
    const last = (key, count) => names(sortEntries(monsters(), facet(key), descending)).slice(-count);
    expect(last('habitat', 2)).toEqual(['Barrow Queen', "Will-o'-the-Café"]);
    expect(last('alignment', 1)).toEqual(["Will-o'-the-Café"]);
  },
);

test('values of one filter widen the list, and a second filter narrows it', () => {
  const found = (chosen) => names(filterEntries(monsters(), facets, chosen));
  expect(found({ size: ['Small', 'Tiny'] })).toEqual(['Goblin Warrior', 'Lamplighter', "Will-o'-the-Café"]);
  expect(found({ size: ['Small', 'Tiny'], type: ['fey'], habitat: ['Hills'] })).toEqual(['Goblin Warrior']);
});

test('asking for a book shows its own version of a paired creature, and filters by that version', () => {
  const found = (chosen) => ids(filterEntries(monsters('2024'), facets, { source: ['srd-2014'], ...chosen }));
  expect(found()).toEqual(['srd-2014:adult-red-dragon', 'srd-2014:goblin', 'srd-2014:marsh-lurker']);
  expect(found({ type: ['fey'] })).toEqual([]);
});

test('a filter offers only values that occur, in their natural order', () => {
  expect(facetValues(monsters(), facet('cr'))).toEqual(['0', '1/8', '1/4', '1/2', '9', '17']);
  expect(facetValues(monsters(), facet('habitat')).slice(-2)).toEqual(['Urban', 'Unlisted']);
});
