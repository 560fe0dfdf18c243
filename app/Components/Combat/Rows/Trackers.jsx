import { useApp } from '../../../hooks/useApp';
import { useFightActions } from '../../../hooks/useFightActions';
import { usesLeft } from '../../../rules/combat/counters';
import { Chip } from '../../Kit';

export const pips = (filled, of) =>
  of > 5 ? `${filled}/${of}` : '●'.repeat(filled) + '○'.repeat(Math.max(0, of - filled));

export const counterPips = (counter) => pips(usesLeft(counter), counter.max);

/** A tap spends a use, unless `onPress` does something else. Uses are given back in the combatant's sheet. */
export function CounterChip({ combatant: { id, name: owner }, counter, onPress }) {
  const { act } = useFightActions();
  const { name, max } = counter;
  return (
    <Chip
      text={`${name} ${counterPips(counter)}`}
      label={`${name} of ${owner}: ${usesLeft(counter)} of ${max} left`}
      color="gold"
      once={Boolean(onPress)}
      disabled={!onPress && usesLeft(counter) === 0}
      onPress={onPress ?? (() => act({ type: 'spendCounter', id, name }))}
    />
  );
}

/** `shared` names its owner too, for a row that has several. */
export function RechargeChip({ combatant: { id, name: owner }, counter: { name, rechargeOn }, shared }) {
  const { die } = useApp();
  const { actAloud } = useFightActions();
  const text = `${shared ? `${owner}, ` : ''}${name}: roll ${rechargeOn < 6 ? `${rechargeOn}–6` : 6}`;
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
