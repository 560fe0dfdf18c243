import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { describeMissing } from '../services/fights/recruiting';
import { openFight, startFight } from '../store/fightStore/lifecycle';
import { useFeedback } from './useFeedback';

const launch = (app, campaignId, partyId, groupId, bossId) =>
  startFight(app, { campaignId, partyId, groupId, bossId });

/** `start({ campaignId, partyId, groupId, bossId })` and `resume(encounterId)` both lead to the Combat tab. */
export function useFightLauncher() {
  const navigation = useNavigation();
  const { run, toast } = useFeedback();
  return useMemo(() => {
    const show = () => navigation.navigate('Combat', { screen: 'Fight', pop: true });
    return {
      async start({ campaignId, partyId, groupId, bossId }) {
        // Passed one by one, so that `run` can tell a double tap from another fight.
        const missing = await run(launch, campaignId, partyId, groupId, bossId);
        if (missing) show();
        if (missing?.length) toast(describeMissing(missing));
      },
      resume: async (id) => (await run(openFight, id)) && show(),
    };
  }, [navigation, run, toast]);
}
