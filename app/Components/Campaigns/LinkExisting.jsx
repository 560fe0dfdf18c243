import { useMemo } from 'react';
import { useApp } from '../../hooks/useApp';
import { useFeedback } from '../../hooks/useFeedback';
import { useRecords } from '../../hooks/useRecords';
import { LINKED } from '../../rules/records/collections';
import { byName, counted } from '../../rules/text';
import { addLinks, findLink } from '../../services/campaigns';
import { summarise } from '../../services/sharedSummaries';
import { PickSheet } from './PickSheet';
import { HUB_SECTIONS } from './sections';

/** Links parties, groups or bosses to a campaign. */
export function LinkExisting({ type, campaignId, close }) {
  const app = useApp();
  const { offerUndo } = useFeedback();
  const { plural, icon, tone } = HUB_SECTIONS[type];
  const records = useRecords(LINKED[type]);
  const rows = useMemo(
    () =>
      byName(records).map(({ id, name }) => ({
        id,
        title: name,
        detail: summarise(app, type, id, campaignId).facts,
        taken: findLink(app, campaignId, type, id) && 'Linked',
      })),
    [app, campaignId, records, type],
  );
  const link = async (ids) =>
    offerUndo(`Linked ${counted(ids.length, type, plural)}`, await addLinks(app, [campaignId], type, ids));

  return (
    <PickSheet
      title={`Link ${plural}`}
      subtitle="An edit shows in every campaign that links it."
      rows={rows}
      tone={tone}
      empty={{ icon, title: `No ${plural} yet`, text: 'Close this and tap New to make one.' }}
      confirm="Link"
      submit={link}
      close={close}
    />
  );
}
