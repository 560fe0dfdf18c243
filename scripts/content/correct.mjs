import { ContentError } from './ContentError.mjs';
import { identity } from './importers/identity.mjs';
import { xpForCr } from './importers/monster.mjs';
import { cleanMarkdown } from './text/markdown.mjs';

function editText(record, pairs) {
  const edit = (text) => pairs.reduce((edited, [pattern, by]) => edited.replace(pattern, by), text);
  if (!record.sections) {
    const fields = ['description', 'higherLevel'].filter((field) => field in record);
    return Object.fromEntries(fields.map((field) => [field, cleanMarkdown(edit(record[field]))]));
  }
  const sections = Object.entries(record.sections).map(([section, entries]) => [
    section,
    entries.map(({ name, text }) => ({ name, text: edit(text) })),
  ]);
  return { sections: Object.fromEntries(sections), legendaryIntro: edit(record.legendaryIntro) };
}

function editEntries(sections, edits) {
  const entries = [];
  for (const [section, list] of Object.entries(sections)) {
    for (const entry of list) {
      if (edits[entry.name]?.continues) entries.at(-1).text += ` ${entry.name}. ${entry.text}`;
      else entries.push({ section, opening: '', ...entry, ...edits[entry.name] });
    }
  }
  const inSection = (wanted) =>
    entries
      .filter(({ section }) => section === wanted)
      .map(({ name, opening, text }) => ({ name, text: opening + text }));
  return Object.fromEntries(Object.keys(sections).map((section) => [section, inSection(section)]));
}

function correctOne(record, { replace, entries, traitsOf, lostTrait, ...fields }, byId) {
  const corrected = {
    ...record,
    ...fields,
    ...(fields.name && identity(record.source, fields.name)),
    ...(fields.cr && { xp: xpForCr(fields.cr) }),
    ...(replace && editText({ ...record, ...fields }, replace)),
    ...(traitsOf && { sections: { ...record.sections, traits: byId.get(traitsOf).sections.traits } }),
  };
  if (lostTrait) {
    const traits = [...corrected.sections.traits, { name: lostTrait, text: '(missing in the source)' }];
    corrected.sections = { ...corrected.sections, traits };
  }
  return entries ? { ...corrected, sections: editEntries(corrected.sections, entries) } : corrected;
}

/** Applies a table of corrections in place. One that changes nothing is stale, and stops the build. */
export function correct(records, corrections) {
  const byId = new Map(records.map((record) => [record.id, record]));
  const stale = [];
  for (const [id, correction] of Object.entries(corrections)) {
    const record = byId.get(id);
    const corrected = record && correctOne(record, correction, byId);
    if (JSON.stringify(corrected) === JSON.stringify(record)) stale.push(id);
    else Object.assign(record, corrected);
  }
  if (stale.length)
    throw new ContentError(`These corrections no longer change anything: ${stale.join(', ')}`);
}
