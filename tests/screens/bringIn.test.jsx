import { screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { dataOf, importFile } from '../support/backupApp';
import { backupOf, bytesOf } from '../support/backups';
import { asFiles, bringIn } from '../support/bringIn/bringing';
import * as samples from '../support/bringIn/samples';
import { add } from '../support/builders';
import { fill, press, renderApp } from '../support/renderApp';
import { createTestApp } from '../support/testApp';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const BOOK = { 'Burrows.xml': samples.largeCompendium(201) };

test('a campaign file is brought in from the empty list, and Undo takes it away', async () => {
  const app = await renderApp();
  app.files.chosen = asFiles({ 'road.xml': samples.CAMPAIGN });
  await press('Bring in', 'Choose files');
  expect(await screen.findByText('Salt Road (new campaign)')).toBeTruthy();
  await press('Eel Ring', 'Add');
  expect(await screen.findByText('Added 1 party, 1 group, 3 monsters, 1 spell and 2 notes')).toBeTruthy();
  expect(screen.getByText('Salt Road')).toBeTruthy();
  await press('Undo');
  expect(await screen.findByText('Create your first campaign')).toBeTruthy();
});

test('a nameless block pasted in a hub is named, survives a full disk, and is linked there', async () => {
  const app = await createTestApp();
  await add(app, 'campaigns');
  await renderApp(app);
  getStringAsync.mockResolvedValue(JSON.stringify(samples.initiativeBlock({ Name: undefined })));
  await press('Frost Crown', 'Bring in', 'Paste', 'Name this monster');
  await fill({ 'Monster name': 'Scree' });
  app.disk.full = true;
  await press('Save', 'Add');
  expect(await screen.findByText(/^Nothing was added.*out of space/)).toBeTruthy();
  app.disk.full = false;
  await press('Add');
  expect(await screen.findByLabelText('Run Scree')).toBeTruthy();
});

test('a backup chosen here leads to Import backup', async () => {
  const app = await renderApp();
  app.files.picked = bytesOf(backupOf({}));
  app.files.chosen = { 'backup.json': app.files.picked };
  await press('Bring in', 'Choose files', 'Import backup');
  expect(await screen.findByText('Replace all')).toBeTruthy();
});

test('a book is listed, hidden and removed', async () => {
  const app = await createTestApp();
  await bringIn(app, BOOK);
  await renderApp(await app.restart());
  await press('Library', 'Monsters');
  expect(await screen.findByText('Burrow Pup 1')).toBeTruthy();
  await press('Back', 'Books', 'Burrows', 'Back', 'Monsters');
  expect(await screen.findByText('Lamplighter')).toBeTruthy();
  expect(screen.queryByText('Burrow Pup 1')).toBeNull();
  await press('Back', 'Books', 'Remove Burrows', 'Remove');
  expect(await screen.findByText('Removed Burrows')).toBeTruthy();
  expect(screen.queryByText('Burrows')).toBeNull();
});

test('after a restore the campaign list names the book, until it is brought in again', async () => {
  const old = await createTestApp();
  await bringIn(old, BOOK);
  const app = await createTestApp();
  await importFile(app, await dataOf(old), 'replace');
  await renderApp(app);
  expect(await screen.findByText(/Bring in again: “Burrows”/)).toBeTruthy();
  app.files.chosen = asFiles(BOOK);
  await press('Review books', 'Bring in', 'Choose files', 'Add');
  expect(await screen.findByText('Added 1 book')).toBeTruthy();
  await press('Back');
  expect(screen.queryByText(/Bring in again/)).toBeNull();
});
