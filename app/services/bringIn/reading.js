import { strToU8 } from 'fflate';
import { gather } from '../../rules/bringIn/adding/gather';
import { pack } from '../../rules/bringIn/adding/packing';
import { skipped } from '../../rules/bringIn/findings';
import { BRING_IN_LIMITS, createAllowance, inMegabytes } from '../../rules/bringIn/limits';
import { orderOfPath, titleOfPath } from '../../rules/bringIn/notes';
import { createReader, PASTED } from '../../rules/bringIn/reader';
import { recogniseBytes } from '../../rules/bringIn/recognise';
import { whyNotUnpacked } from '../../rules/bringIn/zip';
import { Refusal } from '../../rules/refusal';
import { sortBy } from '../../rules/text';
import { listZip, readPieces, readZipped, refusalOfGzip } from './unpacking';

const HEAD_BYTES = 4096;

function createDecoder() {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  return (bytes) => {
    try {
      return decoder.decode(bytes, { stream: Boolean(bytes) });
    } catch {
      throw new Refusal('It is not UTF-8 text. If it is text, save it again with the encoding UTF-8.');
    }
  };
}

/** The packed findings of one text. `feed(take)` gives `take` its bytes. */
async function readText({ path, inVault, feed }, { allowance, step, onBytes, spellLevelOf }) {
  const reader = createReader({ path, inVault, spellLevelOf });
  const decode = createDecoder();
  const findings = [{ campaign: null }];
  async function keep(fresh) {
    for (const finding of fresh) {
      allowance.take(finding);
      findings.push(pack(finding));
      await step();
    }
  }
  await feed(async (bytes) => {
    await keep(reader.write(decode(bytes)));
    await onBytes(bytes.length);
  });
  await keep(reader.write(decode()));
  await keep(reader.end());
  return findings;
}

/** A chosen file as `{ title, isZip, texts, unread }`: the texts to read, and the findings for what is not. */
async function openFile(file) {
  const title = titleOfPath(file.name);
  const head = file.size > 0 ? await file.readAt(0, Math.min(HEAD_BYTES, file.size)) : new Uint8Array();
  const format = recogniseBytes(head);
  if (format === 'gzip') throw refusalOfGzip(head);
  if (format === 'text') {
    return {
      title,
      texts: [{ path: file.name, size: file.size, feed: (take) => readPieces(file, {}, take) }],
      unread: [],
    };
  }
  if (file.size > BRING_IN_LIMITS.zipBytes)
    throw new Refusal(`A zip can be at most ${inMegabytes(BRING_IN_LIMITS.zipBytes)}.`);
  const zipped = sortBy(await listZip(file), ({ path }) => orderOfPath(path));
  if (zipped.length === 0) throw new Refusal('The zip is empty.');
  const texts = zipped
    .filter((each) => !whyNotUnpacked(each))
    .map((each) => ({
      path: each.path,
      size: each.size,
      inVault: true,
      feed: (take) => readZipped(file, each, take),
    }));
  return {
    title,
    isZip: true,
    texts,
    unread: zipped.filter(whyNotUnpacked).map((each) => skipped(each.path, whyNotUnpacked(each))),
  };
}

/**
 * Reads files, each `{ name, size, readAt }`, into `{ title, finds, skipped }`. Of several, a wrong one is skipped
 * with its reason; a single one is refused. `step(fraction)` is awaited often, and stops the work by rejecting.
 */
export async function readFiles(files, step, spellLevelOf) {
  const allowance = createAllowance();
  const sources = [];
  const refused = [];
  async function unlessRefused(name, isAlone, work) {
    try {
      await work();
    } catch (error) {
      if (isAlone || !(error instanceof Refusal) || allowance.isSpent()) throw error;
      refused.push(skipped(name, error.message));
    }
  }

  for (const file of sortBy(files, ({ name }) => orderOfPath(name))) {
    await unlessRefused(file.name, files.length === 1, async () => sources.push(await openFile(file)));
  }
  const texts = sources.flatMap((source) => source.texts);
  const total = texts.reduce((sum, { size }) => sum + size, 0);
  if (total > BRING_IN_LIMITS.bytes) {
    throw new Refusal(
      `At most ${inMegabytes(BRING_IN_LIMITS.bytes)} of text can be brought in at a time, counted after unpacking.`,
    );
  }

  let done = 0;
  const onBytes = (count) => step((done += count) / total);
  for (const source of sources) {
    const lists = [source.unread];
    for (const text of source.texts) {
      await unlessRefused(text.path, files.length === 1 && !source.isZip, async () =>
        lists.push(await readText(text, { allowance, step, onBytes, spellLevelOf })),
      );
    }
    source.findings = lists.flat();
  }
  const { finds, skipped: left } = gather(sources);
  return { title: sources.find(({ isZip }) => isZip)?.title, finds, skipped: [...refused, ...left] };
}

/** The same for pasted text. */
export async function readPasted(text, step, spellLevelOf) {
  if (!/\S/.test(text))
    throw new Refusal('There is no text on the clipboard. Copy a stat block or a note first.');
  const bytes = strToU8(text);
  const readAt = async (offset, length) => bytes.subarray(offset, offset + length);
  return readFiles([{ name: PASTED, size: bytes.length, readAt }], step, spellLevelOf);
}
