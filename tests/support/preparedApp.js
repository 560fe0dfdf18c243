import { addLinks } from '../../app/services/links';
import { add } from './builders';
import { createTestApp } from './testApp';

export const GOBLIN = 'srd-2014:goblin';

/** A 2014 campaign with a party of two at level 3 and one group, which has four goblins unless `fields` say otherwise. */
export async function preparedApp(fields) {
  const app = await createTestApp();
  const { id: campaignId } = await add(app, 'campaigns', { editionOverride: '2014' });
  const { id: partyId } = await add(app, 'parties');
  await add(app, 'characters', { id: 'aria', partyId, level: 3 });
  await add(app, 'characters', { id: 'borin', partyId, name: 'Borin', level: 3, order: 1 });
  const { id: groupId } = await add(app, 'groups', { entries: [{ monsterId: GOBLIN, qty: 4 }], ...fields });
  await addLinks(app, [campaignId], 'party', [partyId]);
  await addLinks(app, [campaignId], 'group', [groupId]);
  return { app, campaignId, partyId, groupId };
}
