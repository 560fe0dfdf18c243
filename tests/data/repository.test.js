import { PACKED_FIGHTS } from '../../app/data/repository/packedFights';
import { COLLECTIONS } from '../../app/rules/kinds';
import { upgradeRecord } from '../../app/rules/records/upgrade';
import { openSqlDatabase } from '../support/sqlDatabase';
import { explain } from '../../app/rules/refusal';
import { createMemoryRepository, NewerDatabase, openSqliteRepository } from '../../app/data/repository';
import { MIGRATIONS } from '../../app/data/repository/migrations';

const note = (id, fields) =>
  upgradeRecord('notes', {
    id,
    campaignId: 'a',
    title: id,
    updatedAt: '2027-01-01T00:00:00.000Z',
    ...fields,
  });
const ids = (rows) => rows.map((row) => row.id);

describe.each([
  ['in memory', async () => createMemoryRepository()],
  ['on SQLite', async () => openSqliteRepository(await openSqlDatabase())],
])('the repository %s', (_, open) => {
  let repository;
  beforeEach(async () => {
    repository = await open();
  });

  test('starts with every collection empty', async () => {
    for (const name of Object.keys(COLLECTIONS)) expect(await repository.list(name)).toEqual([]);
    expect(await repository.get('notes', 'x')).toBeUndefined();
  });

  test('returns text exactly as it was given', async () => {
    const awkward = note("'; DROP TABLE notes; --", { summary: 'Zoë 🐉 <b>\0\ud800 "\\ ,]\r\n' });
    await repository.upsert('notes', [awkward]);
    expect(await repository.get('notes', awkward.id)).toEqual(awkward);
    expect(await repository.list('notes')).toEqual([awkward]);
  });

  test('updates in place, lists by parent, and deletes', async () => {
    await repository.upsert('notes', [note('z'), note('y', { campaignId: 'b' }), note('x')]);
    await repository.upsert('notes', [note('z', { title: 'new', updatedAt: '2027-02-01T00:00:00Z' })]);
    expect((await repository.list('notes', 'a')).map((row) => row.title)).toEqual(['new', 'x']);
    await repository.delete('notes', ['y', 'missing']);
    expect(ids(await repository.list('notes'))).toEqual(['z', 'x']);
    expect(await repository.tally('notes')).toEqual([{ parentId: 'a', count: 2, latest: Date.UTC(2027, 1) }]);
  });

  test('lists several collections at once, each in its order', async () => {
    await repository.upsert('notes', [note('z'), note('y')]);
    await repository.upsert('customItems', [{ id: 'lamp' }]);
    const lists = await repository.transaction((tx) => tx.listEach(['customItems', 'groups', 'notes']));
    expect(lists.map(ids)).toEqual([['lamp'], [], ['z', 'y']]);
  });

  test('keeps one link for each triple', async () => {
    const link = { campaignId: 'a', entityType: 'party', entityId: 'p' };
    await repository.upsert('links', [link, { ...link, entityType: 'boss' }, link]);
    expect(await repository.list('links')).toHaveLength(2);
  });

  test('takes more rows than one statement can hold', async () => {
    const many = Array.from({ length: 9000 }, (__, at) => note(`n${at}`));
    await repository.upsert('notes', many);
    expect(ids(await repository.list('notes'))).toEqual(ids(many));
    await repository.delete('notes', ids(many));
    expect(await repository.list('notes')).toEqual([]);
  });

  test('a failed transaction leaves nothing, and does not harm the calls around it', async () => {
    const first = repository.upsert('notes', [note('kept')]);
    const failed = repository.transaction(async (tx) => {
      await tx.upsert('notes', [note('lost')]);
      await tx.delete('notes', ['kept']);
      throw new Error('stop');
    });
    const seen = repository.list('notes');
    const last = repository.upsert('notes', [note('later')]);
    await expect(failed).rejects.toThrow('stop');
    await Promise.all([first, last]);
    expect(ids(await seen)).toEqual(['kept']);
    expect(ids(await repository.list('notes'))).toEqual(['kept', 'later']);
  });
});

describe('the SQLite database', () => {
  test('a full disk is reported as such, and the old record stays', async () => {
    const db = await openSqlDatabase();
    const repository = await openSqliteRepository(db);
    await repository.upsert('notes', [note('n')]);
    await db.execAsync('PRAGMA max_page_count = 1');
    const error = await repository.upsert('notes', [note('n', { summary: 'x'.repeat(1e5) })]).catch((e) => e);
    expect(explain(error)).toMatch(/out of space/);
    expect(await repository.get('notes', 'n')).toEqual(note('n'));
  });

  test('has a table for each collection, one for packed fights, and no other', async () => {
    const db = await openSqlDatabase();
    await openSqliteRepository(db);
    const tables = await db.getAllAsync("SELECT name FROM sqlite_master WHERE type = 'table'");
    expect(tables.map((row) => row.name).sort()).toEqual([...Object.keys(COLLECTIONS), PACKED_FIGHTS].sort());
  });

  test('a migration runs once, after the safety step has seen the old data', async () => {
    const db = await openSqlDatabase();
    await (await openSqliteRepository(db)).upsert('notes', [note('n')]);
    const seen = [];
    const options = {
      migrations: [...MIGRATIONS, (tx) => tx.execAsync('DELETE FROM notes')],
      beforeMigration: async (old) => seen.push(ids(await old.list('notes'))),
    };
    await (await openSqliteRepository(db, options)).upsert('notes', [note('m')]);
    expect(ids(await (await openSqliteRepository(db, options)).list('notes'))).toEqual(['m']);
    expect(seen).toEqual([['n']]);
    await expect(openSqliteRepository(db)).rejects.toThrow(NewerDatabase);
  });
});
