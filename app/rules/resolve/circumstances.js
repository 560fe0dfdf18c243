// What conditions do to a d20. Each rule gives `{ advantage, disadvantage }` as lists of reasons.
import { INCAPACITATING, exhaustionOf, has } from '../combat/conditions';
import { endingsBy } from '../combat/effects/rules';
import { isKnockedOut } from '../combat/hitPoints';
import { rollD20 } from '../dice';
import { exhaustionOnD20, grappleHindersAttacks } from '../edition';
import { signed } from '../text';

const HELPLESS = ['Paralyzed', 'Petrified', 'Stunned', 'Unconscious'];
const MARKED = 'Guiding Bolt';
const MOCKED = 'Vicious Mockery';
const D4_SIGNS = { Bless: 1, Bane: -1 };

const among = (combatant, names) =>
  names.filter(
    (name) => combatant && (has(combatant, name) || (name === 'Unconscious' && isKnockedOut(combatant))),
  );

/** The condition that stops a creature from acting, if any. */
export const incapacityOf = (combatant) => among(combatant, INCAPACITATING)[0];

const dodging = (combatant) =>
  among(combatant, [...INCAPACITATING, 'Grappled', 'Restrained']).length ? [] : among(combatant, ['Dodging']);

/** `isClose()` asks whether the attacker is within 5 feet, and is called only where that decides something. */
export function attackCircumstances(actor, target, isClose, edition) {
  // Whoever falls unconscious also falls prone.
  const prone = among(target, ['Prone', 'Unconscious']).length > 0 ? ['Prone'] : [];
  const close = among(target, ['Prone', 'Paralyzed', 'Unconscious']).length > 0 && isClose();
  const grapplers = actor.effects
    .filter(({ conditions }) => conditions.includes('Grappled'))
    .map(({ byId }) => byId);
  const isHeldByAnother =
    grappleHindersAttacks(edition) && target && grapplers.some((id) => id && id !== target.id);
  const own = [
    ...among(actor, ['Blinded', 'Frightened', 'Poisoned', 'Prone', 'Restrained', MOCKED]),
    ...(isHeldByAnother ? ['Grappled'] : []),
  ];
  return {
    advantage: [
      ...among(actor, ['Invisible']).map((name) => `is ${name}`),
      ...among(target, ['Blinded', 'Restrained', 'Faerie Fire', MARKED, ...HELPLESS]),
      ...(close ? among(target, ['Prone']) : []),
    ],
    disadvantage: [
      ...own.map((name) => (name === MOCKED ? name : `is ${name}`)),
      ...(among(target, ['Faerie Fire']).length ? [] : among(target, ['Invisible'])),
      ...among(target, ['Blur']),
      ...dodging(target),
      ...(close ? [] : prone),
    ],
    criticalBy: close ? among(target, ['Paralyzed', 'Unconscious'])[0] : undefined,
  };
}

/** The commands that end what lasts for one attack roll. */
export const spentByAttack = (actor, target) => [
  ...endingsBy(actor, 'endsOnAttack'),
  ...[
    [actor, MOCKED],
    [target, MARKED],
  ].flatMap(([bearer, name]) =>
    among(bearer, [name]).map((condition) => ({ type: 'removeCondition', ids: [bearer.id], condition })),
  ),
];

export function saveCircumstances(combatant, ability, resistsMagic) {
  const isDex = ability === 'dex';
  return {
    advantage: [
      ...(isDex ? [...dodging(combatant), ...among(combatant, ['Haste'])] : []),
      ...(resistsMagic ? ['Magic Resistance'] : []),
    ],
    disadvantage: isDex ? among(combatant, ['Restrained']) : [],
    failsBy: isDex || ability === 'str' ? among(combatant, HELPLESS)[0] : undefined,
  };
}

export const checkCircumstances = (combatant) => ({
  advantage: [],
  disadvantage: among(combatant, ['Frightened', 'Poisoned']),
});

function modeOf(advantage, disadvantage) {
  if (advantage.length && disadvantage.length) {
    return { mode: 'normal', reason: `${advantage.join(', ')} and ${disadvantage.join(', ')} cancel` };
  }
  const [mode, reasons] = advantage.length ? ['advantage', advantage] : ['disadvantage', disadvantage];
  return reasons.length ? { mode, reason: `${mode}: ${reasons.join(', ')}` } : { mode: 'normal' };
}

/**
 * A d20 of some `kind` ('attack', 'save' or 'check') as `{ natural, rolls, total, mode, reasons }`. The game master
 * may give its `mode` or its `face`. With a null `bonus` a player rolls it, and there are only `mode` and `reasons`.
 */
export function rollTest(
  roller,
  { kind, bonus, advantage, disadvantage, edition, dieFor },
  { mode: chosen, face } = {},
) {
  const tired = exhaustionOnD20(exhaustionOf(roller), kind, edition);
  const usual = modeOf(advantage, [...disadvantage, ...(tired.disadvantage ? ['Exhaustion'] : [])]);
  const { mode, reason } = chosen ? { mode: chosen, reason: `${chosen}: this roll only` } : usual;
  const d4s = kind === 'check' ? [] : among(roller, Object.keys(D4_SIGNS));
  const penalty = tired.penalty ? [['Exhaustion', -tired.penalty]] : [];
  const said = (extras) => extras.map(([name, amount]) => `${name} ${signed(amount)}`);
  if (bonus === null) return { mode, reasons: [reason, ...d4s, ...said(penalty)].filter(Boolean) };

  const extras = [...d4s.map((name) => [name, D4_SIGNS[name] * dieFor(name)(4)]), ...penalty];
  const added = extras.reduce((sum, [, amount]) => sum + amount, bonus);
  const rolled = face
    ? { natural: face, rolls: [face], total: face + added }
    : rollD20(added, dieFor('d20'), mode);
  return { ...rolled, bonus, mode, reasons: [reason, ...said(extras)].filter(Boolean) };
}
