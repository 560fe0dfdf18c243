import { useApp } from '../../hooks/useApp';
import { useFeedback } from '../../hooks/useFeedback';
import { counted } from '../../rules/text';
import { RECORD_TYPES } from '../../services/kinds';
import { addLinks } from '../../services/links';
import { useRecordRows } from '../Records/RecordPicker';
import { PickSheet } from '../Records/PickSheet';

/** Links parties, groups or bosses to a campaign. */
export function LinkExisting({ type, campaignId, close }) {
  const app = useApp();
  const { offerUndo } = useFeedback();
  const { plural, icon } = RECORD_TYPES[type];
  const all = useRecordRows(type, campaignId);
  const rows = all?.map((row) => ({ ...row, taken: row.linked && 'Linked' }));
  const link = async (ids) =>
    offerUndo(`Linked ${counted(ids.length, type, plural)}`, await addLinks(app, [campaignId], type, ids));

  if (!rows) return null;
  return (
    <PickSheet
      title={`Link ${plural}`}
      subtitle="An edit shows in every campaign that links it."
      rows={rows}
      empty={{ icon, title: `No ${plural} yet`, text: 'Close this and tap New to make one.' }}
      confirm="Link"
      submit={link}
      close={close}
    />
  );
}
