import { Gunzip, Inflate, strFromU8, ZipPassThrough } from 'fflate';
import { FORMAT } from '../../rules/backup/format';
import { BackupChosen, WORD_DOCUMENT } from '../../rules/bringIn/recognise';
import {
  damagedZip,
  isHousekeeping,
  locateZipList,
  readZipList,
  ZIP_HEADER_BYTES,
  ZIP_TAIL_BYTES,
  zipHeaderSize,
} from '../../rules/bringIn/zip';
import { Refusal } from '../../rules/refusal';

// A picked file is `{ name, size, readAt(offset, length) }`, and is never held whole.

const STEP_BYTES = 65_536;
/** Deflate can expand a thousandfold, so this is at most 16 MB before the size is checked. */
const PACKED_STEP_BYTES = 16_384;
const LONGEST_ZIP_LIST = 20_000_000;

/** Gives `take` a stretch of a file, a piece at a time. */
export async function readPieces(file, { offset = 0, size = file.size, step = STEP_BYTES }, take) {
  for (let at = 0; at < size; at += step)
    await take(await file.readAt(offset + at, Math.min(step, size - at)));
}

/** The files of a zip, as `readZipList` gives them, without a vault's settings and bin. */
export async function listZip(file) {
  const tailAt = Math.max(0, file.size - ZIP_TAIL_BYTES);
  const { offset, size } = locateZipList(await file.readAt(tailAt, file.size - tailAt));
  if (offset + size > file.size) throw damagedZip();
  if (size > LONGEST_ZIP_LIST)
    throw new Refusal('The zip holds too many files. Zip only the folders that you want.');
  const files = size > 0 ? readZipList(await file.readAt(offset, size)) : [];
  if (files.some(({ path }) => path === '[Content_Types].xml' || path === 'mimetype'))
    throw new Refusal(WORD_DOCUMENT);
  return files.filter((each) => !isHousekeeping(each));
}

/** Gives `take` the bytes of one file in a zip. The limits trust the size in the zip's list, so no more is unpacked. */
export async function readZipped(file, { offset, size, packedSize, method, checksum }, take) {
  if (offset + ZIP_HEADER_BYTES > file.size) throw damagedZip();
  const start = offset + zipHeaderSize(await file.readAt(offset, ZIP_HEADER_BYTES));
  if (start + packedSize > file.size) throw damagedZip();
  const ready = [];
  const inflate = method === 8 && new Inflate((bytes) => ready.push(bytes));
  // fflate checks no checksum, but works one out for a file that it is given to zip.
  const summed = Object.assign(new ZipPassThrough(''), { ondata() {} });
  let unpacked = 0;
  await readPieces(file, { offset: start, size: packedSize, step: PACKED_STEP_BYTES }, async (piece) => {
    try {
      if (inflate) inflate.push(piece);
      else ready.push(piece);
    } catch {
      throw damagedZip();
    }
    for (const bytes of ready.splice(0)) {
      if ((unpacked += bytes.length) > size) throw damagedZip();
      for (let at = 0; at < bytes.length; at += STEP_BYTES) {
        const step = bytes.subarray(at, at + STEP_BYTES);
        summed.push(step);
        await take(step);
      }
    }
  });
  summed.push(new Uint8Array(0), true);
  if (unpacked !== size || summed.crc !== checksum) throw damagedZip();
}

/** Why a gzip is not read, from its first bytes. The app's snapshots are gzipped backups. */
export function refusalOfGzip(head) {
  const other = new Refusal('It is a gzip archive. Unpack it, or pack it again as a zip.');
  let text = '';
  try {
    new Gunzip((bytes) => (text += strFromU8(bytes.subarray(0, 200), true))).push(head);
  } catch {
    return other;
  }
  return text.includes(FORMAT) ? new BackupChosen() : other;
}
