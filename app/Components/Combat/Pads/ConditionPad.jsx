import { useState } from 'react';
import { ScrollView } from 'react-native';
import { useFeedback } from '../../../hooks/useFeedback';
import { useFightActions } from '../../../hooks/useFight';
import { namesOf } from '../../../rules/combat/commands';
import { conditionNamed, EXHAUSTION, has, OFFERED_CONDITIONS } from '../../../rules/combat/conditions';
import { findIn } from '../../../rules/combat/fight';
import { LIMITS } from '../../../rules/limits';
import { name } from '../../../rules/records/fields';
import { parseOrThrow } from '../../../rules/records/forms';
import { Chip, Chips, Prompt } from '../../Kit';
import { targetsTitle } from './DamagePad';
import { DurationChoice } from './DurationChoice';
import { Panel } from './Panel';

/** One tap adds a condition to every target, or removes one that they all have. */
export function ConditionPad({ fight, pad, controls }) {
  const { act } = useFightActions();
  const { open, toast } = useFeedback();
  const [duration, setDuration] = useState(null);
  const ids = pad.targets.map((target) => target.id);
  const chosen = ids.map((id) => findIn(fight, id));
  const allHave = (condition) => ids.length > 0 && chosen.every((combatant) => has(combatant, condition));
  const immuneTo = (condition) =>
    chosen.filter((combatant) => combatant.conditionImmunities.includes(condition));
  const conditions = [
    ...new Set([...OFFERED_CONDITIONS, ...chosen.flatMap((combatant) => combatant.conditions)]),
  ];

  function add(condition) {
    controls.close();
    act({ type: 'addCondition', ids, condition, duration });
    const immune = immuneTo(condition);
    if (!immune.length) return;
    const takeOff = () => act({ type: 'removeCondition', ids: immune.map(({ id }) => id), condition });
    const text = `${namesOf(immune)} ${immune.length > 1 ? 'are' : 'is'} immune to ${condition}.`;
    toast(text, { label: 'Take it off', run: takeOff });
  }

  function choose(condition) {
    if (!allHave(condition) || duration || condition === EXHAUSTION) return add(condition);
    controls.close();
    return act({ type: 'removeCondition', ids, condition });
  }

  const addCustom = () =>
    open(Prompt, {
      title: 'Custom condition',
      label: 'Condition',
      confirm: 'Add',
      submit: (text) => add(conditionNamed(parseOrThrow(name('A condition', LIMITS.condition), text))),
    });

  return (
    <Panel title={targetsTitle(chosen)} hint="Tap rows to choose targets" close={controls.close}>
      <DurationChoice fight={fight} ownerId={pad.openerId} value={duration} onChange={setDuration} />
      <ScrollView>
        <Chips>
          {conditions.map((condition) => (
            <Chip
              key={condition}
              text={immuneTo(condition).length ? `${condition} (immune)` : condition}
              color={immuneTo(condition).length ? 'muted' : 'arcane'}
              selected={allHave(condition)}
              disabled={!ids.length}
              once
              onPress={() => choose(condition)}
            />
          ))}
          <Chip text="Custom…" icon="pencil" disabled={!ids.length} onPress={addCustom} />
        </Chips>
      </ScrollView>
    </Panel>
  );
}
