import { View } from 'react-native';
import { useFeedback } from '../../../hooks/useFeedback';
import { findIn } from '../../../rules/combat/fight';
import { Chip, Chips } from '../../Kit';
import { AmountChip, D20_FACES, NumberGrid } from './numberSheets';

const MODES = { advantage: 'Advantage', normal: 'Normal', disadvantage: 'Disadvantage' };

/** A d20's face and mode. `decide` takes what was chosen. A new face or mode takes back a result that was flipped. */
function RollChips({ name, roll, flipped, decide }) {
  const { open } = useFeedback();
  const afresh = (fields) => decide({ [flipped]: undefined, ...fields });
  async function type() {
    const face = await open(NumberGrid, D20_FACES);
    if (face) afresh({ face });
  }
  return (
    <Chips>
      <Chip
        icon="dice-d20"
        text={`${name} ${roll.natural}`}
        label={`Change the d20 of the ${name.toLowerCase()}`}
        spoken={[`${name} ${roll.natural}`, 'change the d20']}
        once
        onPress={type}
      />
      {Object.entries(MODES).map(([mode, text]) =>
        mode === 'normal' ? null : (
          <Chip
            key={mode}
            text={text}
            label={`${text} on this ${name.toLowerCase()}`}
            selected={roll.mode === mode}
            onPress={() => afresh({ mode: roll.mode === mode ? 'normal' : mode, face: undefined })}
          />
        ),
      )}
    </Chips>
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
    <View>
      {attack || check ? (
        <RollChips
          name={attack ? 'Attack' : 'Roll'}
          roll={attack ?? check}
          flipped="outcome"
          decide={onSwing}
        />
      ) : null}
      {save?.natural ? (
        <RollChips
          name="Save"
          roll={save}
          flipped="saved"
          decide={(fields) => decideOn('saves', key, fields)}
        />
      ) : null}
      {survival?.roll ? (
        <RollChips name="Fortitude" roll={survival.roll} flipped="survives" decide={onSurvival} />
      ) : null}
      <Chips>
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
    </View>
  );
}
