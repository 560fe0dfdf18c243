import { createReader } from '../../../app/rules/bringIn/reader';

/** Every finding in a text, which is fed to the reader in pieces of `pieceSize`. */
export function findingsIn(text, { path = 'Brew.txt', pieceSize = 5000, inVault } = {}) {
  const reader = createReader({ path, inVault });
  const findings = [];
  for (let at = 0; at < text.length; at += pieceSize)
    findings.push(...reader.write(text.slice(at, at + pieceSize)));
  return [...findings, ...reader.end()];
}

export const ofKind = (findings, collection) =>
  findings.filter((finding) => finding.collection === collection);

export const recordsIn = (text, collection, options) =>
  ofKind(findingsIn(text, options), collection).map(({ record }) => record);

export const skippedIn = (text, options) =>
  findingsIn(text, options).flatMap(({ skipped, name }) => (skipped ? [`${name}: ${skipped}`] : []));

export const namesOf = (rows) => rows.map((row) => row.name ?? row.title);
