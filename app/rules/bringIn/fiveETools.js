import { isObject } from '../equal';
import { skipped } from './findings';
import { resolveCopy } from './fiveETools/copies';
import { plainText } from './fiveETools/entries';
import { readMonster } from './fiveETools/monster';
import { readItem, readSpell } from './fiveETools/spellsAndItems';
import { refuseIfTooMany } from './limits';
import { asList, asObject, asText, lookUp, quoted } from './values';

const READERS = { monster: readMonster, spell: readSpell, item: readItem, magicvariant: readItem };
/** Lists that hold parts of monsters. */
const PARTS = ['legendaryGroup', 'monsterFluff'];
/** A bare record is known by these fields. */
const MARKS = { monster: ['ac', 'hp', 'str'], spell: ['school', 'entries'], item: ['rarity', 'entries'] };
const HOUSEKEEPING = /^(?:\$|_|foundry|roll20|siteVersion)|(?:Data|Fluff)$/;

function identity(list, record) {
  const { name, source } = asObject(record);
  return `${list}|${asText(name)}|${asText(source)}`.toLowerCase();
}

/** Reads 5etools homebrew. Records refer to later ones, so each is kept, as text, until the file has ended. */
export function createFiveEToolsReader() {
  const records = [];
  const byIdentity = new Map();
  let meta = null;

  function add(list, value, text) {
    if (list === '_meta') meta = asObject(value);
    else refuseIfTooMany(records.push({ list, text }));
    byIdentity.set(identity(list, value), text);
  }

  function find(list, reference) {
    const text = isObject(reference) && byIdentity.get(identity(list, reference));
    return text ? asObject(JSON.parse(text)) : undefined;
  }

  function read(list, given) {
    if (!isObject(given)) return skipped(asText(given), 'It is not a record.');
    const { record, doubts, missing } = resolveCopy(given, (reference) => find(list, reference));
    if (missing)
      return skipped(plainText(given.name), `It copies ${quoted(missing)}, which is not in the file.`);
    const [lair, fluff] = [find('legendaryGroup', record.legendaryGroup), find('monsterFluff', record)];
    return READERS[list](record, { meta: meta ?? {}, lair, fluff, doubts });
  }

  return {
    wants: (key, listed) => (listed ? Boolean(lookUp(READERS, key)) || PARTS.includes(key) : key === '_meta'),
    add,

    addBare(value, text) {
      const list = Object.keys(MARKS).find((key) => MARKS[key].every((field) => field in asObject(value)));
      if (list) add(list, value, text);
      return Boolean(list);
    },

    /** `otherKeys` are the file's members that no reader wanted. */
    *findings(otherKeys) {
      const sources = asList(meta?.sources);
      const title = sources.length === 1 && asText(asObject(sources[0]).full);
      if (title) yield { title };
      for (const { list, text } of records) if (!PARTS.includes(list)) yield read(list, JSON.parse(text));
      for (const key of meta ? otherKeys : []) {
        if (!HOUSEKEEPING.test(key))
          yield skipped(key, 'Only monsters, spells and items are read from 5etools.');
      }
    },
  };
}
