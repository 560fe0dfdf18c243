import { useFeedback } from '../../../hooks/useFeedback';
import { findIn } from '../../../rules/combat/fight';
import { Chip, Chips } from '../../Kit';
import { AmountChip, D20Sheet } from './numberSheets';

/** Opens a d20's face and mode. `decide` takes what was chosen, which takes back a result that was flipped. */
function RollChip({ name, roll, flipped, decide }) {
  const { open } = useFeedback();
  async function change() {
    const chosen = await open(D20Sheet, { name, mode: roll.mode });
    if (chosen) decide({ [flipped]: undefined, face: undefined, ...chosen });
  }
  return (
    <Chip
      icon="dice-d20"
      text={`${name} ${roll.natural}`}
      label={`Change the d20 of the ${name.toLowerCase()}`}
      spoken={[`${name} ${roll.natural}`, 'change the d20']}
      once
      onPress={change}
    />
  );
}

/** All that can be changed in one line. */
export function LineEditor({ line, proposal }) {
  const { fight, decisions, decideOn } = proposal;
  const { key, swing, target, attack, save, check, survival, amounts } = line;
  const onSwing = (fields) => decideOn('swings', swing.key, fields);
  const onSurvival = (fields) => decideOn('survivals', key, fields);
  const targets =
    swing.aim === 'one' && decisions.targets.length > 1
      ? decisions.targets.map((id) => findIn(fight, id)).filter(Boolean)
      : [];
  const skipped = Boolean(decisions.swings[swing.key]?.skipped);
  const isCritical = attack?.outcome === 'critical';
  return (
    <Chips>
      {attack || check ? (
        <RollChip
          name={attack ? 'Attack' : 'Roll'}
          roll={attack ?? check}
          flipped="outcome"
          decide={onSwing}
        />
      ) : null}
      {save?.natural ? (
        <RollChip
          name="Save"
          roll={save}
          flipped="saved"
          decide={(fields) => decideOn('saves', key, fields)}
        />
      ) : null}
      {survival?.roll ? (
        <RollChip name="Fortitude" roll={survival.roll} flipped="survives" decide={onSurvival} />
      ) : null}
      {amounts.map((amount) => (
        <AmountChip key={amount.key} amount={amount} decideOn={decideOn} />
      ))}
      {attack ? (
        <Chip
          text="Critical hit"
          selected={isCritical}
          onPress={() => onSwing({ outcome: isCritical ? 'hit' : 'critical' })}
        />
      ) : null}
      {survival ? (
        <Chip
          text="Stays at 1"
          selected={survival.survives}
          onPress={() => onSurvival({ survives: !survival.survives })}
        />
      ) : null}
      {targets.map(({ id, name }) => (
        <Chip
          key={id}
          text={`On ${name}`}
          selected={id === target?.id}
          onPress={() => onSwing({ targetId: id, outcome: undefined })}
        />
      ))}
      {swing.picks.length > 1
        ? swing.picks.map((pick) => (
            <Chip
              key={pick}
              text={`Use ${pick}`}
              selected={pick === swing.pick}
              onPress={() => decideOn('picks', swing.slot, pick)}
            />
          ))
        : null}
      {swing.aim === 'one' && proposal.result.plan.swings.length > 1 ? (
        <Chip text="Skip" selected={skipped} onPress={() => onSwing({ skipped: !skipped })} />
      ) : null}
    </Chips>
  );
}
