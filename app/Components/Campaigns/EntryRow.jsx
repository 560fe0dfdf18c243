import { memo } from 'react';
import { useRecord } from '../../hooks/useRecords';
import { showDate } from '../../rules/dates';
import { opening } from '../../rules/search/excerpt';
import { entriesOf } from '../../rules/notes/entries';
import { gistOf } from '../../rules/notes/reading';
import { draftIdOf } from '../../rules/records/drafts';
import { dotted } from '../../rules/text';

import { describeItem } from '../../services/items';
import { RECORD_TYPES } from '../../services/kinds';
import { Badge, Row } from '../Kit';
import { RecordRow } from '../Records/RecordRow';

const NAMES_SHOWN = 3;

function NoteRow({ entry: { record: note }, ...row }) {
  const draft = useRecord('drafts', draftIdOf('notes', note.id));
  const npcs = entriesOf(note.npcs).slice(0, NAMES_SHOWN);
  const gist = npcs.map(({ name }) => name).join(', ') || gistOf(note.summary || note.keyEvents);
  return (
    <Row
      {...row}
      detail={dotted(showDate(note.sessionDate), gist)}
      detailLines={2}
      badge={draft ? <Badge text="Draft" /> : null}
    />
  );
}

const ItemRow = ({ entry, ...row }) => (
  <Row {...row} detail={[describeItem(entry), opening(entry.link.remark)].filter(Boolean).join('\n')} />
);

/** The kinds with a row of their own. Any other has a RecordRow. */
const ROWS = { note: NoteRow, item: ItemRow };

/** One of a hub's entries. `actions` are `useEntryActions`'. `remark` and children are a RecordRow's. */
export const EntryRow = memo(function EntryRow({ entry, actions, remark, children }) {
  const { type, id, name, link } = entry;
  const onMenu = () => actions.showMenu(entry);
  const row = {
    icon: RECORD_TYPES[type].icon,
    title: name,
    once: true,
    onPress: () => actions.show(entry),
    onMenu,
  };
  const OwnRow = ROWS[type];
  if (OwnRow) return <OwnRow entry={entry} {...row} />;
  return (
    <RecordRow
      type={type}
      id={id}
      campaignId={link.campaignId}
      remark={link.played ? 'Played' : remark}
      onMenu={onMenu}
    >
      {children}
    </RecordRow>
  );
});
