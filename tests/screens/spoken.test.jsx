import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createFeedback } from '../../app/hooks/useFeedback';
import { add } from '../support/builders';
import { showFight } from '../support/fightScreen';
import { foe, hit } from '../support/fights';
import { OUT_OF_SPACE } from '../support/fullDisk';
import { fill, press, renderApp, settle } from '../support/renderApp';
import { createTestApp } from '../support/testApp';

const announce = AccessibilityInfo.announceForAccessibilityWithOptions;
const heard = (words) => announce.mock.calls.filter(([text]) => text.match(words));
const expectHeard = (words, times = 1) =>
  waitFor(() => expect(heard(words)).toHaveLength(times), { timeout: 10_000 });

beforeEach(() => announce.mockClear());

test('a toast is spoken each time, without cutting in, and ends with its screen', async () => {
  const { toast } = (await renderApp()).singleton(createFeedback);
  for (const times of [1, 2]) {
    act(() => toast('Linked to Frost Crown'));
    await expectHeard('Linked', times);
  }
  expect(announce).toHaveBeenLastCalledWith('Linked to Frost Crown', { queue: true });
  await press('Library', 'Campaigns');
  expect(screen.queryByText('Linked to Frost Crown')).toBeNull();
});

test('a failed save is spoken once, however many screens lie under the editor', async () => {
  const app = await createTestApp();
  await add(app, 'groups', { name: 'Ambush' });
  await renderApp(app);
  await press('Library', /^Groups/, /^Ambush/);
  app.disk.full = true;
  await fill({ 'Group name': 'Night ambush' });
  await expectHeard(OUT_OF_SPACE);
  await settle(300);
  expect(heard(OUT_OF_SPACE)).toHaveLength(1);
  app.disk.full = false;
  await press('Retry');
});

test('a save prompt is spoken, and so is an action that could not be stored', async () => {
  const concentrating = { type: 'addCondition', ids: ['Aria'], condition: 'Concentrating' };
  const app = await showFight([{ type: 'beginCombat' }, concentrating, hit('Aria', 4)]);
  await expectHeard(/Aria.*concentration.*DC 10/i);
  app.disk.full = true;
  await press('Next');
  await expectHeard(OUT_OF_SPACE);
});

test('an attack roll is spoken, and so is each one after it', async () => {
  await showFight(undefined, [foe('Wolf', 9, { attacks: [{ name: 'Bite', toHit: 4 }] })]);
  await press('Use Bite');
  await expectHeard(/^Bite: (\d+ to hit|Natural)/);
  await press('Roll again');
  await expectHeard(/^Bite: (\d+ to hit|Natural)/, 2);
});

test('a roll of initiative and one on a crit table are spoken', async () => {
  await showFight([]);
  await press('Roll for Goblin');
  await expectHeard(/Goblin rolled -?\d+/);
  await press('Tools', /^Crit/, /^Roll/);
  await expectHeard(/^\d+: /);
});
