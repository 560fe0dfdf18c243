import * as v from 'valibot';
import { isObject } from '../equal';
import { COLLECTIONS, keyOf, LINKABLE_KINDS, parentOf } from '../kinds';
import { LIMITS } from '../limits';
import { editsSchema } from '../records/edits';
import { check, instant } from '../records/fields';
import { capitalised, grouped } from '../text';
import { InvalidBackup, NotABackup } from './failures';
import { FORMAT, LISTS, VERSION } from './format';
import { datedFightName, pointTo, quoted } from './labels';
import { checkLeniently } from './lenient';

/** The lists that every version 1 file has. Any other is optional. */
const REQUIRED = 'campaigns links parties characters groups bosses encounters combatants notes'.split(' ');
const PROBLEMS_SHOWN = 3;
const RECORDS_A_STEP = 200;

function checkEnvelope(file) {
  if (file?.format !== FORMAT) throw new NotABackup();
  if (Number.isInteger(file.version) && file.version > VERSION) {
    throw new InvalidBackup('Update the app, then import it again.', 'A newer app made this backup');
  }
  if (file.version !== VERSION) throw new InvalidBackup(`Its version must be the number ${VERSION}.`);
  const { errors } = check(instant('The export time'), file.exportedAt);
  if (errors) throw new InvalidBackup(`${Object.values(errors)[0]}.`);
  if (!isObject(file.data)) throw new InvalidBackup('Its data is missing.');
  if (!isObject(file.data.settings)) throw new InvalidBackup('Its settings are missing.');
  for (const name of LISTS) {
    const list = file.data[name] ?? (REQUIRED.includes(name) ? undefined : []);
    if (!Array.isArray(list)) throw new InvalidBackup(`Its list of ${name} is missing.`);
  }
}

/** Gathers what is wrong, and stops the work once there is more than can be shown. */
function createProblems() {
  const found = [];
  function refuse() {
    if (found.length === 0) return;
    const more = found.length > PROBLEMS_SHOWN ? ['There are more problems.'] : [];
    throw new InvalidBackup([...found.slice(0, PROBLEMS_SHOWN), ...more].join('\n'));
  }
  function add(where, what) {
    if (found.push(`${capitalised(where)}: ${what}.`) > PROBLEMS_SHOWN) refuse();
  }
  return { add, refuse };
}

/** Unique ids, a parent for each child, and a time for each record that can take one from elsewhere. */
function checkRelations(data, problems) {
  const byKey = {};
  for (const name of LISTS) {
    const { parent } = COLLECTIONS[name];
    const seen = (byKey[name] = new Map());
    data[name].forEach((record, at) => {
      const key = keyOf(name, record);
      const owner = parent && byKey[parent.collection].get(parentOf(name, record));
      if (seen.has(key)) {
        const first = pointTo(name, seen.get(key), data[name].indexOf(seen.get(key)));
        problems.add(pointTo(name, record, at), `it has the same id as ${first}`);
      }
      // A link that leads nowhere holds no work, so the preview skips it instead.
      if (parent && !owner && name !== 'links') {
        problems.add(
          pointTo(name, record, at),
          `its ${COLLECTIONS[parent.collection].noun} is not in the file`,
        );
      }
      seen.set(key, record);
      const time = record.updatedAt ?? owner?.updatedAt ?? record.createdAt;
      if (time && name !== 'combatants') record.updatedAt = time;
    });
  }
  const sizes = new Map();
  for (const { encounterId } of data.combatants) sizes.set(encounterId, (sizes.get(encounterId) ?? 0) + 1);
  for (const fight of data.encounters.filter(({ id }) => sizes.get(id) > LIMITS.combatants)) {
    problems.add(
      quoted(datedFightName(fight)),
      `a fight can have at most ${grouped(LIMITS.combatants)} combatants`,
    );
  }
}

/** Only a snapshot has drafts. They are a courtesy, so a bad one is dropped. */
const draftsOf = ({ drafts }) =>
  (Array.isArray(drafts) ? drafts : []).filter(
    (draft) => typeof draft?.id === 'string' && isObject(draft.values),
  );

/** Other programs write null for a time that they do not have. */
const withoutNullTime = (given) => {
  if (given?.updatedAt !== null) return given;
  const { updatedAt: _, ...rest } = given;
  return rest;
};

/** A record of an older shape, in today's. One too broken to upgrade is left for its schema to report. */
function upgraded(collection, given) {
  try {
    return COLLECTIONS[collection].upgrade?.(given) ?? given;
  } catch {
    return given;
  }
}

/** A later version can link kinds of record that this one lacks. */
const isUnknownLink = (link) =>
  typeof link?.entityType === 'string' && !LINKABLE_KINDS.some(({ type }) => type === link.entityType);

/**
 * Checks a whole parsed file with the forms' own schemas. Rejects with an InvalidBackup, or resolves to
 * `{ exportedAt, campaign, data, drafts, unknown, unknownLinks }`. `campaign` names the one that it was made for,
 * if any. The last two are the collections and the links that this version cannot store.
 */
export async function readBackup(file, yieldToUi) {
  checkEnvelope(file);
  const problems = createProblems();
  function valid(name, given, where) {
    const { value, errors } = checkLeniently(
      COLLECTIONS[name].schema,
      upgraded(name, withoutNullTime(given)),
    );
    if (errors) problems.add(where(), Object.values(errors)[0]);
    // Without them the record merges as a whole, so nothing is lost.
    if (value && 'edits' in value && !v.is(editsSchema, value.edits)) delete value.edits;
    return value;
  }

  const data = {};
  const unknownLinks = [];
  for (const name of LISTS) {
    data[name] = [];
    for (const [at, given] of (file.data[name] ?? []).entries()) {
      if (name === 'links' && isUnknownLink(given)) unknownLinks.push(given);
      else data[name].push(valid(name, given, () => pointTo(name, given, at)));
      if (at % RECORDS_A_STEP === 0) await yieldToUi();
    }
  }
  data.settings = valid('settings', file.data.settings, () => 'settings');
  problems.refuse();
  checkRelations(data, problems);
  problems.refuse();

  const unknown = Object.keys(file.data).filter((name) => !Object.hasOwn(data, name));
  const campaign = typeof file.campaign === 'string' ? file.campaign : undefined;
  return { exportedAt: file.exportedAt, campaign, data, drafts: draftsOf(file), unknown, unknownLinks };
}
