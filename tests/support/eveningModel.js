// What an evening's play should come to, written without the app's rules: one plain state for each character.

export const fresh = (sheetMax) => ({
  sheetMax,
  max: sheetMax,
  hp: sheetMax,
  temp: 0,
  tired: 0,
  fails: 0,
  stable: false,
  dead: false,
});

const withHp = (one, hp) => (hp > 0 ? { ...one, hp, fails: 0, stable: false } : { ...one, hp });

export const MODEL = {
  hurt(one, amount) {
    const soaked = Math.min(one.temp, amount);
    const hurt = { ...one, temp: one.temp - soaked, hp: Math.max(0, one.hp - amount + soaked) };
    if (one.hp > 0 || one.dead) return hurt;
    return { ...hurt, stable: false, fails: one.fails + 1, dead: one.fails === 2 };
  },
  heal: (one, amount) => (one.dead ? one : withHp(one, Math.min(one.max, one.hp + amount))),
  ward: (one, amount) => ({ ...one, temp: Math.max(one.temp, amount) }),
  tire: (one) => ({ ...one, tired: Math.min(6, one.tired + 1) }),
  drain: (one, max) => ({ ...one, max, hp: Math.min(one.hp, max) }),
  stabilise: (one) => (one.hp === 0 && !one.dead ? { ...one, stable: true, fails: 0 } : one),
  kill: (one) => ({ ...one, dead: true }),
  setHp: (one, hp) => withHp(one, Math.min(one.max, hp)),
  levelUp: (one, by) => ({
    ...one,
    sheetMax: one.sheetMax + by,
    max: one.max + by,
    hp: one.hp === one.max ? one.hp + by : one.hp,
  }),
  longRest: (one) => (one.dead ? one : { ...fresh(one.sheetMax), tired: Math.max(0, one.tired - 1) }),
};

const common = ({ tempHp, exhaustion, failures, successes }) => ({
  temp: tempHp,
  tired: exhaustion,
  fails: failures,
  stable: successes === 3,
});

export const readRow = (row) => ({
  ...common(row),
  sheetMax: row.maxHp - row.maxHpChange,
  max: row.maxHp,
  hp: row.hp,
  dead: row.defeated,
});

export function readRecord(record) {
  const max = record.maxHp + record.maxHpChange;
  return { ...common(record), sheetMax: record.maxHp, max, hp: record.currentHp ?? max, dead: record.dead };
}
