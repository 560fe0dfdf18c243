// A night is what there is to wrap up: `{ campaignId, at, fights, party, characters, loot }`, with loot by fight.
// Choices are what the user has changed on the sheet. Whatever is left alone follows from the night.
import { isDefeated, summarise, summaryText } from '../combat/summary';
import { showHolders } from '../items/holders';
import { living } from '../party';
import * as f from '../records/fields';
import { grouped, readInteger, sortBy } from '../text';
import { afterMilestone, afterXp } from './levels';
import { dealtOut } from './loot';

/** `foes`, `sharers` and `taken` hold ticks by key. `holders` has character ids for each thing's place in the loot. */
export const firstChoices = ({ party }) => ({
  milestones: party?.milestones ?? false,
  levelUp: false,
  foes: {},
  sharers: {},
  taken: {},
  holders: {},
  typedXp: null,
  typedGold: null,
  found: { gold: 0, things: [] },
});

export const isOvercome = (choices, line) => choices.foes[line.key] ?? isDefeated(line);

/** What a character's XP and level come to. */
export function advanced(character, { milestones, levelUp, xpEach }) {
  if (milestones) return levelUp ? afterMilestone(character) : {};
  return xpEach > 0 ? afterXp(character, xpEach) : {};
}

function typedOr(typed, usual, schema) {
  const { value, errors } = f.check(schema, typed === null ? usual : readInteger(typed));
  return { value: value ?? 0, error: errors?.[''] };
}

function describeGains(sharers, rewards) {
  const risen = sharers
    .map((character) => ({ name: character.name, from: character.level, ...advanced(character, rewards) }))
    .filter(({ from, level }) => level > from);
  const isEveryone = risen.length === sharers.length && risen.every(({ level }) => level === risen[0].level);
  if (isEveryone && risen.length > 1) return [`The party reaches level ${risen[0].level}.`];
  return risen.map(({ name, level }) => `${name} reaches level ${level}.`);
}

function describeRewards(rewards) {
  const { milestones, xp, xpEach, sharers, gold, things } = rewards;
  const loot = [
    gold > 0 && `${grouped(gold)} gp`,
    ...things
      .filter(({ taken }) => taken)
      .map(({ told, shares }) => (shares.length ? `${told} (${showHolders(shares)})` : told)),
  ].filter(Boolean);
  const award = sharers.length ? xpEach > 0 && `${grouped(xpEach)} XP each.` : xp > 0 && `${grouped(xp)} XP.`;
  return [
    !milestones && award,
    ...describeGains(sharers, rewards),
    loot.length > 0 && `Loot: ${loot.join('; ')}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** What each hoard gives, as an encounter's `awardedLoot`. The gold comes first from those that were won. */
function awardedFrom(hoards, { gold, things }) {
  const given = new Map();
  let left = gold;
  for (const hoard of sortBy(hoards, ({ won }) => !won)) {
    given.set(hoard, Math.min(hoard.gold, left));
    left -= given.get(hoard);
  }
  return hoards.map((hoard, at) => ({
    gold: given.get(hoard),
    things: things.filter((thing) => thing.hoard === at && thing.taken).map(({ text }) => text),
  }));
}

/** Everything that a night and the choices come to. The sheet shows this, and the same is then stored. */
export function workOutRewards(night, choices) {
  const { milestones, levelUp, found } = choices;
  const summaries = night.fights.map((fight) => ({
    ...summarise(fight, (line) => isOvercome(choices, line)),
    encounter: fight.encounter,
  }));
  const xp = summaries.reduce((sum, each) => sum + Math.max(0, each.xp - (each.encounter.awardedXp ?? 0)), 0);

  const fought = night.characters.filter(({ id }) =>
    summaries.some(({ characterIds }) => characterIds.includes(id)),
  );
  const usual = fought.length && !milestones ? fought : living(night.characters);
  const sharers = night.characters.filter(
    (character) => choices.sharers[character.id] ?? usual.includes(character),
  );
  const each = typedOr(
    milestones ? null : choices.typedXp,
    sharers.length && Math.floor(xp / sharers.length),
    f.xp,
  );
  // A party that overcame nobody gets none of that fight's loot, unless it is ticked.
  const hoards = [
    ...summaries.map(({ defeated, routed }, at) => ({
      ...night.loot[at],
      won: defeated.length + routed.length > 0 && !night.loot[at].uncertain,
    })),
    { ...found, won: true },
  ];
  const goldWon = hoards.reduce((sum, hoard) => sum + (hoard.won ? hoard.gold : 0), 0);
  const gold = typedOr(choices.typedGold, goldWon, f.gold);

  const nameOf = (id) => night.characters.find((character) => character.id === id).name;
  const things = hoards
    .flatMap(({ things: held, won }, hoard) => held.map((thing) => ({ ...thing, won, hoard })))
    .map(({ won, ...thing }, at) => ({
      ...thing,
      taken: choices.taken[at] ?? won,
      holderIds: choices.holders[at] ?? [],
      shares: dealtOut(thing.qty, (choices.holders[at] ?? []).map(nameOf)),
    }));

  const rewards = {
    milestones,
    levelUp,
    summaries,
    xp,
    xpEach: each.value,
    sharers,
    gold: gold.value,
    things,
  };
  return {
    ...rewards,
    lootByFight: awardedFrom(hoards, rewards),
    errors: { xp: each.error, gold: gold.error },
    text: [...summaries.map(summaryText), describeRewards(rewards)].filter(Boolean).join('\n'),
  };
}
