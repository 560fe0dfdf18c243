import { capitalised } from '../text';
import { VICTIM, pattern } from './words';

const SIZE = '(tiny|small|medium|large|huge|gargantuan)(?: size| creature)? or smaller';
const WHO = `(?:(?:the|a|that) ${VICTIM}|it)`;
const ALWAYS = pattern`^if ${WHO} is a creature$`;
const BLOODIED = pattern`^if the (?:(${VICTIM})|[\w'-]+(?: [\w'-]+)?) is bloodied$`;
const MAX_SIZE = pattern`\b${SIZE}`;
/** What holds for most player characters, most of the time. */
const USUAL = pattern`^(?:${WHO} (?:
  is (?:an? )?(?:${SIZE}|humanoid|living|alive|unwilling|non-?\w+|creature)(?: creature)?
    (?: (?:other than|that isn't|that is ${SIZE}$).*)?
  |isn't (?:an? .*|undead)|can (?:see|hear) .*)
  |(?:[\w' -]+ )?(?:isn't already|doesn't (?:already )?have|isn't grappling) .*)$`;

/** A lower-case clause such as "if the target is Medium or smaller", as a switch. Null if it always holds. */
export function readWhen(clause, assumed = false) {
  if (ALWAYS.test(clause)) return null;
  const text = capitalised(clause);
  if (clause.startsWith('unless')) return { text, assumed: true };
  const size = MAX_SIZE.exec(clause)?.[1];
  const failBy = /\bfail\w* (?:\w+ save )?by (\d+) or more$/.exec(clause)?.[1];
  const maxHp = /\bhas (\d+) hp or (?:fewer|less)$/.exec(clause)?.[1];
  const bloodied = BLOODIED.exec(clause);
  const isHeld = /^if the target is (?:an? [\w ]+ creature )?grappled by the /.test(clause);
  const isUsual = clause
    .replace(/^if /, '')
    .split(' and ')
    .every((part) => USUAL.test(part));
  return {
    text,
    assumed: assumed || (isUsual && size !== 'tiny' && size !== 'small'),
    ...(size && { maxSize: capitalised(size) }),
    ...(isHeld && { isHeld }),
    ...(failBy && { failBy: Number(failBy) }),
    ...(bloodied && { bloodied: bloodied[1] ? 'target' : 'actor' }),
    ...(maxHp && { maxHp: Number(maxHp) }),
  };
}

/** A switch for both of two clauses, either of which may be null. */
export function bothWhens(first, second) {
  if (!first || !second) return first ?? second;
  const text = `${first.text}, and ${second.text.toLowerCase()}`;
  const maxSize = first.maxSize ?? second.maxSize;
  return { text, assumed: first.assumed && second.assumed, ...(maxSize && { maxSize }) };
}
