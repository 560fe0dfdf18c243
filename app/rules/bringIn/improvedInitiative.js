import { isObject } from '../equal';
import { embedded, skipped } from './findings';
import { readMonster, readPlayer, repeatsDexterity } from './improvedInitiative/statBlock';
import { refuseIfTooMany } from './limits';
import { groupFindings } from './records/group';
import { spellFinding } from './records/spell';
import { asInteger, asList, asObject, asText, joined, parseJson } from './values';

const KINDS = ['Creatures', 'Spells', 'PersistentCharacters', 'PlayerCharacters', 'SavedEncounters'];
/** Each export and import there repeats the prefix: "Creatures.Creatures.a1". */
const KEY = new RegExp(`^(?:ImprovedInitiative\\.)?(${KINDS.join('|')})\\.(?:\\1\\.)*(.+)$`);
/** The characters of its tutorial, by name, HP and AC. */
const TUTORIAL = ['Gregorr 12 17', 'Shem 11 18', 'Underfoot 9 14', 'Ellumyr 8 12'];

const readSpell = (spell) =>
  spellFinding({
    name: asText(spell.Name),
    level: spell.Level,
    school: asText(spell.School),
    castingTime: asText(spell.CastingTime),
    range: asText(spell.Range),
    components: asText(spell.Components),
    duration: asText(spell.Duration),
    ritual: spell.Ritual === true,
    classes: asList(spell.Classes).map(asText),
    description: asText(spell.Description),
  });

function readCharacter(character) {
  const stats = asObject(character.StatBlock ?? character);
  const block = { ...stats, Name: asText(character.Name) || asText(stats.Name) };
  if (!block.Name) return skipped('', 'It is a blank character.');
  const notes = asText(character.Notes);
  if (!asText(block.Player)) return readMonster(block, { notes });
  const finding = readPlayer(block, { currentHp: character.CurrentHP, notes });
  const { name, maxHp, ac } = finding.record ?? {};
  const isSample = TUTORIAL.includes(`${name} ${maxHp} ${ac}`);
  return isSample ? skipped(name, 'It is a character from Improved Initiative’s tutorial.') : finding;
}

function readEncounter(encounter, file) {
  const foes = asList(encounter.Combatants)
    .map(asObject)
    .filter(({ StatBlock }) => isObject(StatBlock) && !asText(StatBlock.Player));
  const remarks = foes
    .filter(({ Alias, CurrentNotes }) => asText(Alias) || asText(CurrentNotes))
    .map(({ Alias, StatBlock, CurrentNotes }) =>
      joined([Alias, StatBlock.Name, CurrentNotes].map(asText), ': '),
    );
  return groupFindings({
    name: asText(encounter.Name),
    tactics: [...new Set(remarks)].join('\n'),
    creatures: foes.map(({ StatBlock }) => ({ monster: embedded(readMonster(StatBlock, file)) })),
  });
}

const READERS = {
  Creatures: (block, file) => [readMonster(block, file)],
  Spells: (spell) => [readSpell(spell)],
  PersistentCharacters: (character) => [readCharacter(character)],
  PlayerCharacters: (character) => [readCharacter(character)],
  SavedEncounters: readEncounter,
};

/** One id can come twice, with a stale or blank copy. The later one wins, then the one with the shorter key. */
function supersedes(copy, other) {
  const age = ({ value }) => asInteger(value.LastUpdateMs) ?? 0;
  return age(copy) === age(other) ? copy.key.length < other.key.length : age(copy) > age(other);
}

/** Reads an export of Improved Initiative, or a stat block from its JSON editor. */
export function createImprovedInitiativeReader() {
  const records = new Map();

  function add(key, given) {
    // Older exports hold JSON inside strings.
    const value = typeof given === 'string' ? parseJson(given) : given;
    const [, kind, id] = KEY.exec(key);
    const copy = { key, kind, value: asObject(value), readable: isObject(value) };
    const other = records.get(`${kind}.${id}`);
    if (!other || supersedes(copy, other)) records.set(`${kind}.${id}`, copy);
    refuseIfTooMany(records.size);
  }

  return {
    wants: (key, listed) => !listed && KEY.test(key),
    add,

    addBare(value) {
      const { HP, Abilities, CastingTime } = asObject(value);
      const kind =
        (isObject(HP) && isObject(Abilities) && 'Creatures') || (CastingTime !== undefined && 'Spells');
      if (kind) add(`${kind}.${records.size}`, value);
      return Boolean(kind);
    },

    *findings() {
      const creatures = [...records.values()].filter(({ kind }) => kind === 'Creatures');
      const repeating = creatures.filter(({ value }) => repeatsDexterity(value)).length;
      const file = { fromConverter: repeating >= Math.max(5, creatures.length / 2) };
      for (const kind of KINDS) {
        for (const record of records.values()) {
          if (record.kind !== kind) continue;
          if (record.readable) yield* READERS[kind](record.value, file);
          else yield skipped(record.key, 'It is not a record.');
        }
      }
    },
  };
}
