import { useFeedback } from '../../../hooks/useFeedback';
import { useFightActions } from '../../../hooks/useFightActions';
import { idsOf } from '../../../rules/lists';
import { describeMissing } from '../../../services/fights/recruiting';
import { bringInWaves } from '../../../store/fightActions';

/** `bringIn(waves)` and `skip(waves)`, for the open fight. */
export function useWaves() {
  const { run, toast } = useFeedback();
  const { actAloud } = useFightActions();
  return {
    async bringIn(waves) {
      const missing = await run(bringInWaves, waves);
      if (missing?.length) toast(describeMissing(missing));
    },
    skip: (waves) => actAloud({ type: 'skipWaves', waveIds: idsOf(waves) }),
  };
}
