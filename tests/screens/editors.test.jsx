import { fireEvent, screen } from '@testing-library/react-native';
import { OUT_OF_SPACE } from '../support/fullDisk';
import { fill, press, renderApp, settle } from '../support/renderApp';
import { stockedApp } from '../support/stockedApp';

test('a number that is erased under the cursor is never stored in part', async () => {
  const app = await renderApp(await stockedApp());
  const maxHp = () => app.records.all('characters').find(({ name }) => name === 'Aria').maxHp;
  await press('Frost Crown', 'The Lantern Company');
  fireEvent(screen.getByLabelText('Character 1 max HP'), 'focus');
  await fill({ 'Character 1 max HP': '3' });
  await settle(500);
  expect(maxHp()).toBe(38);
  await fill({ 'Character 1 max HP': '' });
  await press('Back', 'The Lantern Company');
  expect(screen.getByLabelText('Character 1 max HP')).toHaveDisplayValue('38');
});

test('an ambiguous date offers both days, and the text is saved meanwhile', async () => {
  const app = await renderApp(await stockedApp());
  const note = async () =>
    (await app.repository.list('notes')).find(({ summary }) => summary === 'Rewritten');
  await press('Frost Crown', 'The Broken Bridge', 'Edit');
  await fill({ Date: '3/4/2027', Summary: 'Rewritten' });
  await press('Done');
  expect(await note()).toBeDefined();
  expect(screen.getByLabelText('4 Mar 2027')).toBeOnTheScreen();
  await press('3 Apr 2027', 'Done');
  expect((await note()).sessionDate).toBe('2027-04-03');
});

test('the warning about a failed save stays on every screen until it lands', async () => {
  const app = await renderApp(await stockedApp());
  await press('Frost Crown', 'Ambush at the ford');
  app.disk.full = true;
  await fill({ 'Group name': 'Ambush by night' });
  await press('Back', 'Settings');
  expect(screen.getByText(OUT_OF_SPACE)).toBeOnTheScreen();
  app.disk.full = false;
  await press('Retry');
  expect(screen.queryByText(OUT_OF_SPACE)).toBeNull();
  expect(app.records.all('groups').map(({ name }) => name)).toContain('Ambush by night');
});

test('Return adds a character only from the last row, also after one is deleted', async () => {
  await renderApp(await stockedApp());
  await press('Frost Crown', 'The Lantern Company');
  const names = () => screen.getAllByLabelText(/^Character \d name$/).map(({ props }) => props.value);
  function pressReturn(row) {
    fireEvent(screen.getByLabelText(`Character ${row} level`), 'submitEditing');
    return settle();
  }
  await pressReturn(1);
  await fill({ 'Character 2 name': 'Borin' });
  await pressReturn(1);
  expect(names()).toEqual(['Aria', 'Borin']);
  await press('Delete character 1');
  await pressReturn(1);
  expect(names()).toEqual(['Borin', '']);
});
