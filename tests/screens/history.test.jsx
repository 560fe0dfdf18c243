import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { startFight } from '../../app/store/fightActions';
import { add } from '../support/builders';
import { expectRefused } from '../support/fullDisk';
import { fill, press, renderApp } from '../support/renderApp';
import { createTestApp } from '../support/testApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const STORY = 'The company crossed at night with Old Hob.';

let app, campaignId;
beforeEach(async () => {
  // Two taps come in quick succession, however slow the machine is.
  jest.spyOn(performance, 'now').mockReturnValue(1);
  app = await createTestApp();
  campaignId = (await add(app, 'campaigns')).id;
});

async function linked(collection, entityType, fields, linkFields) {
  const record = await add(app, collection, fields);
  await add(app, 'links', { campaignId, entityType, entityId: record.id, ...linkFields });
  return record;
}

async function open(...steps) {
  await app.records.flush();
  await renderApp(app);
  await press(...steps);
}

test('a cleared summary is read, copied and restored from History, and shows in its editor', async () => {
  await add(app, 'notes', { campaignId, summary: STORY });
  await open('Frost Crown', 'The Broken Bridge', 'Edit');
  await fill({ Summary: '', 'Key events': 'A fight' });
  await press('History');
  expect(await screen.findByLabelText(/Removed: The company crossed/)).toBeOnTheScreen();
  await press('Copy the summary');
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith(STORY);
  await expectRefused(app, () => press('Restore the summary'));
  await press('Restore the summary', 'Back');
  expect(screen.getByLabelText('Summary')).toHaveDisplayValue(STORY);
  expect(screen.getByLabelText('Key events')).toHaveDisplayValue('A fight');
});

test('deleting an item from its editor names its remark, returns to the hub, and can be restored', async () => {
  await linked('customItems', 'item', {}, { remark: 'Cursed' });
  await open('Frost Crown', 'Ferry Token', 'Edit item', 'More for Ferry Token', 'Delete');
  expect(screen.getByText(/Your private remark on it goes too/)).toBeOnTheScreen();
  await press('Delete');
  expect(screen.getByLabelText('More for Frost Crown')).toBeOnTheScreen();

  await press('Settings', 'Recently deleted');
  await expectRefused(app, () => press('Restore Ferry Token'));
  await press('Ferry Token', 'Restore');
  expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
  expect(app.records.all('links')).toMatchObject([{ remark: 'Cursed' }]);
});

test('one tap too many on a group’s minus is taken back by one Undo', async () => {
  const bosses = [await add(app, 'bosses'), await add(app, 'bosses', { name: 'Tide Witch' })];
  const members = [...bosses.map(({ id }) => id), 'gone-boss'].map((bossId) => ({ bossId, qty: 1 }));
  const group = await linked('groups', 'group', { bosses: members });
  await open('Frost Crown', group.name);
  expect(screen.queryByText(/gone-boss/)).toBeNull();
  await press('Fewer Frost Warden', 'Fewer Tide Witch');
  await press('Undo');
  await app.records.flush();
  expect(app.records.get('groups', group.id).bosses).toEqual(members);
});

test('one tap too many on the fights’ bin is taken back by one Undo', async () => {
  for (const name of ['First', 'Second', 'Third']) {
    const fields = { name, status: 'ended', round: 1, turnIndex: 0, createdAt: app.now() };
    await add(app, 'encounters', { id: name, ...fields });
  }
  await startFight(app, {});
  await open('Combat', 'More', 'Other fights');
  await press('Delete First', 'Delete Second');
  expect(screen.getByText('Deleted “First” and “Second”')).toBeOnTheScreen();
  await press('Undo');
  expect(app.records.all('encounters')).toHaveLength(4);
});
