import { countsOf, describeCounts } from '../../rules/backup/format';
import { showDateTime } from '../../rules/dates';
import { Frame, Txt } from '../Kit';

/** When a backup was made, and what it holds. */
export const BackupSummary = ({ backup }) => (
  <Frame tone="wood" padded>
    {backup.campaign ? (
      <Txt kind="name" lines={2}>
        {backup.campaign}
      </Txt>
    ) : null}
    <Txt kind="name">Saved {showDateTime(backup.exportedAt)}</Txt>
    <Txt kind="small" color="muted">
      {describeCounts(countsOf(backup.data))}
    </Txt>
  </Frame>
);
