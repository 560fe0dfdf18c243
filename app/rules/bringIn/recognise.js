import { strFromU8 } from 'fflate';
import { Refusal } from '../refusal';

/** A backup was chosen where another tool's file was expected. */
export class BackupChosen extends Refusal {
  constructor() {
    super('It is a backup made by this app. Open it with Import backup.');
  }
}

const COPY_AND_PASTE = 'Open it, copy the text that you want, and use Paste.';

export const WORD_DOCUMENT = `It is a word processor’s document. ${COPY_AND_PASTE}`;

/** Files that hold no text to read, by the bytes that they start with. */
const BINARY = [
  [/^%PDF/, `It is a PDF. ${COPY_AND_PASTE}`],
  [
    /^(?:\x89PNG|\xff\xd8\xff|GIF8|RIFF....WEBP|....ftyp)/s,
    'It is a picture or a video, and only text can be read.',
  ],
  [/^(?:\{\\rtf|\xd0\xcf\x11\xe0)/, WORD_DOCUMENT],
  [/^(?:Rar!\x1a|7z\xbc)/, 'It is a RAR or 7z archive. Pack it again as a zip.'],
];

/** Whether a file's first bytes are those of a 'zip', a 'gzip' or 'text'. Refuses what is known to be none. */
export function recogniseBytes(bytes) {
  const head = String.fromCharCode(...bytes.subarray(0, 12));
  const [, refusal] = BINARY.find(([start]) => start.test(head)) ?? [];
  if (refusal) throw new Refusal(refusal);
  if (head.startsWith('\x1f\x8b')) return 'gzip';
  return /^PK[\x03\x05]/.test(head) ? 'zip' : 'text';
}

const XML = /^<(?:\?xml|(?:compendium|data|campaign|characters|pc|collection)[\s>])/i;
const JSON_START = /^(?:\{\s*["}]|\[\s*(?:\{\s*["}]|\]$))/;

function afterComments(head) {
  let text = head.trimStart();
  while (text.startsWith('<!--') && text.includes('-->'))
    text = text.slice(text.indexOf('-->') + 3).trimStart();
  return text;
}

/** 'xml', 'json' or 'prose', from the start of a text. */
export function recogniseText(head) {
  const text = afterComments(head);
  if (/^<(?:!doctype )?html/i.test(text)) throw new Refusal(`It is a web page. ${COPY_AND_PASTE}`);
  if (XML.test(text)) return 'xml';
  return JSON_START.test(text.trimEnd()) ? 'json' : 'prose';
}

const TOOL_JSON =
  /"(?:_meta|monster|spell|item)"\s*:\s*[[{]|"(?:ImprovedInitiative|Creatures|Spells|PersistentCharacters|SavedEncounters)\./;
const SAMPLED_BYTES = 100_000;

/** Whether a file that is no backup looks like one for Bring in. */
export function isForBringIn(bytes) {
  const head = strFromU8(bytes.subarray(0, SAMPLED_BYTES), true).replace(/^\xef\xbb\xbf/, '');
  try {
    const packing = recogniseBytes(bytes);
    if (packing !== 'text') return packing === 'zip' && !head.includes('[Content_Types].xml');
    return recogniseText(head) === 'json' ? TOOL_JSON.test(head) : /\S/.test(head) && !head.includes('\0');
  } catch (error) {
    if (error instanceof Refusal) return false;
    throw error;
  }
}
