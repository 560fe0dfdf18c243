import { stateInFight } from '../../../app/rules/combat/characters/state';
import { armourClass } from '../../../app/rules/combat/effects/rules';
import { waitingSaves } from '../../../app/rules/combat/effects/saves';
import { chipText } from '../../../app/rules/combat/effects/words';
import { findIn } from '../../../app/rules/combat/fight';
import { characterState } from '../../../app/rules/kinds/character';
import { combatantKind } from '../../../app/rules/kinds/combatant';
import { check, record } from '../../../app/rules/records/fields';
import { turnReminders } from '../../../app/rules/resolve/reminders';
import { builtSpells, describeFull } from '../../support/content/builtContent';
import { hit, play } from '../../support/fights';
import { against, creatureOf, entryUse, loaded, monster, propose, spellUse } from '../../support/resolving';

const conditionsOf = (fight, id) => findIn(fight, id).conditions;
const cast = (fight, spell, targets, d20 = 1) =>
  propose(fight, spellUse('Cael', spell), targets, loaded(d20)).applied();
const used = (fight, name, d20s) =>
  propose(fight, entryUse(fight, 'M', name), ['Aria'], loaded(d20s)).applied();

describe('damage', () => {
  test('ends a Hypnotic Pattern for the one who is hurt', () => {
    const dazed = cast(against(monster('A', 'ogre'), monster('B', 'ogre')), 'Hypnotic Pattern', ['A', 'B']);
    expect(check(combatantKind.schema, findIn(dazed, 'A'))).toEqual({ value: findIn(dazed, 'A') });
    const after = play(dazed, hit('A', 1));
    expect(['A', 'B'].map((id) => conditionsOf(after, id))).toEqual([[], ['Charmed', 'Incapacitated']]);
  });

  test('wakes a sleeper, who stays poisoned', () => {
    const fight = against(monster('M', 'drow'));
    const use = entryUse(fight, 'M', 'Hand Crossbow');
    const { switches } = propose(fight, use, ['Aria'], loaded(19));
    const allOn = Object.fromEntries(switches.map(({ text }) => [text, /5 or more/.test(text)]));
    const asleep = propose(fight, use, ['Aria'], loaded(19), { switches: allOn }).applied();
    expect(conditionsOf(asleep, 'Aria')).toEqual(['Poisoned', 'Unconscious']);
    expect(conditionsOf(play(asleep, hit('Aria', 1)), 'Aria')).toEqual(['Poisoned']);
  });
});

describe('a grapple', () => {
  const held = used(against(monster('M', 'giant-constrictor-snake')), 'Constrict', 19);

  test.each([
    ['its grappler’s defeat', hit('M', 999)],
    ['its grappler being stunned', { type: 'addCondition', ids: ['M'], condition: 'Stunned' }],
    ['its grappler leaving', { type: 'removeCombatant', id: 'M' }],
    ['an escape', { type: 'removeCondition', ids: ['Aria'], condition: 'Grappled' }],
  ])('ends with %s, and so does its Restrained', (_, command) => {
    expect(conditionsOf(play(held, hit('M', 1), 'nextTurn'), 'Aria')).toEqual(['Grappled', 'Restrained']);
    expect(conditionsOf(play(held, command), 'Aria')).toEqual([]);
  });
});

describe('AC', () => {
  test('counts spells once each, for attacks too', () => {
    const twice = cast(cast(against(monster('M', 'ogre')), 'Shield', []), 'Shield', []);
    expect(armourClass(findIn(cast(twice, 'Haste', ['Cael']), 'Cael'))).toBe(22);
    const outcome = (face) =>
      propose(twice, entryUse(twice, 'M', 'Greatclub'), ['Cael'], loaded(face)).lines[0].attack.outcome;
    expect([13, 14].map(outcome)).toEqual(['miss', 'hit']);
    expect(armourClass(findIn(cast(twice, 'Barkskin', ['M']), 'M'))).toBe(16);
    expect(armourClass(findIn(cast(twice, 'Slow', ['M']), 'M'))).toBe(9);
  });

  test('a Shield cast on another’s turn ends as its caster’s begins', () => {
    const shielded = cast(play(against(monster('M', 'ogre')), 'nextTurn'), 'Shield', []);
    expect(conditionsOf(play(shielded, 'nextTurn'), 'Cael')).toEqual(['Shield']);
    expect(conditionsOf(play(shielded, 'nextTurn', 'nextTurn'), 'Cael')).toEqual([]);
  });
});

test('Chill Touch stops regeneration, unless the game master says otherwise', () => {
  const chilled = cast(against(monster('M', 'troll')), 'Chill Touch', ['M'], 15);
  const [{ detail, use }] = turnReminders(chilled, [findIn(chilled, 'M')], creatureOf);
  const hpWith = (switches) => propose(chilled, use, [], loaded(1), { switches }).of('M').hp;
  expect([detail, hpWith({}), hpWith({ 'Heal anyway': true })]).toEqual(['Stopped by Chill Touch', 82, 84]);
});

