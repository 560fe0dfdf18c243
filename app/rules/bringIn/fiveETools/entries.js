import { isObject } from '../../equal';
import { leadIn } from '../../statblock/layout';
import { plainToMarkdown } from '../records/wording';
import { asList, asObject, asText, joined } from '../values';
import { withoutTags } from './tags';

export const plainText = (value) => withoutTags(asText(value));

function cellText(cell) {
  const { exact, min, max } = asObject(asObject(cell).roll);
  return joined([asText(exact ?? min), asText(max)], '–') || linesOf(cell).join(' ') || '–';
}

function tableLines({ caption, colLabels, rows }) {
  const cells = [colLabels, ...asList(rows)].map((row) => asList(asObject(row).row ?? row));
  return [plainText(caption), ...cells.map((row) => row.map(cellText).join(' | '))].filter(Boolean);
}

/** Entries, which nest, as lines of plain text. A name leads into its first line. */
function linesOf(entry) {
  if (Array.isArray(entry)) return entry.flatMap(linesOf);
  if (!isObject(entry)) return asText(entry) ? [plainText(entry)] : [];
  if (entry.type === 'table') return tableLines(entry);
  const bullets = asList(entry.items).flatMap((item) =>
    linesOf(item).map((line, at) => (at ? line : `• ${line}`)),
  );
  const lines = [...linesOf(entry.entries ?? entry.entry), ...bullets];
  const name = leadIn(plainText(entry.name));
  if (!name) return lines;
  const runsOn = lines.length > 0 && !lines[0].startsWith('•') && !lines[0].includes(' | ');
  return runsOn ? [`${name} ${lines[0]}`, ...lines.slice(1)] : [name, ...lines];
}

export const entriesText = (entries) => linesOf(entries).join('\n');

export const entriesMarkdown = (entries) => plainToMarkdown(entriesText(entries));
