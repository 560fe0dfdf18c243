import { CONDITIONS, conditionRule } from '../../../app/rules/reference/conditionText';

test('there are fifteen conditions, in alphabetical order', () => {
  expect(new Set(CONDITIONS).size).toBe(15);
  expect(CONDITIONS).toEqual([...CONDITIONS].sort());
});

test.each(['2014', '2024'])('every condition has a rule in %s', (edition) => {
  for (const name of CONDITIONS) expect(conditionRule(name, edition)).toMatch(/^[A-Z].{20,}\.$/s);
});

test.each([
  ['Exhaustion', /half speed/, /−2 on every/],
  ['Grappled', /freed if/, /anyone but the grappler/],
  ['Stunned', /rooted/, /can still move/],
  ['Invisible', /try to hide/, /initiative with advantage/],
])('%s differs between the editions', (name, older, newer) => {
  expect(conditionRule(name, '2014')).toMatch(older);
  expect(conditionRule(name, '2024')).toMatch(newer);
});

test.each(['Hexed', 'constructor', ''])('the custom condition "%s" has no rule', (name) => {
  expect(conditionRule(name, '2024')).toBeUndefined();
});
