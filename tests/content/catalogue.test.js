import { createCatalogue } from '../../app/data/catalogue';
import content from '../../assets/content';
import { builtItems, builtKind, builtMonsters } from '../support/content/builtContent';
import { fixtureContent, fixtureItems, fixtureMonsters } from '../support/content/fixtureContent';

describe('the catalogue', () => {
  test('reads no index until a list is asked for, and no details until a record is', async () => {
    const index = jest.fn(fixtureContent.monsters.index);
    const shard = jest.fn(fixtureContent.monsters.shards[0]);
    const monsters = { ...fixtureContent.monsters, index, shards: [shard] };
    const catalogue = createCatalogue({ ...fixtureContent, monsters });
    expect(index).not.toHaveBeenCalled();

    expect(catalogue.list('monster')).toBe(catalogue.list('monster'));
    expect(catalogue.find('monster', 'srd-2014:goblin')).toMatchObject({ name: 'Goblin', hp: 7 });
    expect(catalogue.find('monster', 'srd-2014:goblin')).not.toHaveProperty('sections');
    expect(index).toHaveBeenCalledTimes(1);
    expect(shard).not.toHaveBeenCalled();

    const goblin = await catalogue.load('monster', 'srd-2014:goblin');
    expect(goblin).toEqual(fixtureMonsters.find(({ name }) => name === 'Goblin'));
    expect(await catalogue.load('monster', 'srd-2014:goblin')).toBe(goblin);
  });

  test.each(['', '__proto__', 'constructor', 'length', 'srd-2014:nobody', null, undefined])(
    'has nothing under the id %p',
    async (id) => {
      const catalogue = createCatalogue(fixtureContent);
      expect([catalogue.find('monster', id), catalogue.find('item', id)]).toEqual([undefined, undefined]);
      expect([await catalogue.load('monster', id), await catalogue.load('item', id)]).toEqual([
        undefined,
        undefined,
      ]);
    },
  );

  test('tries again after details fail to load', async () => {
    const shard = jest.fn(fixtureContent.items.shards[0]).mockRejectedValueOnce(new Error('lost'));
    const catalogue = createCatalogue({
      ...fixtureContent,
      items: { ...fixtureContent.items, shards: [shard] },
    });
    await expect(catalogue.load('item', fixtureItems[0].id)).rejects.toThrow('lost');
    expect(await catalogue.load('item', fixtureItems[0].id)).toEqual(fixtureItems[0]);
  });

  test('gives back every built record from its index and shards', async () => {
    const catalogue = createCatalogue(content);
    const loadAll = (type) => Promise.all(catalogue.list(type).map(({ id }) => catalogue.load(type, id)));
    expect(content.kind).toBe(builtKind);
    expect(await loadAll('monster')).toEqual(builtMonsters());
    expect(await loadAll('item')).toEqual(builtItems());
  });
});
