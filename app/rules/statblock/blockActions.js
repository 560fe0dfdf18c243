import { allSteps, readAction, textOnly } from '../actions/action';
import { readSpan } from '../actions/durations';
import { RIDES_ON_ANOTHER, readRider } from '../actions/routines/riders';
import { createRoutineReader } from '../actions/routines/routines';
import { NUMBER } from '../actions/words';
import { isHeading, shortName, withUniqueNames } from './entries';

const COST = /\b([1-9]) (?:legendary )?actions?\b|\bcosts? ([1-9])\b/i;
const ONCE_A_ROUND =
  / ?(?:Failure or Success: )?The [\w' -]{1,40} can['’]t take this action again until the start of its next turn\./;
const IS_MULTIATTACK = /^multi-? ?attack/i;
const USES_ANOTHER = /\b(?:makes? (?:one|[^.]{0,60}attacks?)|uses|attacks (?:once |twice )?with)\b/i;
const HEADS = new RegExp(`\\bhas (${NUMBER}) heads`);
const PER_HEAD = /\bas many ([\w ]{1,40} attacks) as it has heads/;
/** One book prints a caster's spells among its actions: "Fire Bolt (Cantrip; V, S)". */
const PRINTED_SPELL = /\((?:cantrip|(\d)\w\w-level)\b/i;

/** Tells the creature from its targets in its own text, where it is "the dragon" or goes by its name. */
function actorOf({ name = '' }) {
  const nameWords = name.toLowerCase().match(/[\p{L}']+/gu) ?? [];
  function isActor(words) {
    const subject = words.split(', ').at(-1).replace(/^the /, '').split(/[ -]/);
    return subject.every((word) => nameWords.includes(word));
  }
  return { nameWords, isActor };
}

/** An entry that uses others. What else it says, such as "If both attacks hit…", may have steps of its own. */
function withRoutines(action, text, readRoutines, actor) {
  const { rest, unread, ...read } = readRoutines(text);
  if (read.routines.length === 0) {
    const needsThem = IS_MULTIATTACK.test(action.name) || RIDES_ON_ANOTHER.test(text);
    return needsThem ? { ...action, ...textOnly(action.name, [text]) } : action;
  }
  const rider = readRider(action.name, rest, read.routines, actor);
  return { ...action, ...textOnly(action.name, [...unread, ...rider.unread]), ...read, steps: rider.steps };
}

/** An entry that its user concentrates on has what such a spell has. Damage that is over at once needs none, whatever its label. */
function readConcentration(name, text, { steps }) {
  if (!/\(.*\bconcentration\b/i.test(name) && !/\bas if concentrating on a spell\b/.test(text)) return null;
  const duration = readSpan(/\bfor (?:up to )?\d+ (?:round|minute|hour)s?\b/.exec(text)?.[0] ?? '');
  const isInstant = !duration && allSteps(steps).some(({ kind }) => kind === 'damage');
  const repeatable = Boolean(duration) && /\b(?:enters|starts its turn|ends its turn)\b/.test(text);
  return isInstant ? null : { concentration: true, duration, repeatable };
}

/** One entry by itself, without what it takes from the rest of its block. */
export function readEntryAction({ name, text, section }, actor) {
  const spellLevel = PRINTED_SPELL.exec(name)?.[1];
  const [, before, after] = COST.exec(name) ?? [];
  const action = readAction(shortName(name), text.replace(ONCE_A_ROUND, ''), actor);
  return {
    ...action,
    ...readConcentration(name, text, action),
    title: shortName(name),
    isMagical: /\bmagic(?:al|ally)?\b/i.test(text),
    section,
    text,
    cost: section === 'legendary' || section === 'mythic' ? Number(before ?? after ?? 1) : 0,
    oncePerRound: ONCE_A_ROUND.test(text),
    slotLevel: spellLevel ? Number(spellLevel) : null,
  };
}

/** Every entry as an action, under a unique name. `castings` and `nameOf` are its spells and its counters. */
export function readActions(block, entries, castings, nameOf) {
  const actor = actorOf(block);
  const withCounter = (owner) => ({ ...owner, counter: nameOf(owner) });
  const read = entries.map((entry, at) => {
    const casting = castings[at];
    const isPassive = entry.section === 'traits' && !/\bDC ?\d|\btakes? \d/.test(entry.text);
    const hasSteps = !casting && !isPassive && !IS_MULTIATTACK.test(entry.name);
    return {
      ...readEntryAction(
        hasSteps ? entry : { ...entry, text: ONCE_A_ROUND.exec(entry.text)?.[0] ?? '' },
        actor,
      ),
      text: entry.text,
      counter: nameOf(entry),
      isHeading: isHeading(entry),
      spellcasting: casting && {
        ...casting,
        slots: casting.slots.map(withCounter),
        spells: casting.spells.map(withCounter),
      },
    };
  });
  const isTrait = ({ section }) => section === 'traits';
  const canRun = ({ steps, choices, spellcasting }) => spellcasting || steps.length + choices.length > 0;
  const actions = withUniqueNames([
    ...read.filter((action) => !isTrait(action)),
    ...read.filter((action) => isTrait(action) && canRun(action)),
  ]);

  const menu = actions
    .filter(
      ({ name, section, spellcasting }) =>
        !IS_MULTIATTACK.test(name) &&
        (/^(?:actions|bonusActions)$/.test(section) || (spellcasting && section === 'traits')),
    )
    .map(({ name, section, steps, counter, slotLevel }) => ({
      name,
      attack: steps.find(({ kind }) => kind === 'attack'),
      isLimited: Boolean(counter || slotLevel) || section !== 'actions',
    }));
  let readRoutines;
  return actions.map((action) => {
    const refers = canRun(action) ? RIDES_ON_ANOTHER : USES_ANOTHER;
    const mayRefer = !isTrait(action) && !action.spellcasting && refers.test(action.text);
    if (!mayRefer && !IS_MULTIATTACK.test(action.name)) return action;
    readRoutines ??= createRoutineReader(menu, actor);
    const text = action.text.replace(ONCE_A_ROUND, '');
    const heads = PER_HEAD.test(text) && entries.map((entry) => HEADS.exec(entry.text)?.[1]).find(Boolean);
    const found = withRoutines(
      action,
      heads ? text.replace(PER_HEAD, `${heads} $1`) : text,
      readRoutines,
      actor,
    );
    return heads ? { ...found, unread: [text] } : found;
  });
}
