import * as f from '../records/fields';

/** One action of a fight, with the fields that it changed. See `rules/combat/history.js`. */
export const stepKind = {
  collection: 'steps',
  schema: f.localRecord,
  parent: { collection: 'encounters', field: 'encounterId' },
  loads: 'never',
  local: true,
};
