// What a combatant's effects do to it, beyond their conditions.

/** Its AC with every effect that changes it. Two castings of one spell count once. */
export function armourClass({ ac, effects }) {
  const changing = effects.filter(({ rules }) => rules?.acChange || rules?.baseAc || rules?.leastAc);
  if (ac === 0 || changing.length === 0) return ac;
  const changes = new Map(changing.map(({ name, rules }) => [name, rules.acChange ?? 0]));
  const base = Math.max(ac, ...changing.map(({ rules }) => rules.baseAc ?? 0));
  const changed = [...changes.values()].reduce((sum, change) => sum + change, base);
  return Math.max(1, changed, ...changing.map(({ rules }) => rules.leastAc ?? 0));
}

/** The effect that keeps it from regaining HP, if any. */
export const healingStopper = ({ effects }) => effects.find(({ rules }) => rules?.stopsHealing);

/** The commands that end those of its effects that have this `rule`, such as 'endsOnAttack'. */
export const endingsBy = ({ id, effects }, rule) =>
  effects
    .filter(({ rules }) => rules?.[rule])
    .map((effect) => ({ type: 'endEffect', id, effectId: effect.id }));

/** Its effects once it has taken damage. */
export const effectsAfterDamage = ({ effects }) =>
  effects.flatMap((effect) => {
    const { onDamage } = effect.rules ?? {};
    if (onDamage !== 'wakes') return onDamage ? [] : effect;
    return { ...effect, conditions: effect.conditions.filter((name) => name !== 'Unconscious') };
  });
