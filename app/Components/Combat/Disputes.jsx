import { useFeedback } from '../../hooks/useFeedback';
import { useFightState } from '../../hooks/useFight';
import { useFightActions } from '../../hooks/useFightActions';
import { asCharacter } from '../../rules/combat/characters/state';
import { describeHealth } from '../../rules/party';
import { settleDispute } from '../../store/fightActions';
import { Button, Dialog, Notice, Stack, Txt } from '../Kit';

/** Resolves to 'fight' or 'party'. */
function DisputeDialog({ combatant, record, close }) {
  const choices = (
    <Stack>
      <Button
        once
        title="Keep this fight’s"
        detail={describeHealth(asCharacter(combatant))}
        onPress={() => close('fight')}
      />
      <Button once title="Keep the party’s" detail={describeHealth(record)} onPress={() => close('party')} />
    </Stack>
  );
  return (
    <Dialog title={combatant.name} close={close} footer={choices}>
      <Txt center>They changed both in this fight and outside it.</Txt>
    </Dialog>
  );
}

/** Asks about each character who changed both in the fight and outside it. Resolves to whether all are settled. */
function useSettling() {
  const { open, run } = useFeedback();
  const { disputes } = useFightActions();
  return async () => {
    for (const dispute of disputes()) {
      const kept = await open(DisputeDialog, dispute);
      if (!kept || !(await run(settleDispute, dispute, kept))) return false;
    }
    return true;
  };
}

/** Ends the fight, once it is known what to keep. */
export function useEnding() {
  const { end, disputes } = useFightActions();
  const settle = useSettling();
  return async () => (!disputes().length || (await settle())) && end();
}

export function DisputeNotice() {
  const settle = useSettling();
  const names = useFightState(({ disputes }) => disputes.map(({ combatant }) => combatant.name).join(', '));
  const actions = [{ title: 'Choose', once: true, onPress: settle }];
  return <Notice text={names && `${names} also changed outside this fight.`} actions={actions} />;
}
