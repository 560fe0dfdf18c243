import { useState } from 'react';
import { toggledIn } from '../../rules/lists';
import { reportError } from '../../services/errors';
import { Badge, Button, Notice, Row } from '../Kit';
import { SearchSheet } from './SearchSheet';

/**
 * Chooses several of `rows` (`{ id, title, detail, taken }`) and resolves to what `submit(ids)` does.
 * `taken` says why a row cannot be chosen. If `submit` throws, the message shows and the choice stays.
 */
export function PickSheet({ rows, confirm, submit, close, ...sheet }) {
  const [chosen, setChosen] = useState([]);
  const [failure, setFailure] = useState(null);
  const [busy, setBusy] = useState(false);

  const toggle = (id) => setChosen((ids) => toggledIn(ids, id));

  async function send() {
    setBusy(true);
    try {
      close(await submit(chosen));
    } catch (error) {
      setFailure(reportError(error, 'storing a choice'));
      setBusy(false);
    }
  }

  const drawRow = (item) => (
    <Row
      title={item.title}
      detail={item.detail}
      checked={Boolean(item.taken) || chosen.includes(item.id)}
      badge={item.taken ? <Badge text={item.taken} color="heal" /> : null}
      onPress={item.taken ? undefined : () => toggle(item.id)}
    />
  );
  const footer = rows.every((row) => row.taken) ? (
    <Notice text="There is nothing left to choose here." actions={[{ title: 'Go back', onPress: close }]} />
  ) : (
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
    <SearchSheet
      rows={rows}
      drawRow={drawRow}
      footer={rows.length ? footer : null}
      close={close}
      {...sheet}
    />
  );
}
