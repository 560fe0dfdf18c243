// What a row of the order shows, as plain data.
import { chipText } from '../../../rules/combat/effects/words';
import { workOutDamage } from '../../../rules/combat/hitPoints';
import { holds, rowsOf, standingIn } from '../../../rules/combat/mobs';
import { idsOf } from '../../../rules/lists';
import { dotted } from '../../../rules/text';
import { weakMemo } from '../../../rules/weakMemo';
import { partsOf } from '../Pads/usePad';
import { tagOf } from './MobPip';

const NO_CHIPS = [];

const chipsOf = (fight, combatant) =>
  combatant.conditions.length
    ? combatant.conditions.map((condition) => ({ condition, text: chipText(fight, combatant, condition) }))
    : NO_CHIPS;

/** A chip for each condition that any who stand have, with who has it. Those with another level or time get their own. */
function mobChips(fight, members) {
  const standing = standingIn(members);
  const held = standing.flatMap((member) => chipsOf(fight, member).map((chip) => ({ member, ...chip })));
  if (!held.length) return NO_CHIPS;
  return [...new Set(held.map(({ text }) => text))].map((text) => {
    const alike = held.filter((each) => each.text === text);
    const bearers = alike.map(({ member }) => member);
    const who = bearers.length === standing.length ? 'all' : bearers.map(tagOf).join(', ');
    return { condition: alike[0].condition, ids: idsOf(bearers), text: `${text} on ${who}` };
  });
}

const pool = ({ hp, tempHp }) => (tempHp ? `${hp}+${tempHp}` : hp);

/**
 * How the open pad aims at someone. `target` is 'chosen' in the condition pad, and 'full' or 'saved' in the damage pad,
 * where `left` is the HP that the damage would leave and `preview` says so.
 */
function aimAt(combatant, pad, edition) {
  const target = pad?.targets.find(({ id }) => id === combatant.id);
  if (!target) return undefined;
  if (pad.kind !== 'hp') return { target: 'chosen' };
  const parts = partsOf(pad);
  const after = workOutDamage(combatant, { parts, saved: target.saved, met: pad.met, edition });
  const change = parts.some((part) => part.amount) ? `→ ${pool(after)}` : `of ${combatant.maxHp} HP`;
  return {
    target: target.saved ? 'saved' : 'full',
    left: after.hp,
    preview: dotted(`${pool(combatant)} ${change}`, ...after.reasons),
  };
}

const rowsByLeader = weakMemo((combatants) => new Map(rowsOf(combatants).map((row) => [row[0].id, row])));

/** The row that `id` leads: a `combatant`, or a mob's `members`. Null once it has gone. */
export function describeRow(id, fight, pad, hits) {
  const members = fight && rowsByLeader(fight.combatants).get(id);
  if (!members) return null;
  const { activeId, edition } = fight.encounter;
  const active = holds(activeId)(members);
  const aims = members.map((member) => aimAt(member, pad, edition));
  if (members.length > 1) return { members, active, chips: mobChips(fight, members), aims };
  const [combatant] = members;
  return { combatant, active, chips: chipsOf(fight, combatant), aim: aims[0], hit: hits[id] };
}
