// What an action's text says that its effect does, beyond giving conditions. See `rules` in combat/effects/schema.js.
import { isLasting } from './lasting';
import { VICTIM, pattern } from './words';

const HURT = pattern`(?:it|the (?:\w+ )?(?:${VICTIM}|sleeper)) takes (?:any )?damage(?=$|,| or )`;
const ENDS_WHEN_HURT = pattern`\b(?:(?:(?:spell|effect|curse|conditions?|which)(?: also)? ends?|wakes|awakens)\b[^.]{0,40}? if|until(?: [^,]*,)?) ${HURT.source}|^if ${HURT.source}.*\b(?:ends|wakes)\b`;
const WAKES = /\b(?:wakes|awakens)\b|\bunconscious\b/;
const ENDS_WHOLLY = /^both\b|\b(?:spell|effect|curse) ends\b/;
const NO_HEALING = /\b(?:it|target|creature)\b[^.]*\bcan't regain hp(?! (?:unless|except|from|by))/;
const AC_CHANGE =
  /\b(?:it|target|you)(?: \w+)? an? ([+−-]\d\d?) (?:bonus|penalty) to (?:its )?(?:ac|armor class)\b(?! (?:against|protection))/;
const LEAST_AC = /\bac can't be less than (\d\d?)\b|\barmor class of (\d\d?) if its ac is lower/;
const BASE_AC = /\bbase ac becomes (\d\d) (?:\+|plus) its dexterity modifier/;
const ENDS_ON_ATTACK =
  /\b(?:until|ends (?:if|for|early immediately after)) (?:it|an? target that|the [\w' -]{1,30}?) (?:attacks|makes an attack)\b/;

const add = (effect, rules) => effect && Object.assign(effect, { rules: { ...effect.rules, ...rules } });

/** One who wakes from a poison's sleep is still poisoned. */
function readWaking(plain, effects) {
  const sleep = effects.findLast(({ conditions }) => conditions.includes('Unconscious'));
  if (/\bspell ends\b/.test(plain)) return effects.forEach((effect) => add(effect, { onDamage: 'ends' }));
  if (!WAKES.test(plain) || ENDS_WHOLLY.test(plain))
    return add(sleep ?? effects.at(-1), { onDamage: 'ends' });
  return add(sleep, { onDamage: sleep?.conditions.includes('Poisoned') ? 'wakes' : 'ends' });
}

/** Adds `rules`, in place, to the lasting effects among `steps`. `sentences` are the action's, in plain words. */
export function readEffectRules(steps, sentences) {
  const effects = steps.filter(isLasting);
  const only = effects.length === 1 && effects[0];
  for (const plain of effects.length > 0 ? sentences : []) {
    if (ENDS_WHEN_HURT.test(plain) && !/\brepeats?\b|\banother \w+ save/.test(plain))
      readWaking(plain, effects);
    if (NO_HEALING.test(plain)) add(only, { stopsHealing: true });
    if (ENDS_ON_ATTACK.test(plain) && only.name === 'Invisible')
      add(only, { endsOnAttack: true, ...(/\bcasts? a spell\b/.test(plain) && { endsOnSpell: true }) });
    const change = AC_CHANGE.exec(plain)?.[1];
    if (change) add(only, { acChange: Number(change.replace('−', '-')) });
    const base = BASE_AC.exec(plain)?.[1];
    if (base) add(only, { baseAc: Number(base) });
    const least = LEAST_AC.exec(plain)?.slice(1).find(Boolean);
    if (least) add(only, { leastAc: Number(least) });
  }
}
