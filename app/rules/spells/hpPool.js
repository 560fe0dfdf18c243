import { effectOf } from '../actions/clauses';
import { CONDITION, pattern } from '../actions/words';
import { parseDice } from '../dice';
import { capitalised } from '../text';

const POOL = /^roll (\d+d\d+); the total is how many hp of creatures/;
const AFFLICTS = pattern`\beach creature affected by this spell (?:falls|is) (${CONDITION}) until the spell ends`;
const SPARES = pattern`^(undead) and creatures immune to being (${CONDITION}) aren't affected`;
const HOW_IT_IS_SPENT = /^subtract each creature's hp|^a creature's hp must be equal|\bin ascending order\b/;

/**
 * A spell that affects as many HP of creatures as its dice show, weakest first, as Sleep does in 2014. Gives its
 * `steps` and what is `unread`, or null for any other spell.
 */
export function readHpPool(sentences, duration) {
  const find = (words) => sentences.map(({ plain }) => words.exec(plain)).find(Boolean) ?? [];
  const [[, dice], [, condition], [, type, immunity]] = [POOL, AFFLICTS, SPARES].map(find);
  if (!dice || !condition) return null;
  const name = capitalised(condition);
  const step = {
    kind: 'hpPool',
    dice: parseDice(dice),
    spares: {
      type,
      immunities: [name, immunity && capitalised(immunity)].filter(Boolean),
      conditions: ['Unconscious', name],
    },
    fail: [effectOf(name, { conditions: [name], duration })],
  };
  const isRead = ({ plain }) => [POOL, AFFLICTS, SPARES, HOW_IT_IS_SPENT].some((words) => words.test(plain));
  return {
    steps: [step],
    unread: sentences
      .slice(1)
      .filter((each) => !isRead(each))
      .map(({ text }) => text),
  };
}
