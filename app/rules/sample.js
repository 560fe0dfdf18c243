/** Every record of a sample campaign has an id that starts so, which is how it is removed whole. */
export const SAMPLE_PREFIX = 'sample-';

export const isSample = (id) => id.startsWith(SAMPLE_PREFIX);
