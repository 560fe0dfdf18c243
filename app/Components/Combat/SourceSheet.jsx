import { useMemo, useState } from 'react';
import { useApp } from '../../hooks/useApp';
import { describeParty } from '../../rules/party';
import { LINKED, linkKey } from '../../rules/records/collections';
import { byName, counted, dotted, fold, hasWords, searchWords, sortBy } from '../../rules/text';
import { Button, Empty, List, Row, SearchField, Sheet } from '../Kit';

const creaturesIn = (group) => [...group.entries, ...group.bosses].reduce((sum, entry) => sum + entry.qty, 0);

const DETAIL = {
  party: (party, records) => describeParty(records.children('characters', party.id)),
  group: (group) => counted(creaturesIn(group), 'creature'),
  boss: (boss) => `AC ${boss.ac} · ${boss.hp} HP`,
};

/** Chooses a saved party, group or boss, the campaign's first. Resolves to `{ id }`, or `{}` for a new one. */
export function SourceSheet({ type, campaignId, close }) {
  const { records } = useApp();
  const [query, setQuery] = useState('');
  const all = useMemo(() => {
    const rows = byName(records.all(LINKED[type])).map((record) => ({
      id: record.id,
      record,
      folded: fold(record.name),
      linked: Boolean(records.get('links', linkKey({ campaignId, entityType: type, entityId: record.id }))),
    }));
    return sortBy(rows, (row) => !row.linked);
  }, [records, type, campaignId]);
  const words = searchWords(query);
  const long = all.length > 6;
  const empty = (
    <Empty title={all.length ? 'Nothing matches' : `No saved ${type} yet`} text="Make a new one below." />
  );

  const drawRow = ({ id, record, linked }) => (
    <Row
      key={id}
      tone={type === 'party' ? 'ally' : 'foe'}
      title={record.name}
      detail={dotted(DETAIL[type](record, records), linked && 'in this campaign')}
      once
      onPress={() => close({ id })}
    />
  );

  return (
    <Sheet
      title={`Add a ${type}`}
      close={close}
      tall={long}
      scroll={!long}
      pinned={long && <SearchField label="Search" value={query} onChangeText={setQuery} />}
      footer={<Button icon="plus" title={`New ${type}`} once onPress={() => close({})} />}
    >
      {long ? (
        <List
          data={all.filter((row) => hasWords(row.folded, words))}
          renderItem={({ item }) => drawRow(item)}
          ListEmptyComponent={empty}
        />
      ) : all.length ? (
        all.map(drawRow)
      ) : (
        empty
      )}
    </Sheet>
  );
}
