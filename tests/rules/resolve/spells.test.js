import { findIn } from '../../../app/rules/combat/fight';
import { builtSpells } from '../../support/content/builtContent';
import { fightOf, hero, play } from '../../support/fights';
import { against, loaded, monster, propose, spellUse } from '../../support/resolving';

describe.each(builtSpells().filter(({ name }) => name === 'Mass Heal'))('Mass Heal of $edition', (spell) => {
  const ids = ['A', 'B', 'C'];
  const fight = fightOf(ids.map((id) => hero(id, 1, { hp: 100, maxHp: 400 })));
  const cast = (decisions) => propose(fight, spellUse('A', spell), ids, loaded(1), decisions);
  const hpAfter = (result) => ids.map((id) => result.of(id).hp);

  test('gives each what they lack, until its 700 HP are gone', () => {
    expect(hpAfter(cast())).toEqual([400, 400, 200]);
  });

  test('sets typed shares aside first, and never gives more than the pool', () => {
    const typed = (...shares) => ({
      amounts: Object.fromEntries(
        cast().lines.map(({ amounts: [{ key }] }, at) => [key, { amount: shares[at] }]),
      ),
    });
    expect(hpAfter(cast(typed(undefined, undefined, 250)))).toEqual([400, 250, 350]);
    expect(hpAfter(cast(typed(999, 999, 999)))).toEqual([400, 400, 200]);
  });
});

describe('a caster whose targets all get free', () => {
  const thugs = against(monster('T1', 'thug'), monster('T2', 'thug'));
  const cast = (spell) => propose(thugs, spellUse('Cael', spell), ['T1', 'T2'], loaded(1)).applied();
  const saves = (id) => ({ type: 'answerSave', id, effectId: 1, saved: true });
  const concentrates = (fight) => findIn(fight, 'Cael').conditions.includes('Concentrating');

  test('stops concentrating with the last of them', () => {
    expect(concentrates(play(cast('Hold Person'), saves('T1')))).toBe(true);
    expect(concentrates(play(cast('Hold Person'), saves('T1'), saves('T2')))).toBe(false);
  });

  test('keeps up a spell that fills an area, or one whose target has left the fight', () => {
    expect(concentrates(play(cast('Entangle'), saves('T1'), saves('T2')))).toBe(true);
    const leaves = (id) => ({ type: 'removeCombatant', id });
    expect(concentrates(play(cast('Banishment'), leaves('T1'), leaves('T2')))).toBe(true);
  });
});
