// The ways in which a text asks for a saving throw and names its results. All take plain sentences.
import { readWhen } from './when';
import { ABILITY, VICTIM, abilitiesIn, pattern } from './words';

const ABILITIES = `${ABILITY}(?: or ${ABILITY})?`;
const SAVE = pattern`\b(?:dc ?(\d+) (${ABILITIES})(?: saves?\b|(?=$|[,;:)]| (?:or|for|half|negates)\b))
  |(${ABILITIES})(?: saves?\b(?:[:,]? dc ?(\d+)| \(dc ?(\d+)\))?| dc ?(\d+)))`;
const ASKS = pattern`(?:^|,? )(?:(?:and|which|must|can|to|then|also|each|immediately|first) )*
  (?:succeeds?(?: on| at| o)?|makes?(?: on)?|making|pass|attempts?|rolls?|if it fails(?= an? ))(?: an?| another)?(?: successful| new)? $`;
const ASIDE =
  /^(?: \([^)]*\)| against (?:(?! or | on a )[^,])*| when you cast this spell| as (?:(?! or )[^,])*)+/;

const FAILED = '(?:on (?:a )?(?:failed save|failure|fail|failed one)|if it fails(?: the save)?)';
const SAVED = '(?:on (?:a )?(?:successful (?:save|one)|success|save)|if it succeeds)';
const WHO = String.raw`(?:(?:an?|the|any|each) )?(?:${VICTIM}s?|one|those)`;
const THE_SAVE = '(?: (?:on )?(?:the|this|its|that)(?: second)? save)?';
const MARGIN = String.raw`( by \d+ or more)?`;
const FAILURE_FIRST = pattern`^(?:(?:first |second )?(?:failure|fail|failed save)${MARGIN}:
  |on (?:a )?(?:second )?(?:failed save|failure|fail)${MARGIN}[,:]?
  |if (?:it|${WHO}|(?:the|its|this|that|a \w+'s|the \w+'s) save) fails${THE_SAVE}${MARGIN},
  |${WHO} (?:that|who) fails?${THE_SAVE}${MARGIN}(?! (?:by|a|an|and|two|three|the)\b)) `;
const SUCCESS_FIRST = pattern`^(?:(?:success|successful save):|${SAVED}[,:]?
  |if (?:it|${WHO}) (?:succeeds|saves)${THE_SAVE},|if (?:the|its|a \w+'s|the \w+'s) save (?:is successful|succeeds),
  |${WHO} (?:that|who) succeeds?${THE_SAVE}) `;
const FAILURE_LAST = pattern`^(.*?),? ${FAILED}(.*)$`;
const HALF = pattern`(?:(?:it|${WHO}) )?(?:(?:takes?|taking|for|only|save) )*\b(?:half|halved|halves)\b(?! (?:of )?its| speed| the distance| cover)
  (?: (?:as much|as|of|the|that|this|initial|much))*(?:(?: [a-z]+){0,3}? damage)?(?: much)?(?: only)?(?: ${SAVED})?`;
/** What a success spares the target, which needs no step. */
const SPARED = pattern`^(?:(?:it|${WHO}) )?(?:(?:,? (?:and|but) |, )?(?:it )?(?:isn't|doesn't|suffers no|takes no|no|avoids|is unaffected)\b(?:(?!,| and | but ).)*)*$`;

/**
 * The save that a sentence names, as `{ abilities, dc, asked, head, tail }`, or null. `head` is the text before
 * "must make a", `asked` says that there are such words, and `tail` is the text after the save.
 */
export function findSave(plain) {
  const found = SAVE.exec(plain);
  if (!found) return null;
  const before = plain.slice(0, found.index);
  const dc = found[1] ?? found[4] ?? found[5] ?? found[6];
  const asks = ASKS.exec(before);
  if (!dc && !asks && found.index > 0) return null;
  return {
    abilities: abilitiesIn(found[2] ?? found[3]),
    dc: dc ? Number(dc) : null,
    asked: Boolean(asks),
    head: before.slice(0, asks?.index),
    tail: plain.slice(found.index + found[0].length).replace(ASIDE, ''),
  };
}

/** What the words for a success say: `half` damage or none. `whole` is false if they say more. */
export function readSuccess(text) {
  const half = HALF.exec(text);
  const rest = half ? text.replace(HALF, '').replace(/^[,;]? ?(?:or|and)? ?(?:\(\))?$/, '') : text;
  return { half: Boolean(half), words: half?.[0] ?? '', whole: SPARED.test(rest) };
}

/** "… on a failed save, or half as much on a success" as the words for each: `{ failure, success }`, or null. */
export function splitAtFailure(text) {
  const [, failure, success] = FAILURE_LAST.exec(text) ?? [];
  return failure ? { failure, success } : null;
}

/** The same for what follows a save in its own sentence. Null if that is neither result. */
export function splitTail(tail) {
  const [joiner] = /^(?:,? (?:or|and)(?: else)? |[,;:]? (?=\w+ing |\d)|[,;:] | ?[-–—/] ?)/.exec(tail) ?? [];
  const rest = tail.slice(joiner?.length);
  const labelled = joiner && splitAtFailure(rest);
  if (labelled) return labelled;
  const half = /(?:^ ?|[,;] | \(| (?=or |half on))(?:or |save |for |takes? )*(?:half|halves)\b/.exec(rest);
  if (!joiner && half?.index !== 0) return null;
  return { failure: rest.slice(0, half?.index), success: half ? rest.slice(half.index) : '' };
}

/** A sentence that opens with a result, as `{ failed, text, when }`, or null. */
export function findResult(plain) {
  const failure = FAILURE_FIRST.exec(plain);
  const opening = failure ?? SUCCESS_FIRST.exec(plain);
  if (!opening) return null;
  const margin = failure?.slice(1).find(Boolean);
  const when = margin ? readWhen(`if the save fails${margin}`) : null;
  return { failed: Boolean(failure), text: plain.slice(opening[0].length), when };
}
