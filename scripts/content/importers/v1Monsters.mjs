import { bonusList, byAbility, speedLine } from './monster.mjs';

const parse = (json) => JSON.parse(json || 'null');

const entries = (json) =>
  (parse(json) ?? [])
    .filter(({ name }) => !name.startsWith('Variant:'))
    .map(({ name, desc }) => ({ name, text: desc }));

/** A draft from a row of Open5e's first format. The lore in `desc` may be Product Identity and is not read. */
export function v1Monster(row) {
  return {
    name: row.name,
    cr: row.challenge_rating,
    size: row.size,
    type: row.type,
    subtype: row.subtype,
    alignment: row.alignment,
    ac: row.armor_class,
    acNote: row.armor_desc,
    hp: row.hit_points,
    hpDice: row.hit_dice,
    speed: speedLine(parse(row.speed_json)),
    abilities: byAbility((name) => row[name]),
    saves: bonusList(byAbility((name) => row[`${name}_save`])),
    skills: bonusList(parse(row.skills_json) ?? {}),
    senses: row.senses,
    languages: row.languages,
    resistances: row.damage_resistances,
    immunities: row.damage_immunities,
    vulnerabilities: row.damage_vulnerabilities,
    conditionImmunities: row.condition_immunities,
    legendaryIntro: row.legendary_desc,
    sections: {
      traits: entries(row.special_abilities_json),
      actions: entries(row.actions_json),
      bonusActions: entries(row.bonus_actions_json),
      reactions: entries(row.reactions_json),
      legendary: entries(row.legendary_actions_json),
    },
  };
}
