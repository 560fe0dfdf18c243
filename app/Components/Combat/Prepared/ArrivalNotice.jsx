import { useFight } from '../../../hooks/useFight';
import { useFightActions } from '../../../hooks/useFightActions';
import { describeOffer, wavesOnOffer } from '../../../rules/combat/waves';
import { Notice } from '../../Kit';
import { useWaves } from './useWaves';

/** Offers the waves whose round has come. It stays until it is answered, and Next works meanwhile. */
export function ArrivalNotice() {
  const text = useFight(describeOffer);
  const { fight } = useFightActions();
  const { bringIn, skip } = useWaves();
  if (!text) return null;
  const actions = [
    { title: 'Skip', label: 'Skip the arrival', once: true, onPress: () => skip(wavesOnOffer(fight())) },
    { title: 'Bring in', once: true, onPress: () => bringIn(wavesOnOffer(fight())) },
  ];
  return <Notice text={text} actions={actions} />;
}
