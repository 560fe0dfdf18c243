import fc from 'fast-check';
import * as v from 'valibot';
import { LISTS } from '../../app/rules/backup/format';
import { COLLECTIONS, keyOf, kindOfType } from '../../app/rules/kinds';

/** The last two are one instant, and sort before the first as text. */
const TIMES = [
  '2026-12-02T03:00:00+09:00',
  '2026-12-01T20:00:00.000Z',
  '2026-12-01T18:00:00-05:00',
  '2026-12-01T23:00:00Z',
];
const TEXTS = ['', 'Aria', 'Zoë’s 🐉', '<b>"\\\n\u2028\0\ud800,]', "'; DROP TABLE notes; --", '2026-12-20'];
const VALUES = [...TEXTS, ...TIMES, -3, 0, 0.25, 1, 6, 20, 150, true, false];

/** Values drawn from the schema itself, so a field that is added later is covered too. */
function anyValue(schema) {
  if (schema.entries) {
    const entries = Object.entries(schema.entries).map(([key, field]) => [key, anyValue(field)]);
    return fc.record(Object.fromEntries(entries), { noNullPrototype: true });
  }
  if (schema.wrapped) {
    return schema.default === null ? fc.option(anyValue(schema.wrapped)) : anyValue(schema.wrapped);
  }
  if (schema.item) return fc.array(anyValue(schema.item), { maxLength: 2 });
  if (schema.type === 'picklist') return fc.constantFrom(...schema.options);
  if (schema.options) return fc.oneof(...schema.options.map(anyValue));
  if (schema.type === 'literal') return fc.constant(schema.literal);
  return fc.constantFrom(...VALUES.filter((value) => v.is(schema, value)));
}

const anyRecord = (name) =>
  anyValue(COLLECTIONS[name].schema).map((record) => v.parse(COLLECTIONS[name].schema, record));

const slot = fc.nat(2);
const anyList = (name) => fc.array(fc.tuple(anyRecord(name), slot, slot), { maxLength: 4 });

/** Gives the records ids from a small set, so that two draws overlap, and a parent or target that exists. */
function connect(drawn) {
  const data = {};
  const choose = (name, at) => data[name][at % data[name].length]?.id;
  for (const name of LISTS.filter((list) => list !== 'links').concat('links')) {
    const { parent } = COLLECTIONS[name];
    const records = drawn[name].map(([record, own, other]) => {
      const parentId = parent && choose(parent.collection, other);
      const id = name === 'combatants' ? `${parentId}-${own}` : `${name}-${own}`;
      const identity =
        name === 'links' ? { entityId: choose(kindOfType(record.entityType).collection, own) } : { id };
      const links = { ...identity, ...(parent && { [parent.field]: parentId }) };
      return Object.values(links).every(Boolean) && { ...record, ...links };
    });
    data[name] = [
      ...new Map(records.filter(Boolean).map((record) => [keyOf(name, record), record])).values(),
    ];
  }
  return { ...data, settings: drawn.settings };
}

/** Any valid `data` of a backup. */
export const anyData = fc
  .record({
    ...Object.fromEntries(LISTS.map((name) => [name, anyList(name)])),
    settings: anyRecord('settings'),
  })
  .map(connect);
