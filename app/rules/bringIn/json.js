import { FORMAT } from '../backup/format';
import { Refusal } from '../refusal';
import { grouped } from '../text';
import { skipped } from './findings';
import { createFiveEToolsReader } from './fiveETools';
import { createImprovedInitiativeReader } from './improvedInitiative';
import { createJsonSplitter } from './json/splitter';
import { BackupChosen } from './recognise';
import { parseJson } from './values';

/** A file that is one bare record is smaller than this, so no more of its unknown members are kept. */
const BARE_RECORD_CHARACTERS = 1_000_000;

/**
 * Reads JSON from 5etools or Improved Initiative. Each of those two readers has `wants(key, listed)`,
 * `add(key, value, text)`, `addBare(value, text)`, which says whether it took a record that stands alone,
 * and `findings()`.
 */
export function createJsonReader({ title }) {
  const splitter = createJsonSplitter();
  const readers = [createFiveEToolsReader(), createImprovedInitiativeReader()];
  const outer = Object.create(null);
  let outerSize = 0;
  let recognised = false;
  let firstBrokenLine = null;

  function addBare(value, text) {
    const taken = readers.some((reader) => reader.addBare(value, text));
    recognised ||= taken;
    return taken;
  }

  function* add({ key, listed, text, line }) {
    const reader = readers.find((each) => each.wants(key, listed));
    if (!reader && key && (outerSize += text.length) > BARE_RECORD_CHARACTERS) return;
    const value = parseJson(text);
    if (value === undefined) {
      firstBrokenLine ??= line;
      const name = /"name"\s{0,9}:\s{0,9}"([^"]{1,80})"/i.exec(text)?.[1] ?? key;
      yield skipped(name, `Its JSON has a mistake, in the record that starts on line ${grouped(line)}.`);
    } else if (reader) {
      recognised = true;
      reader.add(key, value, text);
    } else if (key === 'format' && value === FORMAT) {
      throw new BackupChosen();
    } else if (!key) {
      if (!addBare(value, text))
        yield skipped(`Line ${grouped(line)}`, 'It is not a monster, spell or item.');
    } else if (listed && Array.isArray(outer[key])) outer[key].push(value);
    else outer[key] = listed ? [value] : value;
  }

  return {
    *write(piece) {
      for (const record of splitter.write(piece)) yield* add(record);
    },

    *end() {
      const unclosedLine = splitter.end();
      const cutShort =
        unclosedLine && `is cut short or has lost a bracket, after line ${grouped(unclosedLine)}.`;
      if (!recognised && (cutShort || firstBrokenLine)) {
        throw new Refusal(
          `Its JSON ${cutShort || `has a mistake on or after line ${grouped(firstBrokenLine)}.`}`,
        );
      }
      if (!recognised && !addBare(outer, JSON.stringify(outer))) {
        throw new Refusal('It is JSON, but not from Improved Initiative or 5etools.');
      }
      for (const reader of readers) yield* reader.findings(Object.keys(outer));
      if (cutShort) yield skipped(`The end of ${title}`, `The file ${cutShort}`);
    },
  };
}
