import { strToU8, zipSync } from 'fflate';
import { previewLines, describeRow } from '../../../app/rules/bringIn/adding/preview';
import { createBringInStore } from '../../../app/store/bringInStore';

/** Texts or bytes by file name, as the picker of `createMemoryFiles` takes them. */
export const asFiles = (files) =>
  Object.fromEntries(
    Object.entries(files).map(([name, content]) => [
      name,
      typeof content === 'string' ? strToU8(content) : content,
    ]),
  );

export const zipOf = (files, options) => zipSync(asFiles(files), options);

/** The store of a Bring in screen on which these files were chosen. */
export async function choose(app, files, campaignId) {
  const store = createBringInStore(app, campaignId);
  app.files.chosen = asFiles(files);
  await store.chooseFiles();
  return store;
}

/** Chooses the files and taps Add. Resolves to `{ added, undo }`. */
export async function bringIn(app, files, campaignId) {
  const store = await choose(app, files, campaignId);
  const done = store.get().plan && (await store.add());
  if (!done) throw new Error(store.get().failure.text);
  return done;
}

/** The preview as `{ heading: ['Name: details'] }`. */
export function previewOf(store) {
  const sections = {};
  let section;
  for (const { heading, row, title, detail } of previewLines(store.get().plan)) {
    if (heading) section = sections[heading] = [];
    else section.push(row ? `${row.name}: ${describeRow(row)}` : `${title}: ${detail}`);
  }
  return sections;
}

export async function listed(app, type) {
  await app.library.loadList(type);
  return app.library.list(type);
}
