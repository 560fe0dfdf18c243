export const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

export const idsOf = (rows) => rows.map(({ id }) => id);

/** The list without `value` if it has it, and otherwise with it at the end. */
export const toggledIn = (list, value) =>
  list.includes(value) ? list.filter((each) => each !== value) : [...list, value];

/** A list of the latest used, each once and at most `most`, after `used` have been used again. */
export const withRecent = (recent, used, most) => [...new Set([...used, ...(recent ?? [])])].slice(0, most);

/** An object with `valueOf(key)` under each key. */
export const fromKeys = (keys, valueOf) => Object.fromEntries(keys.map((key) => [key, valueOf(key)]));
