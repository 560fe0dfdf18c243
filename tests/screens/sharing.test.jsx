import { screen, within } from '@testing-library/react-native';
import { Share } from 'react-native';
import { add } from '../support/builders';
import { fill, press, renderApp } from '../support/renderApp';
import { createTestApp } from '../support/testApp';

const onImage = (text) => within(screen.getByTestId('share-page')).queryByText(text);

async function openCampaign() {
  const app = await createTestApp();
  const { id: campaignId } = await add(app, 'campaigns');
  async function link(collection, entityType, fields, linkFields) {
    const { id: entityId } = await add(app, collection, fields);
    await add(app, 'links', { campaignId, entityType, entityId, ...linkFields });
    return entityId;
  }
  await add(app, 'characters', { partyId: await link('parties', 'party'), notes: 'HIDDEN' });
  const { id: bossId } = await add(app, 'bosses');
  await link('groups', 'group', { bosses: [{ bossId, qty: 1 }], tactics: 'HIDDEN' });
  const description = 'It shines.\n\nIt hums.\n\nGM: HIDDEN\n\nCurse. It bites.\n\n**Stage 1.** Scales.';
  await link('customItems', 'item', { description }, { remark: 'HIDDEN' });
  await add(app, 'pages', { campaignId, about: 'HIDDEN', secret: 'HIDDEN' });
  await add(app, 'notes', { campaignId, plans: 'HIDDEN' });
  await renderApp(await app.restart());
  await press('Frost Crown');
}

test('quick notes from a fight are shared as a message, with nothing private from the campaign', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await openCampaign();
  await press('Run Ambush at the ford', 'Roll all', 'Begin combat', 'Quick note');
  await fill({ 'What happened': 'Old Hob took the Ferry Token in the Ambush at the ford.' });
  await press('Add', 'Quick note', 'Secret');
  await fill({ 'What happened': 'HIDDEN' });
  await press('Close');
  expect(screen.getByText('Added to Session 2')).toBeOnTheScreen();

  await press('Campaigns', 'Session 2');
  expect(screen.getAllByText('HIDDEN')).not.toEqual([]);
  await press('Share as image', 'Share as text');
  expect(onImage(/HIDDEN/)).toBeNull();
  const message = expect.stringMatching(
    /^Session 2\nFrost Crown · .*\n\nKey events\nOld Hob took .* the ford\.$/,
  );
  expect(share.mock.calls).toEqual([[{ message }]]);
});

test('an item’s card has no remark, secret or stage of its curse, and each paragraph can be switched', async () => {
  await openCampaign();
  await press('Ferry Token', 'Share card');
  expect(onImage(/HIDDEN|bites|Scales/)).toBeNull();
  await press('Choose paragraphs', 'It hums.', 'Stage 1. Scales.');
  expect([/shines/, /hums/, /bites/, /Scales/].map((text) => Boolean(onImage(text)))).toEqual([
    true,
    false,
    false,
    true,
  ]);
});
