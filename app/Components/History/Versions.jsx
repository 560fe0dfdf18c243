import { describeEntry, showMoment, SOURCES } from '../../rules/history/wording';
import { dotted } from '../../rules/text';
import { Row, Txt } from '../Kit';
import { Changes } from './Changes';
import { OpenableRows } from './OpenableRows';
import { useNow } from '../../hooks/useNow';

/** A record's changes, newest first. */
export function Versions({ history: { entries, createdAt }, openId, onOpen }) {
  const now = useNow();
  const rows = entries.map((entry) => ({
    id: entry.id,
    entry,
    when: dotted(showMoment(entry.at, now), entry.unused ? 'from another copy' : SOURCES[entry.source]),
    what: describeEntry(entry),
  }));
  return (
    <>
      {entries.length === 0 ? (
        <Txt color="muted">
          No changes yet. Whatever you change or erase is kept here for at least 90 days.
        </Txt>
      ) : null}
      <OpenableRows
        rows={rows}
        openId={openId}
        onOpen={onOpen}
        drawOpen={({ entry }) => <Changes entry={entry} />}
        last={createdAt ? <Row overline={showMoment(createdAt, now)} title="Created" /> : null}
      />
    </>
  );
}
