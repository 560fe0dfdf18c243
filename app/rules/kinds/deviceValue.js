import * as f from '../records/fields';

/** The device value that holds when backed-up data last changed, deletes included. */
export const LAST_CHANGE = 'lastChangeAt';

/** `{ id, value }`: something that only this phone needs to know. */
export const deviceValueKind = { collection: 'device', schema: f.localRecord, local: true };
