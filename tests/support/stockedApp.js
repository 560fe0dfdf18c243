import { add } from './builders';
import { fixtureMonsters } from './content/fixtureContent';
import { createTestApp } from './testApp';

/** An app with the campaign Frost Crown, which holds one of everything, and a campaign and a party beside it. */
export async function stockedApp() {
  const app = await createTestApp();
  const { id: campaignId } = await add(app, 'campaigns');
  const linked = {
    party: await add(app, 'parties'),
    group: await add(app, 'groups', { entries: [{ monsterId: fixtureMonsters[0].id, qty: 2 }] }),
    boss: await add(app, 'bosses'),
    item: await add(app, 'customItems'),
  };
  for (const [entityType, { id }] of Object.entries(linked)) {
    await add(app, 'links', { campaignId, entityType, entityId: id });
  }
  await add(app, 'characters', { id: 'aria', partyId: linked.party.id, currentHp: 10 });
  await add(app, 'notes', { campaignId });
  const other = await add(app, 'campaigns', { name: 'Salt Road' });
  await add(app, 'notes', { campaignId: other.id, title: 'Low Tide' });
  await add(app, 'parties', { name: 'Strangers' });
  return app;
}
