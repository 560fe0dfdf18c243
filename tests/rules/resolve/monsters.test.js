// Stat blocks whose wording is their book's own.
import { describeCommand } from '../../../app/rules/combat/commands';
import { counterNamed } from '../../../app/rules/combat/counters';
import { armourClass } from '../../../app/rules/combat/effects/rules';
import { findIn } from '../../../app/rules/combat/fight';
import { castsOf, needsDc, printedEntryOf } from '../../../app/rules/resolve/casting';
import { sortActions } from '../../../app/rules/resolve/uses';
import { readSpell } from '../../../app/rules/spells/spellAction';
import { builtSpells, describeFull } from '../../support/content/builtContent';
import { hit, play } from '../../support/fights';
import { against, creatureOf, entryUse, loaded, monster, propose, spellUse } from '../../support/resolving';

const facing = (slug, fields) => against(monster('M', slug, 1, fields));
const used = (fight, name, { on = ['Aria'], spell, d20 = 19 } = {}) =>
  propose(fight, entryUse(fight, 'M', name, spell), on, loaded(d20)).applied();
const conditionsOf = (fight, id) => findIn(fight, id).conditions;

test('an imp turns invisible, and concentrates on that until it attacks', () => {
  const hidden = used(facing('imp'), 'Invisibility', { on: [] });
  expect(conditionsOf(hidden, 'M')).toEqual(['Concentrating', 'Invisible']);
  expect(conditionsOf(used(hidden, 'Sting'), 'M')).toEqual([]);
});

test('Mage Armor and Shield add up on a mage, and leave a character’s own AC alone', () => {
  const cast = (fight, spell, id) => used(fight, 'Spellcasting', { spell, on: [id] });
  const armoured = cast(cast(facing('mage'), 'Mage Armor', 'M'), 'Mage Armor', 'Aria');
  expect(['M', 'Aria'].map((id) => armourClass(findIn(armoured, id)))).toEqual([15, 15]);
  expect(armourClass(findIn(cast(armoured, 'Shield', 'M'), 'M'))).toBe(20);
});

test('curing a poison ends the paralysis that lasts while it does', () => {
  const fight = facing('chuul');
  const cured = play(used(fight, 'Tentacles'), {
    type: 'removeCondition',
    ids: ['Aria'],
    condition: 'Poisoned',
  });
  expect([conditionsOf(used(fight, 'Tentacles'), 'Aria'), conditionsOf(cured, 'Aria')]).toEqual([
    ['Poisoned', 'Paralyzed'],
    [],
  ]);
});

test('only a spell that depends on its caster asks for their DC', () => {
  const asks = (name) => needsDc(readSpell(builtSpells().find((spell) => spell.name === name)));
  expect(['Cure Wounds', 'Fireball', 'Heal', 'Mass Heal'].map(asks)).toEqual([true, true, false, false]);
});

test('taking Polymorph’s form is not logged as the spell’s end', () => {
  const cast = propose(facing('ogre'), spellUse('Cael', 'Polymorph'), ['M'], loaded(1)).applied();
  const command = { type: 'takeForm', id: 'M', shape: monster('Frog', 'frog'), byId: 'Cael' };
  expect(describeCommand(command, cast, play(cast, command))).toBe('M took another form: Frog');
});

describeFull('the other books', () => {
  test.each([
    ['tob:void-dragon-wyrmling', ['Gravitic Breath', 'Stellar Breath']],
    ['menagerie:adult-bronze-dragon', ['Lightning Breath', 'Ocean Surge']],
  ])('the breaths of %s share one recharge', (slug, breaths) => {
    const fight = facing(slug);
    const limited = sortActions(creatureOf(findIn(fight, 'M'))).main.filter(
      ({ counter }) => counter === 'Breath Weapons',
    );
    expect(limited.map(({ name }) => name)).toEqual(breaths);
    expect(counterNamed(findIn(used(fight, breaths[1]), 'M'), 'Breath Weapons').used).toBe(1);
  });

  test('a spell that is printed as an action holds by concentration', () => {
    const held = used(facing('menagerie:cult-fanatic'), 'Hold Person');
    const lost = play(held, hit('M', 1), { type: 'answerConcentration', id: 'M', kept: false });
    expect([held, lost].map((fight) => conditionsOf(fight, 'Aria'))).toEqual([['Paralyzed'], []]);
  });

  test('a mage’s printed spells are the ones that its list casts, and work', () => {
    const fight = facing('menagerie:mage');
    const creature = creatureOf(findIn(fight, 'M'));
    const casts = castsOf(
      creature,
      creature.actions.find(({ spellcasting }) => spellcasting),
    );
    expect(casts.flatMap((cast) => printedEntryOf(creature, cast)?.name ?? [])).toContain('Fireball');
    expect(armourClass(findIn(used(fight, 'Shield', { on: [] }), 'M'))).toBe(17);
    expect(findIn(used(fight, 'Dimension Door'), 'Aria').hp).toBe(100);
    const hidden = used(facing('menagerie:necromancer'), 'Greater Invisibility', { on: ['M'] });
    expect(conditionsOf(hidden, 'M')).toEqual(['Concentrating', 'Invisible']);
  });

  test('a vampire spawn regains what it drains', () => {
    expect(findIn(used(facing('menagerie:vampire-spawn', { hp: 10 }), 'Bite'), 'M').hp).toBe(14);
  });

  test('a behir swallows whom it has grappled, until it dies', () => {
    const fight = facing('menagerie:behir');
    const swallowed = used(used(fight, 'Constrict'), 'Bite');
    const states = [used(fight, 'Bite'), swallowed, play(swallowed, hit('M', 999))];
    expect(states.map((each) => conditionsOf(each, 'Aria').includes('Blinded'))).toEqual([
      false,
      true,
      false,
    ]);
  });

  test('curing a poison leaves a blindness that only came with it', () => {
    const spat = used(facing('tob:spider-of-leng'), 'Spit Venom');
    expect(
      conditionsOf(play(spat, { type: 'removeCondition', ids: ['Aria'], condition: 'Poisoned' }), 'Aria'),
    ).toEqual(['Blinded']);
  });
});
