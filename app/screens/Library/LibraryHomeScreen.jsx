import { Icon, Notice, Row, Screen, SectionHeader } from '../../Components/Kit';
import { useApp } from '../../hooks/useApp';
import { useRecords } from '../../hooks/useRecords';
import { capitalised, counted } from '../../rules/text';
import { LIBRARY_TYPES, RECORD_TYPES } from '../../services/kinds';

const STARTER =
  'This is the starter catalogue, with the 2014 SRD only. For the 2024 rules and the other books, ' +
  'run “npm run content” with a connection, then build the app again.';

const Way = (row) => <Row once badge={<Icon name="chevron-right" color="muted" />} {...row} />;

function OwnRecords({ type, onPress }) {
  const { collection, ownNoun: noun, ownPlural: plural, icon, tone } = RECORD_TYPES[type];
  const count = useRecords(collection)?.length;
  const detail = count ? counted(count, noun, plural) : count === 0 ? 'None yet' : 'Counting…';
  return <Way tone={tone} icon={icon} title={capitalised(plural)} detail={detail} onPress={onPress} />;
}

/** From the books' own counts, so that the screen waits for no index. */
function holdings(sources, field, noun) {
  const books = sources.filter((source) => source[field]);
  const total = books.reduce((sum, source) => sum + source[field], 0);
  // A list has one row for an entry that is in both editions.
  const both = books.length > 1 ? ', counting both editions' : '';
  return `${counted(total, noun)} from ${counted(books.length, 'book')}${both}`;
}

export function LibraryHomeScreen({ navigation }) {
  const app = useApp();
  const { isStarter, sources } = app.library;
  return (
    <Screen title="Library">
      {isStarter ? <Notice text={STARTER} /> : null}
      <SectionHeader title="Look something up" />
      <Way
        tone="foe"
        icon="skull"
        title="Monsters"
        detail={holdings(sources, 'monsters', 'stat block')}
        onPress={() => navigation.navigate('MonsterList')}
      />
      <Way
        icon="auto-fix"
        title="Spells"
        detail={holdings(sources, 'spells', 'spell')}
        onPress={() => navigation.navigate('SpellList')}
      />
      <Way
        tone="wood"
        icon="diamond-stone"
        title="Magic items"
        detail={holdings(sources, 'items', 'item')}
        onPress={() => navigation.navigate('ItemList')}
      />
      <SectionHeader title="Your own" />
      {LIBRARY_TYPES.map(({ type }) => (
        <OwnRecords key={type} type={type} onPress={() => navigation.navigate('RecordList', { type })} />
      ))}
    </Screen>
  );
}
