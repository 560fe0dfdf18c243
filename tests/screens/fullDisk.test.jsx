import { screen } from '@testing-library/react-native';
import { everythingStored, expectRefused, OUT_OF_SPACE } from '../support/fullDisk';
import { fill, perform, press, renderApp } from '../support/renderApp';
import { stockedApp } from '../support/stockedApp';

const hub = (...names) => ['Frost Crown', ...names];

describe.each([
  ['party', hub('The Lantern Company'), 'Character 1 name'],
  ['group', hub('Ambush at the ford'), 'Group name'],
  ['boss', hub('Frost Warden'), 'Boss name'],
  ['note', hub('The Broken Bridge', 'Edit'), 'Summary'],
  ['item', hub('Ferry Token', 'Edit item'), 'Description'],
  ['holder', hub('More for Ferry Token', 'Holder and remark'), 'Private remark'],
  ['character', hub('Aria in the party'), 'Notes'],
  ['new party', hub('New party'), 'Party name'],
  ['new group', hub('New group'), 'Group name'],
  ['new boss', hub('New boss'), 'Boss name'],
  ['new note', hub('New note'), 'Summary'],
  ['new item', hub('New item'), 'Item name'],
])('on a full disk, the %s editor', (_, way, field) => {
  const typed = 'Typed in the dark';
  const isStored = async (app) => JSON.stringify(await everythingStored(app)).includes(typed);

  test('says so, keeps the old record and the text, and saves on Retry', async () => {
    const app = await renderApp(await stockedApp());
    await press(...way);
    await expectRefused(app, () => fill({ [field]: typed }));
    expect(screen.getByLabelText(field)).toHaveDisplayValue(typed);
    await press('Retry');
    expect(screen.queryByText(OUT_OF_SPACE)).toBeNull();
    expect(await isStored(app)).toBe(true);
  });

  test('says so after Back too, and has the text when it opens again', async () => {
    const app = await renderApp(await stockedApp());
    await press(...way);
    await expectRefused(app, () => fill({ [field]: typed }).then(() => press('Back')));
    await press(...way.slice(way.at(-1).startsWith('Edit') ? 2 : 1));
    expect(screen.getByLabelText(field)).toHaveDisplayValue(typed);
    await press('Back');
    expect(await isStored(app)).toBe(true);
  });
});

/** The taps before the disk fills, with any fields to type in, and the tap that it refuses. */
const ACTIONS = {
  'a new campaign': ['New campaign', { 'Campaign name': 'Ash' }, 'Create'],
  'renaming a campaign': ['More for Frost Crown', 'Rename', { 'Campaign name': 'Ash' }, 'Save'],
  'a campaign’s edition': ['More for Frost Crown', 'Rules edition', '2014'],
  'deleting a campaign': ['More for Frost Crown', 'Delete', 'Delete'],
  'linking a party': hub('Link existing parties', 'Strangers', 'Link 1'),
  'linking an item': hub('Link existing items', /^Grudge Blade/, 'Link 1 item'),
  'copying a note': hub('Link existing notes', 'Low Tide', 'Copy 1'),
  'linking to a campaign': hub('Ferry Token', 'Link to campaign', 'Salt Road', 'Link 1'),
  unlinking: hub('More for Frost Warden', 'Unlink'),
  duplicating: hub('More for Frost Warden', 'Duplicate'),
  'deleting a boss': hub('More for Frost Warden', 'Delete', 'Delete'),
  'deleting a note': hub('The Broken Bridge', 'Edit', 'Delete note', 'Delete'),
  'a quick note': hub('Quick note', { 'What happened': 'Rain' }, 'Add'),
  'a new NPC': hub('Names', 'New NPC', { Name: 'Wen' }, 'Create'),
  'undoing a delete': hub('More for Frost Warden', 'Delete', 'Delete', 'Undo'),
  'marking a group as played': hub('More for Ambush at the ford', 'Mark as played'),
  'a long rest': hub('Long rest for The Lantern Company'),
  'a character’s HP': hub('The Lantern Company', 'Current HP of Aria', { 'Current HP': 20 }, 'Save'),
  'running a group': hub('Run Ambush at the ford'),
  'Start encounter': hub('The Lantern Company', 'Start encounter'),
  'adding to a group': ['Library', 'Monsters', 'Add to group: Goblin Warrior', 'Ambush at the ford'],
  'adding to a new group': [
    ...['Library', 'Monsters', 'Add to group: Goblin Warrior', 'New group'],
    ...[{ 'Group name': 'Raid' }, 'Create'],
  ],
  'an entry’s edition': ['Library', 'Monsters', /^Goblin Warrior, /, 'Always use this edition'],
  'adding a party to a fight': ['Combat', 'Add party', 'The Lantern Company'],
  'adding a group to a fight': ['Combat', 'Add group', 'Ambush at the ford'],
  'adding a boss to a fight': ['Combat', 'Add boss', 'Frost Warden'],
  'a rest in setup': hub('Run Frost Warden', 'Long rest'),
  'a fight’s summary in a note': hub(
    'Run Frost Warden',
    'Begin combat',
    'End',
    'Summary',
    'Award and add to note',
  ),
  'deleting all data': ['Settings', 'Delete all data', 'Delete everything'],
};

test.each(Object.entries(ACTIONS))('on a full disk, %s says so and changes nothing', async (_, steps) => {
  const app = await renderApp(await stockedApp());
  await perform(steps.slice(0, -1));
  await expectRefused(app, () => press(steps.at(-1)));
});
