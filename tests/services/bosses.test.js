import { bossBlock, bossCr, BOSS_LINES } from '../../app/rules/boss';
import { hpOfBlock } from '../../app/rules/combat/recruits';
import { equal, pick } from '../../app/rules/equal';
import { bossForm, valuesFromMonster } from '../../app/services/kinds/boss';
import { builtMonsters } from '../support/content/builtContent';

const KEPT = ['name', 'cr', 'ac', 'hp', 'initBonus', 'abilities', 'habitats', 'sections', ...BOSS_LINES];

async function cardOf(monster, typed = {}) {
  const values = await valuesFromMonster({ library: { load: async () => monster } }, monster.id);
  return { estimatedCr: '', ...bossForm.validate({ ...values, ...typed }).value };
}

const goblin = () => builtMonsters().find(({ id }) => id === 'srd-2014:goblin');

test('a copy of any monster in the catalogue is that monster, with no override', async () => {
  const faults = [];
  for (const monster of builtMonsters()) {
    const card = await cardOf(monster);
    const same = equal(pick(bossBlock(card, monster.edition), KEPT), pick(monster, KEPT));
    if (!same || card.crOverride) faults.push(monster.id);
  }
  expect(faults).toEqual([]);
});

test('a copy’s CR follows a changed figure', async () => {
  expect(bossCr(await cardOf(goblin(), { hp: '150' }))).toBe('3');
});

test('a copied caster keeps the CR that its spells earn it', async () => {
  const lich = builtMonsters().find(({ id }) => id === 'srd-2014:lich');
  expect(bossCr(await cardOf(lich, { hp: '140' }))).toBe('21');
});

test('rolled HP varies around a copy’s new HP, not around its old hit dice', async () => {
  const block = bossBlock(await cardOf(goblin(), { hp: '150' }), '2014');
  expect([hpOfBlock(block, () => 1), hpOfBlock(block, () => 6)]).toEqual([145, 155]);
});

test('a copy’s initiative follows a new Dexterity, and keeps what it had above it', async () => {
  const abilities = { str: '8', dex: '20', con: '10', int: '10', wis: '8', cha: '8' };
  const initiativeOf = async (monster) => bossBlock(await cardOf(monster, { abilities }), '2014').initBonus;
  expect(await initiativeOf(goblin())).toBe(5);
  expect(await initiativeOf({ ...goblin(), initBonus: goblin().initBonus + 3 })).toBe(8);
});
