import { render } from '@testing-library/react-native';
import { StatBlock } from '../../app/Components/Bestiary/StatBlock';
import { ItemText } from '../../app/Components/Items/ItemText';
import { cardPages } from '../../app/rules/items/itemCard';
import { builtItems, builtMonsters } from '../support/content/builtContent';
import { drawnText } from '../support/drawnText';
import { withoutCurse } from '../support/content/itemCards';

// Drawing thousands of entries through the phone's mocked views is slow, and only their text matters here.
jest.mock('../../app/Components/Kit', () => ({
  ...Object.fromEntries(['Frame', 'Icon', 'Inline', 'Later', 'Stack', 'Tap'].map((name) => [name, 'View'])),
  Txt: 'Text',
  TextLink: 'Text',
  Facts: ({ lines }) => lines.map(([label, text]) => `${label} ${text}`).join('\n'),
}));

jest.mock('../../app/hooks/useRecords', () => ({ useEdition: (_, edition) => edition }));
jest.mock('../../app/Components/Spells/useSpellLinks', () => {
  const { findSpellNames, indexSpells } = jest.requireActual('../../app/rules/spells/spellNames');
  const spells = indexSpells(jest.requireActual('../support/content/builtContent').builtSpells());
  return { useSpellLinks: (edition) => (text) => findSpellNames(text, spells, edition) };
});

const FAULT =
  /\b(undefined|null(?! energy)|NaN)\b|\[object|\*\*|__|(^|\s)[*_]\w|\w[*_](\s|$)|\\|\||^#|<\/?\w+>|&\w+;|\]\(|\(\)|[\ue000-\ue002]/m;

function faultsIn(records, draw) {
  const view = render(draw(records[0]));
  return records.flatMap((record) => {
    view.rerender(draw(record));
    const text = drawnText(view.toJSON());
    const at = text.includes(record.name) ? text.search(FAULT) : 0;
    return at < 0 ? [] : [`${record.id}: ${text.slice(Math.max(0, at - 30), at + 30)}`];
  });
}

test('every built monster draws with no missing value or raw markup', () => {
  expect(faultsIn(builtMonsters(), (block) => <StatBlock block={block} />)).toEqual([]);
});

test('every built item draws with no missing value or raw markup', () => {
  expect(faultsIn(builtItems(), (item) => <ItemText item={item} />)).toEqual([]);
});

test('no built item’s card shows a curse label or has a blank page', () => {
  const wrong = ({ description }) =>
    cardPages(withoutCurse(description)).some((page) => !page || /(?<![a-z] )\bCursed?[*_]*[.:]/.test(page));
  expect(builtItems().filter(wrong)).toEqual([]);
});

test('no built monster lists a legendary action among its bonus actions', () => {
  const repeats = ({ sections: { bonusActions, legendary } }) =>
    bonusActions.some((entry) =>
      legendary.some(({ name, text }) => name === entry.name && text === entry.text),
    );
  expect(builtMonsters().filter(repeats)).toEqual([]);
});
