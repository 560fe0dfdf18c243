import { expect, test } from './support/app';
import { exportBackup, sample, seed } from './support/backup';

test('many ended fights, which are stored packed, export whole', async ({ app }) => {
  const { encounters: fights, combatants: fighters } = sample().data;
  const encounters = Array.from({ length: 12 }, (_, at) => ({
    ...fights.find(({ id }) => id === fighters[0].encounterId),
    id: `fight${at}`,
    campaignId: null,
    status: 'ended',
  }));
  const combatants = encounters.map(({ id }, at) => ({
    ...fighters[0],
    id: `fighter${at}`,
    encounterId: id,
    name: `Goblin ${13 ** at}`,
  }));
  await seed(app, { encounters, combatants });
  const { data } = (await exportBackup(app)).backup;
  const names = (list) => list.map(({ name }) => name).sort();
  expect(names(data.combatants)).toEqual(names(combatants));
});
