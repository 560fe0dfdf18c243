import { useDerived } from '../../hooks/useDerived';
import { useRecords } from '../../hooks/useRecords';
import { kindOfType } from '../../rules/kinds';
import { byName, capitalised, dotted, sortBy } from '../../rules/text';
import { findLink } from '../../services/links';
import { summariseRecord } from '../../services/records';
import { Row } from '../Kit';
import { noneOf } from './noneOf';
import { SearchSheet } from './SearchSheet';

/** Every record of a type in name order, as a campaign (if any) sees it: `{ id, title, detail, linked }`. Undefined at first. */
export function useRecordRows(type, campaignId) {
  const records = useRecords(kindOfType(type).collection);
  return useDerived(
    (app) =>
      records &&
      byName(records).map(({ id, name }) => {
        const { rating, facts } = summariseRecord(app, type, id, campaignId);
        const linked = Boolean(findLink(app, campaignId, type, id));
        return { id, title: name, detail: dotted(rating && capitalised(rating), facts), linked };
      }),
  );
}

/** Chooses a party, group or boss, the campaign's first. Resolves to `{ id, name }`, unless `onPick` takes that. */
export function RecordPicker({ type, campaignId, close, onPick = close, ...sheet }) {
  const all = useRecordRows(type, campaignId);
  const rows = all && sortBy(all, (row) => !row.linked);
  const drawRow = ({ id, title, detail, linked }) => (
    <Row
      title={title}
      detail={dotted(detail, linked && 'in this campaign')}
      once
      onPress={() => onPick({ id, name: title })}
    />
  );
  if (!rows) return null;
  return <SearchSheet compact rows={rows} drawRow={drawRow} empty={noneOf(type)} close={close} {...sheet} />;
}
