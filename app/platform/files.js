import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { inAndroidExpoGo } from './expoGo';
import { clearSharedFiles, shareFile } from './share';

const isAndroid = () => Platform.OS === 'android';

/** Earlier releases kept Android's overflow in the cache. Every other place is among the documents. */
const folderOf = (place) =>
  place === 'cachedOverflow' ? new Directory(Paths.cache, 'overflow') : new Directory(Paths.document, place);

function made(place) {
  const folder = folderOf(place);
  folder.create({ idempotent: true, intermediates: true });
  return folder;
}

function discard(file) {
  if (file.exists) file.delete();
}

function readAt(file, offset, length) {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

/** JSON and Markdown files often carry another type, so any can be chosen. */
async function pickDocuments(multiple) {
  // Expo Go would put the copy where the app may not read it, so there the user's own file is read.
  const copied = !inAndroidExpoGo();
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: copied, multiple });
  return assets?.map(({ uri, name }) => {
    const file = new File(uri);
    return {
      name,
      size: file.size,
      read: () => file.bytes(),
      readAt: async (offset, length) => readAt(file, offset, length),
      release: async () => copied && discard(file),
    };
  });
}

/** The app's own files, each in a named place, and the ways in and out of the phone. */
export const files = {
  async list(place) {
    const folder = folderOf(place);
    return folder.exists ? folder.list().map(({ name, size }) => ({ name, size })) : [];
  },
  read: async (place, name) => new File(folderOf(place), name).bytes(),
  write: async (place, name, bytes) => new File(made(place), name).write(bytes),
  move: async (place, name, toPlace, toName) =>
    new File(folderOf(place), name).move(new File(made(toPlace), toName)),
  remove: async (place, name) => discard(new File(folderOf(place), name)),

  /** Counts any database that recovery has set aside, as the system backup does. */
  databaseBytes: async () => folderOf('SQLite').size ?? 0,

  /** `{ name, size, read, readAt, release }`, or undefined if the user cancels. */
  pick: async () => (await pickDocuments(false))?.[0],
  /** A list of the same. */
  pickMany: () => pickDocuments(true),

  share: (file) => shareFile(file),
  clearShared: () => clearSharedFiles(),
  /** A share sheet does not say whether the file was kept. */
  sharingSaves: false,

  /** iOS forgets a chosen folder when the app closes. */
  get hasFolders() {
    return isAndroid();
  },

  /** `{ uri, name }`, or undefined if the user cancels. */
  async pickFolder() {
    try {
      const { uri, name } = await Directory.pickDirectoryAsync();
      return { uri, name: name.split(/[:/]/).filter(Boolean).at(-1) };
    } catch (error) {
      if (error.code === 'ERR_PICKER_CANCELLED') return undefined;
      throw error;
    }
  },

  folderExists: async (uri) => new Directory(uri).exists,

  /** Always a new file: overwriting in a chosen folder can leave old bytes at the end. */
  async createInFolder(uri, name, mimeType) {
    const file = new Directory(uri).createFile(name, mimeType);
    return {
      write: async (bytes) => file.write(bytes),
      read: () => file.bytes(),
      remove: async () => discard(file),
    };
  },
};
