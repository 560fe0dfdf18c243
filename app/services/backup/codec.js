import { Gunzip, Gzip } from 'fflate';
import { damagedFile, InvalidBackup, NotABackup, refuseIfTooLarge } from '../../rules/backup/failures';
import { createParser } from '../../rules/backup/parse';
import { Refusal } from '../../rules/refusal';
import { logAs } from '../errors';
import { joined, plainBytes } from './pieces';

/** About 10 ms of compressing without a JIT. */
const STEP_BYTES = 8192;
const COMPARED_A_STEP = 262_144;

/** Gives `take` the pieces' bytes, a little at a time. */
async function feed(pieces, take, yieldToUi, onProgress) {
  for (const [done, piece] of pieces.entries()) {
    const bytes = plainBytes(piece);
    for (let at = 0; at < bytes.length; at += STEP_BYTES) {
      take(
        bytes.subarray(at, at + STEP_BYTES),
        done === pieces.length - 1 && at + STEP_BYTES >= bytes.length,
      );
      onProgress?.((done + at / bytes.length) / pieces.length);
      await yieldToUi();
    }
  }
}

/** A backup's pieces as gzip. */
export async function compress(pieces, yieldToUi) {
  const chunks = [];
  const gzip = new Gzip({ level: 1, mem: 4, mtime: 0 }, (chunk) => chunks.push(chunk));
  await feed(pieces, (chunk, last) => gzip.push(chunk, last), yieldToUi);
  return joined(chunks);
}

const checksumOf = (gzip) => gzip.subarray(-8).join();

/** fflate does not check gzip's closing checksum, but it writes one, even when it only stores. */
function checkedGunzip(bytes, take) {
  const again = new Gzip({ level: 0 }, (chunk, last) => {
    if (last && checksumOf(chunk) !== checksumOf(bytes)) throw damagedFile();
  });
  const gunzip = new Gunzip((chunk, last) => {
    take(chunk, last);
    again.push(chunk, last);
  });
  return (chunk, last) => gunzip.push(chunk, last);
}

/** White space, and what byte-order marks and UTF-16 put before a text's first character. */
const PADDING = [0x00, 0x09, 0x0a, 0x0d, 0x20, 0xbb, 0xbf, 0xef, 0xfe, 0xff];

/** Turns chunks of a file into text for `parser`. One that does not begin as a backup does is refused at once. */
function textReader(parser, limited) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let [size, first] = [0, undefined];
  function decoded(chunk, last) {
    try {
      return decoder.decode(chunk, { stream: !last });
    } catch {
      throw new InvalidBackup(
        'It is damaged, or is not UTF-8 text. If it was edited, save it again with the encoding UTF-8.',
      );
    }
  }
  return (chunk, last) => {
    if (limited) refuseIfTooLarge((size += chunk.length));
    first ??= chunk.find((byte) => !PADDING.includes(byte));
    if (first !== undefined && String.fromCharCode(first) !== '{') throw new NotABackup();
    parser.push(decoded(chunk, last));
  };
}

/** The JSON in a backup's pieces, parsed. A single piece may be gzip. */
export async function decode(pieces, { yieldToUi, onProgress, limited }) {
  const parser = createParser({ limited });
  const read = textReader(parser, limited);
  const [{ bytes }] = pieces;
  try {
    const take = bytes[0] === 0x1f && bytes[1] === 0x8b ? checkedGunzip(bytes, read) : read;
    await feed(pieces, take, yieldToUi, onProgress);
  } catch (error) {
    throw error instanceof Refusal ? error : damagedFile();
  }
  return parser.finish();
}

function agree(one, other, from, to) {
  for (let at = from; at < to; at += 1) if (one[at] !== other[at]) return false;
  return true;
}

/** Writes a new file and reads it back. One that fails is removed. */
export async function writeVerified(file, bytes, yieldToUi) {
  try {
    await file.write(bytes);
    const stored = await file.read();
    let same = stored.length === bytes.length;
    for (let at = 0; same && at < bytes.length; at += COMPARED_A_STEP) {
      same = agree(stored, bytes, at, Math.min(at + COMPARED_A_STEP, bytes.length));
      await yieldToUi();
    }
    if (!same) throw new Refusal('The file did not read back as it was written. The storage may be failing.');
  } catch (error) {
    await file.remove().catch(logAs('removing a half-written file'));
    throw error;
  }
}
