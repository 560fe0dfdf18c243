// What an action leaves behind for later rolls and turns.
import { waitingSaves, answerTo } from '../../../app/rules/combat/effects/saves';
import { saveQuestion } from '../../../app/rules/combat/effects/words';
import { findIn } from '../../../app/rules/combat/fight';
import { readAction } from '../../../app/rules/actions/action';
import { turnReminders } from '../../../app/rules/resolve/reminders';
import { noDecisions, withoutRolls } from '../../../app/rules/resolve/resolve';
import { targetGroups } from '../../../app/rules/resolve/targeting';
import { hit, play } from '../../support/fights';
import { against, creatureOf, entryUse, loaded, monster, propose, spellUse } from '../../support/resolving';

const withOgre = () => against(monster('Ogre', 'ogre'));
const cast = (fight, spell, d20, decisions) =>
  propose(fight, spellUse('Cael', spell), ['Ogre'], loaded(d20), decisions);
const typed = (fight, text, id = 'Ogre') =>
  propose(fight, { actorIds: ['Cael'], action: readAction('Gaze', text) }, [id], loaded(1)).applied();
const asked = (fight) => waitingSaves(fight).map(({ effect }) => saveQuestion(effect));
const fail = (fight) => play(fight, answerTo(waitingSaves(fight)[0], false));
const turns = (fight, count) => play(fight, ...Array(count).fill('nextTurn'));
const due = (fight, id) => turnReminders(fight, [findIn(fight, id)], creatureOf);
const conditionsOf = (fight, id = 'Ogre') => findIn(fight, id).conditions;

describe('a repeated save', () => {
  test('petrifies on its second failure', () => {
    const fight = against(monster('Gorgon', 'gorgon'));
    const use = entryUse(fight, 'Gorgon', 'Petrifying Breath');
    const waiting = turns(propose(fight, use, ['Aria'], loaded(1)).applied(), 3);
    expect(asked(waiting)).toEqual(['DC 13 Con save against Restrained, or be Petrified']);
    expect(conditionsOf(fail(waiting), 'Aria')).toEqual(['Petrified']);
    expect(asked(turns(fail(waiting), 3))).toEqual([]);
  });

  test('on its next turn is not asked in the turn under way', () => {
    const fight = turns(against(monster('Gorgon', 'gorgon')), 2);
    const struck = propose(fight, entryUse(fight, 'Gorgon', 'Petrifying Breath'), ['Aria'], loaded(1));
    expect([1, 4].map((count) => asked(turns(struck.applied(), count)).length)).toEqual([0, 1]);
  });

  test('is asked though its first stage lasts only until then, and may go on in the second', () => {
    const text =
      'Constitution Saving Throw: DC 13. First Failure: The target has the Incapacitated condition until the end of its next turn, when it repeats the save. Second Failure: The target has the Paralyzed condition, and it repeats the save at the end of each of its turns, ending the effect on itself on a success.';
    const worse = fail(turns(typed(withOgre(), text), 2));
    expect([conditionsOf(worse), asked(worse)]).toEqual([['Paralyzed'], []]);
    expect(asked(turns(worse, 3))).toEqual(['DC 13 Con save against Paralyzed']);
  });

  test('comes with damage too, which leaves the turn its own', () => {
    const hurt = play(turns(cast(withOgre(), 'Hideous Laughter', 1).applied(), 1), hit('Ogre', 3));
    expect(asked(hurt)).toEqual(['DC 15 Wis save against Hideous Laughter, for the damage, with advantage']);
    expect(asked(fail(hurt))).toEqual([]);
    expect(asked(turns(fail(hurt), 1))).toEqual(['DC 15 Wis save against Hideous Laughter']);
  });

  test('that comes only with damage is never asked by a turn', () => {
    const later = turns(cast(withOgre(), 'Dominate Monster', 1).applied(), 4);
    expect([asked(later).length, asked(play(later, hit('Ogre', 3))).length]).toEqual([0, 1]);
  });

  test('at the start of a turn is taken back by Previous', () => {
    const text = 'DC 12 Wis save or be stunned. It repeats the save at the start of each of its turns.';
    const begun = turns(typed(withOgre(), text), 1);
    expect([asked(begun).length, asked(play(begun, 'previousTurn')).length]).toEqual([1, 0]);
    expect(asked(turns(fail(begun), 1))).toEqual([]);
  });

  test('whose failure deals damage is proposed, and a success ends the effect', () => {
    const fight = turns(cast(withOgre(), 'Phantasmal Killer', 1).applied(), 1);
    const [{ use, detail }] = due(fight, 'Ogre');
    expect(detail).toContain('DC 15 Wis · 4d10 psychic');
    const after = (d20) => propose(fight, use, use.targets, loaded(d20)).of('Ogre');
    expect(after(1)).toMatchObject({ hp: 55, conditions: ['Frightened'] });
    expect(after(20)).toMatchObject({ hp: 59, conditions: [] });
  });
});

test('fire stops a troll’s Regeneration for its next turn only', () => {
  const fire = { type: 'dealDamage', targets: [{ id: 'Troll' }], parts: [{ amount: 20, type: 'fire' }] };
  const burnt = turns(play(against(monster('Troll', 'troll')), fire), 1);
  const [{ detail, use }] = due(burnt, 'Troll');
  expect([detail, propose(burnt, use, [], loaded(1)).of('Troll').hp]).toEqual(['Stopped by fire', 64]);
  expect(due(turns(burnt, 3), 'Troll')[0].detail).toMatch(/^10 HP/);
  expect(due(turns(play(burnt, fire), 3), 'Troll')[0].detail).toBe('Stopped by fire');
});

