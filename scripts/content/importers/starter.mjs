import { USAGE_LIMITS } from '../facts/usageLimits.mjs';
import { readItemLine } from './items.mjs';
import { bonusList, byAbility, speedLine } from './monster.mjs';

const parse = (json) => JSON.parse(json || 'null');
const FORM = /, (\w+) Form$/;
const creatureName = (row) => row.name.replace(FORM, '');
const formName = (row) => row.name.match(FORM)[1].replace(/^Human$/, 'Humanoid');

/** One list from a row a form. An entry that only some forms have says which. */
function entries(forms, column) {
  const creature = creatureName(forms[0]);
  const having = forms.filter((form) => parse(form[column])?.length);
  const merged = new Map();
  for (const form of having) {
    for (const { name, description: text } of parse(form[column])) {
      if (!merged.has(name + text)) merged.set(name + text, { name, text, owners: [] });
      merged.get(name + text).owners.push(form);
    }
  }
  return [...merged.values()].map(({ name, text, owners }) => {
    const only = column === 'actions' && owners.length < having.length;
    const limit = only
      ? `${owners.map(formName).reverse().join(' or ')} Form Only`
      : (USAGE_LIMITS[`${creature}: ${name}`] ?? (column !== 'legendary_actions' && USAGE_LIMITS[name]));
    return { name: limit ? `${name} (${limit})` : name, text };
  });
}

function starterMonster(forms) {
  const row = forms.find(({ name }) => name.endsWith('Human Form')) ?? forms[0];
  const speeds = Object.entries(parse(row.speed)).map(([mode, feet]) => [
    mode,
    feet === true || parseInt(feet, 10),
  ]);
  const [, swarmOf] = row.type.match(/^swarm of \w+ (\w+)s$/) ?? [];
  const hybridFirst = [...forms].sort((a, b) => b.name.includes('Hybrid') - a.name.includes('Hybrid'));
  return {
    name: creatureName(row),
    cr: row.cr,
    size: row.size,
    type: swarmOf ?? row.type,
    subtype: row.subtype,
    alignment: row.alignment,
    ac: row.ac,
    acNote: row.ac_type?.toLowerCase(),
    hp: row.hp,
    hpDice: row.hit_dice,
    speed: speedLine(Object.fromEntries(speeds)),
    abilities: byAbility((_, key) => row[key]),
    saves: bonusList(parse(row.saving_throws) ?? {}),
    skills: bonusList(Object.fromEntries((parse(row.skills) ?? []).map(({ name, bonus }) => [name, bonus]))),
    senses: row.senses,
    languages: row.languages,
    resistances: row.resistances,
    immunities: row.immunities,
    vulnerabilities: row.vulnerabilities,
    // Where "Blinded" is listed twice, the second was "Deafened".
    conditionImmunities: row.condition_immunities?.replace(/(?<=Blinded.*)Blinded/, 'Deafened'),
    sections: {
      traits: entries(hybridFirst, 'traits'),
      actions: entries(hybridFirst, 'actions'),
      reactions: entries([row], 'reactions'),
      legendary: entries([row], 'legendary_actions'),
    },
  };
}

/** Drafts from the starter's `monsters` table, where a shapechanger has a row for each form. */
export const starterMonsters = (rows) =>
  [...new Set(rows.map(creatureName))].map((name) =>
    starterMonster(rows.filter((row) => creatureName(row) === name)),
  );

/** The text opens with the item's printed line, which is more reliable than the attunement columns. */
export function starterItem(row) {
  const [line, ...description] = row.description.split('\n');
  const { type, rarity, ...attunement } = readItemLine(line);
  return {
    name: row.name,
    type: `${row.type}${type.match(/ \(.*/)?.[0] ?? ''}`,
    rarity: /,| or /.test(rarity) ? rarity : row.rarity,
    ...attunement,
    description: description.join('\n'),
  };
}
