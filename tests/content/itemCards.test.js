import { disguiseOf } from '../../app/rules/items/itemCard';
import { fold } from '../../app/rules/text';
import { builtItems, describeFull } from '../support/content/builtContent';
import { withoutCurse } from '../support/content/itemCards';

describeFull('item cards', () => {
  test.each([
    'Berserker Axe',
    'Cap of Thorns',
    'Cravat of Strangling',
    'Demon Armor',
    'Fellforged Armor',
    'Thirsting Scalpel',
    'Thirsting Thorn',
  ])('%s keeps its opening, and no word of its curse', (name) => {
    const items = builtItems().filter((item) => item.name === name);
    expect(items).not.toEqual([]);
    for (const { description } of items) {
      expect(withoutCurse(description).slice(0, 60)).toBe(description.slice(0, 60));
      expect(withoutCurse(description)).not.toMatch(/curse/i);
    }
  });

  test('the items that pass for others are known, and what they pose as is in the catalogue', () => {
    const disguised = builtItems().filter(disguiseOf);
    const guises = disguised.map((item) => [item.name, fold(disguiseOf(item).posesAs ?? '')]);
    expect(Object.fromEntries(guises)).toEqual({
      'Bag of Devouring': 'bag of holding',
      'Bludgeon of Nightmares': 'mace of disruption',
      'Dust of Sneezing and Choking': 'dust of disappearance',
      'Elixir of Corruption': 'potion of heroism',
      'Potion of Poison': 'potion of healing',
      'Skrivena Moc, Whispering Blade': '',
      'Somnambulatory Brew': '',
    });
    const names = builtItems().map(({ name }) => fold(name));
    for (const [, guise] of guises.filter(([, name]) => name)) expect(names).toContain(guise);
  });

  test.each([
    'Ancient Broom',
    'Gram, the Sword of Grief',
    'Nithing Pole',
    'Staff of Minor Curses',
    'Stygian Crook',
  ])('%s only speaks of curses, and shows whole', (name) => {
    const { description } = builtItems().find((item) => item.name === name);
    expect(withoutCurse(description)).toBe(description);
  });
});
