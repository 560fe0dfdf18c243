import conditions from '../../../assets/data/conditions.json';

/** A rule is one text where the editions agree, and a text for each edition where they differ. */
const RULES = new Map(conditions.map(({ name, rule }) => [name, rule]));

/** The conditions of both editions, in alphabetical order. */
export const CONDITIONS = [...RULES.keys()];

/** What a condition does, as plain text. A custom condition has no rule. */
export function conditionRule(name, edition) {
  const rule = RULES.get(name);
  return typeof rule === 'string' ? rule : rule?.[edition];
}
