import { useNavigation } from '@react-navigation/native';
import { describeMissing } from '../services/fights/recruiting';
import { currentFightId } from '../services/fights/storage';
import { startFight, switchToFight } from '../store/fightActions';
import { useApp } from './useApp';
import { useFeedback } from './useFeedback';

const launch = (app, campaignId, partyId, groupId, bossId, pageId, replacedId) =>
  startFight(app, { campaignId, partyId, groupId, bossId, pageId, replacedId });

/**
 * `start({ campaignId, partyId, groupId, bossId, pageId }, replacedId)` and `resume(encounterId)` both lead to the Combat tab.
 * `replacedId` is a setup that the new one takes the place of.
 */
export function useFightLauncher() {
  const app = useApp();
  const navigation = useNavigation();
  const { run, toast } = useFeedback();

  const show = () => navigation.navigate('Combat', { screen: 'Fight', pop: true });
  return {
    async start({ campaignId, partyId, groupId, bossId, pageId }, replacedId) {
      const pausing = app.records.get('encounters', currentFightId(app))?.status === 'active';
      // Passed one by one, so that `run` can tell a double tap from another fight.
      const missing = await run(launch, campaignId, partyId, groupId, bossId, pageId, replacedId);
      if (missing) show();
      if (missing?.length) toast(describeMissing(missing));
      else if (missing && pausing)
        toast('The last fight is paused. Find it in the menu, under Other fights.');
    },
    async resume(id) {
      const resumed = await run(switchToFight, id);
      if (resumed) show();
      return resumed;
    },
  };
}
