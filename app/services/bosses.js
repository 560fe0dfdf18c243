import { bossForm, valuesFromMonster } from './kinds/boss';

/** Stores a monster as a new boss card, linked to the campaign if there is one. Resolves to its id. */
export async function copyAsBoss(app, monsterId, campaignId) {
  const { value } = bossForm.validate(await valuesFromMonster(app, monsterId));
  const target = { id: app.newId(), campaignId, isNew: true };
  await app.records.commit(bossForm.toChanges(app, value, target));
  return target.id;
}
