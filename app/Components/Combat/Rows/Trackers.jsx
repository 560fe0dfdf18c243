import { useApp } from '../../../hooks/useApp';
import { useFightActions } from '../../../hooks/useFight';
import { awaitsRecharge } from '../../../rules/combat/counters';
import { Chip } from '../../Kit';

const pips = (filled, of) =>
  of > 5 ? `${filled}/${of}` : '●'.repeat(filled) + '○'.repeat(Math.max(0, of - filled));

/** A tap spends a use. `tick` is given on its owner's turn, when a spent recharge is offered for a roll. */
export function CounterChip({ combatant: { id, name: owner }, counter, tick }) {
  const { die } = useApp();
  const { act, actAloud } = useFightActions();
  const { kind, name, max, used, rechargeOn } = counter;
  if (tick !== undefined && awaitsRecharge(counter, tick)) {
    const text = `${name}: roll ${rechargeOn < 6 ? `${rechargeOn}–6` : 6}`;
    return (
      <Chip
        text={text}
        label={`Roll to recharge ${name}`}
        spoken={[`${text} to recharge`]}
        icon="dice-6"
        color="link"
        once
        onPress={() => actAloud({ type: 'rollRecharge', id, name, face: die(6) })}
      />
    );
  }
  return (
    <Chip
      text={`${name} ${pips(Math.max(0, max - used), max)}`}
      label={`${name} of ${owner}: ${max - used} of ${max} left`}
      color={kind === 'legendary' || kind === 'resistance' ? 'gold' : 'text'}
      once={max === 1}
      onPress={() => act({ type: 'spendCounter', id, name })}
    />
  );
}

/** The faces that stand for a save rolled at the table. */
const SUCCESS = 10;
const FAILURE = 9;

/** On the character's own turn, it also offers the app's die and the two natural results. */
export function DeathSaveChips({ combatant: { id, name, successes, failures }, active }) {
  const { die } = useApp();
  const { act, actAloud } = useFightActions();
  const save = (natural) => ({ once: true, onPress: () => act({ type: 'makeDeathSave', id, natural }) });
  const roll = () => actAloud({ type: 'makeDeathSave', id, natural: die(20), rolled: true });
  return (
    <>
      <Chip
        text={`Saves ${pips(successes, 3)}`}
        label={`Death saves made by ${name}: ${successes}`}
        color="heal"
        {...save(SUCCESS)}
      />
      <Chip
        text={`Fails ${pips(failures, 3)}`}
        label={`Death saves failed by ${name}: ${failures}`}
        spoken={[`Fails of death saves by ${name}: ${failures}`]}
        color="danger"
        {...save(FAILURE)}
      />
      {active ? (
        <>
          <Chip text="Roll" label="Roll a death save" icon="dice-d20" color="link" once onPress={roll} />
          <Chip text="Natural 20" {...save(20)} />
          <Chip text="Natural 1" {...save(1)} />
        </>
      ) : null}
    </>
  );
}
