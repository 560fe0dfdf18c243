// A recruit is a combatant that has not yet joined a fight: a copy of everything the fight needs from its source.
import { extraXpInLair } from '../boss/crBands';
import { averageOf, parseDice, rollDice } from '../dice';
import { combatantKind } from '../kinds/combatant';
import { LIMITS } from '../limits';
import { stateOf } from '../party';
import { parseOrThrow } from '../records/forms';
import { readAttacks } from '../statblock/attacks';
import { readCounters } from '../statblock/counters';
import { readConditionImmunities, readDefences } from '../statblock/defences';
import { baselineOf, sheetFields, withState } from './characters/state';

const LAIR_INITIATIVE = 20;

const recruit = (fields) =>
  parseOrThrow(combatantKind.schema, {
    encounterId: 'none',
    initBonus: 0,
    tempHp: 0,
    hp: fields.maxHp,
    noHp: !fields.maxHp,
    ...fields,
  });

export function fromCharacter(id, character) {
  const source = { sourceType: 'character', sourceId: character.id, side: 'ally' };
  const { maxHp } = character;
  const unhurt = recruit({
    id,
    ...source,
    ...sheetFields(character),
    maxHp,
    baseline: baselineOf(character),
  });
  return withState(unhurt, stateOf(character));
}

/** What the tracker reads from a stat block. */
export const readBlock = (block) => ({
  xp: block.xp,
  ...(block.strongerInLair && { lairXp: extraXpInLair(block) }),
  attacks: readAttacks(block).map(({ text, ...attack }) => ({
    ...attack,
    spell: /spell attack/i.test(text),
  })),
  counters: readCounters(block),
  defences: readDefences(block),
  conditionImmunities: readConditionImmunities(block),
});

/** The block's HP, or with a `die`, its hit dice rolled. A roll varies the HP, which a boss may have changed. */
export function hpOfBlock(block, die) {
  const dice = die && parseDice(block.hpDice);
  if (!dice) return block.hp;
  const added = block.hp ? block.hp - Math.max(1, averageOf(dice)) : 0;
  return Math.min(LIMITS.hitPoints, Math.max(1, rollDice(dice, die).total + added));
}

/** A monster, or with `card`, a boss. */
export function fromBlock(id, block, card = null) {
  const { name, ac, initBonus } = block;
  const source = {
    sourceType: card ? 'boss' : 'monster',
    sourceId: card?.id ?? block.id,
    side: 'enemy',
    card,
  };
  return recruit({ id, ...source, name, ac, initBonus, maxHp: block.hp, ...readBlock(block) });
}

/** With no `maxHp`, it cannot be hurt or defeated. */
export const manualEntry = (id, { maxHp, ac, initiative = null, ...rest }) =>
  recruit({
    id,
    sourceType: 'manual',
    maxHp: maxHp ?? 0,
    ac: ac ?? 0,
    initiative,
    typed: initiative !== null,
    ...rest,
  });

export const lairAction = (id) =>
  manualEntry(id, { name: 'Lair action', side: 'enemy', initiative: LAIR_INITIATIVE, losesTies: true });
