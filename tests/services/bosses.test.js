import { bossForm, valuesFromMonster } from '../../app/services/kinds/boss';
import { builtMonsters } from '../support/builtContent';

test('every monster in the catalogue starts a valid boss with its CR', async () => {
  const faults = [];
  for (const monster of builtMonsters()) {
    const values = await valuesFromMonster({ library: { load: async () => monster } }, monster.id);
    const { value, errors } = bossForm.validate(values);
    if (value?.crOverride !== monster.cr) faults.push([monster.id, errors]);
  }
  expect(faults).toEqual([]);
});
