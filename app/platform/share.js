import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

/** In the cache, which no backup includes. */
const outbox = () => new Directory(Paths.cache, 'shared');

/**
 * Opens the share sheet with `text`, `bytes` or the contents of the data URI `uri`, under `name`.
 * It resolves alike whether the user shares or cancels, so never report that something was saved.
 */
export async function shareFile({ name, mimeType, text, bytes, uri }) {
  const folder = outbox();
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  if (file.exists) file.delete();
  if (uri) file.write(uri.slice(uri.indexOf(',') + 1), { encoding: 'base64' });
  else file.write(bytes ?? text);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

/** Android hands a message to the other app through a buffer of 1 MB that the whole process shares. */
const LONGEST_MESSAGE = 100_000;

/** Opens the share sheet with a message or, if that is too long for one, with a text file called `name`. */
export async function shareText({ name, text }) {
  if (text.length > LONGEST_MESSAGE) await shareFile({ name, mimeType: 'text/plain', text });
  else await Share.share({ message: text });
}

/** For the next launch: another app may still be reading a file after its sheet has closed. */
export async function clearSharedFiles() {
  const folder = outbox();
  if (folder.exists) folder.delete();
}
