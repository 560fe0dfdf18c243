import { withRevised } from '../../../app/rules/notes';

const from = 'A fight of 1 round.';
const to = 'A fight of 3 rounds. Defeated: Ogre.';

test('a revised line keeps the words that were added to it', () => {
  expect(withRevised(`${from} They ran.`, to, [{ from, to }])).toBe(`${to} They ran.`);
});

test('another fight’s line that starts the same is left alone', () => {
  const other = `${from} Defeated: Wolf.`;
  expect(withRevised(other, to, [{ from, to }])).toBe(`${other}\n\n${to}`);
});
