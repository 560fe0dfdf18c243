// Reads an action's sentences in order. Each reader below takes the reading so far and a plain sentence. It says
// whether it understood all of the sentence, or gives undefined if the sentence is not of its kind.
import { rangeOf } from './attackLine';
import { effectOf } from './clauses';
import { findEffect, findRepeat, isLasting, readLink } from './lasting';
import { HAS_RULES, addOutcomes, withoutSenses } from './reading';
import { isAside, openSave, readResult, readSave } from './saveSteps';
import { findSave } from './saveWords';
import { readAim } from './targets';
import { readUnrolled } from './unrolled';
import { readWhen } from './when';

const SPELL_ATTACK = /\bmakes? (?:a|one) (melee|ranged) spell attack\b/;
const ON_A_HIT = /^(?:on a hit|if (?:it|the attack) hits|if you hit),? (.*)|^(.*) on a hit$/;
const SUBJECTED =
  / (?:(?:is subjected to|is targeted once by) the following effect|must make the following save)$/;
const BRANCHES = /\b(?:if|when|whenever|instead|can|may|choose|chooses|until|while|after|following)\b/;
const ANOTHER_ROLL = /\b(?:check|dc|repeats?)\b/;
const EASIER_WHEN_HURT = /\badvantage on the save if .* triggered by damage$/;
const USUAL_DRAIN =
  /^th\w+ reduction lasts until (?:it|the \w+) finishes a long rest$|^the target dies if this \w+ reduces its hp maximum to 0$/;

function readRepeat(reading, plain, opensHit, following) {
  const found =
    (reading.asked || reading.effects.length > 0 || /repeat|save ends/.test(plain)) &&
    findRepeat(plain, following);
  if (!found) return undefined;
  const isHeadRead = !found.head || readSentence(reading, found.head, opensHit, '');
  const { asked, save, context } = reading;
  const list = (save?.fail.length > 0 ? save : asked)?.fail ?? reading.effects;
  Object.assign(reading, { save: null, list: null });
  const abilities = found.save?.abilities ?? asked?.abilities;
  if (!found.save || !abilities || reading.isLost) return false;

  if (asked && !list.some(isLasting))
    list.push(effectOf(context.name, { duration: context.spellDuration ?? null }));
  const lasting = list.filter(isLasting);
  const effect = found.named
    ? findEffect(lasting, found.named)
    : (lasting.findLast(({ when }) => !when) ?? lasting[0]);
  if (effect?.repeatSave && found.save.onDamage) effect.repeatSave.onDamage ??= found.save.onDamage;
  if (!effect || effect.repeatSave) return false;
  effect.repeatSave = { abilities, dc: asked?.dc ?? context.dc ?? null, ...found.save, fail: [] };
  Object.assign(reading, { save: effect.repeatSave, repeated: effect });
  if (found.failure) addOutcomes(reading, effect.repeatSave.fail, found.failure);
  return isHeadRead && found.whole;
}

function readSpellAttack(reading, plain) {
  const [, range] = (!reading.attack && !reading.asked && SPELL_ATTACK.exec(plain)) || [];
  if (range) {
    reading.attack = {
      kind: 'attack',
      toHit: reading.context.toHit ?? null,
      range: rangeOf(range),
      spell: true,
      hit: [],
    };
    reading.steps.push(reading.attack);
    reading.targeting.push(plain);
    return !/\bdamage\b/.test(plain);
  }
  if (!reading.attack) return undefined;
  if (/^on a miss\b.*\bhalf\b/.test(plain)) {
    reading.attack.halfOnMiss = true;
    return true;
  }
  const hit = reading.attack.hit.length === 0 && ON_A_HIT.exec(plain);
  if (!hit) return undefined;
  reading.list = reading.attack.hit;
  return readSentence(reading, hit[1] ?? hit[2], true, '');
}

/** A sentence before any roll sets the scene, unless it acts by itself. */
function readOpening(reading, plain) {
  const actsFirst = !reading.hasRoll || plain.endsWith(' damage when you cast the spell');
  const isOpen = reading.steps.length === 0 || (reading.steps[0].kind === 'slay' && /^otherwise/.test(plain));
  const read = isOpen && actsFirst && readUnrolled(plain, reading.context);
  if (reading.steps.length === 0) reading.targeting.push(plain);
  if (!read) return reading.steps.length === 0 && !HAS_RULES.test(withoutSenses(plain));
  // What happens "otherwise" happens to whoever was not slain.
  const isOtherwise = reading.steps.length > 0;
  reading.steps.push(...read.steps.map((step) => (isOtherwise ? { ...step, when: undefined } : step)));
  reading.effects.push(...read.steps.filter(isLasting));
  return isOtherwise || read.whole;
}

