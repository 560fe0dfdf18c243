import { useMemo } from 'react';
import { useApp } from '../../hooks/useApp';
import { useRecords } from '../../hooks/useRecords';
import { LINKED } from '../../rules/records/collections';
import { byName, dotted, sortBy } from '../../rules/text';
import { findLink } from '../../services/campaigns';
import { summarise } from '../../services/sharedSummaries';
import { Row } from '../Kit';
import { SearchSheet } from './SearchSheet';
import { noneOf, SHARED_TYPES } from './sharedTypes';

/** Every record of a type in name order, as a campaign (if any) sees it: `{ id, title, detail, linked }`. */
export function useRecordRows(type, campaignId) {
  const app = useApp();
  const records = useRecords(LINKED[type]);
  return useMemo(
    () =>
      byName(records).map(({ id, name }) => ({
        id,
        title: name,
        detail: summarise(app, type, id, campaignId).facts,
        linked: Boolean(findLink(app, campaignId, type, id)),
      })),
    [app, campaignId, records, type],
  );
}

/** Chooses a party, group or boss, the campaign's first. Resolves to `{ id, name }`, unless `onPick` takes that. */
export function RecordPicker({ type, campaignId, close, onPick = close, ...sheet }) {
  const all = useRecordRows(type, campaignId);
  const rows = useMemo(() => sortBy(all, (row) => !row.linked), [all]);
  const drawRow = ({ id, title, detail, linked }) => (
    <Row
      tone={SHARED_TYPES[type].tone}
      title={title}
      detail={dotted(detail, linked && 'in this campaign')}
      once
      onPress={() => onPick({ id, name: title })}
    />
  );
  return <SearchSheet compact rows={rows} drawRow={drawRow} empty={noneOf(type)} close={close} {...sheet} />;
}
