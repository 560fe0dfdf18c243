// Actions and their results in a few words.
import { allSteps } from '../actions/action';
import { armourClass } from '../combat/effects/rules';
import { isCharacter } from '../combat/fight';
import { formatDice } from '../dice';
import { capitalised, dotted, signed } from '../text';

export const withMinus = (number) => String(number).replace('-', '−');

const saveName = ({ abilities, dc }) => `${dc ? `DC ${dc} ` : ''}${abilities.map(capitalised).join(' or ')}`;

const partsText = (parts) =>
  parts.map(({ dice, type }) => [formatDice(dice), type].filter(Boolean).join(' ')).join(' + ');

export const routineText = ({ uses, when }) =>
  dotted(
    uses
      .map(
        ({ count, from }) =>
          `${count > 1 ? `${count}\u00a0×\u00a0` : ''}${from.map(({ action, spell }) => spell ?? action).join(' or ')}`,
      )
      .join(', '),
    when?.text,
  );

const STEP_WORDS = {
  attack: ({ toHit }) => toHit !== null && signed(toHit),
  save: saveName,
  damage: ({ parts }) => partsText(parts),
  heal: ({ dice, divided }) => `heals ${dice ? formatDice(dice) : 'fully'}${divided ? ' in all' : ''}`,
  hpPool: ({ dice }) => `${formatDice(dice)} HP of creatures`,
  tempHp: ({ dice }) => `${formatDice(dice)} temp HP`,
  effect: ({ conditions, ongoing }) => conditions[0] ?? (ongoing && partsText(ongoing.parts)),
};

const unconditional = (steps) =>
  steps.flatMap((step) =>
    step.when?.assumed === false ? [] : [step, ...unconditional(step.hit ?? step.fail ?? [])],
  );

/** What a button says under an action's name: "+6 · 2d10+4 slashing + 1d6 cold". */
export function actionSummary({ routines, choices, steps, times, spellcasting }) {
  if (routines.length > 0) return routineText({ uses: routines[0].uses });
  if (spellcasting) return spellcasting.spells.map(({ name }) => name).join(', ');
  if (steps.length === 0)
    return choices
      .filter((choice) => choice.steps.length > 0)
      .map(({ name }) => name)
      .join(' or ');
  const words = dotted(...unconditional(steps).map((step) => STEP_WORDS[step.kind]?.(step)));
  return times > 1 ? `${times} × ${words}` : words;
}

/** Under the sheet's title: the level, the save and the area. */
export function planSummary({ action, swings }) {
  const pool = action.steps.find(({ divided }) => divided);
  const save = allSteps(swings.flatMap((swing) => swing.action.steps)).find(({ kind }) => kind === 'save');
  const { count, area } = action.targets;
  const isAtAll = swings.some(({ aim }) => aim === 'all');
  return dotted(
    action.castLevel > 0 && `level ${action.castLevel}`,
    save && `${saveName(save)}${save.half ? ', half on a save' : ''}`,
    pool && `${formatDice(pool.dice)} HP to divide`,
    isAtAll && (area ?? (count > 1 && `up to ${count} targets`)),
  );
}

function rollText({ attack, save, check, target }) {
  if (check) return [`${check.rolls.join(' and ')} ${signed(check.bonus)}`, ...check.reasons];
  const face =
    attack &&
    ([1, 20].includes(attack.natural)
      ? `Natural ${attack.natural}`
      : target?.ac
        ? `${attack.total} against AC ${armourClass(target)}`
        : `${attack.total} to hit`);
  const saving =
    save &&
    target &&
    [
      attack && saveName({ ...save, abilities: [save.ability] }),
      save.total !== undefined && `${attack ? 'rolled' : 'Rolled'} ${withMinus(save.total)}`,
    ]
      .filter(Boolean)
      .join(' ');
  return [
    face,
    ...(attack?.reasons ?? []),
    saving,
    ...(save?.reasons ?? []),
    save?.resisted && 'Legendary Resistance',
  ];
}

function survivalText({ name, survives, roll, dc }) {
  const rolled = roll ? ` ${roll.total} against DC ${dc}` : '';
  return `${name}${rolled}: ${survives ? 'stays at 1' : 'falls'}`;
}

/** How a line came about, and what it leaves. */
export function lineSummary(line) {
  const { held, target, after, swing, notes, survival } = line;
  if (held) return held;
  const showsHp = swing.aim !== 'one' && target && after.hp !== target.hp;
  return dotted(
    ...rollText(line),
    ...notes,
    showsHp && `${target.hp} → ${after.hp}`,
    survival && survivalText(survival),
  );
}

/** "2 saved, 5 failed, 3 at 0 HP" or "3 hit, 4 missed". */
export function tally(lines) {
  const wordOf = ({ held, attack, save }) =>
    (held && 'held back') ||
    (attack && (attack.outcome === 'miss' ? 'missed' : 'hit')) ||
    (save && (save.saved ? 'saved' : 'failed'));
  const felled = lines.filter(({ target, after }) => target?.hp > 0 && after.hp === 0);
  const words = [...lines.map(wordOf), ...felled.map(() => 'at 0 HP')];
  return ['hit', 'missed', 'saved', 'failed', 'held back', 'at 0 HP']
    .filter((word) => words.includes(word))
    .map((word) => `${words.filter((each) => each === word).length} ${word}`)
    .join(', ');
}

/** "Aria 19 → 2 · Borin 49 → 38", for all whose HP differs between two states of a fight. */
export function hpSummary(before, after) {
  const changes = after.combatants.map((now, at) => {
    const { hp, defeated } = before.combatants[at];
    return (
      (now.hp !== hp || now.defeated !== defeated) &&
      `${now.name} ${hp} → ${now.hp}${now.defeated && isCharacter(now) ? ', dead' : ''}`
    );
  });
  return dotted(...changes);
}
