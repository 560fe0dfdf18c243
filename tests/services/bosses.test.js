import { builtMonsters } from '../support/builtContent';
import { bossForm, valuesFromMonster } from '../../app/services/bosses';

test('every monster in the catalogue starts a valid boss with its CR', async () => {
  const faults = [];
  for (const monster of builtMonsters()) {
    const values = await valuesFromMonster({ catalogue: { loadMonster: async () => monster } }, monster.id);
    const { value, errors } = bossForm.validate(values);
    if (value?.crOverride !== monster.cr) faults.push([monster.id, errors]);
  }
  expect(faults).toEqual([]);
});
