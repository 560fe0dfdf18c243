// SRD 5.2's JSON has an item for each weapon or armour that it can be. The markdown has the items as
// printed: the right rarity, attunement and paragraphs, and a few items that the JSON lacks.
import { splitAtHeadings } from '../text/markdown.mjs';
import { readItemLine, v2Item } from './items.mjs';

const OPENING_LETTERS = 60;
const letters = (text) => text.toLowerCase().replace(/[^a-z\d]/g, '');

function printedItems(markdown) {
  return [...splitAtHeadings(markdown, 3)].map(([name, body]) => {
    const [, line, description] = body.match(/^\*(.*?)\*\s*(.*)/s);
    return { name, ...readItemLine(line), description, letters: letters(description) };
  });
}

function findPrinted(printed, { name, description }) {
  const own = letters(description);
  return (
    printed.find((item) => item.name === name) ??
    printed.find((item) => item.name === name.replace(/ \(.*/, '')) ??
    printed.find((item) => item.letters === own) ??
    printed.find((item) => item.letters.startsWith(own.slice(0, OPENING_LETTERS)))
  );
}

function merge(variant, item) {
  const bonus = variant.name.match(/\+\d/)?.[0];
  const bonusRarity = bonus && item.rarity.match(new RegExp(`((?:Very )?\\w+) \\(\\${bonus}\\)`))?.[1];
  const isWhole = item.name === variant.name;
  const sameText = isWhole || bonus || item.letters === letters(variant.description);
  return {
    name: variant.name,
    type: isWhole || !variant.type.includes('(') ? item.type : variant.type,
    rarity: isWhole ? item.rarity : bonusRarity || variant.rarity,
    attunement: item.attunement,
    attunementNote: item.attunementNote,
    description: sameText ? item.description : variant.description,
  };
}

export function srd2024Items(rows, markdown) {
  const printed = printedItems(markdown);
  const matches = rows.map(v2Item).map((variant) => [variant, findPrinted(printed, variant)]);
  const matched = new Set(matches.map(([, item]) => item));
  return [
    ...matches.map(([variant, item]) => (item ? merge(variant, item) : variant)),
    ...printed.filter((item) => !matched.has(item)),
  ];
}
