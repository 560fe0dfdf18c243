import fc from 'fast-check';
import { findIn } from '../../../app/rules/combat/fight';
import { combatantKind } from '../../../app/rules/kinds/combatant';
import { check } from '../../../app/rules/records/fields';
import { castsOf } from '../../../app/rules/resolve/casting';
import { actionSummary, lineSummary, planSummary } from '../../../app/rules/resolve/summaries';
import { dataOf, importFile } from '../../support/backupApp';
import { begun, fightOf, hero, opened } from '../../support/fights';
import { blocks, creatureOf, monster, propose, spellUse } from '../../support/resolving';
import { builtSpells } from '../../support/content/builtContent';
import { createTestApp, seededDie } from '../../support/testApp';

const party = () => [
  hero('Aria', 18, { hp: 60, maxHp: 60, tempHp: 4 }),
  hero('Borin', 9, { hp: 200, maxHp: 200 }),
];

function usesOf(combatant) {
  const creature = creatureOf(combatant);
  return creature.actions.flatMap((action) =>
    (action.spellcasting ? castsOf(creature, action) : [undefined]).map((cast) => ({
      actorIds: [combatant.id],
      action,
      cast,
    })),
  );
}

/** What is wrong with a use: it must read as words and numbers, and leave combatants that are fit to store. */
function faultsOf(fight, use, die) {
  const { lines, plan, after, command } = propose(fight, use, ['Aria', 'Z'], die);
  const words = [actionSummary(plan.action), planSummary(plan), ...lines.map(lineSummary)].filter((text) =>
    /undefined|NaN|null|\[object/.test(text.replace(/nullif/gi, '')),
  );
  const changed = command.commands.length
    ? after.combatants.filter((each, at) => each !== fight.combatants[at])
    : [];
  return [
    ...words,
    ...changed.flatMap((each) => Object.values(check(combatantKind.schema, each).errors ?? {})),
  ].map((fault) => `${plan.action.name}: ${fault}`);
}

test('every action of a quarter of the catalogue, which SEED chooses, resolves to something that can be stored', () => {
  const die = seededDie();
  const others = [...party(), monster('Z', 'zombie')];
  const faults = [...blocks.keys()]
    .filter((_, at) => at % 4 === Number(process.env.SEED ?? 0) % 4)
    .flatMap((id) => {
      const fight = fightOf([monster('It', id, 20), ...others]);
      const uses = usesOf(findIn(fight, 'It'));
      // Spells have a test of their own, so one of each list is enough here.
      return uses
        .filter((use, at) => use.action !== uses[at - 1]?.action)
        .flatMap((use) => faultsOf(fight, use, die).map((fault) => `${id} ${fault}`));
    });
  expect(faults).toEqual([]);
});

test('so does every spell, with or without a DC', () => {
  const fight = fightOf([...party(), monster('Z', 'zombie')]);
  const uses = builtSpells().flatMap((spell) => [15, null].map((dc) => spellUse('Borin', spell, dc)));
  expect(uses.flatMap((use) => faultsOf(fight, use, seededDie(3)))).toEqual([]);
});

const FOES = ['adult-red-dragon', 'lich', 'vampire', 'ghoul', 'zombie', 'priest', 'behir', 'wight'];
const flips = fc.array(
  fc.record({ saved: fc.boolean(), resist: fc.boolean(), face: fc.integer({ min: 1, max: 20 }) }),
  { maxLength: 3 },
);
const turns = fc.array(
  fc.record({
    actor: fc.nat(),
    use: fc.nat(),
    targets: fc.array(fc.nat(), { maxLength: 4 }),
    flips,
    seed: fc.nat(),
  }),
  { minLength: 1, maxLength: 8 },
);

/** One of a random foe's uses, aimed at anyone, with some of its results overruled. */
function randomProposal(fight, turn) {
  const pick = (list, n) => list[n % list.length];
  const use = pick(usesOf(pick(fight.combatants.filter(creatureOf), turn.actor)), turn.use);
  const targets = [...new Set(turn.targets.map((n) => pick(fight.combatants, n).id))];
  const { lines } = propose(fight, use, targets, seededDie(turn.seed));
  const flipped = lines.slice(0, turn.flips.length).map((line, at) => [line, turn.flips[at]]);
  return propose(fight, use, targets, seededDie(turn.seed), {
    saves: Object.fromEntries(flipped.map(([{ key }, { saved, resist }]) => [key, { saved, resist }])),
    swings: Object.fromEntries(flipped.map(([{ swing }, { face }]) => [swing.key, { face }])),
  });
}

test('the preview equals the result, and undo, restart and export are exact', async () => {
  await fc.assert(
    fc.asyncProperty(fc.subarray(FOES, { minLength: 2, maxLength: 3 }), turns, async (slugs, played) => {
      const { app, store } = await begun([
        ...party(),
        ...slugs.map((slug, at) => monster(slug, slug, 12 - at)),
      ]);
      const states = [store.fight()];
      for (const turn of played) {
        const before = store.fight();
        const { command, after, lines } = randomProposal(before, turn);
        if (store.dispatch(command)) states.push(store.fight());
        expect(store.fight().combatants).toEqual(after.combatants);
        // What the lines say is what a target loses, where nothing else touches its HP.
        for (const { id, hp, tempHp } of before.combatants.filter((each) => each.id !== command.ids[0])) {
          const own = lines.filter(({ target }) => target?.id === id);
          if (
            own.some(
              ({ gained, survival, notes }) =>
                gained !== undefined || survival || notes.join().includes('maximum'),
            )
          )
            continue;
          const now = findIn(store.fight(), id);
          expect(now.hp + now.tempHp).toBe(
            Math.max(
              0,
              own.reduce((left, { damage = 0 }) => left - damage, hp + tempHp),
            ),
          );
        }
        if (turn.seed % 2 && store.dispatch({ type: 'nextTurn' })) states.push(store.fight());
      }
      await store.idle();

      const elsewhere = await createTestApp();
      await importFile(elsewhere, await dataOf(app), 'replace');
      expect((await opened(elsewhere)).fight().combatants).toEqual(store.fight().combatants);

      const restarted = await opened(await app.restart());
      for (const state of states.toReversed()) {
        expect(restarted.fight().combatants).toEqual(state.combatants);
        restarted.undo();
      }
    }),
    { numRuns: 40 },
  );
});
