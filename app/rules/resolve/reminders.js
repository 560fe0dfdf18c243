// What a turn should not forget. A reminder is `{ key, title, detail, use }`.
import { healingStopper } from '../combat/effects/rules';
import { effectName } from '../combat/effects/words';
import { findIn, isEnemy } from '../combat/fight';
import { namesOf } from '../combat/logWords';
import { standingIn } from '../combat/mobs';
import { mayRegenerate, regenerationAtZero, stoppingWounds } from '../combat/regeneration';
import { formatDice } from '../dice';
import { idsOf } from '../lists';
import { dotted } from '../text';
import { ongoingKey } from './afflictions';
import { survivalOf } from './consequences';
import { actionSummary } from './summaries';
import { actionOf, damageStep, sortActions } from './uses';

const MOMENTS = {
  start: 'Start of turn',
  end: 'End of turn',
  othersStart: 'Start of turn',
  othersEnd: 'End of turn',
};

/** A trait as an action: its own steps if it has any, and otherwise its text. */
const traitAction = (creature, { name, text }) =>
  creature.actions.find((action) => action.text === text) ?? actionOf(name, [], [text]);

/** Damage that came with no type may have stopped it too, so the types are always named. */
function regenerating(member, round, { name, text, regeneration }) {
  const { dice, stoppedBy, needsAll } = regeneration;
  const wounds = stoppingWounds(member, regeneration, round);
  const when = wounds.length > 0 && { text: 'Regenerate anyway', assumed: false };
  const stoppers = stoppedBy.length > 0 && `not after ${stoppedBy.join(needsAll ? ' and ' : ' or ')}`;
  const stopper = healingStopper(member);
  const cause = stopper ? effectName(stopper) : wounds.join(' and ');
  const healing = {
    title: name,
    detail: cause ? `Stopped by ${cause}` : dotted(`${formatDice(dice)} HP`, stoppers),
    action: actionOf(name, [{ kind: 'heal', dice, self: true, when }], [text]),
  };
  const dying = {
    title: 'Dies',
    detail: 'If it cannot regenerate',
    action: actionOf(`No ${name}`, [{ kind: 'slay', self: true }], [text]),
  };
  return member.hp === 0 ? [healing, dying] : [healing];
}

function ownTraits(member, creature, round) {
  const isDue = ({ at, regeneration }) =>
    (at === 'start' || at === 'end') && !(regeneration && member.hp >= member.maxHp);
  return creature.reminders.filter(isDue).flatMap((trait) => {
    const offers = trait.regeneration
      ? regenerating(member, round, trait)
      : [{ title: trait.name, detail: MOMENTS[trait.at], action: traitAction(creature, trait) }];
    return offers.map(({ action, ...words }) => ({
      ...words,
      key: trait.name,
      owner: member,
      use: { actorIds: [member.id], action },
    }));
  });
}

/** Auras of the other side, once for each name. */
function auras(fight, members, creatureOf) {
  const found = new Map();
  for (const other of fight.combatants) {
    if (other.defeated || isEnemy(other) === isEnemy(members[0])) continue;
    for (const trait of creatureOf(other)?.reminders ?? []) {
      if (!trait.at.startsWith('others') || found.has(trait.name)) continue;
      const action = traitAction(creatureOf(other), trait);
      const use = { actorIds: [other.id], action, targets: idsOf(members) };
      found.set(trait.name, {
        key: trait.name,
        owner: members[0],
        title: trait.name,
        detail: dotted(MOMENTS[trait.at], actionSummary(action)),
        use,
      });
    }
  }
  return [...found.values()];
}

function ongoingAction(name, effectId, { parts, save }) {
  const harm = damageStep(parts);
  const step = save
    ? { kind: 'save', abilities: [save.ability], dc: save.dc, fail: [harm], ends: effectId }
    : harm;
  return { ...actionOf(name, [step]), isMagical: true };
}

