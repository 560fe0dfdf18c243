import fc from 'fast-check';
import { createMemoryRepository, openSqliteRepository } from '../../app/data/repository';
import { sortBy } from '../../app/rules/text';
import { endFight, startFight } from '../../app/store/fightActions';
import { createFightStore } from '../../app/store/fightStore';
import { inventor } from '../support/backups';
import { add } from '../support/builders';
import { openSqlDatabase } from '../support/sqlDatabase';
import { createSqliteApp } from '../support/testApp';

const FIGHTS = ['f1', 'f2', 'f3'];
/** Ids that end alike, so that packs match falsely. */
const combatantOf = (encounterId, number, hp) => ({
  id: `${encounterId}-member${number}`,
  encounterId,
  hp,
  name: 'Zoë 🐉\ud800',
});
const anyFight = fc.constantFrom(...FIGHTS);
const anyCombatant = fc.tuple(anyFight, fc.nat(2), fc.nat(9)).map((parts) => combatantOf(...parts));
const anyCall = fc.oneof(
  fc
    .record({ id: anyFight, status: fc.constantFrom('active', 'ended', 'ended') })
    .map((row) => ['upsert', 'encounters', [row]]),
  fc.array(anyCombatant, { maxLength: 4 }).map((rows) => ['upsert', 'combatants', rows]),
  anyCombatant.map(({ id }) => ['delete', 'combatants', [id]]),
  anyCombatant.map(({ id }) => ['get', 'combatants', id]),
  anyFight.map((id) => ['list', 'combatants', id]),
  fc.constantFrom(['clear', 'combatants'], ['delete', 'encounters', ['f1']], ['fail']),
);

test('packing cannot be seen through the repository, and leaves no ended fight loose', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.array(anyCall, { maxLength: 5 }), { minLength: 8, maxLength: 20 }),
      async (transactions) => {
        const db = await openSqlDatabase();
        async function answersOf(repository) {
          const answers = [];
          for (const calls of transactions) {
            const work = async (tx) => {
              for (const [method, ...args] of calls) {
                if (method === 'fail') throw new Error('stop');
                const answer = await tx[method](...args);
                if (['get', 'list'].includes(method)) answers.push(answer);
              }
            };
            await repository.transaction(work).catch((error) => answers.push(error.message));
            answers.push(sortBy(await repository.list('combatants'), (row) => row.id));
          }
          return answers;
        }
        expect(await answersOf(await openSqliteRepository(db))).toEqual(
          await answersOf(createMemoryRepository()),
        );
        const loose =
          "SELECT 1 FROM combatants c JOIN encounters e ON e.key = c.parent AND e.body ->> 'status' = 'ended'";
        expect(await db.getAllAsync(loose)).toEqual([]);
        await db.closeAsync();
      },
    ),
    { numRuns: 60 },
  ));

test('ten years of weekly play take under 8 MB, and read back whole', async () => {
  const app = await createSqliteApp();
  const { prose } = inventor(1);
  const { id: campaignId } = await add(app, 'campaigns');
  const { id: partyId } = await add(app, 'parties');
  for (const name of ['Aria', 'Borin', 'Cael', 'Dara']) await add(app, 'characters', { partyId, name });
  const entries = [
    { monsterId: 'srd-2014:goblin', qty: 4 },
    { monsterId: 'srd-2014:adult-red-dragon', qty: 1 },
  ];
  await startFight(app, { campaignId, partyId, groupId: (await add(app, 'groups', { entries })).id });
  app.singleton(createFightStore).dispatch({ type: 'beginCombat' });
  await endFight(app);
  const played = app.records.all('encounters').find(({ status }) => status === 'ended');
  const nine = await app.repository.list('combatants', played.id);

  const fights = Array.from({ length: 1560 }, () => ({ ...played, id: app.newId() }));
  const combatants = fights.flatMap(({ id }) =>
    nine.map((row) => ({ ...row, id: app.newId(), encounterId: id })),
  );
  const note = await add(app, 'notes', { campaignId, summary: prose(1200).slice(0, 5000) });
  await app.repository.transaction(async (tx) => {
    await tx.upsert('encounters', fights);
    await tx.upsert('combatants', combatants);
    await tx.upsert(
      'notes',
      Array.from({ length: 520 }, () => ({ ...note, id: app.newId() })),
    );
  });

  expect(await app.repository.list('combatants', fights.at(-1).id)).toEqual(combatants.slice(-9));
  expect(app.db.raw.export().length).toBeLessThan(8_000_000);
});
