import { ABILITIES } from '../../rules/abilities';
import { BOSS_LINES, BOSS_SECTIONS, describeBoss, RATED_FIGURES } from '../../rules/boss';
import { cardFromMonster } from '../../rules/boss/bossCopy';
import { estimateCr } from '../../rules/boss/challenge';
import { bossKind } from '../../rules/kinds/boss';
import { fromKeys } from '../../rules/lists';
import { save } from '../../rules/records/changes';
import { checkForm } from '../../rules/records/forms';
import { Refusal } from '../../rules/refusal';
import { dotted, readInteger, typedInteger } from '../../rules/text';
import { editionFor } from '../editions';
import { linkOnCreate } from '../links';

const NUMBERS = [
  'ac',
  'hp',
  'initBonus',
  'legendaryUses',
  'legendaryUsesInLair',
  'dpr',
  'attackBonus',
  'saveDc',
];
const ZERO_IS_BLANK = ['hp', 'dpr'];

function typedValues(boss) {
  const shown = (key) => (ZERO_IS_BLANK.includes(key) ? boss[key] || null : (boss[key] ?? null));
  return {
    ...fromKeys(['name', 'description', ...BOSS_LINES], (key) => boss[key] ?? ''),
    ...fromKeys(NUMBERS, (key) => typedInteger(shown(key))),
    ...fromKeys(['habitats', ...BOSS_SECTIONS], (key) => boss[key] ?? []),
    ...fromKeys(['crOverride', 'editionOverride', 'basedOn', 'initExtra'], (key) => boss[key] ?? null),
    abilities: fromKeys(ABILITIES, (key) => typedInteger(boss.abilities?.[key] ?? 10)),
  };
}

export const isBlankEntry = ({ name, text }) => !name.trim() && !text.trim();

export const bossForm = {
  collection: 'bosses',
  isBlankRow: isBlankEntry,
  toValues: ({ records }, { id }) => typedValues(records.get('bosses', id) ?? { ac: 10 }),
  validate: (values) =>
    checkForm(
      bossKind.schema,
      { ...values, abilities: fromKeys(ABILITIES, (key) => readInteger(values.abilities[key])) },
      NUMBERS,
    ),
  toChanges: (app, boss, target) => [
    save('bosses', {
      ...boss,
      ...fromKeys(BOSS_SECTIONS, (key) => boss[key].filter((entry) => !isBlankEntry(entry))),
      id: target.id,
      estimatedCr: estimateCr(boss)?.cr ?? '',
    }),
    ...linkOnCreate(app, target, 'boss'),
  ],
};

/** What the estimate needs, from a form that may be unfinished. A figure with an error counts as not given. */
export const ratedFigures = (values, errors) =>
  fromKeys(RATED_FIGURES, (key) => (errors[key] ? null : readInteger(values[key])));

/** A monster as the form's values. A copy of another card keeps that card's figures as they were typed. */
export async function valuesFromMonster({ library, records }, monsterId) {
  const monster = await library.load('monster', monsterId);
  if (!monster) throw new Refusal('That monster is no longer in the Library.');
  return typedValues(monster.custom ? records.get('bosses', monsterId) : cardFromMonster(monster));
}

export const bossType = {
  kind: bossKind,
  form: bossForm,
  icon: 'crown',
  editor: 'BossEditor',
  about: 'A boss card is a stat block of your own, with an estimated challenge rating.',
  hint: 'Write a villain’s stat block and see its challenge rating.',
  joinsFights: true,

  summary(app, boss, campaignId) {
    // A campaign shows its own edition once, so there only an override is worth a word.
    const edition = campaignId ? boss.editionOverride : editionFor(app, campaignId, boss.editionOverride);
    return { facts: dotted(describeBoss(boss), edition), runnable: true };
  },

  searchText({ records }, { id, record }) {
    const card = records.get('bosses', id);
    const entries = card ? BOSS_SECTIONS.flatMap((list) => card[list]) : [];
    return [
      dotted(record.size, record.type, record.alignment),
      card?.description ?? '',
      ...entries.map(({ name, text }) => dotted(name, text)),
    ];
  },
};
