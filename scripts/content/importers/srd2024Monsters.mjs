// SRD 5.2 comes as JSON and as markdown, and neither is whole. The markdown has the better text,
// defences and gear. The JSON has the right initiative, and reactions and creatures that the markdown lacks.
import { splitAtHeadings } from '../text/markdown.mjs';
import { CONDITIONS, SECTIONS } from '../vocabulary.mjs';
import { bonusList, byAbility, modifier, speedLine } from './monster.mjs';

const HEADINGS = {
  Traits: 'traits',
  Actions: 'actions',
  'Bonus Actions': 'bonusActions',
  Reactions: 'reactions',
  'Legendary Actions': 'legendary',
};
const ACTION_TYPES = {
  ACTION: 'actions',
  BONUS_ACTION: 'bonusActions',
  REACTION: 'reactions',
  LEGENDARY_ACTION: 'legendary',
};
/** What is left of a link, before the words that it showed: "Cover|XPHB|Total Cover". */
const LINK_TARGET = /(?:Short |Long )?[A-Z]\w+(?: \[[^\]]+])?\|XPHB\|/g;
/** The export adds such a line to every entry that names a spell, even one that offers no choice. */
const SPELL_LIST = /^- \*\*(?:At Will|\de?\/Day(?: Each)?):\*\* *(.*)/gm;

function limitedName({ name, uses_type: type, uses_param: count, limited_to_form: form }) {
  const recharge = type?.startsWith('RECHARGE') && count && `Recharge ${count}${count < 6 ? '–6' : ''}`;
  const limits = [form, type === 'PER_DAY' && `${count}/Day`, recharge].filter(Boolean);
  return limits.length ? `${name.trim()} (${limits.join('; ')})` : name;
}

function jsonSections(traits, actions) {
  const sections = { traits: traits.map(({ name, desc }) => ({ name, text: desc })) };
  for (const action of [...actions].sort((a, b) => a.order_in_statblock - b.order_in_statblock)) {
    (sections[ACTION_TYPES[action.action_type]] ??= []).push({
      name: limitedName(action),
      text: action.desc,
    });
  }
  return sections;
}

function markdownSections(block) {
  const entries = (body) =>
    body
      .split(/^\*\*\*/m)
      .slice(1)
      .map((chunk) => chunk.match(/^(?<name>.+?)\*\*\*(?<text>.*)/s).groups);
  return Object.fromEntries(
    [...splitAtHeadings(block, 3)].map(([title, body]) => [HEADINGS[title], entries(body)]),
  );
}

const mendEntry = ({ name, text }) => ({
  name,
  text: text
    .replace(LINK_TARGET, '')
    .replace(SPELL_LIST, (list, spells) => (spells && /following spells/.test(text) ? list : ''))
    .replaceAll('Hitom', 'Hit or Miss: ')
    .replace(/(First|Second) Failure(?=\*? )/g, '$&:')
    .replace(/(\d)e\/Day/g, '$1/Day')
    .replace(
      /(Attack Roll:.*?(?:reach|range) [\d/]+ (?:ft\.?|feet\.))(?! or range|\.| \W?Hit:) /g,
      '$1 Hit: ',
    ),
});

/** Both sources call every Tiny and every "Medium or Small" creature Small. Its hit die tells them apart. */
function trueSize({ size, hit_dice: dice }) {
  if (size !== 'small') return size;
  return { d4: 'Tiny', d8: 'Medium or Small' }[dice.match(/d\d+/)[0]] ?? size;
}

function markdownFields(block) {
  const line = (label) => block.match(new RegExp(`^- \\*\\*${label}:?\\*\\*:? (.*)`, 'm'))?.[1] ?? '';
  const immunities = line('Immunities')
    .replace(/\((\(.*\))\)/, '$1')
    .split('; ');
  const isConditions = (list) => CONDITIONS.some((condition) => list.toLowerCase().startsWith(condition));
  return {
    subtype: block.match(/^\*[^(\n]*\((.*?)\)/)?.[1],
    speed: line('Speed').replace(/Burrow|Climb|Fly|Swim/g, (mode) => mode.toLowerCase()),
    skills: line('Skills'),
    senses: line('Senses'),
    languages: line('Languages'),
    resistances: line('Resistances'),
    vulnerabilities: line('Vulnerabilities'),
    immunities: immunities.find((list) => !isConditions(list)),
    conditionImmunities: immunities.find(isConditions),
    gear: line('Gear').replace(/ x (\d+)/g, ' ($1)'),
  };
}

function jsonFields(row) {
  const skills = Object.entries(row).filter(([field]) => field.startsWith('skill_bonus_'));
  const senses = ['blindsight', 'darkvision', 'tremorsense', 'truesight']
    .filter((sense) => row[`${sense}_range`])
    .map((sense) => `${sense} ${row[`${sense}_range`]} ft.`);
  return {
    speed: speedLine(row),
    skills: bonusList(
      Object.fromEntries(skills.map(([field, bonus]) => [field.slice('skill_bonus_'.length), bonus])),
    ),
    senses: [...senses, `passive Perception ${row.passive_perception}`].join(', '),
    languages: row.languages_desc,
  };
}

/** Drafts from the JSON's rows and the markdown's stat blocks. */
export function srd2024Monsters({ creatures, traits, actions, markdown }) {
  const blocks = splitAtHeadings(markdown.replace(/^# .*/gm, ''), 2);
  return creatures.map((row) => {
    const block = blocks.get(row.name);
    const own = (rows) => rows.filter(({ parent }) => parent === row.pk);
    const found = { ...jsonSections(own(traits), own(actions)), ...(block && markdownSections(block)) };
    const abilities = byAbility((name) => row[`ability_score_${name}`]);
    const proficientSave = (name, key) =>
      row[`saving_throw_${name}`] === modifier(abilities[key]) ? null : row[`saving_throw_${name}`];
    return {
      name: row.name,
      cr: row.challenge_rating,
      size: trueSize(row),
      type: row.type,
      alignment: row.alignment,
      ac: row.armor_class,
      hp: row.hit_points,
      hpDice: row.hit_dice,
      initBonus: row.initiative_bonus,
      abilities,
      saves: bonusList(byAbility(proficientSave)),
      ...(block ? markdownFields(block) : jsonFields(row)),
      sections: Object.fromEntries(SECTIONS.map((key) => [key, found[key]?.map(mendEntry)])),
    };
  });
}
