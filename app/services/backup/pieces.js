// A backup's JSON as pieces, `{ bytes, deflated }`, which come from the database as they are stored.
import { strToU8 } from 'fflate';
import { inflateCombatants } from '../../data/repository/deflating';
import { BETWEEN_RECORDS } from '../../data/repository/dump';
import { damagedFile } from '../../rules/backup/failures';
import { FORMAT, VERSION } from '../../rules/backup/format';

const piece = (text) => ({ bytes: strToU8(text) });

/** `lists` has a dump of each collection, and `head` is what goes beside `data`. */
export function piecesOf({ lists, settings }, head) {
  const comma = piece(BETWEEN_RECORDS);
  return [
    piece(`${JSON.stringify({ format: FORMAT, version: VERSION, ...head }).slice(0, -1)},"data":{`),
    ...Object.entries(lists).flatMap(([name, { pieces }]) => [
      piece(`\n"${name}":[\n`),
      ...pieces.flatMap((one, at) => (at > 0 ? [comma, one] : one)),
      piece('],'),
    ]),
    piece(`\n"settings":${JSON.stringify(settings)}}}\n`),
  ];
}

export const plainBytes = ({ bytes, deflated }) => (deflated ? inflateCombatants(bytes) : bytes);

export function joined(chunks) {
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  chunks.reduce((at, chunk) => (bytes.set(chunk, at), at + chunk.length), 0);
  return bytes;
}

/** The file that these pieces make. */
export async function fileOf(pieces, yieldToUi) {
  const chunks = [];
  for (const one of pieces) {
    chunks.push(plainBytes(one));
    await yieldToUi();
  }
  return joined(chunks);
}

// A snapshot is first stored as a bundle, which costs only a copy: each piece after a byte that says whether
// it is deflated, and four that give its length.

const [PLAIN, DEFLATED] = [1, 2];
const HEADER_BYTES = 5;

export const isBundle = (bytes) => bytes[0] === PLAIN;

export const bundled = (pieces) =>
  joined(
    pieces.flatMap(({ bytes, deflated }) => {
      const header = Uint8Array.of(deflated ? DEFLATED : PLAIN, 0, 0, 0, 0);
      new DataView(header.buffer).setUint32(1, bytes.length);
      return [header, bytes];
    }),
  );

export function unbundled(bundle) {
  const view = new DataView(bundle.buffer, bundle.byteOffset, bundle.length);
  const pieces = [];
  for (let at = 0; at < bundle.length;) {
    const start = at + HEADER_BYTES;
    const end = start <= bundle.length ? start + view.getUint32(at + 1) : Infinity;
    if (end > bundle.length) throw damagedFile();
    pieces.push({ bytes: bundle.subarray(start, end), deflated: bundle[at] === DEFLATED });
    at = end;
  }
  return pieces;
}
