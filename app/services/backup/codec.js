import { Gunzip, Gzip, strToU8 } from 'fflate';
import { damagedFile, InvalidBackup, refuseIfTooLarge } from '../../rules/backup/failures';
import { jsonPieces } from '../../rules/backup/format';
import { Refusal } from '../../rules/refusal';
import { logAs } from '../errors';

const STEP_BYTES = 32_768;

function joined(chunks) {
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  chunks.reduce((at, chunk) => (bytes.set(chunk, at), at + chunk.length), 0);
  return bytes;
}

/** A backup as gzip, a little at a time. */
export async function compress(backup, yieldToUi) {
  const chunks = [];
  const gzip = new Gzip({ level: 1, mtime: 0 }, (chunk) => chunks.push(chunk));
  let text = '';
  for (const piece of jsonPieces(backup)) {
    text += piece;
    if (text.length < STEP_BYTES) continue;
    gzip.push(strToU8(text));
    text = '';
    await yieldToUi();
  }
  gzip.push(strToU8(text), true);
  return joined(chunks);
}

const checksumOf = (gzip) => gzip.subarray(-8).join();

/** fflate does not check gzip's closing checksum, but it writes one, even when it only stores. */
function checkedGunzip(bytes, take) {
  const again = new Gzip({ level: 0 }, (chunk, last) => {
    if (last && checksumOf(chunk) !== checksumOf(bytes)) throw damagedFile();
  });
  return new Gunzip((chunk, last) => {
    take(chunk, last);
    again.push(chunk, last);
  });
}

/** The text of an exported file, or of a compressed snapshot. */
export async function decode(bytes, yieldToUi, onProgress) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const pieces = [];
  let size = 0;
  function take(chunk, last) {
    refuseIfTooLarge((size += chunk.length));
    pieces.push(decoder.decode(chunk, { stream: !last }));
  }
  const compressed = bytes[0] === 0x1f && bytes[1] === 0x8b;
  const stream = compressed ? checkedGunzip(bytes, take) : { push: take };
  for (let at = 0; at < bytes.length; at += STEP_BYTES) {
    const last = at + STEP_BYTES >= bytes.length;
    try {
      stream.push(bytes.subarray(at, at + STEP_BYTES), last);
    } catch (error) {
      if (error instanceof Refusal) throw error;
      if (compressed) throw damagedFile();
      throw new InvalidBackup(
        'It is damaged, or is not UTF-8 text. If it was edited, save it again with the encoding UTF-8.',
      );
    }
    onProgress?.(at / bytes.length);
    await yieldToUi();
  }
  return pieces.join('');
}

/** Writes a new file and reads it back. One that fails is removed. */
export async function writeVerified(file, bytes) {
  try {
    await file.write(bytes);
    const stored = await file.read();
    let same = stored.length === bytes.length;
    for (let at = 0; same && at < bytes.length; at += 1) same = stored[at] === bytes[at];
    if (!same) throw new Refusal('The file did not read back as it was written. The storage may be failing.');
  } catch (error) {
    await file.remove().catch(logAs('removing a half-written file'));
    throw error;
  }
}
