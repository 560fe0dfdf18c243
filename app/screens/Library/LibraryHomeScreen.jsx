import { Icon, Notice, Row, Screen, SectionHeader } from '../../Components/Kit';
import { SHARED_TYPES } from '../../Components/Shared/sharedTypes';
import { useApp } from '../../hooks/useApp';
import { useRecordStore } from '../../hooks/useRecords';
import { LINKED } from '../../rules/records/collections';
import { capitalised, counted } from '../../rules/text';

const STARTER =
  'This is the starter catalogue, with the 2014 SRD only. For the 2024 rules and the other books, ' +
  'run “npm run content” with a connection, then build the app again.';

const TONES = { party: 'ally', group: 'foe', boss: 'foe', item: 'wood' };

const Way = (row) => <Row once badge={<Icon name="chevron-right" color="muted" />} {...row} />;

function OwnRecords({ type, onPress }) {
  const { noun, plural, icon } = SHARED_TYPES[type];
  const count = useRecordStore((records) => records.all(LINKED[type]).length);
  const detail = count ? counted(count, noun, plural) : 'None yet';
  return <Way tone={TONES[type]} icon={icon} title={capitalised(plural)} detail={detail} onPress={onPress} />;
}

/** From the books' own counts, so that no index is loaded. */
function holdings(sources, field, noun) {
  const books = sources.filter((source) => source[field]);
  const total = books.reduce((sum, source) => sum + source[field], 0);
  return `${counted(total, noun)} from ${counted(books.length, 'book')}`;
}

export function LibraryHomeScreen({ navigation }) {
  const { kind, sources } = useApp().catalogue;
  return (
    <Screen title="Library">
      {kind === 'starter' ? <Notice text={STARTER} /> : null}
      <SectionHeader title="Look something up" />
      <Way
        tone="foe"
        icon="skull"
        title="Monsters"
        detail={holdings(sources, 'monsters', 'stat block')}
        onPress={() => navigation.navigate('MonsterList')}
      />
      <Way
        tone="wood"
        icon="diamond-stone"
        title="Magic items"
        detail={holdings(sources, 'items', 'item')}
        onPress={() => navigation.navigate('ItemList')}
      />
      <SectionHeader title="Your own" />
      {Object.keys(LINKED).map((type) => (
        <OwnRecords key={type} type={type} onPress={() => navigation.navigate('RecordList', { type })} />
      ))}
    </Screen>
  );
}
