import * as v from 'valibot';
import { ContentError } from './ContentError.mjs';
import { modifier, xpForCr } from './importers/monster.mjs';
import { ItemSchema, MonsterSchema, SpellSchema } from './schemas.mjs';
import { isTableRule, tableCells } from './text/plain.mjs';
import { CONDITIONS, DAMAGE_TYPES } from './vocabulary.mjs';

// Each check returns what is wrong with a record, or nothing.

const DEBRIS = /[\\`#^<>_\r\t\u0080-\u009f\ufffd]|&\w+;|\]\(|\b(undefined|NaN)\b|^(False|null)$| {2}|^\s|\s$/;
const EMPHASIS = /(?<![\w*])(\*{1,3})[^*\s](?:[^*\n|]*[^*\s])?\1(?!\*)/g;
/** No proficiency or expertise takes a save further from its ability's modifier. */
const MOST_ADDED_TO_A_SAVE = 14;

const strings = (value) =>
  typeof value === 'object' ? Object.values(value ?? {}).flatMap(strings) : [`${value}`];
const firstMatch = (texts, pattern) => {
  const text = texts.find((candidate) => pattern.test(candidate));
  return text && JSON.stringify(text.slice(Math.max(0, text.search(pattern) - 25)).slice(0, 60));
};

function averageOf(dice) {
  const [, count, sides, bonus = 0] = dice
    .replaceAll(' ', '')
    .match(/(\d+)d(\d+)([+-]\d+)?/)
    .map((part) => part && Number(part));
  return Math.max(1, Math.floor((count * (sides + 1)) / 2) + bonus);
}

function isBrokenTable(block) {
  const lines = block.split('\n');
  const width = tableCells(lines[0]).length;
  const isWhole = (line) => /^\|.*\|$/.test(line) && tableCells(line).length === width;
  return lines.length < 3 || lines.findLastIndex(isTableRule) !== 1 || !lines.every(isWhole);
}

const SHARED_CHECKS = {
  debris: (record) => firstMatch(strings(record), DEBRIS),
  counterpart: ({ id, edition, counterpartId }, byId) => {
    const other = byId.get(counterpartId);
    return counterpartId && (other?.counterpartId !== id || other.edition === edition) && counterpartId;
  },
  'unique id': (record, byId) => byId.get(record.id) !== record && 'used twice',
};

const MONSTER_CHECKS = {
  'hit points': ({ hp, hpDice }) => hp !== averageOf(hpDice) && `${hp} is not the average of ${hpDice}`,
  // Books misprint an average by a few points now and then. Far more than that is a slip of the export.
  damage: ({ sections }) =>
    strings(sections)
      .flatMap((text) => text.match(/\d+ \(\d+d\d+( ?[+-] ?\d+)?\)/g) ?? [])
      .find((roll) => parseInt(roll, 10) > 3 * averageOf(roll.split('(')[1])),
  xp: ({ cr, xp }) => xp !== xpForCr(cr) && !(cr === '0' && xp === 0) && `${xp} for CR ${cr}`,
  saves: ({ saves, abilities }) =>
    saves.match(/\w+ [+-]\d+/g)?.find((save) => {
      const [ability, bonus] = save.toLowerCase().split(' ');
      return !(Math.abs(bonus - modifier(abilities[ability])) <= MOST_ADDED_TO_A_SAVE);
    }),
  defences: ({ resistances, immunities, vulnerabilities, conditionImmunities }) =>
    firstMatch([resistances, immunities, vulnerabilities], new RegExp(CONDITIONS.join('|'))) ??
    firstMatch([conditionImmunities], new RegExp(`\\b(${DAMAGE_TYPES.join('|')})\\b`)),
  legendary: ({ legendaryUses, sections }) =>
    legendaryUses > 0 !== sections.legendary.length > 0 && `${legendaryUses} uses`,
  markup: (record) => firstMatch(strings(record), /[*|]|\[(?!hover])/),
  brackets: ({ sections, acNote, alignment }) =>
    [
      acNote,
      alignment,
      ...Object.values(sections)
        .flat()
        .map(({ name }) => name),
    ].find((text) => text.split('(').length !== text.split(')').length),
};

const DESCRIPTION_CHECKS = {
  markup: ({ description }) => firstMatch([description.replace(EMPHASIS, '')], /\*/),
  table: ({ description }) =>
    firstMatch(
      description.split('\n\n').filter((block) => block.includes('|') && isBrokenTable(block)),
      /\|/,
    ),
};

const ITEM_CHECKS = {
  ...DESCRIPTION_CHECKS,
  attunement: ({ attunement, attunementNote }) => !attunement && attunementNote,
};

const SPELL_CHECKS = {
  ...DESCRIPTION_CHECKS,
  scaling: ({ level, description, higherLevel }) =>
    firstMatch([description], /Higher[- ]Level|Cantrip Upgrade/) ??
    firstMatch([higherLevel], new RegExp(`level above (?!${level})\\d`)),
  'lost text': ({ description }) => firstMatch([description], /[:,]$/),
};

function faultsOf(records, schema, checks) {
  const byId = new Map(records.map((record) => [record.id, record]));
  return records.flatMap((record) => {
    const { issues } = v.safeParse(schema, record);
    const found = issues
      ? issues.map((issue) => [v.getDotPath(issue), issue.message])
      : Object.entries({ ...SHARED_CHECKS, ...checks }).map(([check, run]) => [check, run(record, byId)]);
    return found.filter(([, detail]) => detail).map(([check, detail]) => ({ id: record.id, check, detail }));
  });
}

/** Stops the build on any fault that `exceptions`, lists of ids by check, does not name. */
export function checkCatalogue({ monsters = [], items = [], spells = [] }, exceptions = {}) {
  const faults = [
    ...faultsOf(monsters, MonsterSchema, MONSTER_CHECKS),
    ...faultsOf(items, ItemSchema, ITEM_CHECKS),
    ...faultsOf(spells, SpellSchema, SPELL_CHECKS),
  ];
  const lines = faults
    .filter(({ id, check }) => !exceptions[check]?.includes(id))
    .map(({ id, check, detail }) => `  ${id}: ${check}: ${detail}`);
  if (lines.length) throw new ContentError(`The content failed its checks:\n${lines.join('\n')}`);
}
