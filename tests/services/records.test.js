import { kindOfType, LINKABLE_KINDS } from '../../app/rules/kinds';
import { add } from '../support/builders';
import { createTestApp } from '../support/testApp';
import { addToGroup } from '../../app/services/groups';
import { deleteRecord, duplicateRecord } from '../../app/services/records';

test.each(LINKABLE_KINDS.map(({ type }) => type))(
  'deleting a %s removes its links, spares fights and is undone',
  async (entityType) => {
    const app = await createTestApp();
    const { id: campaignId } = await add(app, 'campaigns');
    const { id } = await add(app, kindOfType(entityType).collection);
    await add(app, 'links', { campaignId, entityType, entityId: id });
    await add(app, 'encounters', {
      id: 'fight',
      status: 'active',
      round: 1,
      turnIndex: 0,
      createdAt: app.now(),
    });
    const figures = { name: 'Copy', initBonus: 0, ac: 10, hp: 5, maxHp: 5, tempHp: 0 };
    const sourceType = entityType === 'boss' ? 'boss' : 'character';
    const copy = await add(app, 'combatants', {
      id: 'copy',
      encounterId: 'fight',
      sourceType,
      sourceId: id,
      ...figures,
    });

    const undo = await deleteRecord(app, entityType, id);
    expect(app.records.all('links')).toEqual([]);
    expect(await app.repository.get('combatants', 'copy')).toEqual(copy);
    await app.records.commit(undo);
    expect(app.records.all('links')).toMatchObject([{ entityId: id }]);
    expect(app.records.get(kindOfType(entityType).collection, id)).toBeDefined();
  },
);

test('a deleted boss leaves its groups, and Undo puts it back', async () => {
  const app = await createTestApp();
  const bosses = [{ bossId: (await add(app, 'bosses')).id, qty: 2 }];
  const { id } = await add(app, 'groups', { bosses });
  const undo = await deleteRecord(app, 'boss', bosses[0].bossId);
  expect(app.records.get('groups', id).bosses).toEqual([]);
  await app.records.commit(undo);
  expect(app.records.get('groups', id).bosses).toEqual(bosses);
});

test('a duplicated party has its own characters and a name that is free', async () => {
  const app = await createTestApp();
  const party = await add(app, 'parties', { name: 'Lanterns' });
  await add(app, 'characters', { partyId: party.id });
  const copy = await duplicateRecord(app, 'party', party.id);
  expect((await duplicateRecord(app, 'party', copy.id)).name).toBe('Lanterns (copy 2)');
  for (const { id } of [party, copy]) expect(app.records.children('characters', id)).toHaveLength(1);
});

test('counterparts share a line in a group, up to the limit', async () => {
  const app = await createTestApp();
  const { id } = await add(app, 'groups', { entries: [{ monsterId: 'srd-2014:goblin', qty: 49 }] });
  await addToGroup(app, id, 'srd-2024:goblin-warrior');
  await expect(addToGroup(app, id, 'srd-2024:goblin-warrior')).rejects.toThrow('at most 50');
  expect(app.records.get('groups', id).entries).toEqual([{ monsterId: 'srd-2014:goblin', qty: 50 }]);
});
