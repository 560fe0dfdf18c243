import { damagedFile, InvalidBackup, NotABackup, refuseIfTooLarge } from '../../rules/backup/failures';
import { FORMAT } from '../../rules/backup/format';
import { isHousekeeping, locateZipList, readZipList } from '../../rules/bringIn/zip';
import { readZipped } from '../bringIn/unpacking';
import { joined } from './pieces';

function filesIn(zip) {
  try {
    const { offset, size } = locateZipList(zip);
    return readZipList(zip.subarray(offset, offset + size));
  } catch {
    throw damagedFile();
  }
}

function backupAmong(files) {
  const possible = files.filter((file) => !isHousekeeping(file) && /\.(json|gz|txt)$/i.test(file.path));
  const named = possible.filter(({ path }) => path.split('/').at(-1).includes(FORMAT));
  if (named.length > 1) {
    throw new InvalidBackup('Unzip it, and choose one of them.', 'This zip holds several backups');
  }
  const found = named.length > 0 ? named : possible;
  if (found.length !== 1) throw new NotABackup();
  if (found[0].locked) throw new InvalidBackup('Unzip it, and choose the file.', 'This zip has a password');
  return found[0];
}

/** The backup inside a zip, or any other file as it is. */
export async function unzipped(bytes, yieldToUi) {
  if (bytes.subarray(0, 4).join() !== '80,75,3,4') return bytes;
  const backup = backupAmong(filesIn(bytes));
  refuseIfTooLarge(backup.size);
  const zip = { size: bytes.length, readAt: (offset, length) => bytes.subarray(offset, offset + length) };
  const chunks = [];
  await readZipped(zip, backup, (chunk) => {
    chunks.push(chunk);
    return yieldToUi();
  }).catch(() => {
    throw damagedFile();
  });
  return joined(chunks);
}
