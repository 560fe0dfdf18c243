import { getDocumentAsync } from 'expo-document-picker';
import { clearSharedFiles, shareFile } from './share';

const folderOf = async (place) =>
  (await navigator.storage.getDirectory()).getDirectoryHandle(place, { create: true });

const handleOf = async (place, name, options) => (await folderOf(place)).getFileHandle(name, options);

const bytesOf = async (file) => new Uint8Array(await file.arrayBuffer());

async function pickDocuments(multiple) {
  const { assets } = await getDocumentAsync({ type: '*/*', base64: false, multiple });
  if (!assets?.length) return undefined;
  return assets.map(({ file, uri }) => ({
    name: file.name,
    size: file.size,
    read: () => bytesOf(file),
    readAt: (offset, length) => bytesOf(file.slice(offset, offset + length)),
    release: async () => URL.revokeObjectURL(uri),
  }));
}

/** The browser's private file system stands in for the phone's. */
export const files = {
  async list(place) {
    const entries = (await folderOf(place)).values();
    const found = [];
    for (let next = await entries.next(); !next.done; next = await entries.next()) {
      found.push({ name: next.value.name, size: (await next.value.getFile()).size });
    }
    return found;
  },
  read: async (place, name) => bytesOf(await (await handleOf(place, name)).getFile()),
  async write(place, name, bytes) {
    const stream = await (await handleOf(place, name, { create: true })).createWritable();
    await stream.write(bytes);
    await stream.close();
  },
  move: async (place, name, toPlace, toName) =>
    (await handleOf(place, name)).move(await folderOf(toPlace), toName),
  remove: async (place, name) => (await folderOf(place)).removeEntry(name),

  databaseBytes: async () => (await files.list('expo-sqlite')).reduce((sum, { size }) => sum + size, 0),

  pick: async () => (await pickDocuments(false))?.[0],
  pickMany: () => pickDocuments(true),

  share: (file) => shareFile(file),
  clearShared: () => clearSharedFiles(),
  /** Sharing is a download here. */
  sharingSaves: true,
  hasFolders: false,
};
