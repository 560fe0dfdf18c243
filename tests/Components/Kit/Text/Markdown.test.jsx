import { render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { Image } from 'react-native';
import { MarkdownIt } from 'react-native-markdown-display';
import { isPlainLine } from '../../../../app/rules/markdown/lines';
import { fonts } from '../../../../app/theme/type';
import { Markdown } from '../../../../app/Components/Kit/Text/Markdown';

const show = (...lines) => render(<Markdown>{lines.join('\n')}</Markdown>);

test('headings, bold text and lists are drawn without their marks', () => {
  show('## Curse', '', '**Heavy.** It drags.', '', '- one', '- two');
  expect(screen.getByRole('heading', { name: 'Curse' })).toBeOnTheScreen();
  expect(screen.getByText('Heavy. It drags.')).toBeOnTheScreen();
  expect(screen.getByText('Heavy.')).toHaveStyle({ fontFamily: fonts.strong });
  expect(screen.getByText('two')).toBeOnTheScreen();
});

test.each([
  '<b>bold</b> <img src="x.png">',
  '![a map](http://localhost/map.png)',
  '[a link](http://localhost/)',
  '<http://localhost/>',
  '[note]: http://localhost/',
])('%s stays as typed, with nothing to load or open', (text) => {
  show(text);
  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
  expect(screen.UNSAFE_root.findAll((node) => node.props.onPress)).toEqual([]);
});

test.each([
  ['escapes and entities', '2 \\* 3 &amp; 4 &mdash; so', '2 * 3 & 4 — so'],
  ['a quotation', '> Beware', 'Beware'],
  ['struck text', '~~gone~~', 'gone'],
  ['a fence', '```\n1d6 *fire*\n```', '1d6 *fire*'],
  ['a list that starts late', '3. third', '3.'],
  ['numbers that are not in order', '20. Goblins\n15. Aria', '15.'],
  ['a number that repeats', '1. one\n1. two\n1. three', '3.'],
  ['a typed line break', 'one\ntwo', 'one\ntwo'],
  ['an indented line', '    **bold**', 'bold'],
  ['a table with no rows', '| d4 | Weather |\n|---|---|', 'Weather'],
  ['a row with too many cells', '| d4 |\n|---|\n| 1 | Fog |', '1'],
  ['lists nested ten deep', `${'- '.repeat(10)}deep`, 'deep'],
])('the parser and the renderer agree on %s', (_, source, drawn) => {
  show(source);
  expect(screen.getByText(drawn)).toBeOnTheScreen();
});

test('a narrow table has its headings once', () => {
  show('| d4 | Weather |', '|---|---|', '| 1 | Fog |', '| 2 | |');
  expect(screen.getAllByText('Weather')).toHaveLength(1);
  expect(screen.getByText('Fog')).toBeOnTheScreen();
});

test('a table too wide for a phone repeats its headings beside each row', () => {
  const row = (word) => `|${` ${word} |`.repeat(5)} Z${word} |`;
  show(row('Heading'), '|---|---|---|---|---|---|', row('first'), row('second'));
  expect(screen.getAllByText('ZHeading')).toHaveLength(2);
  expect(screen.getByText('Zsecond')).toBeOnTheScreen();
});

test('a line that is drawn without the parser is one that the parser would leave as it is', () => {
  const parser = MarkdownIt().disable(['link', 'image', 'autolink', 'reference']);
  const unit = fc.constantFrom(...'aaaaé   1.)#>+-=*_`~&;\\[]<!|:"\n\r\t\0\u00a0\u2028\ue000');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 6 }).filter(isPlainLine), (text) => {
      const [open, inline, ...rest] = parser.parse(text, {});
      expect([open.type, rest.length]).toEqual(['paragraph_open', 1]);
      expect(inline.children).toMatchObject([{ type: 'text', content: text }]);
    }),
    { numRuns: 2000 },
  );
});