test('what follows from two hits falls on the one who took them, and on nobody otherwise', () => {
  const fight = against(monster('Mound', 'shambling-mound'));
  const held = (targets, d20s, decisions) => {
    const result = propose(fight, entryUse(fight, 'Mound', 'Multiattack'), targets, loaded(d20s), decisions);
    return targets.filter((id) => result.of(id).conditions.includes('Grappled'));
  };
  expect([held(['Aria'], 15), held(['Aria'], [15, 2]), held(['Aria', 'Cael'], 15)]).toEqual([
    ['Aria'],
    [],
    [],
  ]);
  expect(held(['Aria', 'Cael'], 15, { swings: { 'Mound 0.0 0': { targetId: 'Cael' } } })).toEqual(['Cael']);
});

test('damage at the start of its source’s turns waits for the next, and does not stack', () => {
  const swallowing = (fight) =>
    propose(fight, entryUse(fight, 'Behir', 'Swallow'), ['Aria'], loaded(19)).applied();
  const once = swallowing(turns(against(monster('Behir', 'behir')), 1));
  const twice = swallowing(turns(once, 3));
  expect([once, turns(once, 3), turns(twice, 3)].map((fight) => due(fight, 'Behir').length)).toEqual([
    0, 1, 1,
  ]);
});

test('the party is no target for what takes only one', () => {
  const offered = (spell) => {
    const fight = withOgre();
    const { first } = targetGroups(fight, findIn(fight, 'Cael'), cast(fight, spell, 1).plan);
    return first.some(({ key }) => key === 'party');
  };
  expect(['Cure Wounds', 'Mass Cure Wounds'].map(offered)).toEqual([false, true]);
});

test('Guiding Bolt helps one attack', () => {
  const marked = cast(withOgre(), 'Guiding Bolt', 15).applied();
  const { lines } = cast(marked, 'Scorching Ray', 15);
  expect(lines.map(({ attack }) => attack.mode)).toEqual(['advantage', 'normal', 'normal']);
});

test('nobody concentrates on a spell that was resisted, and casting it again is a new casting', () => {
  expect(cast(withOgre(), 'Hold Monster', 20).command.commands).toEqual([]);
  const blessing = cast(withOgre(), 'Bless', 1).applied();
  expect(cast(blessing, 'Hold Monster', 20).of('Cael').conditions).toEqual([]);
  expect(cast(withOgre(), 'Moonbeam', 20).of('Cael').conditions).toEqual(['Concentrating']);
  const isAgain = (spell) =>
    cast(cast(withOgre(), spell, 1).applied(), spell, 1).switches.find(({ text }) => text === 'Already cast')
      .on;
  expect(['Bane', 'Moonbeam'].map(isAgain)).toEqual([false, true]);
});

test('spells that kill, spare, offer a choice or outlast their level do as they say', () => {
  const fight = withOgre();
  const tough = against(monster('Ogre', 'ogre', 1, { hp: 101, maxHp: 101 }));
  expect([fight, tough].map((each) => cast(each, 'Power Word Kill', 1).of('Ogre').hp)).toEqual([0, 101]);
  expect(cast(play(fight, hit('Ogre', 55)), 'Harm', 20).of('Ogre').hp).toBe(1);
  const deafening = { switches: { 'Deafened instead': true } };
  expect(cast(fight, 'Blindness/Deafness', 1, deafening).of('Ogre').conditions).toEqual(['Deafened']);
  const isKeptUp = (level) => cast(fight, 'Bestow Curse', 1, { level }).of('Cael').conditions.length > 0;
  expect([3, 4, 5, 9].map(isKeptUp)).toEqual([true, true, false, false]);
  expect(cast(play(fight, hit('Cael', 9)), 'Vampiric Touch', 15).of('Cael').hp).toBe(92);
});

test('a caster stored with no slots gets them with its first spell', () => {
  const fight = against(monster('Mage', 'mage', 1, { counters: [] }));
  const use = entryUse(fight, 'Mage', 'Spellcasting', 'Fireball');
  const { counters } = propose(fight, use, ['Aria'], loaded(1)).of('Mage');
  expect(counters.map(({ used }) => used)).toEqual([0, 0, 1, 0, 0]);
});

test('throwing again keeps what the players rolled', () => {
  const { lines } = propose(withOgre(), spellUse('Cael', 'Fireball'), ['Aria', 'Ogre'], loaded(1));
  const saves = Object.fromEntries(lines.map(({ key }) => [key, { saved: true }]));
  expect(Object.keys(withoutRolls({ ...noDecisions(), saves }, { lines }).saves)).toEqual([lines[0].key]);
});

test('the unconscious are prone to a far attacker, and a near miss that is flipped is critical', () => {
  const asleep = play(withOgre(), { type: 'addCondition', ids: ['Ogre'], condition: 'Unconscious' });
  expect(cast(asleep, 'Fire Bolt', 2).lines[0].attack).toMatchObject({ mode: 'normal', onAHit: 'hit' });
  expect(cast(asleep, 'Shocking Grasp', 2).lines[0].attack).toMatchObject({
    outcome: 'miss',
    onAHit: 'critical',
  });
});

test('"if the dragon is bloodied" follows its HP', () => {
  const text = 'If the caster is bloodied, each creature makes a DC 12 Dex save, falling prone on a failure.';
  const fights = [withOgre(), play(withOgre(), hit('Cael', 50))];
  expect(fights.map((fight) => conditionsOf(typed(fight, text)))).toEqual([[], ['Prone']]);
});