/** A sentence that carries on from a hit or a failure. After a save's own sentence, only a drain surely does. */
function readMore(reading, plain, opensHit) {
  if (USUAL_DRAIN.test(plain)) return true;
  const repeat = reading.repeated?.repeatSave;
  if (repeat?.onDamage && EASIER_WHEN_HURT.test(plain)) {
    repeat.onDamage = 'advantage';
    return true;
  }
  const harm = reading.asked?.fail.find(({ kind }) => kind === 'damage');
  if (harm && /^the damage can't reduce the target's hp below 1$/.test(plain)) {
    harm.leavesOne = true;
    return true;
  }
  const limit = /^after (\d+ \w+), it succeeds automatically$/.exec(plain);
  if (limit)
    return readLink(`the effect lasts for ${limit[1]}`, [reading.repeated ?? []].flat(), reading.context);
  const linked = reading.context.isLater ? undefined : readLink(plain, reading.effects, reading.context);
  if (linked !== undefined) return linked;
  if (!reading.attack && !reading.asked) return readOpening(reading, plain);

  const otherwise = /^(?:otherwise,|it otherwise) /.exec(plain);
  const failure = reading.save?.kind && reading.save.fail;
  if (otherwise && failure && reading.lastWhen) {
    const when = readWhen(reading.lastWhen.text.replace(/^If/, 'unless'));
    return addOutcomes(reading, failure, plain.slice(otherwise[0].length), { when }).whole;
  }
  const list = reading.list ?? (!reading.isLost && /^the .* equal to the/.test(plain) && reading.beside);
  if (!list || /^(?:an?|each) (?:creature|target) /.test(plain)) return false;
  const read = addOutcomes(reading, list, plain.replace(SUBJECTED, ''), {
    opensHit,
    aboutTarget: reading.aboutTarget || plain.startsWith('if the target'),
  });
  if (
    !read.whole &&
    read.steps.length === 0 &&
    BRANCHES.test(withoutSenses(plain).replace(/\bwhich can\b/, ''))
  )
    reading.list = null;
  return read.whole;
}

function asksForRoll(plain, context) {
  const save = findSave(plain);
  const isAtOnce = save?.asked && !isAside(save, context) && !/\bat the (?:start|end) of each/.test(plain);
  return isAtOnce || SPELL_ATTACK.test(plain);
}

function readSentence(reading, plain, opensHit, following) {
  return (
    readSpellAttack(reading, plain) ??
    readRepeat(reading, plain, opensHit, following) ??
    readSave(reading, plain, opensHit) ??
    readResult(reading, plain) ??
    readMore(reading, plain, opensHit)
  );
}

/**
 * Sentences as `{ steps, targets, unread }`. With an `attack`, they are what follows its "Hit:". With a `save`,
 * they may give its results. `context` has the action's `name` and `isActor(words)`, and for a spell its
 * `spellDuration` and the caster's `dc` and `toHit`.
 */
export function readSteps(sentences, context, { attack = null, save = null } = {}) {
  const reading = {
    context,
    steps: attack ? [attack] : [],
    attack,
    hasRoll: sentences.some(({ plain }) => asksForRoll(plain, context)),
    /** The action's saving throw, and the list that it is in. */
    asked: null,
    beside: null,
    /** The save whose results come next: the action's, or one that ends an effect. */
    save: null,
    /** Where a sentence that carries on puts its steps. Null when that is in doubt. */
    list: attack?.hit ?? null,
    /** Set by a second save, which is not read, so that its results are not taken for the first one's. */
    isLost: false,
    effects: [],
    repeated: null,
    lastWhen: null,
    aboutTarget: true,
    targeting: [],
  };
  if (save) openSave(reading, reading.steps, save);

  const unread = sentences.filter(({ plain }, at) => {
    const following = sentences
      .slice(at + 1, at + 3)
      .map((next) => next.plain)
      .join('. ');
    const before = reading.save;
    const isRead = plain !== '' && readSentence(reading, plain, Boolean(attack) && at === 0, following);
    if (!isRead && reading.save === before && (!plain || ANOTHER_ROLL.test(plain.replace(/escape dc/g, ''))))
      reading.save = null;
    return !isRead;
  });
  return {
    steps: reading.steps,
    targets: reading.attack ? { count: 1, area: null } : readAim(reading.targeting),
    unread: (reading.steps.length > 0 ? unread : sentences).map(({ text }) => text),
  };
}
