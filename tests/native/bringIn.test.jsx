import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { files } from '../../app/platform/files';
import { createBringInStore } from '../../app/store/bringInStore';
import { listed, zipOf } from '../support/bringIn/bringing';
import { largeCompendium } from '../support/bringIn/samples';
import { createTestApp } from '../support/testApp';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('a zip is read in pieces through the phone’s file API, its book goes in Documents, and the picker’s copy is deleted', async () => {
  const copy = new File(Paths.cache, 'picked');
  copy.write(zipOf({ 'a.xml': largeCompendium(201) }, { level: 0 }));
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: copy.uri, name: 'Burrows.zip' }] });
  const app = await createTestApp({ files });
  const store = createBringInStore(app);
  await store.chooseFiles();
  expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ multiple: true }));
  expect([store.get().failure, copy.exists]).toEqual([null, false]);

  await store.add();
  const later = await app.restart();
  const last = (await listed(later, 'monster')).at(-1);
  expect(await later.library.load('monster', last.id)).toMatchObject({
    name: 'Burrow Pup 201',
    bookName: 'Burrows',
  });
  expect(new File(Paths.document, 'books', `${last.source}.complete`).exists).toBe(true);
});
