import { bonusList, byAbility, speedLine } from './monster.mjs';

const parse = (json) => JSON.parse(json || 'null');

/** Skills that were cut at their first space, and two keys that are no skill. */
const SKILL_NAMES = { animal: 'animal handling', sleight: 'sleight of hand', any: null, darkvision: null };

function skillList(json) {
  const skills = Object.entries(parse(json) ?? {}).filter(([name]) => SKILL_NAMES[name] !== null);
  return bonusList(Object.fromEntries(skills.map(([name, bonus]) => [SKILL_NAMES[name] ?? name, bonus])));
}

/** Sidebars that came in with SRD 5.1 but appear not to be part of it. */
const NOT_OPEN_TEXT = /^Variant:|^Hag Coven$|\(Coven Only\)/;

/** A word or two of the page's next heading, left after an entry's last sentence. */
const NEXT_HEADING = /(?<=[a-z)]\.)\s+[\w+ ]{1,22}$/;

const mendText = (text) => text.replace(/(?<=\. )it: /, 'Hit: ').replace(NEXT_HEADING, '');

const entries = (json) =>
  (parse(json) ?? [])
    .filter(({ name }) => !NOT_OPEN_TEXT.test(name))
    .map(({ name, desc }) => ({ name, text: mendText(desc ?? '') }));

/**
 * A draft from a row of Open5e's first format. Two fields are not read: the lore in `desc` may be
 * Product Identity, and `perception` is sometimes the bonus and sometimes the passive score.
 */
export function v1Monster(row) {
  const legendary = entries(row.legendary_actions_json);
  // A few rows run on from their bonus actions into their legendary ones.
  const isOwn = (entry) => !legendary.some(({ name, text }) => name === entry.name && text === entry.text);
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
    speed: speedLine(parse(row.speed_json) ?? {}),
    abilities: byAbility((name) => row[name]),
    saves: bonusList(byAbility((name) => row[`${name}_save`])),
    skills: skillList(row.skills_json),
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
      bonusActions: entries(row.bonus_actions_json).filter(isOwn),
      reactions: entries(row.reactions_json),
      legendary,
    },
  };
}
