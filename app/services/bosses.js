import { editionFor } from './editions';
import { bossForm, valuesFromMonster } from './kinds/boss';

/** Stores a monster as a new boss card in its own edition, linked to the campaign if there is one. Resolves to its id. */
export async function copyAsBoss(app, { id, edition }, campaignId) {
  const { value } = bossForm.validate(await valuesFromMonster(app, id));
  const editionOverride = edition === editionFor(app, campaignId) ? null : edition;
  const target = { id: app.newId(), campaignId, isNew: true };
  await app.records.commit(bossForm.toChanges(app, { ...value, editionOverride }, target));
  return target.id;
}