test.each([
  ['Invisibility', []],
  ['Greater Invisibility', ['Invisible']],
])('after an attack under %s, its bearer is %j', (spell, left) => {
  const hidden = cast(against(monster('M', 'ogre')), spell, ['M']);
  expect(conditionsOf(used(hidden, 'Greatclub', 10), 'M')).toEqual(left);
});

test('casting a spell ends Invisibility, after its attack, and a new casting stays', () => {
  const hidden = (spell) => cast(against(monster('M', 'ogre')), spell, ['Cael']);
  const after = (first, ...second) => conditionsOf(cast(hidden(first), ...second), 'Cael');
  expect(after('Invisibility', 'Fireball', ['M'])).toEqual([]);
  expect(after('Invisibility', 'Invisibility', ['Cael'])).toEqual(['Concentrating', 'Invisible']);
  expect(after('Greater Invisibility', 'Fireball', ['M'])).toEqual(['Concentrating', 'Invisible']);
  const bolt = propose(hidden('Invisibility'), spellUse('Cael', 'Fire Bolt'), ['M'], loaded(10));
  expect([bolt.lines[0].attack.mode, bolt.of('Cael').conditions]).toEqual(['advantage', []]);
});

test('a mummy’s curse still stops healing in the next fight', () => {
  const fight = against(monster('M', 'mummy'));
  const use = entryUse(fight, 'M', 'Rotting Fist');
  const saves = { [propose(fight, use, ['Aria'], loaded(19)).lines[0].key]: { saved: false } };
  const cursed = propose(fight, use, ['Aria'], loaded(19), { saves }).of('Aria');
  const { value: state } = check(record(characterState), stateInFight(cursed));
  const next = play(fight, { type: 'setStates', states: [{ id: 'Aria', state }] });
  expect(stateInFight(findIn(next, 'Aria'))).toEqual(state);
  const { lines, of } = propose(next, spellUse('Cael', 'Cure Wounds'), ['Aria'], loaded(1));
  expect([lines[0].notes, of('Aria').hp]).toEqual([['Aria can’t regain HP: Cursed'], cursed.hp]);
});

describe('a pool of HP', () => {
  const fight = against(
    monster('Orc', 'orc'),
    monster('Goblin', 'goblin'),
    monster('Kobold', 'kobold'),
    monster('Zombie', 'zombie', 1, { hp: 1 }),
  );
  const ids = ['Orc', 'Zombie', 'Goblin', 'Kobold'];
  const affected = (spell, face, decisions) => {
    const result = propose(fight, spellUse('Cael', spell), ids, loaded(1, face), decisions);
    return ids.filter((id) => result.of(id).conditions.length > 0);
  };

  test('puts the weakest to sleep first, and no undead', () => {
    expect(affected('Sleep', 2)).toEqual(['Kobold']);
    expect(affected('Sleep', 3)).toEqual(['Goblin', 'Kobold']);
    expect(affected('Sleep', 3, { level: 3 })).toEqual(['Orc', 'Goblin', 'Kobold']);
  });

  test('blinds with Color Spray', () => {
    expect(affected('Color Spray', 1)).toEqual(['Zombie', 'Kobold']);
  });
});

describeFull('the Menagerie’s harpy', () => {
  test('has its song saved against on damage', () => {
    const lured = used(against(monster('M', 'menagerie:harpy')), 'Luring Song', 1);
    expect(waitingSaves(play(lured, hit('Aria', 1)))).toMatchObject([{ ability: 'wis', dc: 12 }]);
  });
});

describeFull('damage in 2024', () => {
  test('ends a sleep that came with a second failed save', () => {
    const sleep = builtSpells().find(({ name, edition }) => name === 'Sleep' && edition === '2024');
    const drowsy = play(cast(against(monster('M', 'ogre')), sleep, ['M']), 'nextTurn', 'nextTurn');
    const asleep = play(drowsy, { type: 'answerSave', id: 'M', effectId: 1, saved: false });
    expect([asleep, play(asleep, hit('M', 1))].map((each) => conditionsOf(each, 'M'))).toEqual([
      ['Unconscious'],
      [],
    ]);
  });
});

test.each([
  ['Bless', 'Bless · 10'],
  ['Longstrider', 'Longstrider · 1 h'],
  ['Mage Armor', 'Mage Armor · 8 h'],
])('the chip of %s reads "%s"', (spell, text) => {
  const fight = cast(against(), spell, ['Aria']);
  expect(chipText(fight, findIn(fight, 'Aria'), spell)).toBe(text);
});
