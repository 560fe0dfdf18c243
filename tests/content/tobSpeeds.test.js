import { speedLine } from '../../scripts/content/importers/monster.mjs';
import { tobSpeeds } from '../../scripts/content/importers/tobMonsters.mjs';

const older = (speeds) => ({ name: 'Pond Drake', ...speeds });

test.each([
  [{ walk: 70, fly: 25 }, {}, '25 ft., fly 70 ft. (unconfirmed)'],
  [{ walk: 70, fly: 25 }, older({ walk: 25, fly: 70 }), '25 ft., fly 70 ft.'],
  [
    { walk: 70, fly: 25 },
    older({ walk: 30, fly: 90, climb: 15 }),
    '25 ft., climb 15 ft., fly 70 ft. (unconfirmed)',
  ],
  [
    { walk: 45, fly: 25 },
    older({ walk: 25, fly: 70, swim: 45 }),
    '25 ft., fly 70 ft., swim 45 ft. (first printing)',
  ],
  [{ walk: 5, burrow: 25 }, {}, '25 ft., burrow 5 ft. (unconfirmed)'],
  [{ walk: 45 }, older({ walk: 0, fly: 45, hover: true }), '0 ft., fly 45 ft. (hover)'],
  [{ walk: 45 }, older({ walk: 10, swim: 45 }), '10 ft., swim 45 ft. (first printing)'],
  [{ walk: 35 }, older({ walk: 35 }), '35 ft.'],
  [{ walk: 35 }, older({ walk: 50 }), '50 ft. (first printing)'],
  [{ walk: 35 }, {}, '35 ft. (unconfirmed)'],
])('the scrambled speeds %j, with the first printing %j, are %s', (exported, first, line) => {
  expect(speedLine(tobSpeeds(exported, first))).toBe(line);
});
