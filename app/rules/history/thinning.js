import { dayOf } from '../dates';
import { equal } from '../equal';
import { sum } from '../lists';
import { isOlderThan, KEPT_DAYS } from './expiry';
import { applySplice, isWithin, spliceOf } from './splice';
import { recordId } from './tracked';

/** Versions past their 90 days stay while all of them together take less than this. */
const ROOM_BYTES = 1_500_000;

const THINNED_AFTER_DAYS = 7;
/** A splice has to save at least this many characters to pay for its own fields. */
const WORTH_SPLICING = 150;

const fieldId = ({ collection, key }, field) => `${recordId(collection, key)} ${field}`;

/** Versions, oldest first, with every value whole. A splice is relative to a later version, `base`. */
export function expanded(versions) {
  const byId = new Map();
  for (const { splices = {}, ...version } of versions.toReversed()) {
    const values = { ...version.values };
    for (const [field, splice] of Object.entries(splices)) {
      values[field] = JSON.parse(applySplice(splice, JSON.stringify(byId.get(splice.base).values[field])));
    }
    byId.set(version.id, { ...version, values });
  }
  return [...byId.values()].reverse();
}

/** Keeps a long value as its difference from the next version of that field. */
function spliced(versions) {
  const later = new Map();
  const pack = (version) => {
    const packed = { ...version, values: {} };
    for (const [field, value] of Object.entries(version.values)) {
      const text = JSON.stringify(value);
      const base = later.get(fieldId(version, field));
      const splice = base && spliceOf(text, base.text);
      if (splice && splice.head + splice.tail >= WORTH_SPLICING) {
        (packed.splices ??= {})[field] = { ...splice, base: base.id };
      } else packed.values[field] = value;
      later.set(fieldId(version, field), { id: version.id, text });
    }
    return packed;
  };
  return versions.toReversed().map(pack).reverse();
}

/** Leaves out each old value that the next version of its day still holds whole, so thinning loses no words. */
function withoutRepeats(versions, use) {
  const later = new Map();
  const thin = (version) => {
    const day = dayOf(version.at);
    const isRepeated = ([field, value]) => {
      const next = later.get(fieldId(version, field));
      return next?.day === day && (equal(value, next.value) || isWithin(value, next.value));
    };
    const all = Object.entries(version.values);
    const kept = isOlderThan(THINNED_AFTER_DAYS, version, use) ? all.filter((one) => !isRepeated(one)) : all;
    for (const [field, value] of kept) later.set(fieldId(version, field), { day, value });
    return kept.length > 0 ? [{ ...version, values: Object.fromEntries(kept) }] : [];
  };
  return versions.toReversed().flatMap(thin).reverse();
}

/** The versions to keep, oldest first, as they are to be stored. */
export function thinned(stored, use) {
  const isExpired = (version) => isOlderThan(KEPT_DAYS, version, use);
  const versions = spliced(withoutRepeats(expanded(stored), use));
  // Only the oldest go, so no version loses its base.
  const sizes = versions.map((version) => JSON.stringify(version).length);
  let size = sum(sizes);
  let first = 0;
  while (size > ROOM_BYTES && isExpired(versions[first])) size -= sizes[first++];
  return versions.slice(first);
}
