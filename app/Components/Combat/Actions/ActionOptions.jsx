import { useState } from 'react';
import { useFeedback } from '../../../hooks/useFeedback';
import { withDc } from '../../../rules/resolve/casting';
import { routineText } from '../../../rules/resolve/summaries';
import { keypadSave } from '../../../rules/resolve/uses';
import { sortBy } from '../../../rules/text';
import { Chip, Chips, Toggle } from '../../Kit';
import { AbilityChips } from '../AbilityChips';
import { pips } from '../Rows/Trackers';
import { NumberGrid, SAVE_DCS } from './numberSheets';

const LONGEST_CHIP = 28;
/** These come first, so that they are always in the same place. */
const ALWAYS_OFFERED = ['Advantage', 'Disadvantage'];

const withoutModes = (swings) =>
  Object.fromEntries(Object.entries(swings).map(([key, { mode: _, ...rest }]) => [key, rest]));

function DcChip({ dc, onChange }) {
  const { open } = useFeedback();
  async function ask() {
    const chosen = await open(NumberGrid, SAVE_DCS);
    if (chosen) onChange(chosen);
  }
  return (
    <Chip
      icon="pencil"
      text={dc ? `DC ${dc}` : 'Set the DC'}
      label="Change the DC"
      spoken={[dc ? `DC ${dc}` : 'Set the DC']}
      once
      onPress={ask}
    />
  );
}

/** The save that the keypad's damage is behind. */
export function KeypadSaveOptions({ use, setUse }) {
  const { keypad } = use;
  const change = (fields) =>
    setUse({ ...use, keypad: { ...keypad, ...fields }, action: keypadSave({ ...keypad, ...fields }) });
  return (
    <Chips>
      <AbilityChips value={keypad.ability} onChoose={(ability) => change({ ability })} />
      <DcChip dc={keypad.dc} onChange={(dc) => change({ dc })} />
      <Chip
        text="No damage on a save"
        selected={!keypad.half}
        onPress={() => change({ half: !keypad.half })}
      />
    </Chips>
  );
}

/** Which breath, which routine and which slot, where there is more than one. */
export function ActionChoices({ use, setUse, proposal: { result, decide } }) {
  const { variants, variant, routines, routine, levels, level, needsDc } = result.plan;
  const [showsLevels, setShowsLevels] = useState(false);
  const several = (list) => (list.length > 1 ? list : []);
  const asksDc = use.cast?.anyLevel && needsDc;
  if (!asksDc && [variants, routines, levels].every((list) => list.length < 2)) return null;
  return (
    <Chips>
      {asksDc ? (
        <DcChip dc={use.cast.caster.dc} onChange={(dc) => setUse({ ...use, cast: withDc(use.cast, dc) })} />
      ) : null}
      {several(variants).map((name, at) => (
        <Chip key={name} text={name} selected={at === variant} onPress={() => decide({ variant: at })} />
      ))}
      {several(routines).map((each, at) => (
        <Chip
          key={at}
          large
          text={routineText(each)}
          selected={at === routine}
          onPress={() => decide({ routine: at, picks: {}, swings: {} })}
        />
      ))}
      {several(levels)
        .filter((slot) => showsLevels || slot.level === level)
        .map((slot, at) => (
          <Chip
            key={slot.level}
            text={at === 0 ? `Level ${slot.level}` : String(slot.level)}
            label={`Level ${slot.level}`}
            mark={slot.counter && pips(slot.left, Math.max(1, slot.left))}
            selected={slot.level === level}
            onPress={() => decide({ level: slot.level })}
          />
        ))}
      {levels.length > 1 && !showsLevels ? (
        <Chip text="Another level" color="link" onPress={() => setShowsLevels(true)} />
      ) : null}
    </Chips>
  );
}

/** What the app cannot see, such as distance. A short one is a chip, and a sentence has a line of its own. */
export function ActionSwitches({ proposal: { result, decisions, decide, decideOn } }) {
  function flip(text, on) {
    // It is for every roll, so one that had its own mode follows it again.
    if (ALWAYS_OFFERED.includes(text)) decide({ swings: withoutModes(decisions.swings) });
    decideOn('switches', text, !on);
  }
  const short = sortBy(
    result.switches.filter(({ text }) => text.length <= LONGEST_CHIP),
    ({ text }) => (ALWAYS_OFFERED.includes(text) ? 0 : 1),
  );
  const long = result.switches.filter(({ text }) => text.length > LONGEST_CHIP);
  return (
    <>
      {short.length > 0 ? (
        <Chips>
          {short.map(({ text, on }) => (
            <Chip key={text} text={text} selected={on} onPress={() => flip(text, on)} />
          ))}
        </Chips>
      ) : null}
      {long.map(({ text, on }) => (
        <Toggle key={text} label={text} value={on} onChange={(value) => decideOn('switches', text, value)} />
      ))}
    </>
  );
}
