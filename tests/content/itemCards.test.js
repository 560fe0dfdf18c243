import { builtItems, describeFull } from '../support/content/builtContent';
import { withoutCurse } from '../support/content/itemCards';

describeFull('item cards', () => {
  test.each([
    'Berserker Axe',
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
});
