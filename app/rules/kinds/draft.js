import * as f from '../records/fields';

/** A form's typed values, while they are not valid. See `rules/records/drafts.js`. */
export const draftKind = { collection: 'drafts', schema: f.localRecord, local: true };
