import { strToU8 } from 'fflate';

// A dump is a collection's JSON, without the cost of parsing it: `{ count, pieces }`.
// Each piece, `{ bytes, deflated }`, is one or more records in UTF-8, joined by commas.

export const BETWEEN_RECORDS = ',\n';

export const dumpOfBodies = (bodies) => ({
  count: bodies.length,
  pieces: bodies.length > 0 ? [{ bytes: strToU8(bodies.join(BETWEEN_RECORDS)) }] : [],
});
