import { attributionBlocks } from './attribution.mjs';
import { checkCatalogue } from './check.mjs';
import { correct } from './correct.mjs';
import { KNOWN_EXCEPTIONS } from './facts/exceptions.mjs';
import { RENAMED_ITEMS, RENAMED_MONSTERS, RENAMED_SPELLS } from './facts/renames.mjs';
import { fillHabitats } from './habitats.mjs';
import { finishItem } from './importers/items.mjs';
import { finishMonster } from './importers/monster.mjs';
import { finishSpell } from './importers/spells.mjs';
import { pairEditions } from './pairs.mjs';
import { SOURCES } from './sources.mjs';
import { slug } from './text/plain.mjs';

const sortedByName = (records) =>
  records
    .map((record) => [slug(record.name), record])
    .sort(([a], [b]) => Number(a > b) - Number(a < b))
    .map(([, record]) => record);

/** A checked catalogue from drafts, given as `{ [source key]: drafts }` for each table. */
export function assemble({ kind, drafts, corrections, spellCorrections, notices }) {
  const finishAll = (bySource, finish) =>
    SOURCES.flatMap(({ key }) => (bySource[key] ?? []).map((draft) => finish(key, draft)));
  const monsters = finishAll(drafts.monsters, finishMonster);
  const items = finishAll(drafts.items, finishItem);
  const spells = finishAll(drafts.spells, finishSpell);

  correct([...monsters, ...items], corrections);
  correct(spells, spellCorrections);
  pairEditions(monsters, RENAMED_MONSTERS);
  pairEditions(items, RENAMED_ITEMS);
  pairEditions(spells, RENAMED_SPELLS);
  fillHabitats(monsters);
  checkCatalogue({ monsters, items, spells }, KNOWN_EXCEPTIONS);

  const sources = SOURCES.map(({ key, title, short, licence }) => ({
    key,
    title,
    short,
    licence,
    monsters: drafts.monsters[key]?.length ?? 0,
    items: drafts.items[key]?.length ?? 0,
    spells: drafts.spells[key]?.length ?? 0,
  })).filter((source) => source.monsters + source.items > 0);
  const attribution = attributionBlocks(sources, notices);
  return {
    kind,
    sources,
    attribution,
    monsters: sortedByName(monsters),
    items: sortedByName(items),
    spells: sortedByName(spells),
  };
}
