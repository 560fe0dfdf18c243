/**
 * Dice that remember. `dieFor(key)` gives a die whose throws are the same each time that key is asked for, so
 * changing a target or choosing advantage reads the same throw differently, and is never a second chance.
 */
export function createThrows(die) {
  const faces = new Map();
  return function dieFor(key) {
    let thrown = 0;
    return (sides) => {
      const name = `${key} d${sides} ${thrown++}`;
      if (!faces.has(name)) faces.set(name, die(sides));
      return faces.get(name);
    };
  };
}
