import { useApp } from '../../hooks/useApp';
import { useDerived } from '../../hooks/useDerived';
import { useFeedback } from '../../hooks/useFeedback';
import { byName, counted } from '../../rules/text';
import { addLinks, findLink } from '../../services/links';
import { LinkButton } from '../Kit';
import { PickSheet } from './PickSheet';
import { useNewCampaign } from './useNewCampaign';

/** Links a party, group, boss or item to the chosen campaigns. Resolves to their ids. */
export function LinkToCampaign({ entityType, entityId, close }) {
  const app = useApp();
  const { offerUndo } = useFeedback();
  const newCampaign = useNewCampaign();
  const rows = useDerived(() =>
    byName(app.records.all('campaigns')).map(({ id, name }) => ({
      id,
      title: name,
      taken: findLink(app, id, entityType, entityId) && 'Linked',
    })),
  );

  async function link(ids) {
    const undo = await addLinks(app, ids, entityType, [entityId]);
    const names =
      ids.length > 1 ? counted(ids.length, 'campaign') : app.records.get('campaigns', ids[0]).name;
    offerUndo(`Linked to ${names}`, undo);
    return ids;
  }

  return (
    <PickSheet
      title="Link to campaign"
      rows={rows}
      actions={rows.length ? <LinkButton title="New" label="New campaign" onPress={newCampaign} /> : null}
      empty={{
        icon: 'map-legend',
        title: 'No campaigns yet',
        action: { title: 'New campaign', onPress: newCampaign },
      }}
      confirm="Link"
      submit={link}
      close={close}
    />
  );
}
