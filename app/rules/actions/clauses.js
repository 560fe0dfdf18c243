// Each reader takes the plain text from just after a clause's subject. It gives `{ steps, length, whole }`,
// where `length` is how much text it took, or null if the clause is not of its kind.
import { parseDice } from '../dice';
import { capitalised } from '../text';
import { readDamage } from './damage';
import { findDuration } from './durations';
import { readWhen } from './when';
import { CONDITION, STATE, TYPE, pattern } from './words';

const NAMED = `(?:${CONDITION}|${STATE})`;
const EVERY_NAMED = new RegExp(NAMED, 'g');
const IS_STATE = pattern`^${STATE}`;
const BECOMES = pattern`^(?:(?:is|are|be|becomes?|becoming|being|falls?|falling|lands?|turns|ha(?:s|ve) the|gains? the) )?
  (?:(?:also|then|magically|knocked|rendered|struck) )*
  (${NAMED}(?:(?:,? and|,) (?:knocked )?${NAMED}){0,6})(?: conditions?)?(?! (?:or|conditions?|creatures?|targets?)\b)`;
const EITHER = pattern`^(is|be|has the) (?:either )?(${CONDITION}) or (${CONDITION})(?: condition)? \(your choice\)`;
const SWALLOWS =
  /^the (?:(?!can |may )[^ ,]+ ){1,3}(swallow|engulf|envelop|ingest|devour)s (?:the target|(?:an?|one) [\w ]{0,30}(?:creature|target))/;
