import { useMemo, useState } from 'react';
import { explain } from '../../rules/refusal';
import { fold, hasWords, searchWords } from '../../rules/text';
import { Badge, Button, Empty, List, Notice, Row, SearchField, Sheet } from '../Kit';

export const NO_MATCH = { icon: 'magnify', title: 'Nothing matches', text: 'Try fewer or shorter words.' };

/**
 * Chooses several of `rows` (`{ id, title, detail, taken }`) and resolves to what `submit(ids)` does.
 * `taken` says why a row cannot be chosen. If `submit` throws, the message shows and the choice stays.
 */
export function PickSheet({ title, subtitle, actions, rows, tone, empty, confirm, submit, close }) {
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState([]);
  const [failure, setFailure] = useState(null);
  const [busy, setBusy] = useState(false);
  const folded = useMemo(() => rows.map((row) => fold(`${row.title} ${row.detail ?? ''}`)), [rows]);
  const words = searchWords(query);
  const shown = rows.filter((_, at) => hasWords(folded[at], words));

  const toggle = (id) =>
    setChosen((ids) => (ids.includes(id) ? ids.filter((each) => each !== id) : [...ids, id]));

  async function send() {
    setBusy(true);
    try {
      close(await submit(chosen));
    } catch (error) {
      setFailure(explain(error));
      setBusy(false);
    }
  }

  const drawRow = ({ item }) => (
    <Row
      tone={item.taken ? 'dim' : tone}
      title={item.title}
      detail={item.detail}
      checked={Boolean(item.taken) || chosen.includes(item.id)}
      badge={item.taken ? <Badge text={item.taken} color="heal" /> : null}
      onPress={item.taken ? undefined : () => toggle(item.id)}
    />
  );
  const footer = (
    <>
      <Notice danger text={failure} />
      <Button
        large
        once
        tone="primary"
        title={chosen.length ? `${confirm} ${chosen.length}` : confirm}
        disabled={busy || chosen.length === 0}
        onPress={send}
      />
    </>
  );

  return (
    <Sheet
      tall
      scroll={false}
      title={title}
      subtitle={subtitle}
      actions={actions}
      close={close}
      pinned={rows.length ? <SearchField label="Search" value={query} onChangeText={setQuery} /> : null}
      footer={rows.length ? footer : null}
    >
      <List
        data={shown}
        renderItem={drawRow}
        ListEmptyComponent={<Empty {...(rows.length ? NO_MATCH : empty)} />}
      />
    </Sheet>
  );
}
