import { ContentError } from './ContentError.mjs';
import { Open5eUnavailable, obtainOpen5e } from './inputs/open5e.mjs';
import { builtKind, writeOutput } from './output.mjs';

const HOW_TO_GET_ALL =
  'For the full catalogue, run `npm run content` with CONTENT unset and either a connection to GitHub ' +
  'or OPEN5E_DIR naming a copy of the pinned Open5e files (see docs/content.md).';

/** A reader of the Open5e files, or null when the starter has to do. */
async function tryOpen5e(options) {
  if (options.env.CONTENT === 'starter') return null;
  try {
    return await obtainOpen5e(options);
  } catch (error) {
    if (!(error instanceof Open5eUnavailable)) throw error;
    options.log(error.message);
    return null;
  }
}

// The importers are loaded only when there is work, which keeps a build with no change quick.
async function assemble(read, options) {
  if (read) return (await import('./fullCatalogue.mjs')).fullCatalogue(read);
  const { obtainStarter } = await import('./inputs/starter.mjs');
  return (await import('./starterCatalogue.mjs')).starterCatalogue(await obtainStarter(options));
}

/**
 * Brings `root`'s assets/content up to date and returns its kind, 'full' or 'starter'.
 * `recipe` is a hash of everything that decides the output, the lock file included.
 */
export async function buildContent(options) {
  const { root, recipe, env, release, log } = options;
  if (env.CONTENT && env.CONTENT !== 'starter') {
    throw new ContentError(`CONTENT is "${env.CONTENT}". Set it to "starter", or leave it unset.`);
  }
  const built = builtKind(root, recipe);
  if (built === 'full' && env.CONTENT !== 'starter') return built;

  const read = await tryOpen5e(options);
  const kind = read ? 'full' : 'starter';
  if (release && !read) {
    throw new ContentError(`A release build refuses the starter catalogue. ${HOW_TO_GET_ALL}`);
  }
  if (kind !== built) {
    const catalogue = await assemble(read, options);
    writeOutput(root, recipe, catalogue);
    const { monsters, items, spells } = catalogue;
    log(`Built ${monsters.length} monsters, ${items.length} magic items and ${spells.length} spells.`);
  }
  if (!read) log(`The starter catalogue (SRD 5.1 only) is in use. ${HOW_TO_GET_ALL}`);
  return kind;
}
