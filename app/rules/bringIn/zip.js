import { strFromU8 } from 'fflate';
import { Refusal } from '../refusal';

// A zip lists its files at its end. Reading that list lets the pictures in a vault be passed over unread.
// fflate has no such reader: unzipSync needs the whole zip in memory, and Unzip scans every byte of it.

const END_RECORD = 0x06054b50;
const ENTRY = 0x02014b50;
const END_RECORD_BYTES = 22;
const ENTRY_BYTES = 46;
const IN_ZIP64_FIELD = 0xffffffff;

/** The end record can be followed by a comment of up to 65,535 bytes. */
export const ZIP_TAIL_BYTES = END_RECORD_BYTES + 0xffff;
export const ZIP_HEADER_BYTES = 30;

export const damagedZip = () => new Refusal('The zip is damaged or incomplete. Copy or make it again.');

const viewOf = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

/** Where the list of files is, as `{ offset, size }`, from the zip's last bytes. */
export function locateZipList(tail) {
  const view = viewOf(tail);
  for (let at = tail.length - END_RECORD_BYTES; at >= 0; at -= 1) {
    if (view.getUint32(at, true) !== END_RECORD) continue;
    return { size: view.getUint32(at + 12, true), offset: view.getUint32(at + 16, true) };
  }
  throw damagedZip();
}

/** Zip64 moves the figures that it marks, in this order, to an extra field. */
function withZip64(figures, extra) {
  const view = viewOf(extra);
  let at = 0;
  while (at + 4 <= extra.length && view.getUint16(at, true) !== 1) at += 4 + view.getUint16(at + 2, true);
  return figures.map((figure) =>
    figure === IN_ZIP64_FIELD && (at += 8) + 4 <= extra.length ? view.getUint32(at - 4, true) : figure,
  );
}

/** The files in a zip's list, as `{ path, size, packedSize, offset, method, checksum, locked }`. */
export function readZipList(bytes) {
  const view = viewOf(bytes);
  const files = [];
  for (let at = 0; at < bytes.length;) {
    if (at + ENTRY_BYTES > bytes.length || view.getUint32(at, true) !== ENTRY) throw damagedZip();
    const [flags, method, nameSize, extraSize, commentSize] = [8, 10, 28, 30, 32].map((field) =>
      view.getUint16(at + field, true),
    );
    const extraAt = at + ENTRY_BYTES + nameSize;
    const figures = [24, 20, 42].map((field) => view.getUint32(at + field, true));
    const [size, packedSize, offset] = withZip64(figures, bytes.subarray(extraAt, extraAt + extraSize));
    const path = strFromU8(bytes.subarray(at + ENTRY_BYTES, extraAt))
      .replaceAll('\\', '/')
      .normalize();
    const checksum = view.getInt32(at + 16, true);
    if (!path.endsWith('/'))
      files.push({ path, size, packedSize, offset, method, checksum, locked: Boolean(flags & 1) });
    at = extraAt + extraSize + commentSize;
  }
  return files;
}

/** How far a file's data is from the start of its header. */
export function zipHeaderSize(header) {
  if (header.length < ZIP_HEADER_BYTES) throw damagedZip();
  return ZIP_HEADER_BYTES + viewOf(header).getUint16(26, true) + viewOf(header).getUint16(28, true);
}

/** Settings and the bin of a vault, and what archivers add. These are left out without a word. */
export const isHousekeeping = ({ path }) => /(?:^|\/)(?:\.[^./]|__MACOSX\/|node_modules\/)/.test(path);

/** Why a file in a zip is not read, if it is not. */
export function whyNotUnpacked({ path, method, locked }) {
  if (/(?:^|\/)[^a-z/]{0,9}(?:z_)?templates?\//i.test(path)) return 'It is a template.';
  if (!/\.(?:md|markdown|txt|xml|json)$/i.test(path))
    return 'Only text is read from a zip, not pictures or other files.';
  if (locked) return 'It has a password. Make the zip again without one.';
  return method === 0 || method === 8 ? undefined : 'It is packed in an unusual way. Make an ordinary zip.';
}