/** It falls on its bearer's turn, or on the turn of the one who caused it. */
function ongoingDamage(fight, ids) {
  return fight.combatants.flatMap((bearer) =>
    bearer.effects
      .filter(
        ({ ongoing, byId }) =>
          ongoing && !bearer.defeated && ids.includes(ongoing.of === 'source' ? byId : bearer.id),
      )
      .filter((effect, at, due) => due.findIndex((each) => ongoingKey(each) === ongoingKey(effect)) === at)
      .map(({ id: effectId, name, byId, ongoing }) => ({
        key: ongoingKey({ id: effectId, name, byId, ongoing }),
        owner: bearer,
        title: name,
        detail: dotted(MOMENTS[ongoing.edge], actionSummary(ongoingAction(name, effectId, ongoing))),
        use: {
          actorIds: [bearer.id],
          action: ongoingAction(name, effectId, ongoing),
          targets: [bearer.id],
          then: ongoing.once ? [{ type: 'endEffect', id: bearer.id, effectId }] : [],
        },
      })),
  );
}

/** On the turn of the row that stands for a lair. They share a key, since a lair takes one action a round. */
function lairActions(fight, [row], creatureOf) {
  const owners = row.losesTies ? standingIn(fight.combatants) : [];
  return owners.flatMap((owner) =>
    sortActions(creatureOf(owner)).lair.map((action) => ({
      key: 'Lair',
      owner: row,
      title: action.title,
      detail: actionSummary(action),
      use: { actorIds: [owner.id], action },
    })),
  );
}

/** For the row whose turn it is. Applying one takes it off the list until the next round. */
export function turnReminders(fight, members, creatureOf) {
  const { round } = fight.encounter;
  const all = [
    ...members.flatMap((member) => (creatureOf(member) ? ownTraits(member, creatureOf(member), round) : [])),
    ...ongoingDamage(fight, idsOf(members)),
    ...(members[0].noHp ? lairActions(fight, members, creatureOf) : auras(fight, members, creatureOf)),
  ];
  return all
    .filter(({ owner, key }) => !owner.handled.some((each) => each.key === key && each.round === round))
    .map(({ owner, key, title, detail, use }) => ({
      key: `${owner.id} ${key} ${use.actorIds[0]} ${title}`,
      title: members.length === 1 && owner.id === members[0].id ? title : `${title}: ${owner.name}`,
      detail,
      use: { ...use, then: [...(use.then ?? []), { type: 'markHandled', id: owner.id, key }] },
    }));
}

/** For those who have just been defeated at 0 HP, though they may yet regenerate. */
function regenerationOffer(before, after, creatureOf) {
  const returning = after.combatants.filter((each) => {
    const isFelled = each.hp === 0 && each.defeated && findIn(before, each.id)?.defeated === false;
    const regeneration = isFelled && regenerationAtZero(creatureOf(each));
    return regeneration && mayRegenerate(after, each, regeneration);
  });
  if (returning.length === 0) return null;
  const command = { type: 'awaitRegeneration', ids: idsOf(returning) };
  return { text: `${namesOf(returning)} may regenerate.`, label: 'Not dead', command };
}

/**
 * What matters now that some have dropped to 0 HP, as `{ text, label }` with a `use` or a `command`, or null. With the
 * keypad's `blows` by id, that may be a roll to stay up. Otherwise it is a trait such as Death Burst or Regeneration.
 */
export function fallReminder(before, after, creatureOf, blows = {}) {
  const fallen = after.combatants.filter(({ id, hp }) => hp === 0 && findIn(before, id)?.hp > 0);
  const mayRise = (each) => blows[each.id] && survivalOf(each, creatureOf(each), blows[each.id]);
  const rising = fallen.filter(mayRise);
  if (rising.length > 0) {
    const { name } = mayRise(rising[0]);
    const use = {
      actorIds: idsOf(rising).slice(0, 1),
      action: actionOf(name, [{ kind: 'rise', blows }]),
      targets: idsOf(rising),
    };
    return { text: `${namesOf(rising)}: ${name}.`, label: 'Roll', use };
  }
  const traitOf = (each) =>
    creatureOf(each)?.reminders.find(({ at, survival }) => at === 'zeroHp' && !survival);
  const [first, ...others] = fallen.filter(traitOf);
  if (!first) return regenerationOffer(before, after, creatureOf);
  const { name } = traitOf(first);
  const use = { actorIds: [first.id], action: traitAction(creatureOf(first), traitOf(first)) };
  return {
    text: `${namesOf([first, ...others.filter((each) => traitOf(each).name === name)])}: ${name}.`,
    label: 'Open',
    use,
  };
}
