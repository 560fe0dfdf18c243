const RANGE = 2 ** 32;

/** Turns a source of random 32-bit words into `die(sides)`. Words that would favour low faces are redrawn. */
export const createDie = (randomWord) => (sides) => {
  const limit = RANGE - (RANGE % sides);
  let word = randomWord();
  while (word >= limit) word = randomWord();
  return (word % sides) + 1;
};
