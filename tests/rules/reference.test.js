import { CONDITIONS, conditionRule } from '../../app/rules/reference/conditionText';
import { referencePanels } from '../../app/rules/reference';

const bodyOf = (id, edition) => referencePanels(edition).find((panel) => panel.id === id).body;

describe.each(['2014', '2024'])('in %s', (edition) => {
  test('every panel is there and has text', () => {
    const panels = referencePanels(edition);
    expect(panels.map((panel) => panel.title)).toEqual([
      'Conditions',
      'Actions in combat',
      'Cover',
      'Resting',
      'Dying',
      'Concentration',
      'Grappling and shoving',
      'Surprise and hiding',
      'Light and vision',
      'Travel pace',
      'Typical DCs',
    ]);
    expect(panels.filter((panel) => panel.body.length < 100 || panel.edition !== edition)).toEqual([]);
  });

  test('the conditions have the same text as the chips in combat', () => {
    for (const name of CONDITIONS) {
      expect(bodyOf('conditions', edition)).toContain(`${name}\n\n${conditionRule(name, edition)}`);
    }
  });
});

test.each([
  ['conditions', 'half its maximum HP', '5 feet less speed'],
  ['actions', 'Use an Object', 'Utilize'],
  ['resting', '**half** the total', '**all** Hit Dice'],
  ['dying', 'at 0 HP, Unconscious and stable', 'at 1 HP and Unconscious'],
  ['concentration', 'and at least 10.', 'at most 30'],
  ['grappling', '**contest**', '**save**'],
  ['hiding', 'loses its first turn', 'disadvantage on initiative'],
  ['hiding', 'passive Perception', 'DC 15'],
  ['travel', '−5 to passive', 'Disadvantage on Stealth'],
])('%s says "%s" only in 2014, and "%s" only in 2024', (id, older, newer) => {
  const says = (edition) => [older, newer].filter((phrase) => bodyOf(id, edition).includes(phrase));
  expect(says('2014')).toEqual([older]);
  expect(says('2024')).toEqual([newer]);
});
