import { useApp } from '../../hooks/useApp';
import { useFeedback } from '../../hooks/useFeedback';
import { useFightLauncher } from '../../hooks/useFightLauncher';
import { byName, dotted } from '../../rules/text';
import { editionFor } from '../../services/editions';
import { begunSetup } from '../../services/fights/lifecycle';
import { campaignsUsing } from '../../services/links';
import { campaignParty } from '../../services/parties';
import { Menu } from '../Kit';

/**
 * Gives `run(type, id, { campaignId, partyId })`, which is what Run does for a party, group, boss or NPC. Outside a
 * campaign it runs in the one that links the record, and it returns to a setup that is already begun.
 */
export function useRun() {
  const app = useApp();
  const { open, toast } = useFeedback();
  const { start, resume } = useFightLauncher();

  async function launch(sources) {
    await app.records.flush();
    const begun = begunSetup(app, sources);
    if (!begun) return start(sources);
    const startAfresh = () => start(sources, begun.id);
    if (!begun.isOutdated) {
      if (await resume(begun.id))
        toast('This is the setup that you began.', { label: 'Start afresh', run: startAfresh });
      return undefined;
    }
    return open(Menu, {
      title: begun.name,
      subtitle: 'It has been edited since you began its setup.',
      options: [
        { title: 'Start afresh, with the edits', icon: 'restart', onPress: startAfresh },
        { title: 'Go back to that setup', icon: 'sword-cross', onPress: () => resume(begun.id) },
      ],
    });
  }

  return (type, id, { campaignId, partyId }) => {
    const sources = { partyId, [`${type}Id`]: id };
    const runIn = (chosenId) => launch({ campaignId: chosenId, ...sources });
    const linking = campaignId ? [] : byName(campaignsUsing(app, type, id));
    if (linking.length < 2) return runIn(campaignId ?? linking[0]?.id);
    const option = (campaign) => ({
      title: dotted(
        campaign.name,
        editionFor(app, campaign.id),
        !sources.partyId && campaignParty(app, campaign.id)?.name,
      ),
      icon: 'map-legend',
      onPress: () => runIn(campaign.id),
    });
    return open(Menu, {
      title: 'Run in which campaign?',
      options: [...linking.map(option), { title: 'In none', icon: 'sword-cross', onPress: () => runIn() }],
    });
  };
}
