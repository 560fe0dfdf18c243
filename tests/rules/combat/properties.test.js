import fc from 'fast-check';
import { combatantKind } from '../../../app/rules/kinds/combatant';
import { encounterKind } from '../../../app/rules/kinds/encounter';
import { fightOf, mixedRoster, play, randomPlay } from '../../support/fights';
import { check } from '../../../app/rules/records/fields';
import { describeCommand } from '../../../app/rules/combat/commands';
import { findIn, isCharacter } from '../../../app/rules/combat/fight';
import { applyDiff, diffFights } from '../../../app/rules/combat/history';
import { activeRow, standingIn } from '../../../app/rules/combat/mobs';
import { canGoOn } from '../../../app/rules/combat/turns';

/** Checks `holds(before, command, after)` at every action of many random fights. */
const always = (holds) => () =>
  fc.assert(
    fc.property(randomPlay, (moves) => {
      moves.reduce((before, move) => {
        const command = move(before);
        const after = play(before, command);
        holds(before, command, after);
        return after;
      }, fightOf(mixedRoster()));
    }),
    { numRuns: 60 },
  );

test(
  'hit points stay in range, and only the right combatants are defeated',
  always((_, __, { combatants }) => {
    for (const each of combatants) {
      expect(each.hp >= 0 && each.hp <= each.maxHp && each.tempHp >= 0).toBe(true);
      if (each.noHp) expect(each.defeated).toBe(false);
      else if (each.hp === 0 && !isCharacter(each)) expect(each.defeated).toBe(true);
      if (each.hp === 0 && !each.noHp) expect(each.conditions).not.toContain('Concentrating');
    }
  }),
);

test(
  'the turn moves only by Next, Previous or its owner leaving, and then to someone standing',
  always((before, command, after) => {
    const { activeId, round, turnIndex } = after.encounter;
    const passes =
      /Turn$/.test(command.type) ||
      (/^remove(Combatant|Mob)/.test(command.type) && !findIn(after, before.encounter.activeId));
    if (!passes && before.combatants.length) {
      expect([activeId, round]).toEqual([before.encounter.activeId, before.encounter.round]);
    } else if (after.encounter.tick !== before.encounter.tick && canGoOn(after))
      expect(standingIn(activeRow(after))).not.toEqual([]);
    expect(round).toBeGreaterThanOrEqual(1);
    expect(after.combatants[turnIndex]?.id ?? null).toBe(activeId);
  }),
);

test(
  'Next then Previous leaves the fight exactly as it was',
  always((_, __, fight) => {
    if (standingIn(activeRow(fight)).length) expect(play(fight, 'nextTurn', 'previousTurn')).toEqual(fight);
  }),
);

test(
  'every action can be undone and redone exactly, and has words for the log',
  always((before, command, after) => {
    const diff = diffFights(before, after);
    if (!diff) return;
    const stored = JSON.parse(JSON.stringify(diff));
    expect(applyDiff(after, stored, 'before')).toEqual(before);
    expect(applyDiff(before, stored, 'after')).toEqual(after);
    expect(describeCommand(command, before, after)).not.toMatch(/undefined|null|NaN/);
  }),
);

test(
  'every state is valid to store, and every timer hangs on someone present',
  always((_, __, fight) => {
    expect(check(encounterKind.schema, fight.encounter).errors).toBeUndefined();
    for (const each of fight.combatants) {
      expect(check(combatantKind.schema, each)).toEqual({ value: each });
      expect(new Set(each.conditions)).toEqual(new Set(each.effects.flatMap((effect) => effect.conditions)));
      for (const { timer, tiedTo, byId } of each.effects) {
        if (timer) expect(findIn(fight, timer.anchorId)).toBeDefined();
        if (tiedTo) expect(findIn(fight, byId).conditions).toContain('Concentrating');
      }
    }
  }),
);
