import { fireEvent, render as renderAlone, screen } from '@testing-library/react-native';
import { drawnText } from '../../support/drawnText';
import { fixtureMonsters } from '../../support/content/fixtureContent';
import { appWrapper } from '../../support/renderApp';
import { proficiencyBonus } from '../../../app/rules/statblock/layout';
import { StatBlock } from '../../../app/Components/Bestiary/StatBlock';

let wrapper;
beforeAll(async () => {
  wrapper = await appWrapper();
});
const render = (element) => renderAlone(element, { wrapper });

const block = (id) => fixtureMonsters.find((monster) => monster.id === id);

function expectInOrder(monster, parts) {
  const text = drawnText(render(<StatBlock block={monster} />).toJSON());
  expect(parts.filter((part) => !text.includes(part))).toEqual([]);
  expect([...parts].sort((a, b) => text.indexOf(a) - text.indexOf(b))).toEqual(parts);
}

test('a 2014 block is in the 2014 order', () => {
  expectInOrder(block('tob2:barrow-queen'), [
    ...[
      'Medium undead, lawful evil',
      'Armor Class 17',
      'Hit Points 135 (18d8 + 54)',
      'Speed 30 ft.',
      '16 (+3)',
    ],
    ...['Damage Vulnerabilities radiant', 'Damage Resistances cold', 'Damage Immunities necrotic'],
    ...['Condition Immunities charmed', 'Senses', 'Languages —', 'Challenge 9 (5,000 XP)'],
    ...['Grave Goods. She', 'Dirge (Recharge 6). Those', 'Reactions', 'has 2 legendary actions', 'Drift.'],
  ]);
});

test('a 2024 block has initiative, saves beside the scores, and the proficiency bonus', () => {
  expectInOrder(block('srd-2024:adult-red-dragon'), [
    ...['Huge dragon (chromatic)', 'AC 19', 'Initiative +12', 'HP 256', '25 (+7)\nSave +13', 'Skills'],
    ...['Immunities fire', 'CR 17 (XP 18,000; PB +6)'],
  ]);
  expect(['0', '1/2', '4', '5', '28', '29'].map(proficiencyBonus)).toEqual([2, 2, 2, 3, 8, 9]);
});

test('saves, skills, to-hit bonuses and dice roll when asked to, and are plain text otherwise', () => {
  const onRoll = jest.fn();
  render(<StatBlock block={block('srd-2014:adult-red-dragon')} onRoll={onRoll} />);
  for (const name of [
    'Roll CON 25 (+7), save +13',
    'All skills',
    'Roll Athletics +8',
    'Roll +14 to hit for Bite',
    'Roll 63 (18d6) fire damage for Fire Breath',
  ]) {
    fireEvent.press(screen.getByLabelText(name));
  }
  expect(onRoll.mock.calls.flat()).toEqual([
    { label: 'Con save', bonus: 13, save: 'con' },
    { label: 'Athletics', bonus: 8 },
    { label: 'Bite', bonus: 14, attack: true },
    { label: 'Fire Breath', dice: { count: 18, sides: 6, bonus: 0 }, type: 'fire' },
  ]);
  screen.rerender(<StatBlock block={block('srd-2014:adult-red-dragon')} />);
  expect(screen.queryAllByRole('button')).toEqual([]);
});

test('a 2024 block prints its saves only when they say more than the table can', () => {
  const textWith = (saves) =>
    drawnText(render(<StatBlock block={{ ...block('srd-2024:adult-red-dragon'), saves }} />).toJSON());
  expect(textWith('Con +7, wisdom +4')).not.toContain('Saving Throws');
  expect(textWith('Con +7; advantage against poison')).toContain(
    'Saving Throws Con +7; advantage against poison',
  );
});
