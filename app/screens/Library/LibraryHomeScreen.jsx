import { useMemo } from 'react';
import { Icon, Notice, Row, Screen, SectionHeader } from '../../Components/Kit';
import { SHARED_TYPES } from '../../Components/Records/sharedTypes';
import { useApp } from '../../hooks/useApp';
import { useRecordStore } from '../../hooks/useRecords';
import { useSpareTime } from '../../hooks/useSpareTime';
import { LINKED } from '../../rules/records/collections';
import { capitalised, counted } from '../../rules/text';
import { bundledEntries } from '../../services/browse';
import { editionFor } from '../../services/editions';

const STARTER =
  'This is the starter catalogue, with the 2014 SRD only. For the 2024 rules and the other books, ' +
  'run “npm run content” with a connection, then build the app again.';

const Way = (row) => <Row once badge={<Icon name="chevron-right" color="muted" />} {...row} />;

function OwnRecords({ type, onPress }) {
  const { noun, plural, icon, tone } = SHARED_TYPES[type];
  const count = useRecordStore((records) => records.all(LINKED[type]).length);
  const detail = count ? counted(count, noun, plural) : 'None yet';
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
  const { kind, sources } = app.catalogue;
  // Works out each list's search keys.
  useSpareTime(
    useMemo(() => ['monster', 'item'].map((list) => () => bundledEntries(app, list, editionFor(app))), [app]),
  );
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
