import * as f from '../records/fields';

/** The device value that holds when backed-up data last changed, deletes included. */
export const LAST_CHANGE = 'lastChangeAt';

/** The device value that names this phone in a record's `edits`. */
export const PHONE = 'phone';

/** `{ id, value }`: something that only this phone needs to know. */
export const deviceValueKind = { collection: 'device', schema: f.localRecord, local: true };
