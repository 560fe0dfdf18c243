import { toEntry } from '../../app/rules/browse/entries';
import { foldVariants } from '../../app/rules/browse/variants';
import { search } from '../../app/rules/search/search';
import { loadEverything, searchEverything, searchSections } from '../../app/services/search';
import { add } from '../support/builders';
import { builtItems, describeFull } from '../support/content/builtContent';
import { createTestApp } from '../support/testApp';

async function world() {
  const app = await createTestApp();
  const frost = await add(app, 'campaigns', { name: 'Frost Crown' });
  const salt = await add(app, 'campaigns', { name: 'Salt Road' });
  await add(app, 'notes', { campaignId: frost.id, title: 'The Ford', summary: 'Bjørn met a goblin.' });
  await add(app, 'notes', { campaignId: salt.id, title: 'Low Water', summary: 'Bjørn sailed.' });
  await add(app, 'parties', { name: 'Bjørn’s Band' });
  return { app: await app.restart(), frost };
}

async function titlesFor(app, text, campaignId) {
  await loadEverything(app, campaignId);
  return searchEverything(searchSections(app, campaignId), text).map(({ title }) => title);
}

test('the Library searches every campaign, and a hub only its own', async () => {
  const { app, frost } = await world();
  expect(await titlesFor(app, 'bjorn')).toEqual(['In no campaign', 'In Salt Road', 'In Frost Crown']);
  expect(await titlesFor(app, 'bjorn', frost.id)).toEqual(['In no campaign', 'In Frost Crown']);
});

test('the section with the best match is first', async () => {
  const { app, frost } = await world();
  expect(await titlesFor(app, 'goblins', frost.id)).toEqual(['Monsters', 'In Frost Crown']);
  expect((await titlesFor(app, 'prone'))[0]).toBe('Rules');
});

test.each([
  ['prone', 'Prone'],
  ['dodge', 'Dodge'],
  ['cover', 'Cover'],
])('“%s” finds the rule of that name first', async (text, name) => {
  const app = await createTestApp();
  const { found } = searchEverything(searchSections(app), text).find(({ id }) => id === 'rule');
  expect(found[0].name).toBe(name);
});

describeFull('variants of the bundled items', () => {
  const linesFor = (text, edition) =>
    foldVariants(
      search(
        builtItems().map((row) => toEntry(row, null, edition)),
        text,
      ).found,
    );

  test.each(['2014', '2024'])('“flame tongue” is one line, with the %s SRD first', (edition) => {
    const [family, ...others] = linesFor('flame tongue', edition);
    expect([family.title, family.members[0].row.source, others]).toEqual([
      'Flame Tongue',
      `srd-${edition}`,
      [],
    ]);
  });

  test('a variant that is asked for stands alone', () => {
    expect(linesFor('flame tongue whip', '2024').map(({ row }) => row.name)).toEqual(['Flame Tongue Whip']);
  });

  test('folding loses no item', () => {
    const ids = linesFor('', '2024')
      .flatMap((line) => line.members ?? line)
      .map(({ id }) => id);
    expect(ids.sort()).toEqual(
      builtItems()
        .map(({ id }) => id)
        .sort(),
    );
  });
});