const EXHAUSTS = /^(?:gain|suffer|take)(?:s|ing)? (?:one|a|1) (?:level of exhaustion|exhaustion level)/;
const TAKES = /^(?:(?:takes?|taking|suffers?|deals?) )?(?:an (?:additional|extra) |another )?/;
const ESCAPE = / ?\((?:escape )?dc ?(\d+)(?: to escape)?\)|,? escape dc ?(\d+)/;
/** The end of a clause, outside brackets. One that says "if" or "until" runs on through its own lists. */
const CLAUSE = /^(?:\([^)]*\)|(?!,? and |[,;] ).)*/;
const LONG_CLAUSE =
  /^(?:\([^)]*\)|(?!; |, (?:and|at which|when|\w+ing) | and (?:it |the target )?(?:takes?|is|has|must|can't) ).)*/;
const SCENERY = /^(?: (?:by|in|with|from|as|to|into|on|inside|under|within|of)\b.*)?$/;
const QUALIFIES = /\b(?:when|whenever|after|once|at the (?:start|end)|instead|each|every|only|on a)\b/;
const EQUAL_TO_DAMAGE = String.raw`equal to (?:that amount|(?:half )?the (?:amount of )?(${TYPE} )?damage(?: (?:taken|dealt|(?:it|the \w+) (?:takes|took)))?)(?=$|,| and )`;
const DRAINS = pattern`^(?:ha(?:ve|s) )?(?:its|the \w+'s) hp maximum (?:is )?(?:also )?(?:reduced|decreases) (?:for \d+ \w+ )?by (?:an |the )?amount ${EQUAL_TO_DAMAGE}`;
const SIPHONS = pattern`^(?:re)?gains? (?:(?:a number of )?(temporary )?hp ${EQUAL_TO_DAMAGE}|(?:this|the same) number of hp$)`;
const HEALS =
  /^(?:regains?|gains?|recovers?|heals?) (?:\d+ ?\(([^)]+)\)|(\d[\dd +-]*)|(all(?: of)? its)) (temporary )?hp\b/;
const DIVIDED = /^,? (?:divided|distributed|split|among(?:st)?)\b/;

export const effectOf = (name, fields) => ({
  kind: 'effect',
  name,
  conditions: [],
  duration: null,
  ...fields,
});

export function clauseOf(text) {
  const short = CLAUSE.exec(text)[0];
  return /\b(?:if|until|unless)\b/.test(short) ? LONG_CLAUSE.exec(text)[0] : short;
}

/** What follows an effect in its clause: an escape DC, a duration, an "if". Null if it changes the effect in another way. */
function readTail(text, { spellDuration }) {
  const escape = ESCAPE.exec(text);
  const opening = escape?.index === 0 ? escape[0] : '';
  const tail = opening + clauseOf(text.slice(opening.length));
  const dc = escape && escape.index < tail.length && Number(escape[1] ?? escape[2]);
  const [, main, proviso] = /^(.*?)(?: ((?:if|unless|provided) (?![^(]*\)).*))?$/.exec(
    tail.replace(ESCAPE, ''),
  );
  const { duration = null, words = '' } = findDuration(main, spellDuration) ?? {};
  const left = main.replace(words, '').replace(/ +/g, ' ').trimEnd();
  if (QUALIFIES.test(left.replace(/ or until.*| \(.*/, ''))) return null;
  const when = proviso && readWhen(proviso);
  return {
    fields: { duration, ...(dc && { escapeDc: dc }), ...(when && { when }) },
    length: tail.length,
    whole: SCENERY.test(left) && !left.includes(' until'),
  };
}

/** "…is either blinded or deafened (your choice)" as the first, with the other as its `alternative`. */
function readEither(text, context) {
  const [words, verb, first, second] = EITHER.exec(text) ?? [];
  const opening = `${verb} ${first}`;
  const read = words && readConditions(opening + text.slice(words.length), context);
  if (!read) return null;
  const steps = read.steps.map((step) => ({ ...step, alternative: capitalised(second) }));
  return { ...read, steps, length: read.length + words.length - opening.length };
}

function readConditions(text, context) {
  const [words, list] = BECOMES.exec(text) ?? EXHAUSTS.exec(text) ?? [];
  const tail = words && readTail(text.slice(words.length), context);
  if (!tail) return null;
  const named = list?.match(EVERY_NAMED) ?? ['exhaustion'];
  const lasting = named.filter((name) => name !== 'prone');
  const conditions = lasting.filter((name) => !IS_STATE.test(name)).map(capitalised);
  const { when } = tail.fields;
  // A creature stands up by itself, whatever else it suffers and for however long.
  const steps = [
    named.includes('prone') && effectOf('Prone', { conditions: ['Prone'], ...(when && { when }) }),
    lasting.length > 0 && effectOf(capitalised(lasting[0]), { conditions, ...tail.fields }),
  ];
  const whole = tail.whole && (lasting.length > 0 || !tail.fields.duration);
  return { steps: steps.filter(Boolean), length: words.length + tail.length, whole };
}

function readHarm(text, context) {
  const verb = TAKES.exec(text)[0];
  const read = readDamage(text.slice(verb.length), context);
  if (!read) return null;
  const { parts, options, ongoing, whole } = read;
  const length = verb.length + read.length;
  const steps = parts.length + options.length > 0 ? [{ kind: 'damage', parts, options }] : [];
  const tail = ongoing && readTail(text.slice(length), context);
  if (!tail) return { steps, length, whole: whole && !ongoing };
  return {
    steps: [...steps, effectOf(context.name, { ...tail.fields, ongoing })],
    length: length + tail.length,
    whole: whole && tail.whole,
  };
}

export function readHealing(text) {
  const [words, bracketed, bare, all, temporary] = HEALS.exec(text) ?? [];
  const dice = words && !all ? parseDice(bracketed ?? bare) : null;
  if (!dice && !all) return null;
  const tail = clauseOf(text.slice(words.length));
  if (/\b(?:per|each|every|at the|if|when|plus)\b/.test(tail)) return null;
  const divided = DIVIDED.test(text.slice(words.length));
  return {
    steps: [{ kind: temporary ? 'tempHp' : 'heal', dice, ...(divided && { divided }) }],
    length: words.length + tail.length,
    whole: !tail,
  };
}

const halved = (words) => words.includes(' half ') && { half: true };

function readDrain(text) {
  const [words, type] = DRAINS.exec(text) ?? [];
  return (
    words && {
      steps: [{ kind: 'drain', type: type?.trim() ?? null, ...halved(words) }],
      length: words.length,
      whole: !words.includes(' for '),
    }
  );
}

/** "The worm swallows the target", which says in the active voice that it is swallowed. */
export function readSwallowing(text) {
  const [words, verb] = SWALLOWS.exec(text) ?? [];
  return (
    words && { steps: [effectOf(`${capitalised(verb)}ed`)], length: clauseOf(text).length, whole: false }
  );
}

/** What befalls the target. `context` has the action's `name`, and a spell's `spellDuration`. */
export const readTargetClause = (text, context) =>
  readHarm(text, context) ??
  readEither(text, context) ??
  readConditions(text, context) ??
  readDrain(text) ??
  readHealing(text);

/** What the creature that acts gains. "That amount" is the `earlier` step's drain. */
export function readOwnClause(text, earlier) {
  const [words, temporary, named] = SIPHONS.exec(text) ?? [];
  if (!words) {
    const read = readHealing(text);
    return read && { ...read, steps: [{ ...read.steps[0], self: true }] };
  }
  const type = named?.trim() ?? (earlier?.kind === 'drain' ? earlier.type : null);
  if (/that amount|number of hp$/.test(words) && !earlier) return null;
  return {
    steps: [{ kind: 'siphon', type, temporary: Boolean(temporary), ...halved(words) }],
    length: words.length,
    whole: true,
  };
}
