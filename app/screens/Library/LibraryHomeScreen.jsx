import { MissingBooks } from '../../Components/Books/MissingBooks';
import { LinkButton, Notice, Row, Screen, SectionHeader, Well } from '../../Components/Kit';
import { SearchEverything } from '../../Components/Search/SearchEverything';
import { useRecords, useRecordStore, useSettings } from '../../hooks/useRecords';
import { capitalised, counted, dotted } from '../../rules/text';
import { LIBRARY_TYPES, RECORD_TYPES } from '../../services/kinds';

const STARTER =
  'This is the starter catalogue, with the 2014 SRD only. For the 2024 rules and the other books, ' +
  'run “npm run content” with a connection, then build the app again.';

const CATALOGUES = [
  { route: 'MonsterList', icon: 'skull', title: 'Monsters', field: 'monsters', noun: 'stat block' },
  { route: 'SpellList', icon: 'auto-fix', title: 'Spells', field: 'spells', noun: 'spell' },
  { route: 'ItemList', icon: 'diamond-stone', title: 'Magic items', field: 'items', noun: 'item' },
];

function OwnRecords({ type, onPress }) {
  const { collection, ownNoun: noun, ownPlural: plural, icon } = RECORD_TYPES[type];
  const count = useRecords(collection)?.length;
  const detail = count ? counted(count, noun, plural) : count === 0 ? 'None yet' : 'Counting…';
  return <Row once chevron icon={icon} title={capitalised(plural)} detail={detail} onPress={onPress} />;
}

/** From the books' own counts, so that the screen waits for no index. */
function holdings(sources, field, noun) {
  const books = sources.filter((source) => source[field]);
  const total = books.reduce((sum, source) => sum + source[field], 0);
  return `${counted(total, noun)} across ${counted(books.length, 'book')}`;
}

function Shelves({ navigation }) {
  const isStarter = useRecordStore((_, { library }) => library.isStarter);
  const books = useRecordStore((_, { library }) => library.sources);
  const { hiddenBooks } = useSettings();
  const sources = books.filter(({ key }) => !hiddenBooks.includes(key));
  const hidden = books.length - sources.length;
  return (
    <>
      {isStarter ? <Notice text={STARTER} /> : null}
      <MissingBooks />
      <Well>
        {CATALOGUES.map(({ route, icon, title, field, noun }) => (
          <Row
            key={route}
            once
            chevron
            icon={icon}
            title={title}
            detail={holdings(sources, field, noun)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
        <Row
          once
          chevron
          icon="bookshelf"
          title="Books"
          detail={dotted(counted(books.length, 'book'), hidden > 0 && `${hidden} hidden`)}
          onPress={() => navigation.navigate('Books')}
        />
      </Well>
      <SectionHeader title="Your own" />
      <Well>
        {LIBRARY_TYPES.map(({ type }) => (
          <OwnRecords key={type} type={type} onPress={() => navigation.navigate('RecordList', { type })} />
        ))}
      </Well>
    </>
  );
}

export function LibraryHomeScreen({ navigation }) {
  const bringIn = <LinkButton once title="Bring in" onPress={() => navigation.navigate('BringIn')} />;
  return (
    <Screen title="Library" actions={bringIn} scroll={false}>
      <SearchEverything>
        <Shelves navigation={navigation} />
      </SearchEverything>
    </Screen>
  );
}
