import { oneLine, slug } from '../text/plain.mjs';

/** The fields that monsters and items share. */
export const identity = (source, name) => ({
  id: `${source}:${slug(name)}`,
  name: oneLine(name),
  edition: source === 'srd-2024' ? '2024' : '2014',
  source,
  counterpartId: null,
});
